import { StyleSheet, View } from 'react-native';
import { AppText, Icon, PressableScale, type IconName } from '../../components/ui';
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '../../theme';

interface FactRowProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  link?: { label: string; onPress: () => void };
}

/** A secondary fact about the route, with an optional link. */
export function FactRow({ icon, text, color = 'secondaryText', link }: FactRowProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
      {link && (
        <PressableScale onPress={link.onPress} style={styles.link}>
          <AppText variant="captionStrong" style={styles.linkLabel}>
            {link.label}
          </AppText>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  text: { flex: 1 },
  // The negative margin keeps a row with a link as compact as the others.
  link: { maxWidth: '45%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -SPACING.gap },
  linkLabel: { textDecorationLine: 'underline' },
});
