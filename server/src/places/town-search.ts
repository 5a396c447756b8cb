import { getDistanceM } from '@third-exit/core/geo';
import { isTypoOf, splitIntoWords } from '@third-exit/core/text';
import type { TownRecord } from './bundled-towns';
import { getNameKey, isQualifierPrefix, listNameKeys, removeGenericSuffixes, replacePostalDistrict } from './name-keys';

/** Each word adds a reading, which is compared with every town. */
const MAX_QUERY_WORD_COUNT = 12;
const MIN_MISSPELLED_PREFIX_LENGTH = 5;
const MAX_ADJACENT_COUNTY_DISTANCE_M = 30_000;
const COMPASS_WORDS = ['north', 'south', 'east', 'west'];

/** Ordered from the best to the worst. */
enum MatchRank {
  Exact,
  NamePrefix,
  /** The query has no name, and at most a county. */
  AnyName,
  WordPrefix,
  /** Athlone is listed under Westmeath, although part of it is in Roscommon. */
  AdjacentCounty,
  Misspelled,
  MisspelledPrefix,
  None,
}

export interface TownMatch {
  town: TownRecord;
  rank: MatchRank;
}

interface SearchEntry {
  town: TownRecord;
  nameKeys: string[];
  /** The keys of each name from each of its words onwards: "newross" and "ros". */
  suffixKeys: string[];
  countyKey: string;
}

/** One division of a query into a town name and a county. Either key can be empty or partly typed. */
interface QueryReading {
  nameKey: string;
  countyKey: string;
}

type NameRanker = (entry: SearchEntry, queryKey: string) => MatchRank;

/** Returns a function that lists the towns matching a complete or partly typed query, in no order. */
export function createTownSearch(towns: readonly TownRecord[]): (query: string) => TownMatch[] {
  const entries = towns.map(createSearchEntry);
  const countyKeys = new Set(entries.map(({ countyKey }) => countyKey));

  function isNearCounty(town: TownRecord, countyKey: string): boolean {
    return entries.some(
      (entry) => entry.countyKey === countyKey && getDistanceM(entry.town, town) <= MAX_ADJACENT_COUNTY_DISTANCE_M,
    );
  }

  function rankReading(entry: SearchEntry, { nameKey, countyKey }: QueryReading, rankName: NameRanker): MatchRank {
    if (entry.countyKey.startsWith(countyKey) || isTypoOf(countyKey, entry.countyKey)) return rankName(entry, nameKey);
    const isAcrossBorder = entry.nameKeys.includes(nameKey) && isNearCounty(entry.town, countyKey);
    return isAcrossBorder ? MatchRank.AdjacentCounty : MatchRank.None;
  }

  function listMatches(readings: QueryReading[], rankName: NameRanker): TownMatch[] {
    const matches = [];
    for (const entry of entries) {
      let rank = MatchRank.None;
      for (const reading of readings) rank = Math.min(rank, rankReading(entry, reading, rankName));
      if (rank !== MatchRank.None) matches.push({ town: entry.town, rank });
    }
    return matches;
  }

  return (query) => {
    const words = replacePostalDistrict(splitIntoWords(query).slice(0, MAX_QUERY_WORD_COUNT));
    const readings = [
      { nameKey: getNameKey(words), countyKey: '' },
      ...listNameFirstReadings(removeGenericSuffixes(words)),
      ...listCountyFirstReadings(words).filter(({ countyKey }) => countyKeys.has(countyKey)),
    ];
    const literalMatches = listMatches(readings, rankLiteralName).filter(({ rank }) => rank < MatchRank.AdjacentCounty);
    return literalMatches.length > 0 ? literalMatches : listMatches(readings, rankMisspelledName);
  };
}

function createSearchEntry(town: TownRecord): SearchEntry {
  const suffixKeys = [town.name, ...town.alternateNames]
    .map(splitIntoWords)
    .flatMap((words) => words.map((_, index) => getNameKey(words.slice(index))));
  return { town, nameKeys: listNameKeys(town), suffixKeys, countyKey: getNameKey(splitIntoWords(town.county)) };
}

/** Returns each division of `words` into a town name and a county. "co cork" has an empty name. */
function listNameFirstReadings(words: string[]): QueryReading[] {
  const readings = [];
  const minNameWordCount = words.length > 1 && isQualifierPrefix(words[0]!) ? 0 : 1;
  for (let nameWordCount = minNameWordCount; nameWordCount <= words.length; nameWordCount += 1) {
    readings.push({
      nameKey: getNameKey(removeGenericSuffixes(words.slice(0, nameWordCount))),
      countyKey: getNameKey(words.slice(nameWordCount).filter((word) => !isQualifierPrefix(word))),
    });
  }
  return readings;
}

/** Reads "cork douglas", "kerry" and "south dublin". */
function listCountyFirstReadings(words: string[]): QueryReading[] {
  const countyIndex = words.findIndex((word) => !isQualifierPrefix(word) && !COMPASS_WORDS.includes(word));
  if (countyIndex === -1) return [];
  return [{ countyKey: getNameKey([words[countyIndex]!]), nameKey: getNameKey(words.slice(countyIndex + 1)) }];
}

function rankLiteralName({ nameKeys, suffixKeys }: SearchEntry, queryKey: string): MatchRank {
  if (queryKey === '') return MatchRank.AnyName;
  if (nameKeys.includes(queryKey)) return MatchRank.Exact;
  if (nameKeys[0]!.startsWith(queryKey)) return MatchRank.NamePrefix;
  return suffixKeys.some((key) => key.startsWith(queryKey)) ? MatchRank.WordPrefix : MatchRank.None;
}

function rankMisspelledName({ nameKeys }: SearchEntry, queryKey: string): MatchRank {
  if (nameKeys.some((key) => isTypoOf(queryKey, key))) return MatchRank.Misspelled;
  if (queryKey.length < MIN_MISSPELLED_PREFIX_LENGTH) return MatchRank.None;
  const isMisspelledPrefix = nameKeys.some((key) => isTypoOf(queryKey, key.slice(0, queryKey.length)));
  return isMisspelledPrefix ? MatchRank.MisspelledPrefix : MatchRank.None;
}
