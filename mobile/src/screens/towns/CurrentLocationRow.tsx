import { useMutation } from '@tanstack/react-query';
import type { Coordinate } from '@third-exit/core/geo';
import { Banner, IconTile, ListRow, Spinner } from '../../components/ui';
import { useLocatePhone } from '../../hooks/useCurrentPosition';
import { useLocationAccess } from '../../hooks/useLocationAccess';

/** Two decimal places are about 1 km: enough to find a town, and too coarse to reveal an address. */
function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

/** Offers the phone's position, unless location is denied or switched off. */
export function CurrentLocationRow({ onLocated }: { onLocated: (position: Coordinate) => void }) {
  const { access } = useLocationAccess();
  const locatePhone = useLocatePhone({ isApproximateAllowed: true });
  const locating = useMutation({
    mutationFn: () => locatePhone(),
    onSuccess: (position) => position && onLocated(roundCoordinate(position)),
  });

  return (
    <>
      {access !== 'denied' && access !== 'disabled' && (
        <ListRow
          title="Use my current location"
          leading={<IconTile icon="navigate" isAccented />}
          trailing={locating.isPending ? <Spinner /> : null}
          isDisabled={locating.isPending}
          onPress={locating.mutate}
        />
      )}
      {(locating.isError || locating.data === null) && (
        <Banner message="We couldn't get your location. Search for your town instead." />
      )}
    </>
  );
}
