import { useMemo, useState } from 'react';
import { Button, EmptyState, ListSkeleton, OfflineBanner, PageTitle, QueryList, Screen } from '../../components/ui';
import { useHistory } from '../../hooks/queries/useHistory';
import { usePendingSessions } from '../../hooks/usePendingSessions';
import type { ScreenProps } from '../../navigation/types';
import { type HistoryEntry, mergeSessions } from './mergeSessions';
import { RefusedSessionSheet } from './RefusedSessionSheet';
import { SessionRow } from './SessionRow';

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const history = useHistory();
  const pendingSessions = usePendingSessions();
  const [refusedEntry, setRefusedEntry] = useState<HistoryEntry | null>(null);
  const entries = useMemo(
    () => mergeSessions(history.data?.pages.flat() ?? [], pendingSessions),
    [history.data, pendingSessions],
  );

  function openEntry(entry: HistoryEntry) {
    if (entry.uploadStatus === 'refused') setRefusedEntry(entry);
    else if (entry.routeId !== null) navigation.navigate('Preview', { routeId: entry.routeId });
  }

  function loadNextPage() {
    if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
  }

  return (
    <Screen onBack={navigation.goBack}>
      <QueryList
        query={history}
        items={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <SessionRow entry={item} onPress={() => openEntry(item)} />}
        header={
          <>
            <PageTitle title="History" />
            {entries.length > 0 && <OfflineBanner consequence="Some sessions may be missing." />}
          </>
        }
        skeleton={<ListSkeleton />}
        emptyState={
          <EmptyState
            icon="time-outline"
            title="No practice yet"
            message="Drive or simulate a route, and it will show up here."
            action={<Button label="Browse routes" variant="secondary" onPress={() => navigation.popTo('Home')} />}
          />
        }
        errorTitle="Couldn't load history"
        footer={
          history.hasNextPage ? (
            <Button label="Show older" variant="link" isLoading={history.isFetching} onPress={loadNextPage} />
          ) : undefined
        }
        onEndReached={loadNextPage}
      />
      {refusedEntry && <RefusedSessionSheet session={refusedEntry} onClose={() => setRefusedEntry(null)} />}
    </Screen>
  );
}
