import type { EdgeFlag, RoadClass } from '../../routing/graph/road-graph';
import { NO_NODE, type NodeTable } from '../node-table';
import type { OsmWay } from '../osm-elements';
import { readSpeedLimitKmh } from '../tags/speed-limit-tags';
import { readEdgeFlags, readRoadClass } from '../tags/way-tags';

/** A run of consecutive nodes of an OSM way, with the attributes that routing needs. */
export interface RoadWay {
  wayId: number;
  /** Indexes into the `NodeTable`. */
  nodeIndexes: number[];
  roadClass: RoadClass;
  name: string;
  ref: string;
  forwardFlags: EdgeFlag;
  backwardFlags: EdgeFlag;
  forwardLimitKmh: number;
  backwardLimitKmh: number;
}

/** Returns one `RoadWay` for each run of nodes that the extract contains, so that no road spans a missing node. */
export function readRoadWays({ id, refs, tags }: Required<OsmWay>, nodeTable: NodeTable): RoadWay[] {
  const roadClass = readRoadClass(tags);
  if (roadClass === null) return [];
  return splitAtMissingNodes(refs, nodeTable).map((nodeIndexes) => ({
    wayId: id,
    nodeIndexes,
    roadClass,
    name: tags.name ?? '',
    ref: tags.ref ?? '',
    forwardFlags: readEdgeFlags(tags, roadClass, 'forward'),
    backwardFlags: readEdgeFlags(tags, roadClass, 'backward'),
    forwardLimitKmh: readSpeedLimitKmh(tags, 'forward'),
    backwardLimitKmh: readSpeedLimitKmh(tags, 'backward'),
  }));
}

function splitAtMissingNodes(nodeIds: readonly number[], nodeTable: NodeTable): number[][] {
  const runs: number[][] = [[]];
  for (const nodeId of nodeIds) {
    const run = runs.at(-1)!;
    const nodeIndex = nodeTable.findIndex(nodeId);
    if (nodeIndex === NO_NODE) runs.push([]);
    else if (nodeIndex !== run.at(-1)) run.push(nodeIndex);
  }
  return runs.filter((run) => run.length >= 2);
}
