import { AVOID_OPTIONS } from '../api';
import { isClauseBoundary, type Phrase } from './phrases';
import type { Topic } from './vocabulary';
import { AUXILIARY_WORDS, CLOSING_WORDS } from './word-lists';

export type Stance = 'requested' | 'excluded' | 'tolerated';

export interface Mention {
  topic: Topic;
  stance: Stance;
}

const STANCES_BY_MARKER: Partial<Record<Phrase['kind'], Stance>> = {
  negation: 'excluded',
  affirmation: 'requested',
  tolerance: 'tolerated',
};
const CONTRAST_WORDS = ['but', 'so', 'then', 'because', 'cos', 'just', 'only'];
const LIST_WORDS = [',', 'and', 'or', 'nor', 'the', 'any', 'all', 'also', 'a'];
const OMISSION_VERBS = ['leave', 'cut', 'keep'];
const PLURAL_PRONOUNS = ['them', 'em', 'those', 'these'];
const TRAILING_AFFIRMATIONS = ['practise', 'only', 'instead', 'now', 'yes'];

/** Returns each topic in `phrases`, in order, with whether the user requests, excludes or merely tolerates it. */
export function listMentions(phrases: readonly Phrase[]): Mention[] {
  const mentions: Mention[] = [];
  let gapStartIndex = 0;
  let listMarker: Phrase | undefined;
  for (const [index, phrase] of phrases.entries()) {
    const previous = mentions.at(-1);
    if (phrase.kind === 'reaffirmation' && previous && !isNeverPractised(previous.topic)) previous.stance = 'requested';
    const negatesPronoun = phrase.kind === 'negation' && PLURAL_PRONOUNS.includes(phrases[index + 1]?.words ?? '');
    if (negatesPronoun && previous && phrases[index + 2]?.kind !== 'topic') previous.stance = 'excluded';
    if (phrase.kind !== 'topic') continue;

    const gap = phrases.slice(gapStartIndex, index);
    const following = phrases.slice(index + 1);
    const trailingMarker = findTrailingMarker(gap, following);
    const isListItem =
      previous && listMarker && continuesList(listMarker, previous.topic, gap, phrase.topic, following);
    listMarker = findLeadingMarker(gap) ?? (isListItem ? listMarker : undefined);
    const stance = trailingMarker?.stance ?? (listMarker && STANCES_BY_MARKER[listMarker.kind]) ?? 'requested';
    mentions.push({ topic: phrase.topic, stance });
    gapStartIndex = index + 1 + (trailingMarker?.phraseCount ?? 0);
  }
  return mentions;
}

/** Returns the marker that governs whatever follows `preceding`. A negation outranks any affirmation in its clause. */
export function findLeadingMarker(preceding: readonly Phrase[]): Phrase | undefined {
  const last = preceding.at(-1);
  if (last?.kind === 'adjacent_negation') return { ...last, kind: 'negation' };
  let marker: Phrase | undefined;
  for (const phrase of preceding) {
    if (phrase.words === ',' || endsMarkerScope(phrase)) marker = undefined;
    const isOutranked = phrase.kind === 'affirmation' && marker?.kind === 'negation';
    if (phrase.kind in STANCES_BY_MARKER && !isOutranked) marker = phrase;
  }
  return marker;
}

/** Recognises "toll free", "leave the tolls out", "tolls are fine" and "roundabouts, no thanks". */
function findTrailingMarker(
  gap: readonly Phrase[],
  following: readonly Phrase[],
): { stance: Stance; phraseCount: number } | null {
  const isOmitted = following[0]?.words === 'out' && gap.some(({ words }) => OMISSION_VERBS.includes(words));
  if (isOmitted || following[0]?.words === 'free') return { stance: 'excluded', phraseCount: 1 };
  const markerIndex = following.findIndex(({ words }) => words !== ',' && !AUXILIARY_WORDS.has(words));
  const marker = following[markerIndex];
  if (marker?.kind !== 'negation' && marker?.kind !== 'tolerance') return null;
  const next = following.slice(markerIndex + 1).find(({ words }) => !CLOSING_WORDS.has(words));
  const endsClause = !next || isClauseBoundary(next) || CONTRAST_WORDS.includes(next.words);
  // "fine" describes the topic before it, and "fine with" the one after it.
  const isPredicate = marker.kind === 'tolerance' && !marker.words.includes(' ') && following[0]?.words !== ',';
  return endsClause || isPredicate ? { stance: STANCES_BY_MARKER[marker.kind]!, phraseCount: markerIndex + 1 } : null;
}

/**
 * Returns whether `topic` shares the marker of `previousTopic`. "no tolls or roundabouts" and "avoid tolls, dual
 * carriageways" are lists, whereas "no tolls, roundabouts near Douglas" asks for roundabouts.
 */
function continuesList(
  marker: Phrase,
  previousTopic: Topic,
  gap: readonly Phrase[],
  topic: Topic,
  following: readonly Phrase[],
): boolean {
  const gapWords = gap.map(({ words }) => words);
  if (gapWords[0] === 'or' || gapWords[0] === 'nor') return true;
  // One adjective may come between: "and the port tunnel".
  if (!gapWords.slice(0, -1).every((word) => LIST_WORDS.includes(word)) || gap.some(endsMarkerScope)) return false;
  if (TRAILING_AFFIRMATIONS.includes(following[0]?.words ?? '') && following[1]?.kind !== 'topic') return false;

  if (gapWords.includes('and') || gapWords.includes('or') || isAvoidOption(topic)) return true;
  if (gapWords[0] === ',' && following[0]?.kind === 'preposition') return false;

  const conjunction = following.find(({ kind, words }) => kind !== 'topic' && words !== ',');
  const listEnd =
    conjunction && following[following.indexOf(conjunction) + 1]?.kind === 'topic' ? conjunction.words : null;
  if (listEnd === 'or' || listEnd === 'nor') return true;
  // Without a comma, only a modifier continues the list: "no busy roundabouts".
  if (gapWords.length === 0)
    return previousTopic === 'traffic' || (marker.words !== 'no' && !isAvoidOption(previousTopic));
  return marker.words !== 'no' && (listEnd === 'and' || !isAvoidOption(previousTopic));
}

function endsMarkerScope({ kind, words }: Phrase): boolean {
  return words === '.' || CONTRAST_WORDS.includes(words) || kind === 'topic' || kind === 'quantity';
}

function isAvoidOption(topic: Topic): boolean {
  return AVOID_OPTIONS.some((option) => option === topic);
}

function isNeverPractised(topic: Topic): boolean {
  return topic === 'motorways' || topic === 'tolls';
}
