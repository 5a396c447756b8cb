import { usePreventRemove } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { PracticeRequest, Route } from '@third-exit/core/api';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { AppText, BottomBar } from '../../components/ui';
import { createStyles, SPACING } from '../../theme';
import { PreviewActions } from './PreviewActions';
import { PreviewHeaderAction } from './PreviewHeaderAction';
import { PreviewMap, useCollapsedMapHeight } from './PreviewMap';
import { RouteOverview } from './RouteOverview';
import { StepListItem } from './StepListItem';
import { useStepSelection, type Step } from './useStepSelection';

interface RoutePreviewProps {
  route: Route;
  practiceRequest?: PracticeRequest;
  onBack: () => void;
}

export function RoutePreview({ route, practiceRequest, onBack }: RoutePreviewProps) {
  const styles = useStyles();
  const mapHeight = useCollapsedMapHeight();
  const selection = useStepSelection(route);
  const { steps, selectedStep, selectStep } = selection;
  const listRef = useRef<FlashListRef<Step>>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  // Every way of going back, Android's button included, leaves the full-screen map first.
  usePreventRemove(isExpanded, () => setIsExpanded(false));

  function selectAndRevealStep(seq: number): void {
    selectStep(seq);
    void listRef.current?.scrollToIndex({ index: seq, viewPosition: 0.3, animated: true });
  }

  return (
    <View style={styles.screen}>
      <PreviewMap
        route={route}
        selection={selection}
        isExpanded={isExpanded}
        headerAction={practiceRequest?.state !== 'ready' && <PreviewHeaderAction route={route} />}
        onSelectStep={selectAndRevealStep}
        onToggleExpanded={() => setIsExpanded(!isExpanded)}
        onBack={onBack}
      />
      <View aria-hidden={isExpanded} style={[styles.panel, { marginTop: mapHeight }]}>
        <FlashList
          ref={listRef}
          data={steps}
          extraData={selectedStep}
          keyExtractor={({ seq }) => String(seq)}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <StepListItem step={item} isSelected={item === selectedStep} onSelect={selectStep} />
          )}
          ListHeaderComponent={<RouteOverview route={route} practiceRequest={practiceRequest} />}
          ListFooterComponent={
            <AppText variant="caption" color="secondaryText" style={styles.footnote}>
              Road signs, the law, Garda directions and your supervising driver always come before the app.
              {'\n'}Map data © OpenStreetMap contributors.
            </AppText>
          }
        />
        <BottomBar>
          <PreviewActions route={route} practiceRequest={practiceRequest} />
        </BottomBar>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  panel: { flex: 1, borderTopWidth: 1, borderTopColor: colors.divider },
  footnote: { padding: SPACING.gutter },
}));
