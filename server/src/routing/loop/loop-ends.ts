import { getReverseEdge } from '../graph/road-graph';
import { getTotalLengthM } from '../search/edge-path';
import type { Link } from './loop-network';
import type { LoopSearch } from './loop-search';
import type { LoopStart } from './loop-starts';

/** The score of a start grows faster than its cost: moving 100 m matters little, and 1 km outweighs the length. */
const LINEAR_START_COST_SCALE = 750;
const QUADRATIC_START_COST_SCALE = 680;

/** The parts of links with which a loop can begin and end. */
export interface LoopEnds {
  start: LoopStart;
  startScore: number;
  startLink: Link;
  /** A loop returns to its start in the direction in which it left or, as in a dead end, in the opposite one. */
  finishLinks: Link[];
}

export function createLoopEnds({ graph, network }: LoopSearch, start: LoopStart): LoopEnds {
  const link = network.linksByEdge.get(start.edge)!;
  const startLink = createPartialLink(link, link.edges, link.lengthM - start.offsetM);
  const finishLinks = [createPartialLink(link, [start.edge], start.offsetM)];

  const reverseEdge = getReverseEdge(start.edge);
  const reverseLink = network.linksByEdge.get(reverseEdge);
  if (reverseLink) {
    const edges = reverseLink.edges.slice(0, reverseLink.edges.indexOf(reverseEdge) + 1);
    finishLinks.push(createPartialLink(reverseLink, edges, getTotalLengthM(graph, edges) - start.offsetM));
  }
  const startScore = start.cost / LINEAR_START_COST_SCALE + (start.cost / QUADRATIC_START_COST_SCALE) ** 2;
  return { start, startScore, startLink, finishLinks: finishLinks.filter(({ incoming }) => incoming.length > 0) };
}

function createPartialLink(link: Link, edges: number[], lengthM: number): Link {
  const share = lengthM / link.lengthM;
  return {
    ...link,
    edges,
    lengthM: Math.round(lengthM),
    penalty: Math.round(link.penalty * share),
    featureLengthM: Math.round(link.featureLengthM * share),
  };
}
