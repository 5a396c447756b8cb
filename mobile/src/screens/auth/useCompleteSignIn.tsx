import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ConfirmSheet } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { storedAccount } from '../../services/auth/accountStorage';
import type { SignInDetails } from '../../services/auth/authStore';
import { readStoredSessions } from '../../services/sessions/sessionStorage';
import { formatCount } from '../../utils/format';

/**
 * Returns the last step of every sign-in, and a sheet for the screen to render.
 * After a 401 the phone can hold sessions of the previous account, and the sheet asks before they are dropped.
 */
export function useCompleteSignIn() {
  const auth = useAuth();
  const [conflict, setConflict] = useState<{ details: SignInDetails; sessionCount: number } | null>(null);
  const confirmation = useMutation({ mutationFn: (details: SignInDetails) => auth.signIn(details) });

  async function completeSignIn(details: SignInDetails): Promise<void> {
    const previousAccount = await storedAccount.read();
    const isOtherUser = previousAccount !== null && previousAccount.user.id !== details.user.id;
    const sessionCount = isOtherUser ? (await readStoredSessions()).length : 0;
    if (sessionCount > 0) setConflict({ details, sessionCount });
    else await auth.signIn(details);
  }

  const confirmationSheet = conflict && (
    <ConfirmSheet
      isVisible
      title="Switch account?"
      message={`The last account on this phone has ${formatCount(conflict.sessionCount, 'practice session')} not uploaded yet, which will be lost. To avoid that, sign in with that account first.`}
      confirmLabel="Switch anyway"
      isDestructive
      isLoading={confirmation.isPending}
      error={confirmation.error}
      onConfirm={() => confirmation.mutate(conflict.details)}
      onCancel={() => setConflict(null)}
    />
  );

  return { completeSignIn, confirmationSheet };
}
