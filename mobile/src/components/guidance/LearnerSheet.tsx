import type { CompanionLink } from '@third-exit/core/api';
import { View } from 'react-native';
import { AppText, ListRow, Sheet } from '../ui';

interface LearnerSheetProps {
  links: CompanionLink[];
  onSelect: (learnerId: string) => void;
  onClose: () => void;
}

export function LearnerSheet({ links, onSelect, onClose }: LearnerSheetProps) {
  return (
    <Sheet isVisible title="Who's driving?" onClose={onClose}>
      <AppText color="secondaryText">This drive will go in their history.</AppText>
      <View>
        {links.map(({ learnerId, learnerName }) => (
          <ListRow key={learnerId} icon="person-outline" title={learnerName} onPress={() => onSelect(learnerId)} />
        ))}
      </View>
    </Sheet>
  );
}
