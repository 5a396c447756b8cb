import { isSpeechExpected, updateGuidance } from './guidance-engine';
import { isUtterance, type GuidanceEvent } from './guidance-events';
import type { RouteInput } from './guidance-route';
import { createGuidanceState, createInitialState, type GuidanceSettings, type GuidanceState } from './guidance-state';
import { advanceCar, createCarFix, type SimulatedCar } from './simulated-car';

export const SIMULATION_SPEEDS = [1, 2, 4] as const;
export type SimulationSpeed = (typeof SIMULATION_SPEEDS)[number];

export interface Simulation {
  guidance: GuidanceState;
  /** The car and the simulated time of the next fix. */
  car: SimulatedCar;
  timeMs: number;
}

export interface SimulationStep {
  simulation: Simulation;
  events: GuidanceEvent[];
}

const STEP_DURATION_MS = 1000;
const CAR_AT_START: SimulatedCar = { offsetM: 0, speedMps: 0 };

export function createSimulation(route: RouteInput, settings: GuidanceSettings): Simulation {
  return { guidance: createGuidanceState(route, settings), car: CAR_AT_START, timeMs: 0 };
}

export function restartSimulation({ guidance }: Simulation): Simulation {
  return { guidance: createInitialState(guidance.route, guidance.settings), car: CAR_AT_START, timeMs: 0 };
}

/**
 * Advances by one simulated second. If real speech has outlasted its estimate and the step has more to say,
 * the car waits for it, so the transcript depends on neither the voice nor the simulation speed.
 */
export function stepSimulation(simulation: Simulation, isSpeaking = false): SimulationStep {
  const { guidance, car, timeMs } = simulation;
  const { state, events } = updateGuidance(guidance, createCarFix(guidance.route, car, timeMs));
  if (isSpeaking && events.some(isUtterance)) return { simulation, events: [] };
  return {
    simulation: { guidance: state, car: advanceCar(guidance.route, car), timeMs: timeMs + STEP_DURATION_MS },
    events,
  };
}

/** Returns the real time until the next step. The simulation runs at 1x while speech plays. */
export function getStepDelayMs(simulation: Simulation, speed: SimulationSpeed, isSpeaking: boolean): number {
  const isSpeechPlaying = isSpeaking || isSpeechExpected(simulation.guidance, simulation.timeMs);
  return isSpeechPlaying ? STEP_DURATION_MS : STEP_DURATION_MS / speed;
}

/**
 * Drives on silently by at least one step, until the next step would speak a first prompt or the finish.
 * The points on the way count as passed.
 */
export function skipToNextPrompt(simulation: Simulation): Simulation {
  let current = simulation;
  while (!current.guidance.messages.isFinishAnnounced && current.car.offsetM < current.guidance.route.path.lengthM) {
    const { simulation: next, events } = stepSimulation(current);
    const hasMoved = current !== simulation;
    if (events.some(({ type }) => type === 'finished' || (type === 'first_prompt' && hasMoved))) break;
    current = next;
  }
  return current;
}
