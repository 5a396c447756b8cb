import type { NetworkAdapter } from '@third-exit/mobile/src/platform/network';
import { devSettings } from '../devSettings';

export const browserNetwork: NetworkAdapter = {
  subscribe(listener) {
    const reportState = () => listener(!devSettings.getValue().isOffline);
    reportState();
    return devSettings.subscribe(reportState);
  },
};

export const fetchUnlessOffline: typeof fetch = async (input, init) => {
  if (devSettings.getValue().isOffline) throw new TypeError('Network request failed: the dev panel is set to offline');
  return fetch(input, init);
};
