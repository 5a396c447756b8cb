import { useNavigation } from '@react-navigation/native';
import type { PracticeRequest, Route } from '@third-exit/core/api';
import { ButtonRow } from '../../components/route/ButtonRow';
import { Button, ErrorBanner } from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import { useDecidePracticeRequest } from '../../hooks/mutations/useDecidePracticeRequest';
import { useStartDrive } from '../../hooks/useStartDrive';
import type { ScreenProps } from '../../navigation/types';
import { AuthorActions } from './AuthorActions';
import { ReviewActions } from './ReviewActions';
import { SimulateButton } from './SimulateButton';

/** The content of the bottom bar, which depends on the route's status and on who views it. */
export function PreviewActions({ route, practiceRequest }: { route: Route; practiceRequest?: PracticeRequest }) {
  const user = useCurrentUser();
  if (practiceRequest?.state === 'ready') return <RequestActions request={practiceRequest} />;
  if (route.visibility === 'private' || route.status === 'published') return <DriveActions route={route} />;
  return route.ownerId === user.id ? <AuthorActions route={route} /> : <ReviewActions route={route} />;
}

function DriveActions({ route }: { route: Route }) {
  const { startDrive, isDisabled, isStarting, notice } = useStartDrive(route);
  return (
    <>
      {notice}
      <ButtonRow>
        <SimulateButton routeId={route.id} />
        <Button
          label="Start drive"
          icon="navigate"
          variant="accent"
          isDisabled={isDisabled}
          isLoading={isStarting}
          onPress={startDrive}
        />
      </ButtonRow>
    </>
  );
}

function RequestActions({ request }: { request: PracticeRequest }) {
  const navigation = useNavigation<ScreenProps<'Preview'>['navigation']>();
  const { mutate, variables: decision, isPending, error } = useDecidePracticeRequest(request.id);
  const showAccepted = () => navigation.setParams({ practiceRequest: { ...request, state: 'accepted' } });
  return (
    <>
      <ErrorBanner error={error} />
      <ButtonRow>
        <Button
          label="Discard"
          variant="secondary"
          isLoading={isPending && decision === 'discard'}
          isDisabled={isPending && decision === 'accept'}
          onPress={() => mutate('discard', { onSuccess: () => navigation.goBack() })}
        />
        <Button
          label="Accept"
          variant="accent"
          isLoading={isPending && decision === 'accept'}
          isDisabled={isPending && decision === 'discard'}
          onPress={() => mutate('accept', { onSuccess: showAccepted })}
        />
      </ButtonRow>
    </>
  );
}
