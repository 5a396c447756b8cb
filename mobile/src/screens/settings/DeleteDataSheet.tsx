import { useMutation } from '@tanstack/react-query';
import { AppText, ConfirmSheet } from '../../components/ui';
import { useAuth, useCurrentUser } from '../../context/AuthContext';
import { usePendingSessions } from '../../hooks/usePendingSessions';
import { formatCount } from '../../utils/format';

export function DeleteDataSheet({ isVisible, onCancel }: { isVisible: boolean; onCancel: () => void }) {
  const auth = useAuth();
  const { role } = useCurrentUser();
  const pendingCount = usePendingSessions().length;
  const deletion = useMutation({ mutationFn: () => auth.deleteAccount() });

  function cancelDeletion() {
    // A request that has been sent cannot be recalled, so the sheet stays until it ends.
    if (deletion.isPending) return;
    deletion.reset();
    onCancel();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Delete your data?"
      message="This closes your account and deletes your history, your own routes, your saved routes and your links. It can't be undone."
      confirmLabel="Delete everything"
      cancelLabel="Keep my account"
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onCancel={cancelDeletion}
    >
      {pendingCount > 0 && (
        <AppText color="secondaryText">
          That includes {formatCount(pendingCount, 'practice session')} not uploaded yet.
        </AppText>
      )}
      {role === 'reviewer' && (
        <AppText color="secondaryText">Published routes that you wrote or approved stay, without your name.</AppText>
      )}
    </ConfirmSheet>
  );
}
