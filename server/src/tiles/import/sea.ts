import { getPointDistance, type Point } from '@third-exit/core/map';
import { clipPolyline } from 'lineclip';
import { getBox, getLineLength, isInsideRing, isRing, type Box } from '../features/geometry';
import { WORLD_SIZE_UNITS } from '../features/tile-feature';
import { joinLines } from './join-lines';

const WORLD_BOX: Box = [0, 0, WORLD_SIZE_UNITS, WORLD_SIZE_UNITS];
/** Bridges, piers and causeways put a few roads over the sea. More than this means that the coastline is broken. */
const MAX_SUBMERGED_ROAD_FRACTION = 0.03;
const BOX_SIDE_COUNT = 4;

/**
 * Returns the rings of the sea. A coastline has the land on its left. When closed coastlines enclose the roads, as in
 * an extract of the whole island, the rest of the world is sea. Otherwise the sea ends at `coverageBox`. A coastline
 * that would put `roadSamples` under water gives no sea.
 */
export function buildSeaRings(
  coastlineWays: readonly Point[][],
  coverageBox: Box,
  roadSamples: readonly Point[],
): Point[][] {
  const coastlines = joinLines(coastlineWays, { isDirected: true });
  const islands = coastlines.filter(isRing);
  const worldSea = [listCorners(WORLD_BOX), ...islands];
  if (islands.length > 0 && !submergesRoads(worldSea, roadSamples)) return worldSea;

  const clippedLines = coastlines.flatMap((line) => clipLine(line, coverageBox));
  const shores = clippedLines.filter((line) => !isRing(line)).flatMap((line) => extendToBorder(line, coverageBox));
  const coastalSea = [...closeAlongBorder(shores, coverageBox), ...clippedLines.filter(isRing)];
  return shores.length > 0 && !submergesRoads(coastalSea, roadSamples) ? coastalSea : [];
}

function clipLine(line: Point[], box: Box): Point[][] {
  const positions = line.map(({ x, y }): [number, number] => [x, y]);
  return clipPolyline(positions, box).map((part) => part.map(([x, y]) => ({ x, y })));
}

/** Extends both ends to the nearest side of `box`. Returns nothing for a fragment that is shorter than its extensions. */
function extendToBorder(line: Point[], box: Box): Point[][] {
  const extendedLine = [projectOntoBorder(line[0]!, box).point, ...line, projectOntoBorder(line.at(-1)!, box).point];
  return getLineLength(extendedLine) < 2 * getLineLength(line) ? [extendedLine] : [];
}

/** `position` runs clockwise from 0 at the north-west corner, and grows by 1 along each side. */
function projectOntoBorder(source: Point, [minX, minY, maxX, maxY]: Box): { point: Point; position: number } {
  const { x, y } = source;
  const [fractionX, fractionY] = [(x - minX) / (maxX - minX), (y - minY) / (maxY - minY)];
  const projections = [
    { point: { x, y: minY }, position: fractionX },
    { point: { x: maxX, y }, position: 1 + fractionY },
    { point: { x, y: maxY }, position: 3 - fractionX },
    { point: { x: minX, y }, position: 4 - fractionY },
  ];
  return projections.sort(
    (first, second) => getPointDistance(source, first.point) - getPointDistance(source, second.point),
  )[0]!;
}

/** The sea is on the right of a shore, so its outline continues clockwise along the border to the next shore. */
function closeAlongBorder(shores: readonly Point[][], box: Box): Point[][] {
  const corners = listCorners(box);
  const starts = shores.map((shore) => ({ shore, position: projectOntoBorder(shore[0]!, box).position }));
  const unusedShores = new Set(shores);
  const rings: Point[][] = [];
  for (let shore of unusedShores) {
    let ring: Point[] = [];
    while (unusedShores.delete(shore)) {
      ring = ring.concat(shore);
      const endPosition = projectOntoBorder(shore.at(-1)!, box).position;
      const getGap = (position: number) => (position - endPosition + BOX_SIDE_COUNT) % BOX_SIDE_COUNT;
      const next = starts.reduce((nearest, start) =>
        getGap(start.position) < getGap(nearest.position) ? start : nearest,
      );
      for (let position = Math.ceil(endPosition); position < endPosition + getGap(next.position); position += 1) {
        ring.push(corners[position % BOX_SIDE_COUNT]!);
      }
      shore = next.shore;
    }
    rings.push(ring);
  }
  return rings;
}

function listCorners([minX, minY, maxX, maxY]: Box): Point[] {
  return [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ];
}

function submergesRoads(seaRings: readonly Point[][], roadSamples: readonly Point[]): boolean {
  const submergedSamples = new Set<Point>();
  for (const ring of seaRings) {
    const [, minY, , maxY] = getBox([ring]);
    for (const sample of roadSamples) {
      if (sample.y < minY || sample.y > maxY || !isInsideRing(sample, ring)) continue;
      if (!submergedSamples.delete(sample)) submergedSamples.add(sample);
    }
  }
  return submergedSamples.size > MAX_SUBMERGED_ROAD_FRACTION * roadSamples.length;
}
