import type { RoadGraphArrays } from '../../routing/graph/road-graph-arrays';
import { createOffsets } from '../roads/offsets';

/** Two or more consecutive edges that must not be driven in this order. */
export type BannedSequence = readonly number[];

/** Groups the sequences by their last edge, in the layout that `RoadGraph.isTurnAllowed` reads. */
export function packBans(
  sequences: readonly BannedSequence[],
  edgeCount: number,
): Pick<RoadGraphArrays, 'edgeBanOffsets' | 'bans'> {
  const elementCounts = new Uint32Array(edgeCount);
  for (const sequence of sequences) elementCounts[sequence.at(-1)!]! += sequence.length;
  const edgeBanOffsets = createOffsets(elementCounts);
  const writeOffsets = edgeBanOffsets.slice();
  const bans = new Int32Array(edgeBanOffsets[edgeCount]!);
  for (const sequence of sequences) {
    const lastEdge = sequence.at(-1)!;
    const approachEdges = sequence.slice(0, -1).reverse();
    bans.set([approachEdges.length, ...approachEdges], writeOffsets[lastEdge]);
    writeOffsets[lastEdge]! += sequence.length;
  }
  return { edgeBanOffsets, bans };
}
