import type { LocationFix } from '../motion';
import { tickGuidance, updateGuidance, type GuidanceUpdate } from './guidance-engine';
import type { GuidanceEvent } from './guidance-events';
import type { GuidanceState } from './guidance-state';

const TICK_INTERVAL_MS = 1000;
/** Longer than every timeout in the engine, so further ticks in one gap would change nothing. */
const MAX_TICKED_GAP_MS = 300_000;

/** Runs recorded fixes through the engine as a phone would, with a clock tick in each second that has no fix. */
export function replayFixes(initialState: GuidanceState, fixes: readonly LocationFix[]): GuidanceUpdate {
  let state = initialState;
  let nowMs = fixes[0]?.timestampMs ?? 0;
  const events: GuidanceEvent[] = [];

  function applyUpdate(update: GuidanceUpdate): void {
    state = update.state;
    events.push(...update.events);
  }

  for (const fix of fixes) {
    const lastTickMs = Math.min(fix.timestampMs - TICK_INTERVAL_MS / 2, nowMs + MAX_TICKED_GAP_MS);
    for (let tickMs = nowMs + TICK_INTERVAL_MS; tickMs <= lastTickMs; tickMs += TICK_INTERVAL_MS) {
      applyUpdate(tickGuidance(state, { nowMs: tickMs, isSpeaking: false }));
    }
    nowMs = Math.max(nowMs, fix.timestampMs);
    applyUpdate(updateGuidance(state, fix, { nowMs, isSpeaking: false }));
  }

  // A recording can end at the finish while the last prompt is still playing.
  while (state.progress.nextUnpassedIndex === state.route.points.length && !state.messages.isFinishAnnounced) {
    nowMs += TICK_INTERVAL_MS;
    applyUpdate(tickGuidance(state, { nowMs, isSpeaking: false }));
  }
  return { state, events };
}
