import { EMPTY_FIX_HISTORY, type FixHistory } from './fix-history';
import { createGuidanceRoute, type GuidanceRoute, type RouteInput } from './guidance-route';
import { INITIAL_PROGRESS, type RouteProgress } from './route-progress';

export interface GuidanceSettings {
  /** A multiple of the phone's normal speech rate. */
  speechRate: number;
  isReminderEnabled: boolean;
}

/** The prompts spoken so far. Points are announced in order, so an index stands for every point up to it. */
export interface PromptLog {
  lastAnnouncedIndex: number;
  lastRepeatedIndex: number;
  /** Device time before which a repeat would follow its first prompt too closely. */
  earliestRepeatMs: number;
}

/** What the driver has been told, apart from prompts. */
export interface MessageLog {
  /** Device time of the opening, or null before it. */
  openedAtMs: number | null;
  isAwayFromRouteAnnounced: boolean;
  isWrongWayAnnounced: boolean;
  /** Whether the car has been seen elsewhere, so that its arrival at the start is to be announced. */
  isArrivalPending: boolean;
  isOffRouteAnnounced: boolean;
  isGpsLossAnnounced: boolean;
  isFinishAnnounced: boolean;
}

export interface GuidanceState {
  route: GuidanceRoute;
  settings: GuidanceSettings;
  history: FixHistory;
  progress: RouteProgress;
  prompts: PromptLog;
  messages: MessageLog;
  /** Device time at which the last utterance is estimated to end. */
  speechEndMs: number;
}

export const EMPTY_PROMPT_LOG: PromptLog = {
  lastAnnouncedIndex: -1,
  lastRepeatedIndex: -1,
  earliestRepeatMs: -Infinity,
};

export function createGuidanceState(route: RouteInput, settings: GuidanceSettings): GuidanceState {
  return createInitialState(createGuidanceRoute(route), settings);
}

export function createInitialState(route: GuidanceRoute, settings: GuidanceSettings): GuidanceState {
  if (!(settings.speechRate > 0)) throw new RangeError(`speechRate must be positive, received ${settings.speechRate}`);
  return {
    route,
    settings,
    history: EMPTY_FIX_HISTORY,
    progress: INITIAL_PROGRESS,
    prompts: EMPTY_PROMPT_LOG,
    messages: {
      openedAtMs: null,
      isAwayFromRouteAnnounced: false,
      isWrongWayAnnounced: false,
      isArrivalPending: false,
      isOffRouteAnnounced: false,
      isGpsLossAnnounced: false,
      isFinishAnnounced: false,
    },
    speechEndMs: -Infinity,
  };
}
