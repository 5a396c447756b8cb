import type { ElementLookup, MapLayerBuilder, OsmTags } from '../osm/osm-elements';
import { readRoadClass } from '../osm/tags/way-tags';
import { getRingArea, isInsideRing, isRing, type Point } from './features/geometry';
import { projectToMapUnits, type AreaKind, type LineKind, type RoadKind } from './features/tile-feature';
import { readAreaKind, readLayer, readLineKind } from './import/feature-tags';
import { joinLines } from './import/join-lines';
import { LabelCollector } from './import/label-collector';
import { LevelWriter } from './import/level-writer';
import { getMinZoomForSize, MIN_ZOOMS } from './import/min-zooms';
import { RoadCoverage } from './import/road-coverage';
import { buildSeaRings } from './import/sea';

/** An area shows from the zoom at which it covers a square of this side. */
const MIN_AREA_SIDE_PX = 5;

/** Converts OSM elements to the features that tiles are drawn from. */
export function createTileFeatureBuilder(lookup: ElementLookup): MapLayerBuilder {
  const writer = new LevelWriter();
  const labels = new LabelCollector(writer);
  const coverage = new RoadCoverage();
  const coastlines: Point[][] = [];

  /** Returns the runs of a way between the nodes that the extract lacks. */
  function resolveLines(nodeIds: readonly number[]): Point[][] {
    const lines: Point[][] = [[]];
    for (const nodeId of nodeIds) {
      const coordinate = lookup.getNodeCoordinate(nodeId);
      if (coordinate) lines.at(-1)!.push(projectToMapUnits(coordinate));
      else lines.push([]);
    }
    return lines.filter((line) => line.length >= 2);
  }

  /** An outline that the extract cuts is left out, since closing it with a straight line could flood a town. */
  function addArea(kind: AreaKind, tags: OsmTags, outlines: Point[][]): void {
    const rings = outlines.filter(isRing);
    if (rings.length === 0) return;
    const area = rings.reduce((largest, ring) => Math.max(largest, getRingArea(ring)), 0);
    writer.addArea(kind, rings, getMinZoomForSize(kind, Math.sqrt(area), MIN_AREA_SIDE_PX));
    labels.addArea(tags, rings);
  }

  function addLine(kind: LineKind | RoadKind, tags: OsmTags, line: Point[]): void {
    const layer = readLayer(tags);
    writer.addLine({ kind, layer, parts: [line] }, MIN_ZOOMS[kind]);
    labels.addLine(tags, kind, line);
    if (layer === 0 && readRoadClass(tags) !== null)
      [line[0]!, line.at(-1)!].forEach((end) => coverage.addRoadPoint(end));
  }

  return {
    addNode(node) {
      if (node.tags.name !== undefined) labels.addPoint(node.tags, projectToMapUnits(node));
    },

    addWay({ tags, refs }) {
      if (tags.natural === 'coastline') coastlines.push(...resolveLines(refs));
      const areaKind = refs[0] === refs.at(-1) ? readAreaKind(tags) : null;
      if (areaKind) addArea(areaKind, tags, resolveLines(refs));
      const lineKind = areaKind === 'building' ? null : readLineKind(tags);
      if (lineKind) resolveLines(refs).forEach((line) => addLine(lineKind, tags, line));
    },

    addRelation({ tags, members }) {
      const areaKind = tags.type === 'multipolygon' ? readAreaKind(tags) : null;
      if (!areaKind) return;
      const [outerRings, innerRings] = [false, true].map((isInner) => {
        const ways = members.filter(({ type, role }) => type === 'way' && (role === 'inner') === isInner);
        const lines = ways.flatMap(({ ref }) => resolveLines(lookup.getMemberWay(ref)?.refs ?? []));
        return joinLines(lines, { isDirected: false }).filter(isRing);
      }) as [Point[][], Point[][]];
      // Without its outer ring, an island would be filled as if it were the lake.
      const holes = innerRings.filter((hole) =>
        outerRings.some((ring) => hole.slice(0, 3).some((point) => isInsideRing(point, ring))),
      );
      addArea(areaKind, tags, [...outerRings, ...holes]);
    },

    async writeFiles(outputDirectory) {
      writer.addArea(
        'sea',
        buildSeaRings(coastlines.splice(0), coverage.getBox(), coverage.listSamples()),
        MIN_ZOOMS.sea,
      );
      labels.flushLabels((point) => coverage.isCovered(point));
      await writer.writeFiles(outputDirectory);
    },
  };
}
