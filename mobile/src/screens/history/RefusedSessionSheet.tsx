import { useMutation } from '@tanstack/react-query';
import type { Session } from '@third-exit/core/api';
import { ConfirmSheet } from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import { useSessionOutbox } from '../../context/SessionOutboxContext';

/** Explains why the server refused a session, and offers to remove it from the phone. */
export function RefusedSessionSheet({ session, onClose }: { session: Session; onClose: () => void }) {
  const outbox = useSessionOutbox();
  const isOwnSession = useCurrentUser().id === session.userId;
  const removal = useMutation({ mutationFn: () => outbox.discardSession(session.id), onSuccess: onClose });

  return (
    <ConfirmSheet
      isVisible
      title="Only on this phone"
      message={
        isOwnSession
          ? "This session can't be uploaded, because its route is no longer available to you."
          : `You're no longer linked with ${session.userName}. If you link again, this session will upload the next time the app starts.`
      }
      confirmLabel="Remove session"
      cancelLabel="Keep it"
      isDestructive
      isLoading={removal.isPending}
      error={removal.error}
      onConfirm={removal.mutate}
      onCancel={onClose}
    />
  );
}
