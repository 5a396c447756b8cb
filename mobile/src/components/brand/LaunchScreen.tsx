import { View } from 'react-native';
import { createStyles } from '../../theme';
import { BrandMark } from './BrandMark';

/** Continues the native splash screen while fonts and the stored account load. It has no text, so it needs no font. */
export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Opening Third Exit" style={styles.screen}>
      <BrandMark size={128} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
