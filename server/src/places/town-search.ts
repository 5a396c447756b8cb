import { isTypoOf, splitIntoWords } from '@third-exit/core/text';
import type { TownRecord } from './bundled-towns';
import { getNameKey, isQualifierPrefix, listNameKeys, removeGenericSuffixes } from './name-keys';

const MIN_MISSPELLED_PREFIX_LENGTH = 5;

/** Ordered from the best to the worst. */
enum MatchRank {
  Exact,
  NamePrefix,
  WordPrefix,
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

/** Returns a function that lists the towns matching a complete or partly typed query, in no order. */
export function createTownSearch(towns: readonly TownRecord[]): (query: string) => TownMatch[] {
  const entries = towns.map(createSearchEntry);
  return (query) => {
    const words = splitIntoWords(query);
    const readings = [{ nameKey: getNameKey(words), countyKey: '' }, ...listReadings(removeGenericSuffixes(words))];
    const matches = entries.map((entry) => {
      const ranks = readings
        .filter(({ countyKey }) => entry.countyKey.startsWith(countyKey) || isTypoOf(countyKey, entry.countyKey))
        .map(({ nameKey }) => rankEntry(entry, nameKey));
      return { town: entry.town, rank: Math.min(...ranks) };
    });
    const hasLiteralMatch = matches.some(({ rank }) => rank < MatchRank.Misspelled);
    return matches.filter(({ rank }) => rank < (hasLiteralMatch ? MatchRank.Misspelled : MatchRank.None));
  };
}

function createSearchEntry(town: TownRecord): SearchEntry {
  const suffixKeys = [town.name, ...town.alternateNames]
    .map(splitIntoWords)
    .flatMap((words) => words.map((_, index) => getNameKey(words.slice(index))));
  return { town, nameKeys: listNameKeys(town), suffixKeys, countyKey: getNameKey(splitIntoWords(town.county)) };
}

/** Returns each division of `words` into a town name and a county. "co cork" has an empty name. */
function listReadings(words: string[]): { nameKey: string; countyKey: string }[] {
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

function rankEntry({ nameKeys, suffixKeys }: SearchEntry, queryKey: string): MatchRank {
  if (nameKeys.includes(queryKey)) return MatchRank.Exact;
  if (nameKeys[0]!.startsWith(queryKey)) return MatchRank.NamePrefix;
  if (suffixKeys.some((key) => key.startsWith(queryKey))) return MatchRank.WordPrefix;
  if (nameKeys.some((key) => isTypoOf(queryKey, key))) return MatchRank.Misspelled;
  if (queryKey.length < MIN_MISSPELLED_PREFIX_LENGTH) return MatchRank.None;
  const isMisspelledPrefix = nameKeys.some((key) => isTypoOf(queryKey, key.slice(0, queryKey.length)));
  return isMisspelledPrefix ? MatchRank.MisspelledPrefix : MatchRank.None;
}
