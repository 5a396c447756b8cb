import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_REQUEST_TEXT_LENGTH, noticeSchema, SKILLS } from '../../src/api';
import { interpretPracticeRequest, SKILL_LABELS } from '../../src/practice';
import { interpretText, isKnownPlace } from './support';

describe('structured fields', () => {
  it('default to 10 km without motorways', () => {
    expect(interpretPracticeRequest({}, isKnownPlace)).toEqual({
      place: null,
      skill: null,
      distanceKm: 10,
      avoid: ['motorways'],
      notices: [],
    });
  });

  it('override the place, skill and distance in the text', () => {
    const fields = { place: 'Blarney', skill: 'junctions', distanceKm: 5 };

    expect(interpretText('roundabouts near Douglas 8k', fields)).toMatchObject(fields);
  });

  it('add to the avoid options in the text', () => {
    expect(interpretText('no tolls', { avoid: ['dual_carriageways'] }).avoid).toEqual([
      'motorways',
      'tolls',
      'dual_carriageways',
    ]);
  });

  it('replace any place with the start position', () => {
    expect(interpretText('near Narnia', { place: 'Narnia', start: { lat: 52, lon: -8 } }).place).toBeNull();
  });
});

describe('notices', () => {
  it.each([
    [0.5, 2],
    [55, 40],
  ])('report that %d km is clamped to %d km', (distanceKm, expectedKm) => {
    expect(interpretText('', { distanceKm })).toMatchObject({
      distanceKm: expectedKm,
      notices: [{ code: 'distance_clamped', message: `Routes are 2 to 40 km long, so we used ${expectedKm} km.` }],
    });
  });

  it.each([
    ['hill starts', 'hill starts'],
    ['avoid roundabouts', 'avoid roundabouts'],
    ['motorway practice', 'learner permit'],
    ['mock test', "don't have driving test routes"],
    ['narnia roundabouts', '“narnia”'],
  ])('name the unmet wish in "%s"', (text, expectedWords) => {
    expect(interpretText(text).notices).toEqual([
      { code: 'unsupported_option', message: expect.stringContaining(expectedWords) },
    ]);
  });

  it('name a place that the start position replaces', () => {
    expect(interpretText('near Douglas', { start: { lat: 52, lon: -8 } }).notices).toEqual([
      { code: 'unsupported_option', message: expect.stringContaining('may not reach Douglas') },
    ]);
  });

  it('list unknown words in one message', () => {
    expect(interpretText('narnia or mordor').notices).toEqual([
      { code: 'unsupported_option', message: "We didn't recognise “narnia” or “mordor”, so we left that out." },
    ]);
  });

  it('report a repeated wish once', () => {
    expect(interpretText('parking, parallel parking').notices).toHaveLength(1);
  });
});

describe('properties', () => {
  const fragment = fc.constantFrom(
    ...'no|avoid|near|the|and|or|,|.|-|/|Co.|St|Douglas|road|roundabouts|tolls|free|them|5|7,5|½|km|m|half|an|hour|hundred|constructor|__proto__'.split(
      '|',
    ),
    '9'.repeat(MAX_REQUEST_TEXT_LENGTH - 10),
  );
  const anyText = fc.oneof(
    fc.string({ unit: 'binary', maxLength: MAX_REQUEST_TEXT_LENGTH, size: 'max' }),
    fc.array(fragment, { maxLength: 30 }).map((fragments) => fragments.join(' ')),
  );

  it('interprets any text as a valid request, without throwing', () => {
    const property = fc.property(anyText, (text) => {
      const { place, distanceKm, notices } = interpretText(text);

      expect(distanceKm >= 2 && distanceKm <= 40).toBe(true);
      expect(text).toContain(place ?? '');
      expect(noticeSchema.array().safeParse(notices).success).toBe(true);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('never takes a negated skill as the skill', () => {
    const prefix = fc.constantFrom(
      '',
      'near Douglas',
      '8 km,',
      'junctions,',
      'junctions',
      'no tolls,',
      'I want a spin but',
    );
    const negation = fc.constantFrom(
      'no',
      'avoid',
      'without any',
      'no tolls or',
      "I don't want",
      'stay away from',
      'not',
      'skip the',
      'no more',
      "that doesn't have",
      'forget the',
      'cut out',
    );
    const suffix = fc.constantFrom('', 'please', 'near Blarney', ', 5 miles', 'or motorways');
    const property = fc.property(
      prefix,
      negation,
      fc.constantFrom(...SKILLS),
      suffix,
      (before, words, skill, after) => {
        expect(interpretText(`${before} ${words} ${SKILL_LABELS[skill]} ${after}`).skill).not.toBe(skill);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
