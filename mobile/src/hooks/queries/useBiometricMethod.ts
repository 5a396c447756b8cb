import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '../../platform/adapters';
import { queryKeys } from './queryKeys';

/** Returns the phone's biometric method, null when it has none, or undefined while that is being read. */
export function useBiometricMethod() {
  const { credentials } = useAdapters();
  // The user can enrol in the phone's settings at any time, so each return to the app reads it again.
  return useQuery({
    queryKey: queryKeys.biometricMethod,
    queryFn: () => credentials.getBiometricMethod(),
    staleTime: 0,
  }).data;
}
