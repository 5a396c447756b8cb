import { describe, expect, it } from 'vitest';
import {
  createSimulation,
  getGuidanceView,
  getStepDelayMs,
  isUtterance,
  restartSimulation,
  skipToNextPrompt,
  stepSimulation,
} from '../../src/guidance';
import { createTestRoute, LEFT, RIGHT, THIRD_EXIT } from './support/test-routes';

const ROUTE = createTestRoute([
  { lengthM: 900, ...THIRD_EXIT, approachSpeedLimitKmh: 60 },
  { lengthM: 100, ...LEFT },
  { lengthM: 1500, ...RIGHT },
  { lengthM: 600 },
]);
const NEW_SIMULATION = createSimulation(ROUTE, { speechRate: 1, isReminderEnabled: true });

/** Plays to the finish with a voice that takes `durationFactor` times the estimate. */
function playSimulation(speed, durationFactor = 1) {
  const utterances = [];
  let simulation = NEW_SIMULATION;
  let realTimeMs = 0;
  let speechEndMs = 0;
  while (getGuidanceView(simulation.guidance).status !== 'finished') {
    const step = stepSimulation(simulation, realTimeMs < speechEndMs);
    for (const utterance of step.events.filter(isUtterance)) {
      utterances.push({ ...utterance, offsetM: simulation.car.offsetM });
      speechEndMs = Math.max(speechEndMs, realTimeMs) + utterance.durationMs * durationFactor;
    }
    simulation = step.simulation;
    realTimeMs += getStepDelayMs(simulation, speed, realTimeMs < speechEndMs);
  }
  return { simulation, utterances, realTimeMs };
}

function skipTimes(count) {
  let simulation = NEW_SIMULATION;
  for (let index = 0; index < count; index += 1) simulation = skipToNextPrompt(simulation);
  return simulation;
}

describe('playing', () => {
  it.each([2, 4])('gives the transcript of 1x at %ix', (speed) => {
    expect(playSimulation(speed).utterances).toEqual(playSimulation(1).utterances);
  });

  it('gives the same transcript with a voice that is slower than estimated', () => {
    expect(playSimulation(4, 2).utterances).toEqual(playSimulation(1).utterances);
  });

  it('takes less than half the time at 4x', () => {
    expect(playSimulation(4).realTimeMs).toBeLessThan(playSimulation(1).realTimeMs / 2);
  });

  it('runs at 1x while speech plays', () => {
    const { simulation } = stepSimulation(NEW_SIMULATION);

    expect(getStepDelayMs(simulation, 4, false)).toBe(1000);
  });

  it.each([
    ['first_prompt', 300],
    ['repeat_prompt', 60],
  ])('speaks the %s of a roundabout at %i m', (type, distanceM) => {
    const { offsetM } = playSimulation(4).utterances.find((utterance) => utterance.type === type);

    expect(Math.abs(900 - offsetM - distanceM)).toBeLessThan(10);
  });

  it('passes every point', () => {
    expect(getGuidanceView(playSimulation(4).simulation.guidance)).toMatchObject({ pointsPassed: 4, pointsTotal: 4 });
  });
});

describe('skipToNextPrompt', () => {
  it.each([1, 2, 3, 4])('stops one step before the first prompt of point %i after as many skips', (seq) => {
    expect(stepSimulation(skipTimes(seq)).events).toContainEqual(
      expect.objectContaining({ type: 'first_prompt', seq }),
    );
  });

  it('counts the points on the way as passed', () => {
    expect(getGuidanceView(skipTimes(3).guidance).pointsPassed).toBe(2);
  });

  it('never skips the finish message', () => {
    expect(stepSimulation(skipTimes(10)).events.at(-1).type).toBe('finished');
  });
});

describe('restartSimulation', () => {
  it('returns to the initial state', () => {
    expect(restartSimulation(playSimulation(4).simulation)).toEqual(NEW_SIMULATION);
  });
});
