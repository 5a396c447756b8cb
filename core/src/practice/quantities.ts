const KM_PER_MILE = 1.609344;
/** "800m" is in metres, "30m" in minutes and "5m" in miles. */
const MIN_METRE_COUNT = 200;
const MIN_MINUTE_COUNT = 15;

const NUMBER_WORDS: Record<string, number> = {
  one: 1,
  two: 2,
  couple: 2,
  three: 3,
  few: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  dozen: 12,
  thirteen: 13,
  fourteen: 14,
  fifteen: 15,
  sixteen: 16,
  seventeen: 17,
  eighteen: 18,
  nineteen: 19,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fourty: 40,
  fifty: 50,
  sixty: 60,
  seventy: 70,
  eighty: 80,
  ninety: 90,
  half: 0.5,
};

const DIGITS = '\\d+(?:\\.\\d+)?';
const NUMBER_WORD = `(?:${Object.keys(NUMBER_WORDS).join('|')}|hundred)`;
const TENS = '(?:twen|thir|fou?r|fif|six|seven|eigh|nine)ty';
const NUMBER = `(?:${DIGITS}|(?:${TENS} )?${NUMBER_WORD}|${NUMBER_WORD} hundred)(?: (?:and a )?half)?`;
const AMOUNT = `(?<low>${NUMBER})(?: (?:to|or|and|\\.) (?<high>${NUMBER}))?(?: of| ish| odd)?`;
const HOURS = '(?:h|hrs?|hours?)';
const MINUTES = '(?:mins?|minutes?)';

export type Quantity = { distanceKm: number } | { durationMin: number };

type QuantityRule = [pattern: string, convert: (amount: number, minuteCount: number) => Quantity];

const QUANTITY_RULES: QuantityRule[] = [
  [`${AMOUNT} (?:k|ks|kms?|klms?|kilo ?met(?:re|er)s?|kilos|clicks)(?:ish)?`, (amount) => ({ distanceKm: amount })],
  [`(?:a|${AMOUNT}) (?:mi|mls?|miles?)`, (amount) => ({ distanceKm: amount * KM_PER_MILE })],
  [`${AMOUNT} met(?:re|er)s`, (amount) => ({ distanceKm: amount / 1000 })],
  [`${AMOUNT} m`, convertAmbiguousUnit],
  [`${AMOUNT} ${MINUTES}`, (amount) => ({ durationMin: amount })],
  [`half (?:of )?an? ${HOURS}`, () => ({ durationMin: 30 })],
  [`(?:${AMOUNT} )?quarters? (?:of )?(?:an )?${HOURS}`, (amount) => ({ durationMin: amount * 15 })],
  [`(?:an? |${AMOUNT} )?${HOURS} and (?:a )?half`, (amount) => ({ durationMin: amount * 60 + 30 })],
  [
    `(?:an?|${AMOUNT}) ${HOURS}(?: (?:and )?(?<minutes>${NUMBER}) (?:m|${MINUTES}))?|hour`,
    (amount, minuteCount) => ({ durationMin: amount * 60 + minuteCount }),
  ],
  [`${AMOUNT} (?:h|hr) (?<minutes>\\d\\d)`, (amount, minuteCount) => ({ durationMin: amount * 60 + minuteCount })],
];

const COMPILED_RULES = QUANTITY_RULES.map(([pattern, convert]) => ({
  pattern: new RegExp(`^(?:round about )?(?:${pattern})$`),
  convert,
}));

/** Returns the distance or duration that the whole of `text` states, or null. A range gives its midpoint. */
export function parseQuantity(text: string): Quantity | null {
  for (const { pattern, convert } of COMPILED_RULES) {
    const match = pattern.exec(text);
    if (!match) continue;
    const { low = '1', high = low, minutes = '0' } = match.groups ?? {};
    return convert((parseNumber(low) + parseNumber(high)) / 2, parseNumber(minutes));
  }
  return null;
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word) || Object.keys(NUMBER_WORDS).includes(word);
}

function parseNumber(text: string): number {
  let value = 0;
  for (const word of text.split(' ')) {
    if (word === 'hundred') value = (value || 1) * 100;
    else if (isNumber(word)) value += NUMBER_WORDS[word] ?? Number(word);
  }
  return value;
}

function convertAmbiguousUnit(amount: number): Quantity {
  if (amount >= MIN_METRE_COUNT) return { distanceKm: amount / 1000 };
  return amount >= MIN_MINUTE_COUNT ? { durationMin: amount } : { distanceKm: amount * KM_PER_MILE };
}
