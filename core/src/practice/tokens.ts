import { isTypoOf, splitIntoWords } from '../text';
import { SPELLING_DICTIONARY } from './vocabulary';
import { COMMON_WORDS, COUNTY_WORDS, PLACE_ADJECTIVES, PLACE_NOUNS } from './word-lists';

const TOKEN_PATTERNS = {
  eircode: /\b[a-z]\d\d ?[a-z][a-z\d]\d[a-z\d]\b|\b[a-z]\d\d\b/,
  roadNumber: /\b[mnrld]\d+\b/,
  fraction: /[½¼¾]|\b[13]\/[24]\b/,
  ordinal: /\d+(?:st|nd|rd|th)\b/,
  clockTime: /\d+(?:[.:]\d\d)? ?[ap]m\b|\d+:\d\d\b/,
  number: /\d+(?:[.,]\d+)?/,
  abbreviation: /\b(?:co|st|mt|approx|excl|nr)\./,
  word: /\p{L}[\p{L}\p{M}]*(?:['‘’`´][\p{L}\p{M}]+)*/u,
  punctuation: /[,.;!?()&+]|\s[-–—]\s|(?<=\d)[-–](?=\d)/,
  // Excludes the slash of an abbreviation: "w/o", "km/h".
  slash: /(?<=\p{L}{3})\//u,
};
const TOKEN_PATTERN = new RegExp(
  Object.values(TOKEN_PATTERNS)
    .map(({ source }) => source)
    .join('|'),
  'giu',
);
const SYMBOL_WORDS = new Map(
  Object.entries({
    '&': 'and',
    '+': 'and',
    '/': 'or',
    '-': 'to',
    '–': 'to',
    ',': ',',
    ';': ',',
    '?': ',',
    '½': 'half',
    '1/2': 'half',
    '¼': 'quarter',
    '1/4': 'quarter',
    '¾': '3 quarters',
    '3/4': '3 quarters',
  }),
);

export interface Token {
  /** A lower-case word with its spelling corrected, a number, "," for a pause, or "." for any other punctuation. */
  word: string;
  startIndex: number;
  endIndex: number;
  /** Starts with a capital that is followed by lower case. */
  isCapitalised: boolean;
}

export function splitIntoTokens(text: string): Token[] {
  return [...text.matchAll(TOKEN_PATTERN)].map(({ 0: source, index }) => ({
    word: normalizeToken(source),
    startIndex: index,
    endIndex: index + source.length,
    isCapitalised: /^\p{Lu}.*\p{Ll}/u.test(source),
  }));
}

export function isListedWord(word: string): boolean {
  return [COMMON_WORDS, PLACE_NOUNS, PLACE_ADJECTIVES, COUNTY_WORDS].some((words) => words.has(word));
}

export function isPunctuation(word: string): boolean {
  return word === ',' || word === '.';
}

function normalizeToken(source: string): string {
  const symbolWord = SYMBOL_WORDS.get(source);
  if (symbolWord) return symbolWord;
  if (/^\d/.test(source)) return source.replace(/,(\d{3})$/, '$1').replace(',', '.');
  return correctSpelling(splitIntoWords(source).join('')) || '.';
}

function correctSpelling(word: string): string {
  if (isListedWord(word) || SPELLING_DICTIONARY.includes(word)) return word;
  return SPELLING_DICTIONARY.find((expected) => expected[0] === word[0] && isTypoOf(word, expected)) ?? word;
}
