import { useState } from 'react';
import { View } from 'react-native';
import { SignOutButton } from '../../components/account/SignOutButton';
import {
  AppText,
  Button,
  Card,
  Column,
  ErrorBanner,
  Icon,
  type IconName,
  IconTile,
  OfflineBanner,
  ScrollScreen,
} from '../../components/ui';
import { useUpdateUser } from '../../hooks/mutations/useUpdateUser';
import type { ScreenProps } from '../../navigation/types';
import { createStyles, SPACING } from '../../theme';

type SelectableRole = 'learner' | 'companion';

const ROLE_OPTIONS: { role: SelectableRole; icon: IconName; title: string; detail: string }[] = [
  { role: 'learner', icon: 'car-outline', title: 'Learner', detail: "I'm learning to drive." },
  { role: 'companion', icon: 'people-outline', title: 'Companion', detail: 'I supervise a learner.' },
];

export function RoleSetupScreen({ navigation }: ScreenProps<'RoleSetup'>) {
  const styles = useStyles();
  const updateUser = useUpdateUser();
  const [selectedRole, setSelectedRole] = useState<SelectableRole>();

  function saveRole() {
    updateUser.mutate({ role: selectedRole }, { onSuccess: () => navigation.navigate('LinkSetup') });
  }

  return (
    <ScrollScreen
      title="Choose your role"
      subtitle="Learners and their companions each have their own account."
      headerActions={<SignOutButton />}
      footer={
        <>
          <ErrorBanner error={updateUser.error} />
          <Button label="Continue" isDisabled={!selectedRole} isLoading={updateUser.isPending} onPress={saveRole} />
        </>
      }
    >
      <OfflineBanner consequence="Connect to finish setting up." />
      <Column role="radiogroup" aria-label="Role">
        {ROLE_OPTIONS.map(({ role, icon, title, detail }) => {
          const isSelected = role === selectedRole;
          return (
            <Card
              key={role}
              accessibilityRole="radio"
              aria-checked={isSelected}
              onPress={() => setSelectedRole(role)}
              style={[styles.card, isSelected && styles.selected]}
            >
              <IconTile icon={icon} isAccented={isSelected} />
              <View style={styles.text}>
                <AppText variant="section">{title}</AppText>
                <AppText variant="caption" color="secondaryText">
                  {detail}
                </AppText>
              </View>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                color={isSelected ? 'text' : 'outline'}
              />
            </Card>
          );
        })}
      </Column>
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.inset },
  selected: { borderColor: colors.text, outlineColor: colors.text, outlineStyle: 'solid', outlineWidth: 1 },
  text: { flex: 1 },
}));
