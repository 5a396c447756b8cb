import { useNavigation } from '@react-navigation/native';
import type { Route } from '@third-exit/core/api';
import { isEditableStatus } from '@third-exit/core/reviews';
import { useState } from 'react';
import { DeleteRouteSheet } from '../../components/route/DeleteRouteSheet';
import { ConfirmSheet, IconButton } from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import { useSetRouteSaved } from '../../hooks/mutations/useSetRouteSaved';
import { useSavedRoutes } from '../../hooks/queries/useSavedRoutes';
import { useAdapters } from '../../platform/adapters';
import { getErrorMessage } from '../../utils/errorMessages';

/** Save for a published route, or Delete for the user's own private route or draft. */
export function PreviewHeaderAction({ route }: { route: Route }) {
  const user = useCurrentUser();
  const isPrivate = route.visibility === 'private';
  if (!isPrivate && route.status === 'published') return <SaveButton route={route} />;
  const isDeletable = route.ownerId === user.id && (isPrivate || isEditableStatus(route.status));
  return isDeletable ? <DeleteButton route={route} /> : null;
}

function SaveButton({ route }: { route: Route }) {
  const user = useCurrentUser();
  const { haptics } = useAdapters();
  const { data: savedRoutes = [] } = useSavedRoutes();
  const { mutate, reset, variables, isPending, error } = useSetRouteSaved();
  const isSaved = isPending
    ? variables.isSaved
    : savedRoutes.some(({ id, savedById }) => id === route.id && savedById === user.id);

  function toggleSaved(): void {
    if (isPending) return;
    haptics.playImpact();
    mutate({ route, isSaved: !isSaved });
  }

  return (
    <>
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? 'Remove from saved routes' : 'Save'}
        variant="floating"
        onPress={toggleSaved}
      />
      {error && (
        <ConfirmSheet
          isVisible
          title={isSaved ? "Couldn't remove this route" : "Couldn't save this route"}
          message={getErrorMessage(error)}
          confirmLabel="Try again"
          onConfirm={toggleSaved}
          onCancel={reset}
        />
      )}
    </>
  );
}

function DeleteButton({ route }: { route: Route }) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  function leaveScreen(): void {
    setIsConfirming(false);
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon="trash-outline" label="Delete" variant="floating" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <DeleteRouteSheet route={route} onDeleted={leaveScreen} onCancel={() => setIsConfirming(false)} />
      )}
    </>
  );
}
