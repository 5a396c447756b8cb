import { LinkCodeCard } from '../../components/account/LinkCodeCard';
import { LinkCodeField, useLinkCodeForm } from '../../components/account/LinkCodeField';
import { AppText, Button, ScrollScreen } from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import type { ScreenProps } from '../../navigation/types';

interface StepProps {
  onBack: () => void;
  onContinue: () => void;
}

/** The second step of Role setup. */
export function LinkSetupScreen({ navigation }: ScreenProps<'LinkSetup'>) {
  const Step = useCurrentUser().role === 'companion' ? CompanionStep : LearnerStep;
  return <Step onBack={navigation.goBack} onContinue={() => navigation.navigate('TownSetup')} />;
}

function LearnerStep({ onBack, onContinue }: StepProps) {
  const { linkCode } = useCurrentUser();
  return (
    <ScrollScreen
      title="Share your code"
      subtitle="Give this code to the driver who sits beside you. They'll see your saved routes and history."
      onBack={onBack}
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <LinkCodeCard linkCode={linkCode} />
      <AppText variant="caption" color="secondaryText">
        No rush. Your code is always in Settings.
      </AppText>
    </ScrollScreen>
  );
}

function CompanionStep({ onBack, onContinue }: StepProps) {
  const form = useLinkCodeForm(onContinue);
  return (
    <ScrollScreen
      title="Link your learner"
      subtitle="Enter their 6-character code to see their saved routes and history."
      onBack={onBack}
      footer={<Button label="Link" isLoading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <LinkCodeField form={form} />
      <Button label="I'll do this later" variant="link" onPress={onContinue} />
    </ScrollScreen>
  );
}
