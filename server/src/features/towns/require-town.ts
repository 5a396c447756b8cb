import type { Town } from '@third-exit/core/api';
import { ApiError } from '../../http/api-error';
import type { Geocoder } from '../../places/geocoder';

export function requireTown(geocoder: Geocoder, townId: string): Town {
  const town = geocoder.getTown(townId);
  if (!town) throw new ApiError('not_found', `No town has townId ${townId}`);
  return town;
}
