import { getPointDistance } from '@third-exit/core/map';
import { LRUCache } from 'lru-cache';
import type { FeatureStore } from '../features/feature-store';
import { areBoxesIntersecting, getBox, padBox, scaleBox, type Box } from '../features/geometry';
import { getUnitsPerPixel, type LabelKind, type TileFeature } from '../features/tile-feature';
import { listLabelCandidates, type LabelCandidate } from './label-candidates';
import { LABEL_STYLES } from './label-styles';

/** The least distance between two labels with the same text. */
const REPEAT_DISTANCES_PX = { point: 300, line: 400, shield: 700, arrow: 130 };
/** No label extends further than this from the box of its feature. */
const LABEL_REACHES_PX = { point: 220, line: 40, shield: 100, arrow: 40 };

/** Neighbouring tiles share most of their labels, so recent layouts and decisions are kept. */
const MAX_CACHED_SOURCE_COUNT = 800;

export type LabelPlacer = (boxPx: Box) => LabelCandidate[];

interface LabelSource {
  feature: Required<TileFeature<LabelKind>>;
  reachBoxPx: Box;
  /** Laid out on first use. */
  candidates?: LabelCandidate[];
}

/**
 * Returns a function that lists the labels within a box. A candidate shows unless it conflicts with one of higher
 * priority that shows. That rule is followed beyond the box as far as it leads, so neighbouring tiles agree on every
 * label.
 */
export function createLabelPlacer(store: FeatureStore<LabelKind>, zoom: number): LabelPlacer {
  const sources = new LRUCache<number, LabelSource>({ max: MAX_CACHED_SOURCE_COUNT });
  const decisions = new WeakMap<LabelCandidate, boolean>();

  function readSource(featureIndex: number): LabelSource {
    const feature = store.readFeature(featureIndex);
    const featureBoxPx = scaleBox(getBox(feature.parts), 1 / getUnitsPerPixel(zoom));
    const source = {
      feature,
      reachBoxPx: padBox(featureBoxPx, LABEL_REACHES_PX[LABEL_STYLES[feature.kind].placement]),
    };
    sources.set(featureIndex, source);
    return source;
  }

  function findCandidates(searchBoxPx: Box, requiredText?: string): LabelCandidate[] {
    const found: LabelCandidate[] = [];
    for (const featureIndex of store.findFeatures(padBox(searchBoxPx, LABEL_REACHES_PX.point), zoom)) {
      const source = sources.get(featureIndex) ?? readSource(featureIndex);
      if (requiredText !== undefined && source.feature.text !== requiredText) continue;
      if (!areBoxesIntersecting(source.reachBoxPx, searchBoxPx)) continue;
      source.candidates ??= listLabelCandidates(source.feature, featureIndex, zoom);
      found.push(...source.candidates.filter(({ box }) => areBoxesIntersecting(box, searchBoxPx)));
    }
    return found;
  }

  function listRepeats({ anchor, style, text }: LabelCandidate): LabelCandidate[] {
    if (style.placement === 'point' && style.symbolPath) return [];
    const distancePx = REPEAT_DISTANCES_PX[style.placement];
    return findCandidates(padBox(getBox([[anchor]]), distancePx), text).filter(
      (other) => other.style.placement === style.placement && getPointDistance(anchor, other.anchor) < distancePx,
    );
  }

  function listCollisions(candidate: LabelCandidate): LabelCandidate[] {
    return findCandidates(candidate.box).filter((other) => areColliding(candidate, other));
  }

  function isShown(candidate: LabelCandidate): boolean {
    if (!decisions.has(candidate)) {
      const hidesCandidate = (other: LabelCandidate) => hasPriorityOver(other, candidate) && isShown(other);
      decisions.set(
        candidate,
        !listRepeats(candidate).some(hidesCandidate) && !listCollisions(candidate).some(hidesCandidate),
      );
    }
    return decisions.get(candidate)!;
  }

  return (boxPx) => findCandidates(boxPx).filter(isShown);
}

function hasPriorityOver(first: LabelCandidate, second: LabelCandidate): boolean {
  const index = first.priority.findIndex((value, valueIndex) => value !== second.priority[valueIndex]);
  return index !== -1 && first.priority[index]! < second.priority[index]!;
}

function areColliding(first: LabelCandidate, second: LabelCandidate): boolean {
  const minDistancePx = first.radiusPx + second.radiusPx;
  return first.glyphs.some((glyph) => second.glyphs.some((other) => getPointDistance(glyph, other) < minDistancePx));
}
