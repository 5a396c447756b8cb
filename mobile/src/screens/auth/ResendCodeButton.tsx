import { useMutation } from '@tanstack/react-query';
import type { SmsCodeBody } from '@third-exit/core/api';
import { Banner, Button, Column, ErrorBanner } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';

export function ResendCodeButton(body: SmsCodeBody) {
  const { anonymousApi } = useAuth();
  const resend = useMutation({ mutationFn: () => anonymousApi.sendSmsCode(body) });
  return (
    <Column>
      {resend.isSuccess && (
        <Banner isAnnounced icon="chatbubble-outline" message="We sent a new code. Use the latest one." />
      )}
      <ErrorBanner error={resend.error} />
      <Button label="Send a new code" variant="link" isLoading={resend.isPending} onPress={resend.mutate} />
    </Column>
  );
}
