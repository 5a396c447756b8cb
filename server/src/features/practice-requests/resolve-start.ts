import type { Town } from '@third-exit/core/api';
import { getDistanceM, type Coordinate } from '@third-exit/core/geo';
import { ApiError } from '../../http/api-error';
import type { Geocoder, NamedPlace } from '../../places/geocoder';

const MAX_NEARBY_TOWN_DISTANCE_M = 10_000;

export interface LoopStart {
  coordinate: Coordinate;
  isUserPosition: boolean;
  /** The start as it is shown to the user. */
  place: string;
  /** The name for the route's title. It is null for a position that is far from every town. */
  areaName: string | null;
  townId: string;
  /** The name that the user typed, when `place` only approximates it. */
  approximatedArea?: string;
}

interface StartOptions {
  position: Coordinate | undefined;
  place: string | null;
  userTown: Town | null;
}

/** Uses the first of `position`, `place` and `userTown` that is present. An unknown place is an error. */
export function resolveStart(geocoder: Geocoder, { position, place, userTown }: StartOptions): LoopStart {
  if (position) {
    const town = getNearestTown(geocoder, position);
    const areaName = getDistanceM(town, position) <= MAX_NEARBY_TOWN_DISTANCE_M ? town.name : null;
    return { coordinate: position, isUserPosition: true, place: "Where you're parked", areaName, townId: town.id };
  }
  if (place !== null) {
    const match = geocoder.findPlace(place, userTown);
    if (!match) throw new ApiError('unknown_place', `No place matches "${place}"`, { place });
    const start = createNamedStart(match, getNearestTown(geocoder, match).id);
    return match.isApproximate ? { ...start, approximatedArea: place } : start;
  }
  if (!userTown) throw new ApiError('town_required', 'place or start is required while the user has no townId');
  return createNamedStart(userTown, userTown.id);
}

function createNamedStart({ name, lat, lon }: NamedPlace, townId: string): LoopStart {
  return { coordinate: { lat, lon }, isUserPosition: false, place: name, areaName: name, townId };
}

function getNearestTown(geocoder: Geocoder, coordinate: Coordinate): Town {
  const [town] = geocoder.findNearestTowns(coordinate);
  if (!town) throw new Error('findNearestTowns must return at least one town');
  return town;
}
