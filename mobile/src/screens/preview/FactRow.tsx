import { StyleSheet, View } from 'react-native';
import { AppText, FeedbackPressable, Icon, type IconName } from '../../components/ui';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '../../theme';

interface FactRowProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  link?: { label: string; onPress: () => void };
}

/** A secondary fact about the route, with an optional link. At a large text size, the link is under the text. */
export function FactRow({ icon, text, color = 'secondaryText', link }: FactRowProps) {
  const isInline = !useHasLargeText();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <View style={[styles.fill, isInline && styles.row]}>
        <AppText variant="caption" color={color} style={isInline && styles.fill}>
          {text}
        </AppText>
        {link && (
          <FeedbackPressable onPress={link.onPress} style={[styles.link, isInline && styles.inlineLink]}>
            <AppText variant="captionStrong" style={styles.linkLabel}>
              {link.label}
            </AppText>
          </FeedbackPressable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  fill: { flex: 1 },
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  // The negative margin keeps a row with a link as compact as the others.
  inlineLink: { maxWidth: '45%', marginVertical: -SPACING.gap },
  linkLabel: { textDecorationLine: 'underline' },
});
