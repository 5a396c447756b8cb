import { getDistanceM, type Coordinate } from '@third-exit/core/geo';
import { splitIntoWords } from '@third-exit/core/text';
import type { MapPlace } from '../map-data/map-data';
import type { TownRecord } from './bundled-towns';
import { createNameIndex } from './name-index';
import { getNameKey, listCorrectedKeys } from './name-keys';

export type Place = (MapPlace | (TownRecord & { kind: 'town' })) & {
  /** Set on a road or junction that is named after the requested area, which the map lacks. */
  isApproximate?: true;
};

/** Returns the places that a sequence of words names. */
export type NameMatcher = (words: string[], origin: Coordinate) => readonly Place[];

const MAX_MISSPELLED_PLACE_DISTANCE_M = 25_000;
const MAX_LOCAL_NAME_DISTANCE_M = 15_000;
/** Ordered by how reliably "NAME SUFFIX" lies in the area called NAME. */
const DERIVED_NAME_SUFFIXES = ['cross', 'roundabout', 'interchange', 'bridge', 'business park', 'road', 'avenue'];

export function createNameMatchers(places: readonly Place[]): Record<'matchUsualName' | 'matchAnyName', NameMatcher> {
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

  /** Omits a distant place's alternate name: in Cork, "Togher" is not the former name of Roundwood, Co. Wicklow. */
  function matchUsualName(words: string[], origin: Coordinate): Place[] {
    return matchExactName(words).filter(
      (place) =>
        getDistanceM(origin, place) <= MAX_LOCAL_NAME_DISTANCE_M ||
        getNameKey(splitIntoWords(place.name)) === getNameKey(words),
    );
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

  /** Returns the matches of the most reliable matcher that has any. */
  function matchAnyName(words: string[], origin: Coordinate): readonly Place[] {
    for (const matchName of [matchUsualName, matchDerivedName, matchExactName, matchMisspelledName]) {
      const matches = matchName(words, origin);
      if (matches.length > 0) return matches;
    }
    return [];
  }

  return { matchUsualName, matchAnyName };
}
