import type { CarEstimate } from './car-estimate';
import { isTooCloseToAnnounce } from './close-points';
import type { PromptType, Utterance } from './guidance-events';
import { findPointIndex } from './guidance-route';
import type { GuidanceState, PromptLog } from './guidance-state';
import { MESSAGES } from './messages';
import {
  chooseAnnouncingRepeat,
  chooseFirstPrompt,
  chooseRepeat,
  getFirstPromptDistanceM,
  hasReachedMark,
  isLastChance,
  MIN_PAUSE_BEFORE_REPEAT_S,
  REPEAT_DISTANCE_M,
} from './prompt-timing';
import type { Approach } from './prompt-wording';
import { estimateSpeechDurationS, estimateUtteranceDurationS } from './speech-duration';
import { isNearRoute } from './track';

export interface ScheduledPrompt {
  utterances: Utterance[];
  prompts: PromptLog;
}

/** A prompt's distance and ordinal hold only for the position at which it was worded. */
const PROMPT_MAX_DELAY_MS = 1500;
/** A repeat can be left out, so it needs more certainty than a first prompt that the last junction is behind. */
const MIN_REPEAT_EXIT_CLEARANCE = 2;

/** Returns the prompt that is due now, if any. The caller has checked that nothing is being spoken. */
export function schedulePrompt(state: GuidanceState, car: CarEstimate, nowMs: number): ScheduledPrompt | null {
  const { route, progress, prompts } = state;
  const index = findPointIndex(route, progress.nextPointIndex, ({ exitOffsetM }) => exitOffsetM >= car.offsetM);
  const approach = createApproach(state, car, index);
  const { point, chainedPoint, unclearedPoint, isAnnounced } = approach;
  const hasMissedExit = unclearedPoint !== null && !isNearRoute(car.track);
  if (point.offsetM < car.offsetM || hasMissedExit) return null;

  const unannouncedChainedPoint = index === prompts.lastAnnouncedIndex ? chainedPoint : null;
  if (progress.status === 'starting' || unclearedPoint) {
    // The car may be facing the other way, or waiting at the previous junction. Only an urgent instruction is spoken.
    const unannouncedPoint = isAnnounced ? unannouncedChainedPoint : point;
    const isPreviousAnnounced = index - 1 <= prompts.lastAnnouncedIndex;
    if (!unannouncedPoint || !isPreviousAnnounced || !isLastChance(approach, unannouncedPoint)) return null;
  }

  if (!isAnnounced) return scheduleFirstPrompt(state, approach, index, nowMs);
  if (index <= prompts.lastRepeatedIndex || point.kind === 'finish') return null;
  if (!hasReachedMark(approach, REPEAT_DISTANCE_M)) return null;
  if (unannouncedChainedPoint) return scheduleRepeat(approach, chooseAnnouncingRepeat(approach), index, nowMs);
  if (nowMs < prompts.earliestRepeatMs || getExitClearance(state, car, index) < MIN_REPEAT_EXIT_CLEARANCE) return null;
  return scheduleRepeat(approach, chooseRepeat(approach), index, nowMs);
}

/** Returns whether a prompt may become due within `durationS`. */
export function isPromptImminent(
  { route, progress, prompts }: GuidanceState,
  car: CarEstimate,
  durationS: number,
): boolean {
  const point = route.points[progress.nextPointIndex]!;
  const isAnnounced = progress.nextPointIndex <= prompts.lastAnnouncedIndex;
  const markM = isAnnounced ? REPEAT_DISTANCE_M : getFirstPromptDistanceM(point.approachSpeedLimitKmh);
  return car.offsetM + car.errorM + car.speedMps * durationS >= point.offsetM - markM;
}

function createApproach(state: GuidanceState, car: CarEstimate, index: number): Approach {
  const { route, progress, prompts, settings } = state;
  // A car can be back at an exit that it has cleared, after reversing or when a position error subsides.
  const isExitCleared = index === progress.nextPointIndex && getExitClearance(state, car, index) >= 1;
  const point = route.points[index]!;
  const followingPoint = route.points[index + 1];
  return {
    car,
    point,
    chainedPoint: followingPoint && isTooCloseToAnnounce(point, followingPoint) ? followingPoint : null,
    unclearedPoint: isExitCleared ? null : (route.points[index - 1] ?? null),
    isAnnounced: index <= prompts.lastAnnouncedIndex,
    speechRate: settings.speechRate,
  };
}

/** Returns the car's distance beyond the exit that precedes the point at `index`, in units of position error. */
function getExitClearance({ route }: GuidanceState, car: CarEstimate, index: number): number {
  const exitOffsetM = route.points[index - 1]?.exitOffsetM ?? -Infinity;
  return (car.offsetM - exitOffsetM) / car.track.errorM;
}

function scheduleFirstPrompt(
  state: GuidanceState,
  approach: Approach,
  index: number,
  nowMs: number,
): ScheduledPrompt | null {
  const { point, chainedPoint, speechRate } = approach;
  if (!hasReachedMark(approach, getFirstPromptDistanceM(point.approachSpeedLimitKmh))) return null;
  const firstPrompt = chooseFirstPrompt(approach, state.settings.isReminderEnabled);
  if (!firstPrompt) return null;

  const prompt = createPrompt('first_prompt', approach, firstPrompt.text, nowMs);
  const utterances = [prompt];
  if (firstPrompt.reminderMaxDelayS !== null) {
    utterances.push({
      type: 'reminder',
      timeMs: nowMs + prompt.durationMs,
      text: MESSAGES.reminder,
      durationMs: Math.round(estimateSpeechDurationS(MESSAGES.reminder, speechRate) * 1000),
      maxDelayMs: Math.round(firstPrompt.reminderMaxDelayS * 1000),
      seq: point.seq,
    });
  }
  const replacesRepeat = !approach.unclearedPoint && hasReachedMark(approach, REPEAT_DISTANCE_M);
  const prompts = {
    lastAnnouncedIndex: chainedPoint ? index + 1 : index,
    lastRepeatedIndex: replacesRepeat ? index : index - 1,
    earliestRepeatMs: nowMs + prompt.durationMs + MIN_PAUSE_BEFORE_REPEAT_S * 1000,
  };
  return { utterances, prompts };
}

function scheduleRepeat(approach: Approach, text: string | null, index: number, nowMs: number): ScheduledPrompt | null {
  if (text === null) return null;
  return {
    utterances: [createPrompt('repeat_prompt', approach, text, nowMs)],
    prompts: {
      lastAnnouncedIndex: approach.chainedPoint ? index + 1 : index,
      lastRepeatedIndex: index,
      earliestRepeatMs: nowMs,
    },
  };
}

function createPrompt(
  type: PromptType,
  { point, chainedPoint, speechRate }: Approach,
  text: string,
  nowMs: number,
): Utterance {
  return {
    type,
    timeMs: nowMs,
    text,
    durationMs: Math.round(estimateUtteranceDurationS(text, speechRate) * 1000),
    maxDelayMs: PROMPT_MAX_DELAY_MS,
    seq: point.seq,
    ...(chainedPoint && { chainedSeqs: [chainedPoint.seq] }),
  };
}
