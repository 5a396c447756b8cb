import type { Town } from '@third-exit/core/api';
import { ErrorState, ListSkeleton, ScrollScreen } from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import { useRouteDetail } from '../../hooks/queries/useRouteDetail';
import type { ScreenProps } from '../../navigation/types';
import { DraftEditor } from './DraftEditor';

export function DraftEditorScreen({ navigation, route: { params } }: ScreenProps<'DraftEditor'>) {
  // The navigator registers this screen only once the user has a town.
  const town = useCurrentUser().town!;
  if (!params.routeId) return <DraftEditor town={town} />;
  return <ExistingDraftEditor routeId={params.routeId} town={town} onBack={navigation.goBack} />;
}

function ExistingDraftEditor({ routeId, town, onBack }: { routeId: string; town: Town; onBack: () => void }) {
  const { data: route, error, refetch } = useRouteDetail(routeId);
  if (route) return <DraftEditor route={route} town={town} />;
  return (
    <ScrollScreen onBack={onBack}>
      {error ? <ErrorState title="Couldn't load this draft" error={error} onRetry={refetch} /> : <ListSkeleton />}
    </ScrollScreen>
  );
}
