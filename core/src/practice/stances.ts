import { AVOID_OPTIONS } from '../api';
import { isClauseBoundary, type Phrase } from './phrases';
import type { Topic } from './vocabulary';
import { AUXILIARY_WORDS } from './word-lists';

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
const CONTRAST_WORDS = ['but', 'so', 'then', 'because', 'cos'];
const LIST_WORDS = [',', 'and', 'or', 'nor', 'the', 'any', 'all', 'also', 'a', 'big', 'large'];

/** Returns each topic in `phrases`, in order, with whether the user requests, excludes or merely tolerates it. */
export function listMentions(phrases: readonly Phrase[]): Mention[] {
  const mentions: Mention[] = [];
  let gapStartIndex = 0;
  let listMarker: Phrase | undefined;
  for (const [index, phrase] of phrases.entries()) {
    const previous = mentions.at(-1);
    if (phrase.kind === 'reaffirmation' && previous && !isNeverPractised(previous.topic)) previous.stance = 'requested';
    if (phrase.kind !== 'topic') continue;

    const gap = phrases.slice(gapStartIndex, index);
    const following = phrases.slice(index + 1);
    const trailingMarker = findTrailingMarker(following);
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
  let marker: Phrase | undefined;
  for (const phrase of preceding) {
    const isContrast = CONTRAST_WORDS.includes(phrase.words) || ['just', 'only'].includes(phrase.words);
    if (isClauseBoundary(phrase) || isContrast || phrase.kind === 'topic' || phrase.kind === 'quantity')
      marker = undefined;
    const isOutranked = phrase.kind === 'affirmation' && marker?.kind === 'negation';
    if (phrase.kind in STANCES_BY_MARKER && !isOutranked) marker = phrase;
  }
  return marker;
}

/** Recognises "toll free", "tolls are fine" and "roundabouts, no thanks". */
function findTrailingMarker(following: readonly Phrase[]): { stance: Stance; phraseCount: number } | null {
  if (following[0]?.words === 'free') return { stance: 'excluded', phraseCount: 1 };
  const markerIndex = following.findIndex(({ words }) => !AUXILIARY_WORDS.has(words));
  const marker = following[markerIndex];
  if (marker?.kind !== 'negation' && marker?.kind !== 'tolerance') return null;
  const object = following
    .slice(markerIndex + 1)
    .find(({ kind, words }) => kind !== 'listed_word' || CONTRAST_WORDS.includes(words));
  const hasObject =
    !isClauseBoundary(object) && !CONTRAST_WORDS.includes(object!.words) && !(object!.kind in STANCES_BY_MARKER);
  const isPredicate = marker.kind === 'tolerance' && !marker.words.includes(' ');
  if (hasObject && !isPredicate) return null;
  return { stance: marker.kind === 'negation' ? 'excluded' : 'tolerated', phraseCount: markerIndex + 1 };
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
  if (!gapWords.every((word) => LIST_WORDS.includes(word))) return false;
  if (following[0]?.words === 'practise' && following[1]?.kind !== 'topic') return false;
  if (gapWords.includes('and') || gapWords.includes('or') || isAvoidOption(topic)) return true;

  const conjunction = following.find(({ kind, words }) => kind !== 'topic' && words !== ',');
  const listEnd =
    conjunction && following[following.indexOf(conjunction) + 1]?.kind === 'topic' ? conjunction.words : null;
  if (listEnd === 'or' || listEnd === 'nor') return true;
  // Without a comma, only a modifier continues the list: "no busy roundabouts".
  if (gapWords.length === 0)
    return previousTopic === 'traffic' || (marker.words !== 'no' && !isAvoidOption(previousTopic));
  return marker.words !== 'no' && (listEnd === 'and' || !isAvoidOption(previousTopic));
}

function isAvoidOption(topic: Topic): boolean {
  return AVOID_OPTIONS.some((option) => option === topic);
}

function isNeverPractised(topic: Topic): boolean {
  return topic === 'motorways' || topic === 'tolls';
}
