import FlatQueue from 'flatqueue';
import { extendLabel, type LinkLabel } from './link-label';
import type { Link } from './loop-network';
import type { LoopSearch } from './loop-search';
import { getPlaneDistanceM } from './search-area';

/** The share of the missing length that one of the two trees may cover. */
const MAX_TREE_SHARE = 0.56;

export interface SearchTree {
  /** The cheapest path to each link that the tree reaches, after the roots. */
  labels: LinkLabel[];
  labelsByLinkIndex: (LinkLabel | undefined)[];
}

interface TreeOptions {
  direction: 'forward' | 'backward';
  roots: readonly LinkLabel[];
  /** The root of the tree that grows from the other end. */
  opposite: LinkLabel;
  maxLoopLengthM: number;
}

/** Dijkstra's algorithm over the links that a loop of `maxLoopLengthM` can use. `search.usedRoads` count as repeated. */
export function growSearchTree(
  search: LoopSearch,
  { direction, roots, opposite, maxLoopLengthM }: TreeOptions,
): SearchTree {
  const isForward = direction === 'forward';
  const labels: LinkLabel[] = [];
  const labelsByLinkIndex = new Array<LinkLabel | undefined>(search.network.links.length);
  const maxLengthM = maxLoopLengthM - opposite.lengthM;
  const maxExpandedLengthM = roots[0]!.lengthM + (maxLengthM - roots[0]!.lengthM) * MAX_TREE_SHARE;

  const queue = new FlatQueue<LinkLabel>();
  for (const root of roots) queue.push(root, root.cost);
  for (let label = queue.pop(); label; label = queue.pop()) {
    if (labelsByLinkIndex[label.link.index] !== label && !roots.includes(label)) continue;
    labels.push(label);
    if (label.lengthM > maxExpandedLengthM) continue;
    for (const transition of isForward ? label.link.outgoing : label.link.incoming) {
      const link = isForward ? transition.to : transition.from;
      const existing = labelsByLinkIndex[link.index];
      if (existing && existing.cost <= label.cost + transition.penalty) continue;
      const gapM = isForward ? getGapM(link, opposite.link) : getGapM(opposite.link, link);
      if (label.lengthM + link.lengthM + gapM > maxLengthM) continue;
      const next = extendLabel(search, label, transition, link, search.usedRoads.has(link));
      if (existing && existing.cost <= next.cost) continue;
      labelsByLinkIndex[link.index] = next;
      queue.push(next, next.cost);
    }
  }
  search.labelCount += labels.length;
  return { labels, labelsByLinkIndex };
}

function getGapM(earlier: Link, later: Link): number {
  return getPlaneDistanceM(later.startEastM - earlier.endEastM, later.startNorthM - earlier.endNorthM);
}
