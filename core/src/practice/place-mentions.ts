import type { Phrase } from './phrases';
import { findLeadingMarker } from './stances';
import { COUNTY_WORDS, PERSONAL_WORDS, PLACE_ADJECTIVES, PLACE_NOUNS } from './word-lists';

/** A known name may extend this many phrases beyond its unknown words: "Six Mile Bridge", "Carrick on Suir". */
const MAX_LEADING_PHRASE_COUNT = 2;
const MAX_TRAILING_PHRASE_COUNT = 4;

export type PlacePredicate = (text: string) => boolean;

export interface PlaceMention {
  /** As the user typed it. */
  text: string;
  phrases: Phrase[];
  isExcluded: boolean;
  /**
   * `known`: the name exists. `stated`: it does not, but the sentence presents it as a place. `possible`: it does not,
   * and it may be any other word.
   */
  evidence: 'known' | 'stated' | 'possible';
}

/** Returns the parts of `text` that name, or may name, a place. */
export function listPlaceMentions(
  text: string,
  phrases: readonly Phrase[],
  isKnownPlace: PlacePredicate,
): PlaceMention[] {
  const getText = (span: readonly Phrase[]) => text.slice(span[0]!.startIndex, span.at(-1)!.endIndex);
  const mentions: PlaceMention[] = [];
  let firstFreeIndex = 0;
  for (let startIndex = 0; startIndex < phrases.length; startIndex = Math.max(startIndex + 1, firstFreeIndex)) {
    const endIndex = findNameEnd(phrases, startIndex);
    if (endIndex === startIndex) continue;
    const name = phrases.slice(startIndex, endIndex);
    const knownName = listExtendedNames(phrases.slice(firstFreeIndex, startIndex), name, phrases.slice(endIndex)).find(
      (span) => isKnownPlace(getText(span)),
    );
    const span = knownName ?? name;
    const preceding = phrases.slice(0, phrases.indexOf(span[0]!));
    const introducer = preceding.filter(({ words }) => words !== 'the').at(-1);
    const evidence = knownName ? 'known' : assessUnknownName(name, introducer, phrases[endIndex]);
    const isExcluded =
      findLeadingMarker(preceding.slice(mentions.length > 0 && introducer?.kind === 'preposition' ? firstFreeIndex : 0))
        ?.kind === 'negation';
    firstFreeIndex = preceding.length + span.length;
    if (!evidence || PERSONAL_WORDS.has(preceding.at(-1)?.words ?? '')) continue;
    const article = !knownName && preceding.at(-1)?.words === 'the' ? preceding.slice(-1) : [];
    mentions.push({ text: getText([...article, ...span]), phrases: span, isExcluded, evidence });
  }
  return mentions;
}

/** Returns the index after the longest run of name words from `startIndex`, or `startIndex` when no name starts there. */
function findNameEnd(phrases: readonly Phrase[], startIndex: number): number {
  let endIndex = startIndex;
  while (isNameWord(phrases, endIndex, endIndex === startIndex)) endIndex += 1;
  const run = phrases.slice(startIndex, endIndex);
  if (run.some(({ kind }) => kind === 'unknown_word')) return endIndex;
  // Listed words alone name a place only as in "Main Street" or "near the airport".
  const isIntroduced = phrases[startIndex - 1]?.words === 'the' && phrases[startIndex - 2]?.kind === 'preposition';
  return run.length > 1 || isIntroduced ? endIndex : startIndex;
}

function isNameWord(phrases: readonly Phrase[], index: number, isFirst: boolean): boolean {
  const phrase = phrases[index];
  const next = phrases[index + 1];
  if (!phrase) return false;
  if (phrase.kind === 'unknown_word') return isFirst || !isCaseBoundary(phrases[index - 1]!, phrase);
  if (PLACE_NOUNS.has(phrase.words.split(' ')[0]!))
    return phrase.kind !== 'topic' || (!isFirst && phrase.topic === 'town_centres');
  if (PLACE_ADJECTIVES.has(phrase.words)) return isFirst && isNameWord(phrases, index + 1, true);
  if (COUNTY_WORDS.has(phrase.words)) return !isFirst && next?.kind === 'unknown_word';
  return !isFirst && phrase.words === ',' && COUNTY_WORDS.has(next?.words ?? '');
}

/** Returns true between "Douglas" and "tmrw". The capital that a keyboard adds to the first word shows nothing. */
function isCaseBoundary(previous: Phrase, phrase: Phrase): boolean {
  return previous.kind === 'unknown_word' && previous.isCapitalised && previous.startIndex > 0 && !phrase.isCapitalised;
}

/** Returns `name` with each number of neighbouring phrases, longest first. */
function listExtendedNames(preceding: Phrase[], name: Phrase[], following: Phrase[]): Phrase[][] {
  const spans: Phrase[][] = [];
  // "the hospital" keeps its article, so that it is not taken for the village of Hospital.
  const needsArticle = preceding.at(-1)?.words === 'the' && name.every(({ kind }) => kind !== 'unknown_word');
  for (
    let leadingCount = needsArticle ? 1 : 0;
    leadingCount <= Math.min(preceding.length, MAX_LEADING_PHRASE_COUNT);
    leadingCount += 1
  ) {
    for (
      let trailingCount = 0;
      trailingCount <= Math.min(following.length, MAX_TRAILING_PHRASE_COUNT);
      trailingCount += 1
    ) {
      const leading = preceding.slice(preceding.length - leadingCount);
      const trailing = following.slice(0, trailingCount);
      if (leading.every(canStartName) && (trailingCount === 0 || canEndName(trailing)))
        spans.push([...leading, ...name, ...trailing]);
    }
  }
  return spans.sort((first, second) => second.length - first.length);
}

function canStartName({ kind, words }: Phrase): boolean {
  return kind !== 'punctuation' && kind !== 'negation' && words.length > 1;
}

/** "Douglas roundabouts" names a skill, and "Douglas, 5" a distance. */
function canEndName(trailing: Phrase[]): boolean {
  const { kind, words } = trailing.at(-1)!;
  if (kind === 'topic') return !words.endsWith('s');
  return (kind === 'unknown_word' || kind === 'listed_word') && words.length > 2;
}

function assessUnknownName(
  name: Phrase[],
  introducer: Phrase | undefined,
  next: Phrase | undefined,
): PlaceMention['evidence'] | null {
  if (introducer?.kind === 'preposition') return 'stated';
  const isProperNoun = name[0]!.isCapitalised && introducer !== undefined && introducer.words !== '.';
  if (isProperNoun && (introducer.kind !== 'listed_word' || ['at', 'by', 'on'].includes(introducer.words)))
    return 'stated';
  const isInProse =
    introducer?.kind === 'listed_word' && !['at', 'by'].includes(introducer.words) && next?.kind !== 'quantity';
  return isProperNoun || !isInProse ? 'possible' : null;
}
