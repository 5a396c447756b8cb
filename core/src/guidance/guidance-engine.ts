import { isStaleFix, type LocationFix } from '../motion';
import { estimateCar, MAX_EXTRAPOLATION_S, type CarEstimate } from './car-estimate';
import { addFix, getFixAgeS } from './fix-history';
import type { GuidanceEvent, ProgressEvent } from './guidance-events';
import { EMPTY_PROMPT_LOG, type GuidanceState } from './guidance-state';
import { scheduleMessage } from './message-scheduler';
import { schedulePrompt } from './prompt-scheduler';
import { hasRejoinedBehind, isFollowingRoute, updateProgress, type RouteProgress } from './route-progress';

export interface DeviceStatus {
  /** The device's clock. It need not agree with the timestamps of fixes. */
  nowMs: number;
  /** Whether an earlier utterance is still playing. No utterance is emitted while it is. */
  isSpeaking: boolean;
}

export interface GuidanceUpdate {
  state: GuidanceState;
  events: GuidanceEvent[];
}

/** An older fix is part of a batch, and speech waits for the newer fixes that follow it. */
const MAX_LIVE_FIX_AGE_S = 0.4;
/** Longer than any prompt with its reminder. A longer wait means that the device clock was set back. */
const MAX_SPEECH_DURATION_MS = 20_000;

/** Applies one fix. By default the fix is taken to arrive without delay, and speech to last as long as estimated. */
export function updateGuidance(
  state: GuidanceState,
  fix: LocationFix,
  device: DeviceStatus = { nowMs: fix.timestampMs, isSpeaking: false },
): GuidanceUpdate {
  const previousFix = state.history.latestFix;
  if (state.messages.isFinishAnnounced || (previousFix && isStaleFix(fix, previousFix))) return { state, events: [] };

  const history = addFix(state.history, fix, device.nowMs);
  const { latestFix } = history;
  // Timers can stop in the background, so a rejected fix still serves as a clock tick.
  if (!latestFix || latestFix === previousFix) return tickGuidance({ ...state, history }, device);

  const progress = updateProgress(state.route, state.progress, history, latestFix);
  const isNewApproach = progress.status === 'joining' || hasRejoinedBehind(state.progress, progress);
  const movedState = { ...state, history, progress, prompts: isNewApproach ? EMPTY_PROMPT_LOG : state.prompts };
  const progressEvents = listProgressEvents(state, progress, device.nowMs);
  if (getFixAgeS(history, latestFix.timestampMs, device.nowMs) > MAX_LIVE_FIX_AGE_S) {
    return { state: movedState, events: progressEvents };
  }
  const update = tickGuidance(movedState, device);
  return { state: update.state, events: [...progressEvents, ...update.events] };
}

/** Emits the speech that is due without a new fix. Call it at the start of a drive and then once a second. */
export function tickGuidance(state: GuidanceState, { nowMs, isSpeaking }: DeviceStatus): GuidanceUpdate {
  if (state.messages.isFinishAnnounced || isSpeaking || isSpeechExpected(state, nowMs)) return { state, events: [] };

  const car = locateCar(state, nowMs);
  const message = scheduleMessage(state, car, nowMs);
  const prompt = car && !message?.utterances.length ? schedulePrompt(state, car, nowMs) : null;
  const scheduled = prompt ?? message;
  if (!scheduled) return { state, events: [] };

  const nextState = {
    ...state,
    messages: message?.messages ?? state.messages,
    prompts: prompt?.prompts ?? state.prompts,
    speechEndMs: Math.max(...scheduled.utterances.map(({ timeMs, durationMs }) => timeMs + durationMs)),
  };
  return { state: nextState, events: scheduled.utterances };
}

/** Returns whether the last utterance is still playing according to its estimated duration. */
export function isSpeechExpected({ speechEndMs }: GuidanceState, nowMs: number): boolean {
  const remainingMs = speechEndMs - nowMs;
  return remainingMs > 0 && remainingMs <= MAX_SPEECH_DURATION_MS;
}

/** Returns null unless the car is known to be following the route. */
function locateCar({ history, progress }: GuidanceState, nowMs: number): CarEstimate | null {
  const { track, deviation } = progress;
  if (!track || deviation || !isFollowingRoute(progress, track)) return null;
  const fixAgeS = getFixAgeS(history, track.fix.timestampMs, nowMs);
  return fixAgeS <= MAX_EXTRAPOLATION_S ? estimateCar(track, fixAgeS) : null;
}

function listProgressEvents(
  { route, progress: previous }: GuidanceState,
  current: RouteProgress,
  timeMs: number,
): ProgressEvent[] {
  const newSeqs = current.passedSeqs.slice(previous.passedSeqs.length);
  const events = newSeqs.map((seq): ProgressEvent => ({ type: 'point_passed', timeMs, seq }));
  if (current.rejoinCount === previous.rejoinCount) return events;
  return [{ type: 'rejoined', timeMs, seq: route.points[current.nextPointIndex]!.seq }, ...events];
}
