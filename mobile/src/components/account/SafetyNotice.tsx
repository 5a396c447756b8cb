import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText, Column, Icon, type IconName } from '../ui';

// A change of meaning here needs a new DISCLAIMER_VERSION.
const SAFETY_RULES: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'people-outline',
    title: 'Always drive accompanied',
    detail: 'Your learner permit requires a qualified driver beside you.',
  },
  {
    icon: 'hand-left-outline',
    title: 'The road comes first',
    detail: 'Signs, traffic laws, Garda directions and your supervising driver always overrule the app.',
  },
  {
    icon: 'car-outline',
    title: 'Set up only while parked',
    detail: "Prompts are spoken, so there's nothing to read on the move.",
  },
  {
    icon: 'school-outline',
    title: 'Not a test route, not a lesson',
    detail: "These aren't official test routes, and they don't replace lessons with an approved instructor.",
  },
];

export function SafetyNotice() {
  return (
    <Column gap={SPACING.inset}>
      {SAFETY_RULES.map(({ icon, title, detail }) => (
        <View key={title} accessible style={styles.rule}>
          <Icon name={icon} size={24} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: SPACING.inset },
  text: { flex: 1 },
});
