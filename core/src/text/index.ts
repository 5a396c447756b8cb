import { distance as getLevenshteinDistance } from 'fastest-levenshtein';

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;

/** Returns the words of `text` in lower case, without accents, apostrophes or punctuation. */
export function splitIntoWords(text: string): string[] {
  const plainText = text
    .replace(/['‘’`´]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase();
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns each string that results from swapping two adjacent characters of `word`. */
export function listTranspositions(word: string): string[] {
  const transpositions: string[] = [];
  for (let index = 1; index < word.length; index += 1) {
    transpositions.push(word.slice(0, index - 1) + word[index] + word[index - 1] + word.slice(index + 1));
  }
  return transpositions;
}

/** Returns whether `typed` is within one edit or transposition of `expected`, or two edits when `expected` is long. */
export function isTypoOf(typed: string, expected: string): boolean {
  if (typed.length < MIN_LENGTH_FOR_ONE_TYPO) return false;
  const editCount = getLevenshteinDistance(typed, expected);
  if (editCount !== 2) return editCount < 2;
  return expected.length >= MIN_LENGTH_FOR_TWO_TYPOS || listTranspositions(typed).includes(expected);
}
