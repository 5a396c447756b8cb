import type { FeatureStore } from '../features/feature-store';
import { areBoxesIntersecting, getDistance, padBox, type Box } from '../features/geometry';
import type { LabelKind } from '../features/tile-feature';
import { listLabelCandidates, type LabelCandidate } from './label-candidates';

/** The least distance between two labels with the same text. */
const REPEAT_DISTANCES_PX = { point: 300, line: 400, shield: 560, arrow: 130 };
/** No label extends further than this from the box of its feature. */
const MAX_LABEL_REACH_PX = 220;

/**
 * Returns the labels that show within `boxPx`. A candidate shows unless it conflicts with one of higher priority that
 * shows. That rule is followed beyond `boxPx` as far as it leads, so neighbouring tiles agree on every label.
 */
export function placeLabels(store: FeatureStore<LabelKind>, boxPx: Box, zoom: number): LabelCandidate[] {
  const candidatesByFeature = new Map<number, LabelCandidate[]>();
  const decisions = new Map<LabelCandidate, boolean>();

  function findCandidates(searchBoxPx: Box): LabelCandidate[] {
    const found: LabelCandidate[] = [];
    for (const featureIndex of store.findFeatures(padBox(searchBoxPx, MAX_LABEL_REACH_PX), zoom)) {
      if (!candidatesByFeature.has(featureIndex)) {
        candidatesByFeature.set(featureIndex, listLabelCandidates(store.readFeature(featureIndex), featureIndex, zoom));
      }
      for (const candidate of candidatesByFeature.get(featureIndex)!) {
        if (areBoxesIntersecting(candidate.box, searchBoxPx)) found.push(candidate);
      }
    }
    return found;
  }

  function isShown(candidate: LabelCandidate): boolean {
    if (!decisions.has(candidate)) {
      const { x, y } = candidate.anchor;
      const [minX, minY, maxX, maxY] = candidate.box;
      const radiusPx = Math.max(REPEAT_DISTANCES_PX[candidate.style.placement], x - minX, y - minY, maxX - x, maxY - y);
      const rivals = findCandidates(padBox([x, y, x, y], radiusPx)).filter(
        (other) => comparePriorities(other, candidate) < 0 && areInConflict(candidate, other),
      );
      decisions.set(candidate, !rivals.sort(comparePriorities).some(isShown));
    }
    return decisions.get(candidate)!;
  }

  return findCandidates(boxPx).filter(isShown);
}

function comparePriorities(first: LabelCandidate, second: LabelCandidate): number {
  const index = first.priority.findIndex((value, valueIndex) => value !== second.priority[valueIndex]);
  return index === -1 ? 0 : first.priority[index]! - second.priority[index]!;
}

function areInConflict(first: LabelCandidate, second: LabelCandidate): boolean {
  const isRepeat = first.text === second.text && first.style.placement === second.style.placement;
  if (isRepeat && getDistance(first.anchor, second.anchor) < REPEAT_DISTANCES_PX[first.style.placement]) return true;
  if (!areBoxesIntersecting(first.box, second.box)) return false;
  const minDistancePx = first.radiusPx + second.radiusPx;
  return first.glyphs.some((glyph) => second.glyphs.some((other) => getDistance(glyph, other) < minDistancePx));
}
