import type { Route } from '@third-exit/core/api';
import { START_SEQ } from '@third-exit/core/map';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, BottomBar, Button } from '../../components/ui';
import { formatDistanceAndDuration } from '../../utils/format';
import { StepControls } from './StepControls';
import { StepSummary } from './StepSummary';
import type { Step } from './useStepSelection';

/** A taller summary scrolls, so that large text leaves room for the map. */
const MAX_SUMMARY_HEIGHT_FRACTION = 0.3;

interface FullScreenBarProps {
  route: Route;
  selectedStep: Step | undefined;
  onSelectStep: (seq: number) => void;
}

/** The bar under the full-screen map: the selected step with its controls, or else the route's summary. */
export function FullScreenBar({ route, selectedStep, onSelectStep }: FullScreenBarProps) {
  const maxHeight = useWindowDimensions().height * MAX_SUMMARY_HEIGHT_FRACTION;
  return (
    <BottomBar>
      {/* The key resets the scroll offset for each step. */}
      <ScrollView
        key={selectedStep?.seq}
        alwaysBounceVertical={false}
        style={{ flexGrow: 0, maxHeight }}
        contentContainerStyle={styles.summary}
      >
        {selectedStep ? (
          <StepSummary step={selectedStep} isSelected />
        ) : (
          <>
            <AppText variant="section" numberOfLines={2}>
              {route.title}
            </AppText>
            <AppText color="secondaryText">{formatDistanceAndDuration(route)}</AppText>
          </>
        )}
      </ScrollView>
      {selectedStep ? (
        <StepControls step={selectedStep} isFloating={false} onSelect={onSelectStep} />
      ) : (
        <Button label="Go through it point by point" onPress={() => onSelectStep(START_SEQ)} />
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // Fits a two-line instruction, so the controls stay still from step to step.
  summary: { minHeight: 66, justifyContent: 'center' },
});
