import type { Town } from '@third-exit/core/api';
import { getDistanceM, type Coordinate } from '@third-exit/core/geo';
import { splitIntoWords } from '@third-exit/core/text';
import type { MapPlace } from '../map-data/map-data';
import type { TownRecord } from './bundled-towns';
import { createNameIndex } from './name-index';
import { getNameKey, listCorrectedKeys } from './name-keys';

export type Place = (MapPlace | (TownRecord & Town & { kind: 'town' })) & {
  /** True when the name only resembles the requested one, so the user may have meant another place. */
  isApproximate?: boolean;
};

/** Returns the places that a sequence of words names. */
export type NameMatcher = (words: string[], origin: Coordinate) => readonly Place[];

const MAX_MISSPELLED_PLACE_DISTANCE_M = 25_000;
const MAX_LOCAL_NAME_DISTANCE_M = 15_000;
const MAX_ROAD_DESTINATION_DISTANCE_M = 100_000;
/** Ordered by how reliably "NAME SUFFIX" lies in the area called NAME. */
const DERIVED_NAME_SUFFIXES = ['cross', 'roundabout', 'interchange', 'bridge', 'business park', 'road', 'avenue'];

/** Returns the matchers to try on a text, in order. */
export function createNameMatchers(places: readonly Place[]): NameMatcher[] {
  const listNamesakes = createNameIndex(places);

  /** The article is optional, except that "the hospital" is not the village of Hospital. */
  function matchExactName(words: string[]): Place[] {
    const key = getNameKey(words);
    if (words[0] !== 'the') return [...listNamesakes(key), ...listNamesakes(`the${key}`), ...listNamesakes(`an${key}`)];
    const withoutArticle = listNamesakes(getNameKey(words.slice(1)));
    return [...listNamesakes(key), ...withoutArticle.filter(({ kind }) => kind !== 'town' && kind !== 'settlement')];
  }

  /** Map data often lacks a suburb but has roads that are named after it: "Wilton" matches Wilton Roundabout. */
  function matchDerivedName(words: string[], origin: Coordinate): Place[] {
    const areaWords = words[0] === 'the' ? words.slice(1) : words;
    if (areaWords.length === 0) return [];
    const matchesBySuffix = DERIVED_NAME_SUFFIXES.map((suffix) =>
      listNamesakes(getNameKey([...areaWords, ...suffix.split(' ')])).filter(
        (place) => place.kind !== 'town' && getDistanceM(origin, place) <= MAX_LOCAL_NAME_DISTANCE_M,
      ),
    );
    const matches = matchesBySuffix.find(({ length }) => length > 0) ?? [];
    return matches.map((place) => ({ ...place, isApproximate: true }));
  }

  /** Omits the places that someone at `origin` is unlikely to mean, such as Roundwood for its former name "Togher". */
  function matchUsualName(words: string[], origin: Coordinate): Place[] {
    return matchExactName(words).filter((place) => {
      if (getDistanceM(origin, place) <= MAX_LOCAL_NAME_DISTANCE_M) return true;
      return getNameKey(splitIntoWords(place.name)) === getNameKey(words) && !isRemoteUnmappedTown(place, origin);
    });
  }

  function matchMisspelledName(words: string[], origin: Coordinate): Place[] {
    const matchesByKey = [...new Set(listCorrectedKeys(getNameKey(words)))]
      .map((key) =>
        listNamesakes(key).filter(
          (place) => place.kind === 'town' || getDistanceM(origin, place) <= MAX_MISSPELLED_PLACE_DISTANCE_M,
        ),
      )
      .filter((matches) => matches.length > 0);
    if (matchesByKey.length !== 1) return [];
    // The names of minor places are often alike: "Liffey Valley" is one edit away from Liffey Vale.
    return matchesByKey[0]!.map((place) => ({ ...place, isApproximate: place.kind !== 'town' }));
  }

  /** Returns the matches of the most reliable matcher that has any. */
  function matchAnyName(words: string[], origin: Coordinate): readonly Place[] {
    for (const matchName of [matchUsualName, matchDerivedName, matchExactName, matchMisspelledName]) {
      const matches = matchName(words, origin);
      if (matches.length > 0) return matches;
    }
    return [];
  }

  // The last finds "Blackrock, Co. Louth" when a nearer Blackrock hides it from the others.
  return [matchUsualName, matchAnyName, matchExactName];
}

/** Returns true for a town outside the map that no road near `origin` leads to. Roads lead to any county town. */
function isRemoteUnmappedTown(place: Place, origin: Coordinate): boolean {
  if (place.kind !== 'town' || place.hasMapData || place.name === place.county) return false;
  return getDistanceM(origin, place) > MAX_ROAD_DESTINATION_DISTANCE_M;
}
