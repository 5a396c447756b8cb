import type { Route } from '@third-exit/core/api';
import {
  createGuidanceState,
  getGuidanceView,
  type GuidanceSettings,
  type GuidanceUpdate,
  type GuidanceView,
  tickGuidance,
  updateGuidance,
} from '@third-exit/core/guidance';
import type { LocationFix } from '@third-exit/core/motion';
import type { PlatformAdapters } from '../../platform/adapters';
import type { SessionRecorder } from '../sessions/sessionRecorder';
import type { SpeechQueue } from '../speech/speechQueue';
import { speakEvents } from './speakEvents';

const TICK_INTERVAL_MS = 1000;

interface DriveGuidanceOptions {
  route: Route;
  settings: GuidanceSettings;
  adapters: Pick<PlatformAdapters, 'location' | 'keepAwake' | 'crashReporter'>;
  speechQueue: SpeechQueue;
  session: SessionRecorder;
  onViewChange(view: GuidanceView): void;
}

/**
 * Passes the phone's fixes to the guidance engine and speaks its prompts. Nothing here waits for a render, because
 * the screen can be locked. Returns the function that ends the drive.
 */
export function startDriveGuidance(options: DriveGuidanceOptions): () => void {
  const { route, settings, adapters, speechQueue, session, onViewChange } = options;
  let state = createGuidanceState(route, settings);

  function getEngineInput() {
    speechQueue.checkTimeout();
    return { nowMs: Date.now(), isSpeaking: speechQueue.isSpeaking() };
  }

  function applyUpdate(update: GuidanceUpdate): void {
    state = update.state;
    speakEvents(speechQueue, update.events, settings.speechRate);
    const view = getGuidanceView(state);
    session.recordProgress(view.pointsPassed);
    if (view.status === 'finished') releaseResources();
    onViewChange(view);
  }

  function handleFix(fix: LocationFix): void {
    applyUpdate(updateGuidance(state, fix, getEngineInput()));
  }

  function handleTick(): void {
    applyUpdate(tickGuidance(state, getEngineInput()));
  }

  function releaseResources(): void {
    cleanups.splice(0).forEach((cleanUp) => cleanUp());
  }

  const tickTimer = setInterval(handleTick, TICK_INTERVAL_MS);
  const cleanups = [
    () => clearInterval(tickTimer),
    // The watch has less latency, and still works if tracking cannot start. The engine ignores the duplicate fixes.
    adapters.location.watchPosition(handleFix),
    adapters.location.trackPosition((fixes) => fixes.forEach(handleFix), adapters.crashReporter.recordError),
    adapters.keepAwake.keepScreenAwake(),
    session.endSession,
  ];
  speechQueue.clear();
  handleTick();

  return () => {
    releaseResources();
    speechQueue.clear();
  };
}
