import FlatQueue from 'flatqueue';
import { getAncestry } from '../search/edge-search';
import { findBannedTurnIndex } from '../search/road-rules';
import { POINT_FEATURE_AMOUNT, REPEATED_ROAD_PENALTY_RATE, type LinkLabel } from './link-label';
import type { LoopEnds } from './loop-ends';
import type { Transition } from './loop-network';
import { evaluateLoop, getLoopPath, getScore, type Loop, type LoopTotals } from './loop-score';
import type { LoopSearch } from './loop-search';
import { growSearchTree, type SearchTree } from './search-tree';

const MAX_OVERLAP_CHECK_COUNT = 400;
/** The joins after this many without overlap cannot reach the top of the ranking. */
const MAX_OVERLAP_FREE_COUNT = 20;
/** The number of joins that are scored in full. */
const MAX_EVALUATION_COUNT = 8;
/** Applies while no legal loop is known. */
const MAX_INITIAL_EVALUATION_COUNT = 60;
/** Added to a transition each time that it completes a ban, until the trees go round it. */
const BAN_COST = 500;

/** A loop with a missing section. */
export interface OpenLoop {
  ends: LoopEnds;
  /** The forward label of the part before the section. */
  head: LinkLabel;
  /** The backward label of the part after the section, or one for each finish link when that part is empty. */
  tails: LinkLabel[];
  maxLengthM: number;
  /** Only a loop with a lower score is returned. */
  maxScore: number;
}

/** A candidate loop: a path of the forward tree, one transition, and a path of the backward tree. */
interface Join {
  forward: LinkLabel;
  transition: Transition;
  backward: LinkLabel;
}

/**
 * Returns the best legal way to complete a loop. One search tree grows from each end of the missing section, and every
 * transition from one tree to the other is a candidate whose length, penalty and feature amount are already known.
 */
export function closeLoop(search: LoopSearch, openLoop: OpenLoop): Loop | null {
  const { head, tails, maxLengthM: maxLoopLengthM } = openLoop;
  search.usedRoads.clear();
  for (const { link } of [...getAncestry(head), ...getAncestry(tails[0]!)]) search.usedRoads.add(link);
  const forwardTree = growSearchTree(search, {
    direction: 'forward',
    roots: [head],
    opposite: tails[0]!,
    maxLoopLengthM,
  });
  const backwardTree = growSearchTree(search, { direction: 'backward', roots: tails, opposite: head, maxLoopLengthM });
  const joins = rankByOverlap(search, openLoop, findJoins(search, openLoop, forwardTree, backwardTree));
  return selectLegalLoop(search, openLoop, joins);
}

/** Scores the first few of `joins` in full, and returns the best that completes no ban. */
function selectLegalLoop(search: LoopSearch, openLoop: OpenLoop, joins: FlatQueue<Join>): Loop | null {
  let bestLoop: Loop | null = null;
  let { maxScore } = openLoop;
  for (let count = 0; joins.length > 0 && joins.peekValue()! < maxScore; count += 1) {
    if (count >= (maxScore === Infinity ? MAX_INITIAL_EVALUATION_COUNT : MAX_EVALUATION_COUNT)) break;
    const loop = evaluateJoin(search, openLoop.ends, joins.pop()!);
    if (loop.score >= maxScore) continue;
    const bannedTransition = findBannedTransition(search, loop);
    if (bannedTransition) {
      bannedTransition.banCost += BAN_COST;
    } else {
      bestLoop = loop;
      maxScore = loop.score;
    }
  }
  return bestLoop;
}

/** Returns the distinct joins, ordered by a score that assumes their two paths share no road. */
function findJoins(
  search: LoopSearch,
  { ends, head, maxScore }: OpenLoop,
  forwardTree: SearchTree,
  backwardTree: SearchTree,
): FlatQueue<Join> {
  const joins = new FlatQueue<Join>();
  for (const forward of forwardTree.labels) {
    const treeTransition = forward === head ? null : backwardTree.labelsByLinkIndex[forward.link.index]?.transition;
    for (const transition of forward.link.outgoing) {
      const backward = backwardTree.labelsByLinkIndex[transition.to.index];
      // Along a transition of the backward tree, the join one link earlier is the same loop.
      if (!backward || transition === treeTransition) continue;
      const score = getScore(search, ends, sumTotals(forward, transition, backward));
      if (score < maxScore) joins.push({ forward, transition, backward }, score);
    }
  }
  return joins;
}

/** Orders the most promising joins again, now counting the road that their two paths share. */
function rankByOverlap(search: LoopSearch, { ends, head, tails }: OpenLoop, joins: FlatQueue<Join>): FlatQueue<Join> {
  const { usedRoads } = search;
  const rankedJoins = new FlatQueue<Join>();
  let overlapFreeCount = 0;
  while (
    joins.length > 0 &&
    rankedJoins.length < MAX_OVERLAP_CHECK_COUNT &&
    overlapFreeCount < MAX_OVERLAP_FREE_COUNT
  ) {
    const optimisticScore = joins.peekValue();
    const join = joins.pop()!;
    const totals = sumTotals(join.forward, join.transition, join.backward);
    usedRoads.clear();
    for (let label = join.forward; label !== head; label = label.parent!) usedRoads.add(label.link);
    for (let label = join.backward; label.parent && label !== tails[0]; label = label.parent) {
      if (!usedRoads.has(label.link)) continue;
      totals.penalty += label.link.lengthM * REPEATED_ROAD_PENALTY_RATE;
      totals.featureAmount -= label.featureAmount - label.parent.featureAmount;
    }
    const score = getScore(search, ends, totals);
    if (score === optimisticScore) overlapFreeCount += 1;
    rankedJoins.push(join, score);
  }
  return rankedJoins;
}

function sumTotals(forward: LinkLabel, transition: Transition, backward: LinkLabel): LoopTotals {
  return {
    lengthM: forward.lengthM + backward.lengthM,
    penalty: forward.penalty + transition.penalty + backward.penalty,
    featureAmount: forward.featureAmount + (transition.isFeature ? POINT_FEATURE_AMOUNT : 0) + backward.featureAmount,
    sweptAreaM2: forward.sweptAreaM2 + backward.sweptAreaM2,
  };
}

function evaluateJoin(search: LoopSearch, ends: LoopEnds, { forward, transition, backward }: Join): Loop {
  const tailLabels = getAncestry(backward);
  const transitions = [...getTransitions(getAncestry(forward)).reverse(), transition, ...getTransitions(tailLabels)];
  return evaluateLoop(search, ends, transitions, tailLabels.at(-1)!.link);
}

function getTransitions(ancestry: readonly LinkLabel[]): Transition[] {
  return ancestry.slice(0, -1).map(({ transition }) => transition!);
}

/** The trees know only bans on a single turn, so each accepted loop is checked against the longer bans here. */
function findBannedTransition(search: LoopSearch, loop: Loop): Transition | null {
  const bannedIndex = findBannedTurnIndex(search.graph, getLoopPath(search, loop).edges);
  if (bannedIndex < 0) return null;
  let edgeCount = 0;
  const linkIndex = loop.labels.findIndex(({ link }) => {
    edgeCount += link.edges.length;
    return edgeCount > bannedIndex;
  });
  return loop.transitions[Math.max(0, linkIndex - 1)]!;
}
