import { expect, it } from 'vitest';
import { isTypoOf, splitIntoWords } from '../../src/text';

it.each([
  ['  DÚN Laoghaire ', ['dun', 'laoghaire']],
  ['Du\u0301n', ['dun']],
  ['O’Connell St.', ['oconnell', 'st']],
  ['Carrick-on-Suir', ['carrick', 'on', 'suir']],
  ['?!', []],
])('splits "%s" into plain words', (text, expected) => {
  expect(splitIntoWords(text)).toEqual(expected);
});

it.each([
  ['trafic', 'traffic', true],
  ['rigth', 'right', true],
  ['rondabots', 'roundabouts', true],
  ['tulla', 'tolls', false],
  ['car', 'cork', false],
])('decides that "%s" is a typo of "%s": %s', (typed, word, expected) => {
  expect(isTypoOf(typed, word)).toBe(expected);
});
