import { useNavigation } from '@react-navigation/native';
import type { Route } from '@third-exit/core/api';
import { isEditableStatus } from '@third-exit/core/reviews';
import { ButtonRow } from '../../components/route/ButtonRow';
import { Button, ErrorBanner } from '../../components/ui';
import { useSubmitRoute } from '../../hooks/mutations/useRouteMutations';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { FactRow } from './FactRow';
import { SimulateButton } from './SimulateButton';

/** The actions of a reviewer on their own route before it is published. */
export function AuthorActions({ route }: { route: Route }) {
  const navigation = useNavigation();
  const submission = useSubmitRoute(route.id);
  const isDraft = route.status === 'draft';
  return (
    <>
      <ErrorBanner error={submission.error} />
      {route.status === 'in_review' && <FactRow icon="people-outline" text={ERROR_MESSAGES.self_review} />}
      <ButtonRow>
        <SimulateButton routeId={route.id} />
        {isEditableStatus(route.status) && (
          <Button
            label="Edit"
            variant={isDraft ? 'secondary' : 'primary'}
            onPress={() => navigation.navigate('DraftEditor', { routeId: route.id })}
          />
        )}
        {isDraft && (
          <Button
            label="Submit"
            accessibilityLabel="Submit for review"
            isLoading={submission.isPending}
            onPress={submission.mutate}
          />
        )}
      </ButtonRow>
    </>
  );
}
