import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/brand/BrandMark';
import { IconButton } from '../../components/ui';
import { SPACING } from '../../theme';

export function HomeToolbar() {
  const navigation = useNavigation();
  return (
    <View style={styles.toolbar}>
      <View style={styles.mark}>
        <BrandMark size={40} />
      </View>
      <IconButton icon="bookmark-outline" label="Saved routes" onPress={() => navigation.navigate('SavedRoutes')} />
      <IconButton icon="time-outline" label="History" onPress={() => navigation.navigate('History')} />
      <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
  mark: { flex: 1 },
});
