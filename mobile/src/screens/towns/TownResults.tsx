import type { Town } from '@third-exit/core/api';
import type { Coordinate } from '@third-exit/core/geo';
import {
  AppText,
  Column,
  EmptyState,
  ErrorState,
  Icon,
  IconTile,
  ListRow,
  ListSkeleton,
  Spinner,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import { useTownSearch } from '../../hooks/queries/useTownSearch';
import { SPACING } from '../../theme';

interface TownResultsProps {
  criterion: string | Coordinate;
  savingTownId: string | undefined;
  onSelect: (town: Town) => void;
}

export function TownResults({ criterion, savingTownId, onSelect }: TownResultsProps) {
  const { townId: currentTownId } = useCurrentUser();
  const { data: towns, error, refetch } = useTownSearch(criterion);

  if (!towns)
    return error ? <ErrorState title="Couldn't load towns" error={error} onRetry={refetch} /> : <ListSkeleton />;
  if (towns.length === 0) {
    return (
      criterion !== '' && (
        <EmptyState icon="search" title="No town found" message="Check the spelling, or try a bigger town nearby." />
      )
    );
  }

  function renderStatus(town: Town) {
    if (town.id === savingTownId) return <Spinner />;
    return town.id === currentTownId ? <Icon name="checkmark" /> : null;
  }

  return (
    <Column gap={SPACING.tiny}>
      {criterion === '' && <AppText variant="captionStrong">Suggested towns</AppText>}
      {typeof criterion !== 'string' && <AppText variant="captionStrong">Near you</AppText>}
      {towns.map((town) => (
        <ListRow
          key={town.id}
          title={town.name}
          subtitle={town.hasMapData ? `Co. ${town.county}` : `Co. ${town.county} · No map here yet`}
          leading={<IconTile icon="location-outline" />}
          trailing={renderStatus(town)}
          isDisabled={savingTownId !== undefined}
          onPress={() => onSelect(town)}
        />
      ))}
    </Column>
  );
}
