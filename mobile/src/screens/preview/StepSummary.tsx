import { StyleSheet, View } from 'react-native';
import { MarkerSymbol } from '../../components/map/MarkerSymbol';
import { ManoeuvreIcon } from '../../components/route/ManoeuvreIcon';
import { AppText } from '../../components/ui';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING, useTheme } from '../../theme';
import { formatDistance } from '../../utils/format';
import type { Step } from './useStepSelection';

const ICON_SIZE_PT = 40;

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
  // Large text needs the width, so the icon moves under the marker.
  const hasLargeText = useHasLargeText();
  const { point } = step;
  const icon = point && point.kind !== 'finish' && (
    <ManoeuvreIcon point={point} size={ICON_SIZE_PT} color={colors.text} />
  );
  return (
    <View style={styles.summary}>
      <View style={hasLargeText && styles.symbolColumn}>
        <MarkerSymbol kind={getMarkerKind(step)} label={String(step.seq)} isSelected={isSelected} />
        {hasLargeText && icon}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{instruction}</AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </View>
      {!hasLargeText && icon}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  symbolColumn: {
    width: ICON_SIZE_PT,
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: SPACING.small,
    paddingTop: SPACING.tiny,
  },
  text: { flex: 1, gap: 2 },
});
