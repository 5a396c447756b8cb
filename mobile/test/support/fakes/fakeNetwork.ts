import type { NetworkAdapter } from '../../../src/platform/network';

export function createFakeNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  const network = {
    isOnline: true,
    setOnline(isOnline: boolean) {
      network.isOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(network.isOnline);
      return () => listeners.delete(listener);
    },
  };
  return network satisfies NetworkAdapter;
}
