import { type PropsWithChildren, useEffect } from 'react';
import { useAuth, useSignedInState } from '../context/AuthContext';

/** Returns to Sign in after a 401. During a Drive it waits for the Drive to end. */
export function RejectedTokenGuard({ isDriving, children }: PropsWithChildren<{ isDriving: boolean }>) {
  const auth = useAuth();
  const { isTokenRejected } = useSignedInState();

  useEffect(() => {
    if (isTokenRejected && !isDriving) void auth.discardToken();
  }, [auth, isTokenRejected, isDriving]);

  return children;
}
