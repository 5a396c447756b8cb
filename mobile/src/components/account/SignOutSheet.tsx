import { useEffect } from 'react';
import { useApi, useAuth } from '../../context/AuthContext';
import { useSessionOutbox } from '../../context/SessionOutboxContext';
import { usePendingSessions } from '../../hooks/usePendingSessions';
import { useAdapters } from '../../platform/adapters';
import { formatCount } from '../../utils/format';
import { reportUnexpectedError } from '../../utils/reportUnexpectedError';
import { Banner, ConfirmSheet } from '../ui';

export function SignOutSheet({ isVisible, onCancel }: { isVisible: boolean; onCancel: () => void }) {
  const api = useApi();
  const auth = useAuth();
  const { crashReporter } = useAdapters();
  const outbox = useSessionOutbox();
  const pendingCount = usePendingSessions().length;

  useEffect(() => {
    if (isVisible) void outbox.uploadPending();
  }, [isVisible, outbox]);

  function signOut() {
    // Signing out must work offline, so it does not wait for the server to revoke the token.
    api.logOut().catch((error) => reportUnexpectedError(crashReporter, error));
    void auth.signOut();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Sign out?"
      message="Your offline routes and settings will be removed from this phone."
      confirmLabel={pendingCount > 0 ? 'Sign out anyway' : 'Yes, sign out'}
      isDestructive={pendingCount > 0}
      onConfirm={signOut}
      onCancel={onCancel}
    >
      {pendingCount > 0 && (
        <Banner
          tone="error"
          message={`You'll lose ${formatCount(pendingCount, 'practice session')} not uploaded yet. To avoid that, connect to the internet first.`}
        />
      )}
    </ConfirmSheet>
  );
}
