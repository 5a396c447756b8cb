import { formatPhoneNumber, type Role } from '@third-exit/core/api';
import { useState } from 'react';
import { View } from 'react-native';
import { SignOutSheet } from '../../components/account/SignOutSheet';
import { ListRow, Section } from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import { DeleteDataSheet } from './DeleteDataSheet';
import { OneTouchRow } from './OneTouchRow';

const ROLE_LABELS: Record<Role, string> = { learner: 'Learner', companion: 'Companion', reviewer: 'Reviewer' };

export function AccountSection() {
  const { displayName, phone, role } = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteData' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Section title="Account">
      <View>
        {role && (
          <ListRow
            icon="person-outline"
            title={displayName}
            subtitle={`${ROLE_LABELS[role]} · ${formatPhoneNumber(phone)}`}
          />
        )}
        <OneTouchRow />
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => setOpenSheet('signOut')} />
        <ListRow icon="trash-outline" title="Delete my data" isDestructive onPress={() => setOpenSheet('deleteData')} />
      </View>
      <SignOutSheet isVisible={openSheet === 'signOut'} onCancel={closeSheet} />
      <DeleteDataSheet isVisible={openSheet === 'deleteData'} onCancel={closeSheet} />
    </Section>
  );
}
