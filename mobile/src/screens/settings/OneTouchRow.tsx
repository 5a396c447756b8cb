import { useMutation } from '@tanstack/react-query';
import { Banner, ErrorBanner, SwitchRow } from '../../components/ui';
import { useAuth, useSignedInState } from '../../context/AuthContext';
import { useUpdateUser } from '../../hooks/mutations/useUpdateUser';
import { useBiometricMethod } from '../../hooks/queries/useBiometricMethod';
import { BIOMETRIC_LABELS } from '../../utils/biometricLabels';

export function OneTouchRow() {
  const auth = useAuth();
  const { isOneTouchEnabled } = useSignedInState();
  const method = useBiometricMethod();
  const updateUser = useUpdateUser();
  const change = useMutation({
    mutationFn: (isEnabled: boolean) => auth.setOneTouchEnabled(isEnabled),
    // The server's copy is only a record, so the setting also works when this request fails.
    onSuccess: (isApplied, isEnabled) => isApplied && updateUser.mutate({ biometricEnabled: isEnabled }),
  });

  return (
    <>
      <SwitchRow
        icon="finger-print"
        title="One-touch sign-in"
        subtitle={
          method
            ? `Open the app with ${BIOMETRIC_LABELS[method]}.`
            : 'Needs a fingerprint or face set up on this phone.'
        }
        value={change.isPending ? change.variables : isOneTouchEnabled}
        isDisabled={change.isPending || (!method && !isOneTouchEnabled)}
        onChange={change.mutate}
      />
      {change.data === false && (
        <Banner isAnnounced message="We couldn't confirm it was you, so one-touch sign-in is still off." />
      )}
      <ErrorBanner error={change.error} />
    </>
  );
}
