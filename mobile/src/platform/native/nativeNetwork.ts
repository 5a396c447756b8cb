import NetInfo from '@react-native-community/netinfo';
import type { NetworkAdapter } from '../network';

export function createNativeNetwork(): NetworkAdapter {
  // The default reachability check polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown, which counts as online.
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
