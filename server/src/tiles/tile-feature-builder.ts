import type { Point } from '@third-exit/core/map';
import type { ElementLookup, MapLayerBuilder, OsmMember, OsmTags } from '../osm/osm-elements';
import { readRoadClass } from '../osm/tags/way-tags';
import { getRingArea } from './features/geometry';
import { projectToMapUnits, type AreaKind, type LineKind, type RoadKind } from './features/tile-feature';
import { assembleRings } from './import/area-rings';
import { readAreaKind, readLayer, readLineKind } from './import/feature-tags';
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

  function resolveMemberLines({ type, ref }: OsmMember): Point[][] {
    return type === 'way' ? resolveLines(lookup.getMemberWay(ref)?.refs ?? []) : [];
  }

  function addArea(kind: AreaKind, tags: OsmTags, rings: Point[][]): void {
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
    addNode: (node) => labels.addPoint(node.tags, projectToMapUnits(node)),

    addWay({ tags, refs }) {
      if (tags.natural === 'coastline') coastlines.push(...resolveLines(refs));
      const areaKind = refs[0] === refs.at(-1) ? readAreaKind(tags) : null;
      if (areaKind) addArea(areaKind, tags, assembleRings(resolveLines(refs)));
      const lineKind = areaKind === 'building' ? null : readLineKind(tags);
      if (lineKind) resolveLines(refs).forEach((line) => addLine(lineKind, tags, line));
    },

    addRelation({ tags, members }) {
      const areaKind = tags.type === 'multipolygon' ? readAreaKind(tags) : null;
      if (!areaKind) return;
      const outerLines = members.filter(({ role }) => role !== 'inner').flatMap(resolveMemberLines);
      const innerLines = members.filter(({ role }) => role === 'inner').flatMap(resolveMemberLines);
      addArea(areaKind, tags, assembleRings(outerLines, innerLines));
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
