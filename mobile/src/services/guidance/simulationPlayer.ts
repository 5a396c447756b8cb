import type { Route } from '@third-exit/core/api';
import {
  createSimulation,
  getGuidanceView,
  getStepDelayMs,
  type GuidanceSettings,
  type GuidanceView,
  restartSimulation,
  type Simulation,
  type SimulationSpeed,
  skipToNextPrompt,
  stepSimulation,
} from '@third-exit/core/guidance';
import { createChangeNotifier } from '../../utils/createChangeNotifier';
import type { SpeechQueue } from '../speech/speechQueue';
import { speakEvents } from './speakEvents';

export interface SimulationSnapshot {
  view: GuidanceView;
  isPlaying: boolean;
  speed: SimulationSpeed;
  /** The real time from the current position to the next. */
  stepDelayMs: number;
}

export interface SimulationPlayer {
  play(): void;
  /** The current utterance plays to its end. */
  pause(): void;
  /** Pauses and cuts off speech. */
  stop(): void;
  skipToNextPoint(): void;
  restart(): void;
  setSpeed(speed: SimulationSpeed): void;
  getSnapshot(): SimulationSnapshot;
  subscribe(listener: () => void): () => void;
}

export function createSimulationPlayer(
  route: Route,
  settings: GuidanceSettings,
  speechQueue: SpeechQueue,
): SimulationPlayer {
  const { subscribe, notifyListeners } = createChangeNotifier();
  let simulation = createSimulation(route, settings);
  let snapshot: SimulationSnapshot = {
    view: getGuidanceView(simulation.guidance),
    isPlaying: false,
    speed: 1,
    stepDelayMs: 0,
  };
  let stepTimer: ReturnType<typeof setTimeout> | undefined;

  function updateSnapshot(changes: Partial<SimulationSnapshot>): void {
    snapshot = { ...snapshot, ...changes };
    notifyListeners();
  }

  function runStep(): void {
    clearTimeout(stepTimer);
    const step = stepSimulation(simulation, speechQueue.isSpeaking());
    simulation = step.simulation;
    speakEvents(speechQueue, step.events, settings.speechRate);

    const view = getGuidanceView(simulation.guidance);
    const isPlaying = view.status !== 'finished';
    const stepDelayMs = getStepDelayMs(simulation, snapshot.speed, speechQueue.isSpeaking());
    if (isPlaying) stepTimer = setTimeout(runStep, stepDelayMs);
    updateSnapshot({ view, isPlaying, stepDelayMs });
  }

  function playFrom(nextSimulation: Simulation): void {
    speechQueue.clear();
    simulation = nextSimulation;
    runStep();
  }

  function pause(): void {
    clearTimeout(stepTimer);
    updateSnapshot({ isPlaying: false });
  }

  return {
    play: runStep,
    pause,
    stop() {
      pause();
      speechQueue.clear();
    },
    skipToNextPoint: () => playFrom(skipToNextPrompt(simulation)),
    restart: () => playFrom(restartSimulation(simulation)),
    setSpeed: (speed) => updateSnapshot({ speed }),
    getSnapshot: () => snapshot,
    subscribe,
  };
}
