import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { NetworkAdapter } from '../platform/network';

/** Reports the network and foreground state to TanStack Query, which refetches when either returns. */
export function useQueryManagers(network: NetworkAdapter): void {
  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);
}
