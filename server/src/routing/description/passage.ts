import type { Manoeuvre } from '@third-exit/core/api';
import type { JunctionArms } from './junction-arms';

/** The part of a route that crosses one junction, as indices into `RouteTrace.edges`. */
export interface JunctionSpan {
  /** The edge that ends at the first node of the junction. */
  approachIndex: number;
  /** The edge that starts at the last node of the junction. */
  exitIndex: number;
}

export interface RoundaboutPassage extends JunctionSpan {
  type: 'roundabout';
}

export interface JunctionPassage extends JunctionSpan, JunctionArms {
  type: 'junction';
  /** The nodes that make up the junction, on the route or not. */
  nodes: ReadonlySet<number>;
  /** The route leaves by a slip lane, and `exit` is the road that the slip lane joins. */
  usesSlipLane: boolean;
}

/** One pass through a roundabout or junction. It becomes a route point when it needs an instruction. */
export type Passage = RoundaboutPassage | JunctionPassage;

export type PassageInstruction = Pick<
  Manoeuvre,
  'kind' | 'direction' | 'landmark' | 'exitNumber' | 'turnAngleDeg' | 'sideRoadOffsetsM'
>;

/** The part of the route since the previous point. */
export interface Leg {
  firstEdgeIndex: number;
  silentJunctions: JunctionPassage[];
}
