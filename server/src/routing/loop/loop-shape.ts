import type { LinkLabel } from './link-label';
import type { Link, Transition } from './loop-network';
import { getPlaneDistanceM } from './search-area';

const SELF_CROSSING_PENALTY = 250;
/** Cancels what the turns of a tiny detour earn under any skill. */
export const TINY_DETOUR_PENALTY = 6000;
/** A tiny detour, such as three sides of a block, joins two points that are much closer in a straight line. */
const MAX_DETOUR_LENGTH_M = 600;
const MAX_DETOUR_DIRECTNESS = 0.45;

/** Returns the penalty for the faults of shape that no sum over links can show. */
export function getShapePenalty(labels: readonly LinkLabel[]): number {
  return getRevisitPenalty(labels) + countRingReentries(labels) * TINY_DETOUR_PENALTY;
}

/** Penalises each return to an earlier node. A stretch of repeated road counts once. */
function getRevisitPenalty(labels: readonly LinkLabel[]): number {
  const offsetsByNode = new Map<number, number>();
  let penalty = 0;
  let wasVisited = false;
  for (const { link, lengthM: offsetM } of labels.slice(0, -1)) {
    const previousOffsetM = offsetsByNode.get(link.endNode);
    if (previousOffsetM !== undefined && !wasVisited) {
      const circuit = labels.filter(({ lengthM }) => lengthM > previousOffsetM && lengthM <= offsetM);
      const isTiny =
        offsetM - previousOffsetM <= MAX_DETOUR_LENGTH_M && !circuit.some((label) => label.link.isRoundabout);
      penalty += isTiny ? TINY_DETOUR_PENALTY : SELF_CROSSING_PENALTY;
    }
    wasVisited = previousOffsetM !== undefined;
    offsetsByNode.set(link.endNode, offsetM);
  }
  return penalty;
}

/** Returns true when the point at `transition`, which follows `path`, is the end of a tiny detour. */
export function completesTinyDetour(path: LinkLabel, { from: approach }: Transition): boolean {
  for (let label = path; label.parent && label.transition; label = label.parent) {
    const drivenM = path.lengthM - label.parent.lengthM;
    if (drivenM > MAX_DETOUR_LENGTH_M) break;
    const { isPoint, from } = label.transition;
    if (!isPoint) continue;
    const directM = getPlaneDistanceM(approach.endEastM - from.endEastM, approach.endNorthM - from.endNorthM);
    if (directM < drivenM * MAX_DETOUR_DIRECTNESS) return true;
  }
  return false;
}

/** Counts the times that the loop leaves a roundabout and soon enters the same one again. */
function countRingReentries(labels: readonly LinkLabel[]): number {
  const ringLabels = labels.filter(({ link }) => link.isRoundabout);
  return ringLabels.filter((entry, index) => {
    const exit = ringLabels[index - 1];
    if (!exit || exit === entry.parent || entry.lengthM - exit.lengthM > MAX_DETOUR_LENGTH_M) return false;
    return getRingLinks(exit.link).has(entry.link);
  }).length;
}

function getRingLinks(firstLink: Link): Set<Link> {
  const links = new Set([firstLink]);
  for (const link of links) {
    for (const { to } of link.outgoing) if (to.isRoundabout) links.add(to);
  }
  return links;
}
