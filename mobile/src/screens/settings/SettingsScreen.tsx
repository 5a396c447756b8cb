import { Divider, ScrollScreen } from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import { useCompanionLinks } from '../../hooks/queries/useCompanionLinks';
import type { ScreenProps } from '../../navigation/types';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { LinksSection } from './LinksSection';
import { VoiceSection } from './VoiceSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { role } = useCurrentUser();
  const { data: links = [] } = useCompanionLinks();
  // A reviewer cannot add a link, but keeps those of their earlier role.
  const hasLinksSection = role !== 'reviewer' || links.length > 0;
  return (
    <ScrollScreen title="Settings" onBack={navigation.goBack}>
      <VoiceSection />
      <Divider />
      {hasLinksSection && (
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
