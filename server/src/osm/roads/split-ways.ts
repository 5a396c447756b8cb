import type { NodeTable } from '../node-table';
import type { RoadWay } from './road-ways';

/** The part of a way between two consecutive graph nodes. Both indexes are inclusive, into `way.nodeIndexes`. */
export interface Road {
  way: RoadWay;
  startIndex: number;
  endIndex: number;
}

/** Splits ways at their shared nodes and at `featureNodeIds`. */
export function splitWays(ways: readonly RoadWay[], nodeTable: NodeTable, featureNodeIds: Iterable<number>): Road[] {
  const useCounts = new Uint8ClampedArray(nodeTable.ids.length);
  for (const nodeId of featureNodeIds) useCounts[nodeTable.findIndex(nodeId)]! += 1;
  for (const { nodeIndexes } of ways) {
    for (const nodeIndex of nodeIndexes) useCounts[nodeIndex]! += 1;
  }

  const roads: Road[] = [];
  for (const way of ways) {
    const { nodeIndexes } = way;
    let startIndex = 0;
    for (let endIndex = 1; endIndex < nodeIndexes.length; endIndex += 1) {
      if (endIndex < nodeIndexes.length - 1 && useCounts[nodeIndexes[endIndex]!] === 1) continue;
      if (nodeIndexes[startIndex] === nodeIndexes[endIndex]) {
        // A closed road is split in two, so that no edge starts and ends at the same node.
        const middleIndex = Math.floor((startIndex + endIndex) / 2);
        roads.push({ way, startIndex, endIndex: middleIndex });
        startIndex = middleIndex;
      }
      roads.push({ way, startIndex, endIndex });
      startIndex = endIndex;
    }
  }
  return roads;
}
