import { MAX_TOWN_QUERY_LENGTH, type Town } from '@third-exit/core/api';
import type { Coordinate } from '@third-exit/core/geo';
import { useState } from 'react';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Column, ErrorBanner, IconButton, ScrollScreen, TextField } from '../../components/ui';
import { useUpdateUser } from '../../hooks/mutations/useUpdateUser';
import type { ScreenProps } from '../../navigation/types';
import { CurrentLocationRow } from './CurrentLocationRow';
import { TownResults } from './TownResults';

export function TownPickerScreen({ navigation, route }: ScreenProps<'TownPicker' | 'TownSetup'>) {
  const isSetup = route.name === 'TownSetup';
  const updateUser = useUpdateUser();
  const [criterion, setCriterion] = useState<string | Coordinate>('');
  const text = typeof criterion === 'string' ? criterion : '';
  const canGoBack = navigation.canGoBack();

  function selectTown(town: Town) {
    // In setup, the navigator moves to Home by itself once the user has a town.
    updateUser.mutate({ townId: town.id }, { onSuccess: isSetup ? undefined : () => navigation.popTo('Home') });
  }

  return (
    <ScrollScreen
      title={isSetup ? 'Choose your town' : 'Change town'}
      onBack={canGoBack ? navigation.goBack : undefined}
      headerActions={!canGoBack && <SignOutButton />}
      footer={updateUser.error && <ErrorBanner error={updateUser.error} />}
    >
      <Column>
        <TextField
          label="Search towns"
          placeholder="In English or Irish"
          value={text}
          onChangeText={setCriterion}
          maxLength={MAX_TOWN_QUERY_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="search"
          trailing={
            text !== '' && (
              <IconButton variant="plain" icon="close" label="Clear search" onPress={() => setCriterion('')} />
            )
          }
        />
        {text === '' && <CurrentLocationRow onLocated={setCriterion} />}
        <TownResults
          criterion={typeof criterion === 'string' ? criterion.trim() : criterion}
          savingTownId={updateUser.isPending ? updateUser.variables.townId : undefined}
          onSelect={selectTown}
        />
      </Column>
    </ScrollScreen>
  );
}
