import { getDistanceM } from '../geo';
import type { CarEstimate } from './car-estimate';
import { getMinPromptGapM } from './close-points';
import { getFixAgeS } from './fix-history';
import type { Utterance } from './guidance-events';
import { findProjections, OFF_ROUTE_DISTANCE_M } from './guidance-route';
import type { GuidanceState, MessageLog } from './guidance-state';
import { MESSAGES, SHORT_OPENING, type MessageType } from './messages';
import { isPromptImminent } from './prompt-scheduler';
import { START_ZONE_LENGTH_M } from './route-joining';
import { estimateUtteranceDurationS } from './speech-duration';
import { isDrivingWrongWay } from './wrong-way';

export interface ScheduledMessage {
  /** Empty when the log changes without speech. */
  utterances: Utterance[];
  messages: MessageLog;
}

const GPS_LOSS_DURATION_S = 20;
/** iOS may send no fixes while the car is stationary, so this outlasts a red light. */
const STATIONARY_GPS_LOSS_DURATION_S = 150;
const MAX_STATIONARY_SPEED_MPS = 1.5;
/** A signal that gives only occasional fixes counts as one loss, so that the message does not recur. */
const MAX_STEADY_FIX_INTERVAL_MS = 2000;
const MESSAGE_MAX_DELAY_MS = 10_000;
/** The distance that a car covers during the full opening if it moves off at once. */
const OPENING_TRAVEL_M = 30;

/** Returns the message that is due now, if any. `car` is null unless the car is following the route. */
export function scheduleMessage(state: GuidanceState, car: CarEstimate | null, nowMs: number): ScheduledMessage | null {
  const { messages, progress, settings } = state;

  function announce(type: MessageType, changes: Partial<MessageLog>, text: string = MESSAGES[type]): ScheduledMessage {
    const durationMs = Math.round(estimateUtteranceDurationS(text, settings.speechRate) * 1000);
    const utterance = { type, timeMs: nowMs, text, durationMs, maxDelayMs: MESSAGE_MAX_DELAY_MS };
    return { utterances: [utterance], messages: { ...messages, ...changes } };
  }

  /** A prompt also tells the driver that guidance has resumed, so it never waits for this message. */
  function announceRecovery(type: MessageType, changes: Partial<MessageLog>): ScheduledMessage {
    const durationS = estimateUtteranceDurationS(MESSAGES[type], settings.speechRate);
    const scheduled = announce(type, changes);
    return car && isPromptImminent(state, car, durationS) ? { ...scheduled, utterances: [] } : scheduled;
  }

  if (messages.openedAtMs === null) {
    return announce('opening', { openedAtMs: nowMs }, hasRoomAtStart(state) ? MESSAGES.opening : SHORT_OPENING);
  }
  if (hasArrived(state, car)) return announce('finished', { isFinishAnnounced: true });
  if (isGpsLost(state, messages.openedAtMs, nowMs)) {
    return messages.isGpsLossAnnounced ? null : announce('gps_lost', { isGpsLossAnnounced: true });
  }
  if (progress.status === 'off_route' && !messages.isOffRouteAnnounced) {
    return announce('off_route', { isOffRouteAnnounced: true });
  }
  if (!messages.isAwayFromRouteAnnounced && isAwayFromRoute(state)) {
    return announce('away_from_route', { isAwayFromRouteAnnounced: true });
  }
  if (!messages.isWrongWayAnnounced && progress.status === 'joining' && isDrivingWrongWay(progress.wrongWayRun)) {
    return announce('wrong_way', { isWrongWayAnnounced: true });
  }
  if (!messages.isArrivalPending && isAwayFromStart(state)) {
    return { utterances: [], messages: { ...messages, isArrivalPending: true } };
  }
  if (car && messages.isArrivalPending) {
    const scheduled = announce('at_start', { isArrivalPending: false });
    const isDue = car.offsetM <= START_ZONE_LENGTH_M && hasRoomAtStart(state);
    return isDue ? scheduled : { ...scheduled, utterances: [] };
  }
  if (car && messages.isOffRouteAnnounced) {
    return announceRecovery('back_on_route', { isOffRouteAnnounced: false, isGpsLossAnnounced: false });
  }
  const isGpsRestored = messages.isGpsLossAnnounced && state.history.latestIntervalMs <= MAX_STEADY_FIX_INTERVAL_MS;
  return car && isGpsRestored ? announceRecovery('gps_restored', { isGpsLossAnnounced: false }) : null;
}

/** Returns whether a message at the start leaves time for the first point's prompt. */
function hasRoomAtStart({ route }: GuidanceState): boolean {
  const { offsetM, approachSpeedLimitKmh } = route.points[0]!;
  return offsetM >= getMinPromptGapM(approachSpeedLimitKmh) + OPENING_TRAVEL_M;
}

/** The finish counts as passed from 25 m, which can be before the last junction. A moving car gets through it first. */
function hasArrived({ route: { points }, progress }: GuidanceState, car: CarEstimate | null): boolean {
  if (progress.nextUnpassedIndex < points.length) return false;
  const lastExitOffsetM = points[points.length - 2]?.exitOffsetM ?? 0;
  return !car || car.offsetM >= lastExitOffsetM || car.speedMps <= MAX_STATIONARY_SPEED_MPS;
}

function isGpsLost({ history, progress }: GuidanceState, openedAtMs: number, nowMs: number): boolean {
  const { latestFix } = history;
  if (!latestFix) return nowMs - openedAtMs >= GPS_LOSS_DURATION_S * 1000;
  const speedMps = latestFix.speedMps ?? progress.track?.speedMps ?? Infinity;
  const timeoutS =
    Math.abs(speedMps) <= MAX_STATIONARY_SPEED_MPS ? STATIONARY_GPS_LOSS_DURATION_S : GPS_LOSS_DURATION_S;
  return getFixAgeS(history, latestFix.timestampMs, nowMs) >= timeoutS;
}

function isAwayFromStart({ route, history, progress }: GuidanceState): boolean {
  if (progress.status !== 'joining' || !history.latestFix) return false;
  return getDistanceM(history.latestFix, route.path.coordinates[0]!) > OFF_ROUTE_DISTANCE_M;
}

function isAwayFromRoute({ route, history, progress }: GuidanceState): boolean {
  if (progress.status !== 'joining' || !history.latestFix) return false;
  const limits = { maxDistanceM: OFF_ROUTE_DISTANCE_M, minOffsetM: 0, maxOffsetM: Infinity };
  return findProjections(route, history.latestFix, limits).length === 0;
}
