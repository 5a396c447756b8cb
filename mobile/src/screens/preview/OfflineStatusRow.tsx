import type { Route } from '@third-exit/core/api';
import { useOfflineRoute } from '../../hooks/useOfflineRoute';
import { FactRow } from './FactRow';

/** Stores the route for offline use, and shows how far that has progressed. */
export function OfflineStatusRow({ route }: { route: Route }) {
  const { status, retryDownload } = useOfflineRoute(route);
  const retryLink = { label: 'Try again', onPress: retryDownload };
  switch (status.state) {
    case 'available':
      return <FactRow icon="cloud-done-outline" text="Available offline" />;
    case 'downloading':
      return (
        <FactRow icon="cloud-download-outline" text={`Saving for offline use, ${Math.floor(status.fraction * 100)}%`} />
      );
    case 'paused':
      return (
        <FactRow
          icon="cloud-offline-outline"
          text="The route and prompts work offline. The map will finish saving when you reconnect."
        />
      );
    case 'failed':
      return <FactRow icon="cloud-offline-outline" text="The map didn't finish saving." link={retryLink} />;
    case 'not_stored':
      return (
        <FactRow
          icon="cloud-offline-outline"
          text="Not saved for offline use. Free up some space on your phone."
          link={retryLink}
        />
      );
  }
}
