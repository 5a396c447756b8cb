import { useNavigation } from '@react-navigation/native';
import { rejectBodySchema, type Route } from '@third-exit/core/api';
import { useState } from 'react';
import { ButtonRow } from '../../components/route/ButtonRow';
import { Button, ConfirmSheet, ErrorBanner, Sheet, TextField } from '../../components/ui';
import { useApproveRoute, useRejectRoute } from '../../hooks/mutations/useRouteMutations';
import { useReviewQueue } from '../../hooks/queries/useReviewerRoutes';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { FactRow } from './FactRow';
import { SimulateButton } from './SimulateButton';

/** The actions of a reviewer on another reviewer's route. */
export function ReviewActions({ route }: { route: Route }) {
  const navigation = useNavigation();
  const { data: reviewQueue } = useReviewQueue();
  const approval = useApproveRoute(route);
  const rejection = useRejectRoute(route.id);
  const [openSheet, setOpenSheet] = useState<'approve' | 'reject' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const rejectionForm = useSchemaForm({
    schema: rejectBodySchema,
    initialValues: { reason: '' },
    async onSubmit(body) {
      await rejection.mutateAsync(body);
      closeSheet();
      navigation.goBack();
    },
  });

  const isQueued = reviewQueue?.some(({ id }) => id === route.id) ?? true;
  const canDecide = route.status === 'in_review' && isQueued && !approval.isSuccess;
  const closedMessage = approval.isSuccess
    ? 'You approved this route. It needs one more approval.'
    : "This route doesn't need your review.";

  return (
    <>
      {!canDecide && <FactRow icon="checkmark-circle-outline" text={closedMessage} />}
      <ButtonRow>
        <SimulateButton routeId={route.id} />
        {canDecide && <Button label="Reject" variant="secondary" onPress={() => setOpenSheet('reject')} />}
        {canDecide && <Button label="Approve" onPress={() => setOpenSheet('approve')} />}
      </ButtonRow>

      <ConfirmSheet
        isVisible={openSheet === 'approve'}
        title="Approve this route?"
        message="You're confirming that it is legal and safe for a learner, and that its prompts are right. Two approvals publish it."
        confirmLabel="Approve route"
        isLoading={approval.isPending}
        error={approval.error}
        onConfirm={() => approval.mutate(undefined, { onSuccess: closeSheet })}
        onCancel={closeSheet}
      />
      <Sheet isVisible={openSheet === 'reject'} title="Reject this route?" onClose={closeSheet}>
        <TextField
          label="Reason"
          hint="The author will see this."
          multiline
          {...rejectionForm.getTextFieldProps('reason')}
        />
        <ErrorBanner error={rejectionForm.submitError} />
        <Button
          label="Reject route"
          variant="destructive"
          isLoading={rejectionForm.isSubmitting}
          onPress={rejectionForm.submitForm}
        />
      </Sheet>
    </>
  );
}
