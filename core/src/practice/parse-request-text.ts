import { isClauseBoundary, splitIntoPhrases, type Phrase } from './phrases';
import { listPlaceMentions, type PlaceMention, type PlacePredicate } from './place-mentions';
import type { Quantity } from './quantities';
import { listMentions, type Mention } from './stances';
import { NON_DISTANCE_PREFIXES } from './word-lists';

export interface ParsedText {
  places: PlaceMention[];
  mentions: Mention[];
  quantity: Quantity | null;
  hasUnnamedPlace: boolean;
}

export function parseRequestText(text: string, isKnownPlace: PlacePredicate): ParsedText {
  const phrases = splitIntoPhrases(text);
  const places = listPlaceMentions(text, phrases, isKnownPlace);
  // A topic within a name is part of the name, except that a named roundabout suggests the skill when no other is given.
  const namePhrases = new Set(places.flatMap((place) => place.phrases));
  const namesRoundabout = places.some((place) => !place.isExcluded && place.phrases.at(-1)?.words === 'roundabout');
  const topicPhrases = phrases.map((phrase): Phrase =>
    namePhrases.has(phrase) ? { ...phrase, kind: 'unknown_word' } : phrase,
  );
  const mentions = listMentions(topicPhrases);
  if (namesRoundabout && !mentions.some(({ topic, stance }) => topic === 'roundabouts' || stance === 'requested')) {
    mentions.push({ topic: 'roundabouts', stance: 'requested' });
  }
  return {
    places,
    mentions,
    quantity: findQuantity(topicPhrases),
    hasUnnamedPlace: phrases.some(({ kind }) => kind === 'unnamed_place'),
  };
}

/** Returns the first distance, or else the first duration, or else a number without a unit, read as kilometres. */
function findQuantity(phrases: readonly Phrase[]): Quantity | null {
  const quantities = phrases.flatMap((phrase) => (phrase.kind === 'quantity' ? [phrase.quantity] : []));
  const quantity = quantities.find((candidate) => 'distanceKm' in candidate) ?? quantities[0];
  if (quantity) return quantity;
  const number = phrases.find(({ words }, index) => {
    const next = phrases[index + 1];
    const countsNothing = isClauseBoundary(next) || next?.kind === 'negation' || next?.kind === 'preposition';
    return /^\d[\d.]*$/.test(words) && countsNothing && !NON_DISTANCE_PREFIXES.has(phrases[index - 1]?.words ?? '');
  });
  return number ? { distanceKm: Number(number.words) } : null;
}
