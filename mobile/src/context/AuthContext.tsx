import type { User } from '@third-exit/core/api';
import { type PropsWithChildren, useEffect, useState, useSyncExternalStore } from 'react';
import { useAdapters } from '../platform/adapters';
import type { ApiClient } from '../services/api/apiClient';
import { type AuthState, AuthStore, type SignedInState } from '../services/auth/authStore';
import { createRequiredContext } from '../utils/createRequiredContext';

const [AuthContext, useAuth] = createRequiredContext<AuthStore>('AuthContext');
export { useAuth };

export function AuthProvider({ children }: PropsWithChildren) {
  const adapters = useAdapters();
  const [auth] = useState(() => new AuthStore(adapters));
  useEffect(() => void auth.restoreAccount(), [auth]);
  return <AuthContext value={auth}>{children}</AuthContext>;
}

/** Provided only above signed-in screens, so they never handle a missing user. */
export const [SignedInContext, useSignedInState] = createRequiredContext<SignedInState>('SignedInContext');

export function useAuthState(): AuthState {
  const auth = useAuth();
  return useSyncExternalStore(auth.subscribe, auth.getState);
}

export function useCurrentUser(): User {
  return useSignedInState().user;
}

/** Returns the API client of the signed-in user. Its identity is stable for one sign-in. */
export function useApi(): ApiClient {
  return useSignedInState().api;
}
