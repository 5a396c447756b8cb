import type { RouteSummary } from '@third-exit/core/api';
import { useDeleteRoute } from '../../hooks/mutations/useRouteMutations';
import { ConfirmSheet } from '../ui';

interface DeleteRouteSheetProps {
  route: RouteSummary;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteRouteSheet({ route, onDeleted, onCancel }: DeleteRouteSheetProps) {
  const deletion = useDeleteRoute(route);
  return (
    <ConfirmSheet
      isVisible
      title="Delete this route?"
      message={`“${route.title}” will be gone for good. Your history of it stays.`}
      confirmLabel="Delete route"
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
      onCancel={onCancel}
    />
  );
}
