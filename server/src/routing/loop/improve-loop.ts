import { closeLoop } from './close-loop';
import { createFinishLabel, createStartLabel, extendLabel, type LinkLabel } from './link-label';
import { createLoopEnds } from './loop-ends';
import { getLengthError, LENGTH_TOLERANCE, MAX_LENGTH_ERROR } from './loop-requirements';
import type { Loop } from './loop-score';
import type { LoopSearch } from './loop-search';
import type { LoopStart } from './loop-starts';

/** The range of the share of a loop that one step replaces. */
const MIN_SECTION_SHARE = 0.06;
const MAX_SECTION_SHARE = 0.6;
/** Steps of the golden ratio spread any number of sections evenly round the loop. */
const SECTION_STRIDE = 0.618;
const MAX_CONSECUTIVE_FAILURE_COUNT = 10;
/** The extra labels for a loop that is still improving and has not reached the requested length. */
const GROWTH_LABEL_COUNT = 60_000;
/** Where few unused roads are left, a loop that can still grow fails several steps in a row. */
const MAX_GROWTH_FAILURE_COUNT = 4;

/** Returns the best loop that two search trees from `start` contain. It can be far shorter than requested. */
export function createInitialLoop(search: LoopSearch, start: LoopStart): Loop | null {
  const ends = createLoopEnds(search, start);
  if (ends.finishLinks.length === 0) return null;
  return closeLoop(search, {
    ends,
    head: createStartLabel(ends.startLink),
    tails: ends.finishLinks.map(createFinishLabel),
    maxLengthM: search.targetLengthM * (1 + MAX_LENGTH_ERROR),
    maxScore: Infinity,
  });
}

/** Replaces random sections of the loop with better ones, until that stops helping or the label limit is reached. */
export function improveLoop(search: LoopSearch, initialLoop: Loop): Loop {
  const maxLabelCount = search.labelCount + search.labelLimit;
  let loop = initialLoop;
  let failureCount = 0;
  let fraction = search.random();
  while (failureCount < MAX_CONSECUTIVE_FAILURE_COUNT) {
    const isStillGrowing =
      failureCount <= MAX_GROWTH_FAILURE_COUNT && getLengthError(search, loop.lengthM) > LENGTH_TOLERANCE;
    if (search.labelCount >= maxLabelCount + (isStillGrowing ? GROWTH_LABEL_COUNT : 0)) break;
    fraction = (fraction + SECTION_STRIDE) % 1;
    const nextLoop = replaceSection(search, loop, fraction * loop.lengthM);
    failureCount = nextLoop === loop ? failureCount + 1 : 0;
    loop = nextLoop;
  }
  return loop;
}

/** Returns the best loop that differs from `loop` only in a section of random length around `middleOffsetM`. */
export function replaceSection(search: LoopSearch, loop: Loop, middleOffsetM: number): Loop {
  const { ends, labels } = loop;
  const isWithinTolerance = getLengthError(search, loop.lengthM) <= LENGTH_TOLERANCE;
  // The work grows with the square of the share, so only a loop of the wrong length favours long sections.
  const draw = search.random() ** (isWithinTolerance ? 2 : 0.5);
  const share = MIN_SECTION_SHARE + (MAX_SECTION_SHARE - MIN_SECTION_SHARE) * draw;
  const halfLengthM = (share * loop.lengthM) / 2;
  const headIndex = Math.max(0, labels.findIndex(({ lengthM }) => lengthM >= middleOffsetM - halfLengthM) - 1);
  const lastIndex = labels.findIndex(({ lengthM }) => lengthM >= middleOffsetM + halfLengthM);
  const reachesFinish = lastIndex < 0 || lastIndex >= labels.length - 2;
  const improvedLoop = closeLoop(search, {
    ends,
    head: labels[headIndex]!,
    tails: reachesFinish
      ? ends.finishLinks.map(createFinishLabel)
      : [createTailLabel(search, loop, headIndex, lastIndex + 1)],
    maxLengthM: search.targetLengthM * (1 + (isWithinTolerance ? LENGTH_TOLERANCE : MAX_LENGTH_ERROR)),
    maxScore: loop.score,
  });
  return improvedLoop ?? loop;
}

/** Returns the backward label of the links from `tailIndex` on, counting the road that they share with the head. */
function createTailLabel(
  search: LoopSearch,
  { labels, transitions }: Loop,
  headIndex: number,
  tailIndex: number,
): LinkLabel {
  const { usedRoads } = search;
  usedRoads.clear();
  for (const { link } of labels.slice(0, headIndex + 1)) usedRoads.add(link);
  let label = createFinishLabel(labels.at(-1)!.link);
  for (const transition of transitions.slice(tailIndex).reverse()) {
    label = extendLabel(search, label, transition, transition.from, usedRoads.has(transition.from));
    usedRoads.add(label.link);
  }
  return label;
}
