import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  estimateSpeechDurationS,
  MAX_SPEECH_RATE,
  MAX_UTTERANCE_DURATION_S,
  MIN_SPEECH_RATE,
} from '../../src/guidance';
import { addNoise, driveAlong, runDrive, runFixes, waitAt } from './support/test-drives';
import { createTestRoute, getPosition, LEFT, RIGHT, SQUARE_LOOP, THIRD_EXIT } from './support/test-routes';

const PARAMETERS = { seed: 20_270_107, numRuns: 100 };
const START_WAIT_S = 5;

const legArbitrary = fc
  .record({
    junction: fc.constantFrom(LEFT, RIGHT, THIRD_EXIT, { ...LEFT, landmark: 'end_of_road' }),
    lengthM: fc.oneof(fc.integer({ min: 40, max: 100 }), fc.integer({ min: 100, max: 600 })),
    approachSpeedLimitKmh: fc.constantFrom(50, 60, 80),
    sideRoadFractions: fc.subarray([0.8, 0.5, 0.2]),
  })
  .map(({ junction, sideRoadFractions, ...leg }) => ({
    ...junction,
    ...leg,
    sideRoadsM: sideRoadFractions.map((fraction) => fraction * leg.lengthM),
  }));

/** Checks `assertDrive` on random routes that are driven from start to finish. */
function checkDrives(maxNoiseM, assertDrive) {
  const caseArbitrary = fc.record({
    legs: fc.array(legArbitrary, { minLength: 1, maxLength: 6 }),
    speedMps: fc.integer({ min: 4, max: 10 }),
    noiseM: fc.integer({ min: 0, max: maxNoiseM }),
    noiseSeed: fc.nat(),
    speechRate: fc.constantFrom(MIN_SPEECH_RATE, 1, MAX_SPEECH_RATE),
    isReminderEnabled: fc.boolean(),
  });
  const property = fc.property(caseArbitrary, ({ legs, speedMps, noiseM, noiseSeed, ...settings }) => {
    const route = createTestRoute([...legs, { lengthM: 200 }]);
    const positions = [...waitAt(route, 0, START_WAIT_S), ...driveAlong(route, 0, undefined, speedMps)];
    const getTrueOffsetM = (timeMs) => Math.max(0, timeMs / 1000 - START_WAIT_S) * speedMps;
    const drive = runDrive(route, addNoise(positions, noiseM, noiseSeed), settings);
    const prompts = drive.utterances.filter(({ type }) => type.endsWith('_prompt'));
    assertDrive({ ...drive, prompts, points: route.points, getTrueOffsetM });
  });
  fc.assert(property, PARAMETERS);
}

describe('any drive along any route', () => {
  it('announces every point before the car reaches it', () => {
    checkDrives(4, ({ points, prompts, getTrueOffsetM }) => {
      for (const { seq, offsetM } of points) {
        const prompt = prompts.find((candidate) => candidate.seq === seq || candidate.chainedSeqs?.includes(seq));
        expect(getTrueOffsetM(prompt?.timeMs)).toBeLessThan(offsetM);
      }
    });
  });

  it('speaks prompts in route order and none twice', () => {
    checkDrives(8, ({ prompts }) => {
      const keys = prompts.map(({ seq, type }) => `${seq} ${type}`);
      expect(keys).toEqual([...new Set(keys)].sort());
    });
  });

  it('speaks no unchained prompt before the previous exit', () => {
    checkDrives(4, ({ points, prompts, getTrueOffsetM }) => {
      for (const { seq, timeMs } of prompts.filter(({ text }) => !/^(Then|After) /.test(text))) {
        expect(getTrueOffsetM(timeMs)).toBeGreaterThanOrEqual(points[seq - 2]?.exitOffsetM ?? 0);
      }
    });
  });

  it('counts side roads from where speech ends', () => {
    checkDrives(4, ({ points, prompts, getTrueOffsetM }) => {
      for (const { seq, text, timeMs, durationMs } of prompts) {
        const ordinal = /(next|second|third) (road|left|right)/.exec(text.toLowerCase().split(', then')[0])?.[1];
        const roadsAhead = points[seq - 1].sideRoadOffsetsM.filter(
          (offsetM) => offsetM > getTrueOffsetM(timeMs + durationMs),
        );
        if (ordinal) expect(ordinal).toBe(['next', 'second', 'third'][roadsAhead.length]);
      }
    });
  });

  it('never overlaps utterances', () => {
    checkDrives(8, ({ utterances }) => {
      utterances.slice(1).forEach(({ timeMs }, index) => {
        expect(timeMs).toBeGreaterThanOrEqual(utterances[index].timeMs + utterances[index].durationMs);
      });
    });
  });

  it('keeps every utterance under 8 s at the slowest voice speed', () => {
    checkDrives(8, ({ utterances }) => {
      const durationsS = utterances.map(({ text }) => estimateSpeechDurationS(text, MIN_SPEECH_RATE));
      expect(Math.max(...durationsS)).toBeLessThan(MAX_UTTERANCE_DURATION_S);
    });
  });

  it('finishes with every point passed', () => {
    checkDrives(8, ({ points, view }) => {
      expect(view).toMatchObject({ status: 'finished', pointsPassed: points.length });
    });
  });
});

describe('any sequence of fixes', () => {
  it('leaves a view with finite numbers', () => {
    const measurementArbitrary = fc.option(fc.oneof(fc.double(), fc.integer({ min: -1, max: 40 })));
    const nearPositionArbitrary = fc
      .tuple(fc.integer({ min: -60, max: 60 }), fc.integer({ min: -60, max: 200 }))
      .map(([eastM, northM]) => getPosition(eastM, northM));
    const fixArbitrary = fc
      .record({
        position: fc.oneof(
          nearPositionArbitrary,
          nearPositionArbitrary,
          fc.record({ lat: fc.double(), lon: fc.double() }),
        ),
        timestampMs: fc.integer({ min: 0, max: 2_000_000 }),
        speedMps: measurementArbitrary,
        headingDeg: measurementArbitrary,
        accuracyM: measurementArbitrary,
      })
      .map(({ position, ...fields }) => ({ ...position, ...fields }));

    fc.assert(
      fc.property(fc.array(fixArbitrary, { maxLength: 60, size: 'max' }), (fixes) => {
        const { offsetM, headingDeg, position } = runFixes(SQUARE_LOOP, fixes).view;
        expect([offsetM, headingDeg, position?.lat ?? 0, position?.lon ?? 0].every(Number.isFinite)).toBe(true);
      }),
      PARAMETERS,
    );
  });
});
