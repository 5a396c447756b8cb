import { StyleSheet, View } from 'react-native';
import { MarkerSymbol } from '../../components/map/MarkerSymbol';
import { ManoeuvreIcon } from '../../components/route/ManoeuvreIcon';
import { AppText } from '../../components/ui';
import { SPACING, useTheme } from '../../theme';
import { formatDistance } from '../../utils/format';
import type { Step } from './useStepSelection';

export function describeStep({ point }: Step): { instruction: string; detail: string } {
  if (!point) return { instruction: 'Start', detail: 'Set off the way the arrows point' };
  return {
    instruction: point.promptText,
    detail: [formatDistance(point.offsetM), point.roadName].filter(Boolean).join(' · '),
  };
}

function getMarkerKind({ point }: Step) {
  if (!point) return 'start';
  return point.kind === 'finish' ? 'finish' : 'point';
}

/** A step's map marker, instruction, distance from the start, road name and icon. */
export function StepSummary({ step, isSelected }: { step: Step; isSelected: boolean }) {
  const { colors } = useTheme();
  const { instruction, detail } = describeStep(step);
  return (
    <View style={styles.summary}>
      <MarkerSymbol kind={getMarkerKind(step)} label={String(step.seq)} isSelected={isSelected} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{instruction}</AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </View>
      {step.point && step.point.kind !== 'finish' && <ManoeuvreIcon point={step.point} size={40} color={colors.text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1, gap: 2 },
});
