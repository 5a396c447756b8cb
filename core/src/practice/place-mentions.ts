import { findNameWords, listNameExtensions, type Span } from './name-spans';
import type { Phrase } from './phrases';
import { findLeadingMarker } from './stances';
import {
  COUNTY_WORDS,
  NEGATED_AUXILIARIES,
  OBJECT_WORDS,
  PERSONAL_WORDS,
  TOWN_HOMONYMS,
  WEAK_PREPOSITIONS,
} from './word-lists';

/** Bounds the time that a long list of unknown words takes. Later names count as unknown. */
const MAX_LOOKUP_COUNT = 80;
const ENGLISH_SUFFIX_PATTERN = /(ing|ed|tions?|ments?|ness|able)$/;

export type PlacePredicate = (text: string) => boolean;

export interface PlaceMention {
  /** As the user typed it. */
  text: string;
  phrases: Phrase[];
  isExcluded: boolean;
  /**
   * `known`: the name exists. `stated`: it does not, but the sentence presents it as a place. `possible`: it does not,
   * and it may be any other word. `unlikely`: as `possible`, and nothing before it introduces a place.
   */
  evidence: 'known' | 'stated' | 'possible' | 'unlikely';
}

/** Returns the parts of `text` that name, or may name, a place. */
export function listPlaceMentions(
  text: string,
  phrases: readonly Phrase[],
  isKnownPlace: PlacePredicate,
): PlaceMention[] {
  /** A common noun keeps its article, so that "the hospital" is not taken for the village of Hospital. */
  function getSpanText(span: Span): string {
    const keepsArticle = phrases[span.startIndex - 1]?.words === 'the' && !hasUnknownWord(phrases, span);
    return text.slice(
      phrases[span.startIndex - Number(keepsArticle)]!.startIndex,
      phrases[span.endIndex - 1]!.endIndex,
    );
  }

  const lookupResults = new Map<string, boolean>();
  function isKnownName(span: Span): boolean {
    if (!canBePlace(phrases, span)) return false;
    const name = getSpanText(span);
    if (!lookupResults.has(name) && lookupResults.size < MAX_LOOKUP_COUNT) lookupResults.set(name, isKnownPlace(name));
    return lookupResults.get(name) ?? false;
  }

  const mentions: PlaceMention[] = [];
  let previousEndIndex = 0;
  for (let index = 0; index < phrases.length; index = Math.max(index + 1, previousEndIndex)) {
    const nameWords = findNameWords(phrases, index);
    if (nameWords.endIndex === index) continue;
    const extensions = listNameExtensions(phrases, nameWords, previousEndIndex);
    const knownName = [...extensions.filter((span) => followsPreposition(phrases, span)), ...extensions].find(
      isKnownName,
    );
    const span = knownName ?? nameWords;
    const evidence = knownName ? 'known' : assessUnknownName(phrases, span);
    // In "avoid Douglas near Glanmire", the negation ends at the first place.
    const scopeStartIndex = mentions.length > 0 && followsPreposition(phrases, span) ? previousEndIndex : 0;
    const isExcluded = findLeadingMarker(phrases.slice(scopeStartIndex, span.startIndex))?.kind === 'negation';
    previousEndIndex = span.endIndex;
    if (!evidence || (isExcluded && evidence === 'unlikely')) continue;
    mentions.push({
      text: getSpanText(span),
      phrases: phrases.slice(span.startIndex, span.endIndex),
      isExcluded,
      evidence,
    });
  }
  return mentions;
}

/** Ordinary words name a place only as in "near the airport", "college road", "long lane 5k" and "do Long Lane". */
function canBePlace(phrases: readonly Phrase[], span: Span): boolean {
  if (PERSONAL_WORDS.has(phrases[span.startIndex - 1]?.words ?? '') || isOrdinaryUse(phrases, span)) return false;
  if (hasUnknownWord(phrases, span) || followsPreposition(phrases, span)) return true;
  if (findNameWords(phrases, span.startIndex).endIndex > span.startIndex + 1) return true;
  if (isStandaloneName(phrases, span)) return true;
  return span.endIndex > 1 && phrases[span.endIndex - 1]!.isCapitalised && phrases[span.endIndex - 2]!.words !== '.';
}

/** Returns whether `span` is a town's name that the sentence uses as an ordinary word. */
function isOrdinaryUse(phrases: readonly Phrase[], span: Span): boolean {
  const { words, isCapitalised } = phrases[span.endIndex - 1]!;
  if (!TOWN_HOMONYMS.has(words) || isCapitalised || followsPreposition(phrases, span)) return false;
  return isInProse(phrases, span) || isVerb(phrases, span);
}

/** Returns true for "long lane junctions" and "on the well road", but not for "a long lane" or "nice long lane". */
function isStandaloneName(phrases: readonly Phrase[], span: Span): boolean {
  const namePhrases = phrases.slice(span.startIndex, span.endIndex).filter(({ words }) => words !== 'the');
  const hasOnlyListedWords = namePhrases.every(({ kind }) => kind === 'listed_word');
  return namePhrases.length > 1 && hasOnlyListedWords && !isInProse(phrases, span);
}

function assessUnknownName(phrases: readonly Phrase[], span: Span): PlaceMention['evidence'] | null {
  if (!canBePlace(phrases, span)) return null;
  const introducer = findIntroducer(phrases, span);
  if (introducer?.kind === 'preposition') return 'stated';
  const isProperNoun = phrases[span.startIndex]!.isCapitalised && introducer !== undefined && introducer.words !== '.';
  if (isProperNoun) return isInProse(phrases, span) ? 'possible' : 'stated';
  const next = phrases[span.endIndex];
  if (next?.kind === 'quantity' || phrases[span.startIndex - 2]?.kind === 'preposition') return 'possible';
  if (isVerb(phrases, span)) return null;
  if (!isInProse(phrases, span)) return 'possible';
  return ENGLISH_SUFFIX_PATTERN.test(phrases[span.startIndex]!.words) ? null : 'unlikely';
}

function isVerb(phrases: readonly Phrase[], span: Span): boolean {
  return (
    NEGATED_AUXILIARIES.has(phrases[span.startIndex - 1]?.words ?? '') ||
    OBJECT_WORDS.has(phrases[span.endIndex]?.words ?? '')
  );
}

/** Returns whether `span` follows an ordinary word, which does not introduce a place. */
function isInProse(phrases: readonly Phrase[], span: Span): boolean {
  const introducer = findIntroducer(phrases, span);
  return introducer?.kind === 'listed_word' && !WEAK_PREPOSITIONS.has(introducer.words);
}

/** Returns the phrase before `span`, looking past "the" and "county". */
function findIntroducer(phrases: readonly Phrase[], { startIndex }: Span): Phrase | undefined {
  return phrases
    .slice(0, startIndex)
    .filter(({ words }) => words !== 'the' && !COUNTY_WORDS.has(words))
    .at(-1);
}

function followsPreposition(phrases: readonly Phrase[], span: Span): boolean {
  return findIntroducer(phrases, span)?.kind === 'preposition';
}

function hasUnknownWord(phrases: readonly Phrase[], { startIndex, endIndex }: Span): boolean {
  return phrases.slice(startIndex, endIndex).some(({ kind }) => kind === 'unknown_word');
}
