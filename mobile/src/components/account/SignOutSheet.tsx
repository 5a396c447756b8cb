import { useEffect } from 'react';
import { useAuth } from '../../context/AuthContext';
import { useSessionOutbox } from '../../context/SessionOutboxContext';
import { usePendingSessions } from '../../hooks/usePendingSessions';
import { formatCount } from '../../utils/format';
import { Banner, ConfirmSheet } from '../ui';

export function SignOutSheet({ isVisible, onCancel }: { isVisible: boolean; onCancel: () => void }) {
  const auth = useAuth();
  const outbox = useSessionOutbox();
  const pendingSessions = usePendingSessions();
  const pendingCount = pendingSessions.length;
  const canUpload = pendingSessions.some(({ isRefused }) => !isRefused);
  const warning = `You'll lose ${formatCount(pendingCount, 'practice session')} not uploaded yet.`;

  useEffect(() => {
    if (isVisible) void outbox.uploadPending();
  }, [isVisible, outbox]);

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Sign out?"
      message="Your offline routes and settings will be removed from this phone."
      confirmLabel={pendingCount > 0 ? 'Sign out anyway' : 'Yes, sign out'}
      isDestructive={pendingCount > 0}
      onConfirm={() => void auth.signOut()}
      onCancel={onCancel}
    >
      {pendingCount > 0 && (
        <Banner
          tone="error"
          message={canUpload ? `${warning} To avoid that, connect to the internet first.` : warning}
        />
      )}
    </ConfirmSheet>
  );
}
