import { getDistanceM, projectToWorld, type Coordinate } from '@third-exit/core/geo';
import { splitIntoWords } from '@third-exit/core/text';
import Flatbush from 'flatbush';
import type { MapPlace } from '../map-data/map-data';
import type { TownRecord } from './bundled-towns';
import { createNameIndex } from './name-index';
import { getNameKey, listCorrectedKeys, removeGenericSuffixes, removeQualifierPrefixes } from './name-keys';
import { sortByDistance } from './sort-by-distance';

type Place = MapPlace | (TownRecord & { kind: 'town' });

/** Returns the places that a sequence of words names. */
type NameMatcher = (words: string[]) => readonly Place[];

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
const MAX_MISSPELLED_PLACE_DISTANCE_M = 25_000;
/** Map places carry no county. One is taken to be in the county of any of this many nearest towns. */
const COUNTY_NEIGHBOUR_COUNT = 2;

/** Returns a function that finds the place of a name that is nearest to `origin`, or null for an unknown name. */
export function createPlaceFinder(
  towns: readonly TownRecord[],
  mapPlaces: readonly MapPlace[],
): (text: string, origin: Coordinate) => Place | null {
  const townPlaces = towns.map((town): Place => ({ ...town, kind: 'town' }));
  const listNamesakes = createNameIndex(townPlaces.concat(mapPlaces));
  const countiesByKey = new Map(towns.map(({ county }) => [getNameKey(splitIntoWords(county)), county]));
  const townIndex = new Flatbush(towns.length);
  for (const { x, y } of towns.map(projectToWorld)) townIndex.add(x, y);
  townIndex.finish();

  /** The article is optional, except that "the hospital" is not the village of Hospital. */
  function matchExactName(words: string[]): Place[] {
    const key = getNameKey(words);
    if (words[0] !== 'the') return [...listNamesakes(key), ...listNamesakes(`the${key}`), ...listNamesakes(`an${key}`)];
    const withoutArticle = listNamesakes(getNameKey(words.slice(1)));
    return [...listNamesakes(key), ...withoutArticle.filter(({ kind }) => kind !== 'town' && kind !== 'settlement')];
  }

  function matchMisspelledName(words: string[], origin: Coordinate): Place[] {
    const matchesByKey = [...new Set(listCorrectedKeys(getNameKey(words)))]
      .map((key) =>
        listNamesakes(key).filter(
          (place) => place.kind === 'town' || getDistanceM(origin, place) <= MAX_MISSPELLED_PLACE_DISTANCE_M,
        ),
      )
      .filter((matches) => matches.length > 0);
    return matchesByKey.length === 1 ? matchesByKey[0]! : [];
  }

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
    const words = removeGenericSuffixes(removeQualifierPrefixes(qualifierWords));
    const county = countiesByKey.get(getNameKey(words));
    if (county) return rankPlaces(candidates, origin).find((place) => isInCounty(place, county)) ?? null;
    const parent = resolveWords(words, origin, matchName);
    if (!parent) return null;
    return (
      rankPlaces(candidates, parent).find((place) => getDistanceM(parent, place) <= MAX_QUALIFIER_DISTANCE_M) ?? null
    );
  }

  function resolveWords(words: string[], origin: Coordinate, matchName: NameMatcher): Place | null {
    const [place] = [words, removeGenericSuffixes(words)].flatMap((nameWords) =>
      rankPlaces(matchName(nameWords), origin),
    );
    if (place) return place;
    for (let nameWordCount = words.length - 1; nameWordCount > 0; nameWordCount -= 1) {
      const candidates = matchName(removeGenericSuffixes(words.slice(0, nameWordCount)));
      if (candidates.length > 0) return chooseByQualifier(candidates, words.slice(nameWordCount), origin, matchName);
    }
    return null;
  }

  return (text, origin) => {
    const words = splitIntoWords(text);
    if (words.length === 0 || words.length > MAX_NAME_WORD_COUNT) return null;
    const matchAnySpelling: NameMatcher = (nameWords) => {
      const exactMatches = matchExactName(nameWords);
      return exactMatches.length > 0 ? exactMatches : matchMisspelledName(nameWords, origin);
    };
    return resolveWords(words, origin, matchExactName) ?? resolveWords(words, origin, matchAnySpelling);
  };
}

function rankPlaces(places: readonly Place[], origin: Coordinate): Place[] {
  return sortByDistance(places, origin, (place) => KIND_PENALTY_M[place.kind]);
}
