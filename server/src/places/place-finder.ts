import type { Town } from '@third-exit/core/api';
import { getDistanceM, projectToWorld, type Coordinate } from '@third-exit/core/geo';
import { splitIntoWords } from '@third-exit/core/text';
import Flatbush from 'flatbush';
import type { MapPlace } from '../map-data/map-data';
import type { TownRecord } from './bundled-towns';
import { getNameKey, removeGenericSuffixes, removeQualifierPrefixes, replacePostalDistrict } from './name-keys';
import { createNameMatchers, type NameMatcher, type Place } from './name-matchers';
import { sortByDistance } from './sort-by-distance';

/** Added to the distance of a namesake, so that "Kinsale" is the town and not a nearer cul-de-sac of that name. */
const KIND_PENALTY_M: Record<Place['kind'], number> = {
  town: 0,
  settlement: 5_000,
  locality: 20_000,
  roundabout: 40_000,
  road: 40_000,
};
const MAX_NAME_WORD_COUNT = 10;
const MAX_QUALIFIER_DISTANCE_M = 6_000;
/** Map places carry no county. One is taken to be in the county of any of this many nearest towns. */
const COUNTY_NEIGHBOUR_COUNT = 2;

/** Returns a function that finds the place of a name that is nearest to `origin`, or null for an unknown name. */
export function createPlaceFinder(
  towns: readonly (TownRecord & Town)[],
  mapPlaces: readonly MapPlace[],
): (text: string, origin: Coordinate) => Place | null {
  const townPlaces = towns.map((town): Place => ({ ...town, kind: 'town' }));
  const nameMatchers = createNameMatchers(townPlaces.concat(mapPlaces));
  const countiesByKey = new Map(towns.map(({ county }) => [getNameKey(splitIntoWords(county)), county]));
  const townIndex = new Flatbush(towns.length);
  for (const { x, y } of towns.map(projectToWorld)) townIndex.add(x, y);
  townIndex.finish();

  function isInCounty(place: Place, county: string): boolean {
    if (place.kind === 'town') return place.county === county;
    const { x, y } = projectToWorld(place);
    return townIndex.neighbors(x, y, COUNTY_NEIGHBOUR_COUNT).some((index) => towns[index]!.county === county);
  }

  /** Chooses the candidate that lies in the county, or beside the place, that `qualifierWords` name. */
  function chooseByQualifier(
    candidates: readonly Place[],
    qualifierWords: string[],
    origin: Coordinate,
    matchName: NameMatcher,
  ): Place | null {
    const words = removeGenericSuffixes(removeQualifierPrefixes(replacePostalDistrict(qualifierWords)));
    const county = countiesByKey.get(getNameKey(words));
    if (county) return rankPlaces(candidates, origin).find((place) => isInCounty(place, county)) ?? null;
    const parent = resolveWords(words, origin, matchName);
    if (!parent) return null;
    // An approximate parent qualifies only a road: "Cork Airport" is not Cork, although Airport Road is close to it.
    const children = parent.isApproximate ? candidates.filter(({ kind }) => kind === 'road') : candidates;
    return (
      rankPlaces(children, parent).find((place) => getDistanceM(parent, place) <= MAX_QUALIFIER_DISTANCE_M) ?? null
    );
  }

  function resolveWords(words: string[], origin: Coordinate, matchName: NameMatcher): Place | null {
    const [place] = [words, removeGenericSuffixes(words)].flatMap((nameWords) =>
      rankPlaces(matchName(nameWords, origin), origin),
    );
    if (place) return place;
    for (let nameWordCount = words.length - 1; nameWordCount > 0; nameWordCount -= 1) {
      const candidates = matchName(removeGenericSuffixes(words.slice(0, nameWordCount)), origin);
      if (candidates.length > 0) return chooseByQualifier(candidates, words.slice(nameWordCount), origin, matchName);
    }
    return null;
  }

  return (text, origin) => {
    const words = splitIntoWords(text);
    if (words.length === 0 || words.length > MAX_NAME_WORD_COUNT) return null;
    for (const matchName of nameMatchers) {
      const place = resolveWords(words, origin, matchName);
      if (place) return place;
    }
    return null;
  };
}

function rankPlaces(places: readonly Place[], origin: Coordinate): Place[] {
  return sortByDistance(places, origin, (place) => KIND_PENALTY_M[place.kind]);
}
