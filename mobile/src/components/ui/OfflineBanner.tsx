import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from './Banner';

/** Shows only while offline. `consequence` says what that means on this screen. */
export function OfflineBanner({ consequence }: { consequence: string }) {
  return useIsOnline() ? null : <Banner icon="cloud-offline-outline" message={`You're offline. ${consequence}`} />;
}
