import type { Manoeuvre } from '../api';
import { getDistanceM, unprojectFromWorld } from '../geo';
import { getVertexAt, type Line, type OffsetRange } from './line';
import type { MapMarker } from './markers';

/** Identifies the start among the one-based `seq` values of the points. */
export const START_SEQ = 0;
/** A start and a finish within this distance share one marker. */
const MAX_MERGED_END_DISTANCE_M = 50;
const APPROACH_LENGTH_M = 50;
const DEPARTURE_LENGTH_M = 40;

function shouldMergeEnds(worldLine: Line): boolean {
  const start = unprojectFromWorld(worldLine[0]!);
  const finish = unprojectFromWorld(worldLine[worldLine.length - 1]!);
  return getDistanceM(start, finish) <= MAX_MERGED_END_DISTANCE_M;
}

/** Returns the part of the route that shows how to drive the start or the point with `seq`, between its neighbours. */
export function getStepRange(points: readonly Manoeuvre[], seq: number): OffsetRange {
  const { offsetM, exitOffsetM } = points[seq - 1] ?? { offsetM: 0, exitOffsetM: 0 };
  return {
    startOffsetM: Math.max(offsetM - APPROACH_LENGTH_M, points[seq - 2]?.exitOffsetM ?? 0),
    endOffsetM: Math.min(exitOffsetM + DEPARTURE_LENGTH_M, points[seq]?.offsetM ?? exitOffsetM),
  };
}

/**
 * Returns a route's markers in order of precedence: the ends, then roundabouts, then the other points. A marker's `id`
 * is its `seq`. The selected point's marker moves back to the approach, so that it does not cover the junction.
 */
export function createRouteMarkers(
  worldLine: Line,
  points: readonly Manoeuvre[],
  selectedSeq: number | null,
): MapMarker[] {
  const roundabouts = points.filter(({ kind }) => kind === 'roundabout');
  const otherPoints = points.filter(({ kind }) => kind !== 'roundabout' && kind !== 'finish');
  const pointMarkers = [...roundabouts, ...otherPoints].map((point): MapMarker => {
    const isSelected = point.seq === selectedSeq;
    return {
      id: String(point.seq),
      kind: 'point',
      coordinate: isSelected
        ? unprojectFromWorld(getVertexAt(worldLine, getStepRange(points, point.seq).startOffsetM))
        : { lat: point.lat, lon: point.lon },
      label: String(point.seq),
      accessibilityLabel: `Point ${point.seq} on the map`,
      isSelected,
    };
  });
  return [...createEndMarkers(worldLine, points.length, selectedSeq), ...pointMarkers];
}

function createEndMarkers(worldLine: Line, finishSeq: number, selectedSeq: number | null): MapMarker[] {
  const start: MapMarker = {
    id: String(START_SEQ),
    kind: 'start',
    coordinate: unprojectFromWorld(worldLine[0]!),
    accessibilityLabel: 'Start on the map',
    isSelected: selectedSeq === START_SEQ,
  };
  const finish: MapMarker = {
    id: String(finishSeq),
    kind: 'finish',
    coordinate: unprojectFromWorld(worldLine[worldLine.length - 1]!),
    accessibilityLabel: 'Finish on the map',
    isSelected: selectedSeq === finishSeq,
  };
  if (!shouldMergeEnds(worldLine)) return [start, finish];
  const isSelected = start.isSelected || finish.isSelected;
  return [{ ...start, kind: 'start_finish', accessibilityLabel: 'Start and finish on the map', isSelected }];
}
