import { Divider, ScrollScreen } from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import type { ScreenProps } from '../../navigation/types';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { LinksSection } from './LinksSection';
import { VoiceSection } from './VoiceSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { role } = useCurrentUser();
  return (
    <ScrollScreen title="Settings" onBack={navigation.goBack}>
      <VoiceSection />
      <Divider />
      {role !== 'reviewer' && (
        <>
          <LinksSection />
          <Divider />
        </>
      )}
      <AccountSection />
      <Divider />
      <AboutSection />
    </ScrollScreen>
  );
}
