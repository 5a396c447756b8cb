import type { Phrase } from './phrases';
import { COUNTY_WORDS, PLACE_ADJECTIVES, PLACE_NOUNS } from './word-lists';

/** A name may extend this many phrases beyond its name words: "Six Mile Bridge", "Carrick on Suir". */
const MAX_LEADING_PHRASE_COUNT = 2;
const MAX_TRAILING_PHRASE_COUNT = 4;

/** The phrases from `startIndex` up to, and excluding, `endIndex`. */
export interface Span {
  startIndex: number;
  endIndex: number;
}

/** Returns the run of words from `startIndex` that can only be part of a name. It is empty when there are none. */
export function findNameWords(phrases: readonly Phrase[], startIndex: number): Span {
  let endIndex = startIndex;
  while (isNameWord(phrases, endIndex, endIndex === startIndex)) endIndex += 1;
  return { startIndex, endIndex };
}

/** Returns the spans that contain `name` and could be a complete name, in the order in which to look them up. */
export function listNameExtensions(phrases: readonly Phrase[], name: Span, minStartIndex: number): Span[] {
  const firstStartIndex = Math.max(minStartIndex, name.startIndex - MAX_LEADING_PHRASE_COUNT);
  const lastEndIndex = Math.min(phrases.length, name.endIndex + MAX_TRAILING_PHRASE_COUNT);
  const spans: Span[] = [];
  for (let startIndex = name.startIndex; startIndex >= firstStartIndex; startIndex -= 1) {
    if (['punctuation', 'negation', 'preposition'].includes(phrases[startIndex]!.kind)) break;
    for (let endIndex = lastEndIndex; endIndex >= name.endIndex; endIndex -= 1) {
      if (endIndex === name.endIndex || canEndName(phrases[endIndex - 1]!)) spans.push({ startIndex, endIndex });
    }
  }
  return spans;
}

function isNameWord(phrases: readonly Phrase[], index: number, isFirst: boolean): boolean {
  const [previous, phrase, next] = [phrases[index - 1], phrases[index], phrases[index + 1]];
  if (!phrase) return false;
  if (phrase.kind === 'unknown_word') return isFirst || !isCaseBoundary(previous!, phrase);
  if (phrase.kind === 'topic') return !isFirst && phrase.topic === 'town_centres';
  if (phrase.kind === 'number') return !isFirst && previous?.words === 'dublin';
  if (PLACE_NOUNS.has(phrase.words)) return true;
  if (PLACE_ADJECTIVES.has(phrase.words))
    return (isFirst || previous!.kind === 'listed_word') && isNameWord(phrases, index + 1, true);
  if (COUNTY_WORDS.has(phrase.words)) return !isFirst && next?.kind === 'unknown_word';
  return !isFirst && phrase.words === ',' && COUNTY_WORDS.has(next?.words ?? '');
}

/** Returns true between "Douglas" and "maybs". The capital that a keyboard adds to the first word shows nothing. */
function isCaseBoundary(previous: Phrase, phrase: Phrase): boolean {
  return previous.kind === 'unknown_word' && previous.isCapitalised && previous.startIndex > 0 && !phrase.isCapitalised;
}

/** "Douglas roundabouts" ends in a skill, even where a Douglas Roundabout exists. */
function canEndName({ kind, words }: Phrase): boolean {
  if (kind === 'topic') return !words.endsWith('s') || words === 'cross roads' || words === 'bypass';
  return kind === 'unknown_word' || ((kind === 'listed_word' || kind === 'number') && words.length > 2);
}
