import { View } from 'react-native';
import { CONTROL_HEIGHT, createStyles, RADIUS } from '../../theme';
import { Icon, type IconName } from './Icon';

/** An icon on a rounded square, for the leading end of a row. */
export function IconTile({ icon, isAccented = false }: { icon: IconName; isAccented?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isAccented && styles.accented]}>
      <Icon name={icon} color={isAccented ? 'onAccent' : 'text'} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  accented: { backgroundColor: colors.accent },
}));
