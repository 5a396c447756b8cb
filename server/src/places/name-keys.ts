import { listTranspositions, splitIntoWords } from '@third-exit/core/text';

const MIN_MISSPELLED_KEY_LENGTH = 6;
const MAX_MISSPELLED_KEY_LENGTH = 24;
const MIN_KEY_LENGTH_FOR_ANY_EDIT = 10;
const VOWELS = 'aeiouy';
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

const ABBREVIATIONS = new Map([
  ['ave', 'avenue'],
  ['center', 'centre'],
  ['cres', 'crescent'],
  ['dr', 'drive'],
  ['ln', 'lane'],
  ['lwr', 'lower'],
  ['mt', 'mount'],
  ['pk', 'park'],
  ['rd', 'road'],
  ['sq', 'square'],
  ['st', 'street'],
  ['tce', 'terrace'],
  ['upr', 'upper'],
]);

const SAINT_WORDS = new Set(['st', 'saint']);
const GENERIC_SUFFIXES = new Set('area center centre city county eire ireland shopping town village'.split(' '));
const QUALIFIER_PREFIXES = new Set(['co', 'contae', 'county', 'in', 'near']);

/** Returns the string by which names are compared: "St. Patrick's St" and "patrick street" have the same key. */
export function getNameKey(words: readonly string[]): string {
  return words
    .slice(words.length > 1 && SAINT_WORDS.has(words[0]!) ? 1 : 0)
    .map((word, index) => (index === 0 && word !== 'mt' ? word : (ABBREVIATIONS.get(word) ?? word)))
    .join('')
    .replace(/([^aeiou\d])\1+/g, '$1');
}

/** Returns the distinct keys of a town or place. The first is the key of its `name`. */
export function listNameKeys(place: { name: string; alternateNames: readonly string[] }): string[] {
  return [...new Set([place.name, ...place.alternateNames].map((name) => getNameKey(splitIntoWords(name))))];
}

/** Reduces "cork city centre" to "cork". */
export function removeGenericSuffixes(words: readonly string[]): string[] {
  return words.slice(0, words.findLastIndex((word, index) => index === 0 || !GENERIC_SUFFIXES.has(word)) + 1);
}

/** Reduces "in co cork" to "cork". */
export function removeQualifierPrefixes(words: readonly string[]): string[] {
  return words.slice(words.findIndex((word) => !QUALIFIER_PREFIXES.has(word)));
}

/** Reduces "tallaght dublin 24" and "tallaght d24" to "tallaght dublin". */
export function replacePostalDistrict(words: readonly string[]): string[] {
  return splitIntoWords(words.join(' ').replace(/\b(dublin ?|d)\d{1,2}w?\b/, 'dublin'));
}

export function isQualifierPrefix(word: string): boolean {
  return QUALIFIER_PREFIXES.has(word);
}

/**
 * Returns the keys that are one typing error away from `key`. Distinct places often differ in their first letter or
 * in one consonant (Mallow and Tallow, Ballymore and Ballymote), so only a long key has a consonant replaced.
 */
export function listCorrectedKeys(key: string): string[] {
  if (key.length < MIN_MISSPELLED_KEY_LENGTH || key.length > MAX_MISSPELLED_KEY_LENGTH) return [];
  const replaceableLetters = key.length >= MIN_KEY_LENGTH_FOR_ANY_EDIT ? LETTERS : VOWELS;
  const keys = listTranspositions(key).slice(1);
  for (let index = 1; index <= key.length; index += 1) {
    const prefix = key.slice(0, index);
    for (const letter of LETTERS) keys.push(prefix + letter + key.slice(index));
    if (index === key.length) break;
    keys.push(prefix + key.slice(index + 1));
    if (!replaceableLetters.includes(key[index]!)) continue;
    for (const letter of replaceableLetters) keys.push(prefix + letter + key.slice(index + 1));
  }
  return keys;
}
