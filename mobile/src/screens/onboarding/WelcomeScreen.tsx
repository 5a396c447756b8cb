import { useState } from 'react';
import { SafetyNotice } from '../../components/account/SafetyNotice';
import { HeroScreen } from '../../components/brand/HeroScreen';
import { Button, Checkbox, PageTitle } from '../../components/ui';

export function WelcomeScreen({ onAccept }: { onAccept: () => void }) {
  const [isChecked, setIsChecked] = useState(false);
  return (
    <HeroScreen
      footer={
        <>
          <Checkbox label="I understand and accept" isChecked={isChecked} onChange={setIsChecked} />
          <Button label="Next" isDisabled={!isChecked} onPress={onAccept} />
        </>
      }
    >
      <PageTitle title="Before you practise" />
      <SafetyNotice />
    </HeroScreen>
  );
}
