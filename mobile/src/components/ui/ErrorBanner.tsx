import { getErrorMessage } from '../../utils/errorMessages';
import { Banner } from './Banner';

/** Shows a failed action in the user's words, or nothing when there is no error. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="error" message={getErrorMessage(error)} /> : null;
}
