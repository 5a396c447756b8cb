import { isNumber, parseQuantity, type Quantity } from './quantities';
import { isListedWord, isPunctuation, splitIntoTokens, type Token } from './tokens';
import { MARKER_PATTERNS, TOPIC_PATTERNS, type Marker, type Topic } from './vocabulary';

const MAX_PHRASE_TOKEN_COUNT = 7;

type Meaning =
  | { kind: 'topic'; topic: Topic }
  | { kind: 'quantity'; quantity: Quantity }
  | { kind: Marker | 'punctuation' | 'number' | 'listed_word' | 'unknown_word' };

/** One or more tokens with a single meaning. `words` holds their words, separated by spaces. */
export type Phrase = Meaning & Omit<Token, 'word'> & { words: string };

const VOCABULARY: { pattern: RegExp; meaning: Meaning }[] = [
  ...compilePatterns(TOPIC_PATTERNS, (topic) => ({ kind: 'topic', topic })),
  ...compilePatterns(MARKER_PATTERNS, (kind) => ({ kind })),
];

/** Divides `text` into phrases from left to right, taking the longest known phrase at each position. */
export function splitIntoPhrases(text: string): Phrase[] {
  const tokens = splitIntoTokens(text);
  const phrases: Phrase[] = [];
  while (tokens.length > 0) {
    const words = tokens.slice(0, MAX_PHRASE_TOKEN_COUNT).map(({ word }) => word);
    while (words.length > 1 && !findMeaning(words.join(' '))) words.pop();
    const phraseTokens = tokens.splice(0, words.length);
    const { word, startIndex, isCapitalised } = phraseTokens[0]!;
    const meaning = findMeaning(words.join(' ')) ?? classifyWord(word);
    phrases.push({
      ...meaning,
      words: words.join(' '),
      startIndex,
      endIndex: phraseTokens.at(-1)!.endIndex,
      isCapitalised,
    });
  }
  return phrases;
}

/** Returns true for punctuation, and for the undefined that lies before the first and after the last phrase. */
export function isClauseBoundary(phrase: Phrase | undefined): boolean {
  return !phrase || phrase.kind === 'punctuation';
}

function compilePatterns<Key extends string>(patternsByKey: Record<Key, string[]>, getMeaning: (key: Key) => Meaning) {
  return (Object.keys(patternsByKey) as Key[]).map((key) => ({
    pattern: new RegExp(`^(?:${patternsByKey[key].join('|')})$`),
    meaning: getMeaning(key),
  }));
}

function findMeaning(words: string): Meaning | null {
  const quantity = parseQuantity(words);
  if (quantity) return { kind: 'quantity', quantity };
  return VOCABULARY.find(({ pattern }) => pattern.test(words))?.meaning ?? null;
}

function classifyWord(word: string): Meaning {
  if (isPunctuation(word)) return { kind: 'punctuation' };
  if (isNumber(word)) return { kind: 'number' };
  return { kind: word.length === 1 || isListedWord(word) ? 'listed_word' : 'unknown_word' };
}
