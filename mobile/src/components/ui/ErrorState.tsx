import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  /** What failed, such as "Couldn't load your history". */
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Replaces content that failed to load. */
export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  const isOnline = useIsOnline();
  useAnnouncement(title);
  return (
    <EmptyState
      icon={isOnline ? 'alert' : 'cloud-offline-outline'}
      title={title}
      message={isOnline ? getErrorMessage(error) : "You're offline. This will load when you reconnect."}
      action={<Button label="Try again" variant="secondary" onPress={onRetry} />}
    />
  );
}
