import type { Point } from '@third-exit/core/map';
import polylabel from 'polylabel';
import type { OsmTags } from '../../osm/osm-elements';
import { isRoundabout } from '../../osm/tags/way-tags';
import { BUNDLED_TOWNS } from '../../places/bundled-towns';
import { FeatureWriter } from '../features/feature-store';
import { getLineLength, getRingArea } from '../features/geometry';
import { projectToMapUnits, type LabelKind, type LineKind, type RoadKind } from '../features/tile-feature';
import { readAreaLabelKind, readPointLabelKind, readSymbolKind } from './feature-tags';
import { joinLines } from './join-lines';
import type { LevelWriter } from './level-writer';
import { getMinZoomForSize, MIN_ZOOMS } from './min-zooms';

const MAX_TEXT_LENGTH = 48;
const MAX_ROAD_NUMBER_LENGTH = 7;
const MIN_LABELLED_AREA_RADIUS_PX = 36;
const MIN_LABELLED_LINE_LENGTH_PX = 70;
const MIN_CITY_POPULATION = 80_000;
const MIN_TOWN_POPULATION = 2_500;

const LINE_LABEL_KINDS: Partial<Record<LineKind | RoadKind, { name?: LabelKind; ref?: LabelKind; hasArrows?: true }>> =
  {
    motorway: { ref: 'motorway_number' },
    national: { name: 'main_road_name', ref: 'national_number', hasArrows: true },
    regional: { name: 'main_road_name', ref: 'regional_number', hasArrows: true },
    main_link: { hasArrows: true },
    tertiary: { name: 'main_road_name', hasArrows: true },
    local: { name: 'street_name', hasArrows: true },
    street: { name: 'street_name', hasArrows: true },
    pedestrian: { name: 'street_name' },
    river: { name: 'river_name' },
  };

const ABBREVIATIONS = new Map(
  Object.entries({
    Avenue: 'Ave',
    Crescent: 'Cres',
    Lower: 'Lwr',
    Road: 'Rd',
    Saint: 'St',
    Square: 'Sq',
    Street: 'St',
    Upper: 'Upr',
  }),
);

/** Derives the labels of the map from the names, road numbers and one-way tags of its features. */
export class LabelCollector {
  private readonly segments = new FeatureWriter<LabelKind>();
  /** A road consists of many ways, most of them too short for its name. They are grouped by label and then joined. */
  private readonly segmentIndicesByLabel = new Map<string, number[]>();
  private hasSettlementNames = false;

  constructor(private readonly writer: LevelWriter) {}

  addPoint(tags: OsmTags, point: Point): void {
    const symbolKind = readSymbolKind(tags);
    if (symbolKind) this.writer.addLabel({ kind: symbolKind, parts: [[point]] }, MIN_ZOOMS[symbolKind]);
    const kind = readPointLabelKind(tags);
    const text = kind && readText(tags.name);
    if (!kind || !text) return;
    this.hasSettlementNames ||= kind === 'city_name' || kind === 'town_name' || kind === 'village_name';
    this.writer.addLabel({ kind, text, parts: [[point]] }, MIN_ZOOMS[kind]);
  }

  addArea(tags: OsmTags, rings: Point[][]): void {
    const text = readText(tags.name);
    const kind = text && readAreaLabelKind(tags);
    if (!kind || (kind === 'lake_name' && isWaterway(tags))) return;
    const ringsByArea = rings.toSorted((first, second) => getRingArea(second) - getRingArea(first));
    const precision = Math.max(1, Math.sqrt(getRingArea(ringsByArea[0]!)) / 20);
    const pole = polylabel(
      ringsByArea.map((ring) => ring.map(({ x, y }) => [x, y])),
      precision,
    );
    const minZoom = getMinZoomForSize(kind, pole.distance, MIN_LABELLED_AREA_RADIUS_PX);
    this.writer.addLabel({ kind, text, parts: [[{ x: pole[0], y: pole[1] }]] }, minZoom);
  }

  addLine(tags: OsmTags, lineKind: LineKind | RoadKind, line: Point[]): void {
    const kinds = LINE_LABEL_KINDS[lineKind];
    if (!kinds || isRoundabout(tags)) return;
    const [name, ref] = [readText(tags.name), readText(tags.ref)];
    if (kinds.name && name && name !== ref) this.addSegment(kinds.name, abbreviateName(name), line);
    if (kinds.ref && ref && ref.length <= MAX_ROAD_NUMBER_LENGTH) this.addSegment(kinds.ref, ref, line);
    if (kinds.hasArrows && tags.oneway === 'yes') this.addSegment('one_way_arrow', '', line);
    if (kinds.hasArrows && tags.oneway === '-1') this.addSegment('one_way_arrow', '', line.toReversed());
  }

  /** Writes the joined lines. An extract without settlement names takes those of the bundled towns that it covers. */
  flushLabels(isCovered: (point: Point) => boolean): void {
    for (const segmentIndices of this.segmentIndicesByLabel.values()) {
      const { kind, text } = this.segments.readFeature(segmentIndices[0]!);
      const lines = segmentIndices.flatMap((index) => this.segments.readFeature(index).parts);
      for (const line of joinLines(lines, { isDirected: kind === 'one_way_arrow' })) {
        const minZoom = getMinZoomForSize(kind, getLineLength(line), MIN_LABELLED_LINE_LENGTH_PX);
        this.writer.addLabel({ kind, text, parts: [line] }, minZoom);
      }
    }
    this.segmentIndicesByLabel.clear();
    if (this.hasSettlementNames) return;
    for (const town of BUNDLED_TOWNS.toSorted((first, second) => second.population - first.population)) {
      const [kind, point] = [getTownLabelKind(town.population), projectToMapUnits(town)];
      if (isCovered(point)) this.writer.addLabel({ kind, text: town.name, parts: [[point]] }, MIN_ZOOMS[kind]);
    }
  }

  private addSegment(kind: LabelKind, text: string, line: Point[]): void {
    const segmentIndex = this.segments.addFeature({ kind, text, parts: [line] }, MIN_ZOOMS[kind]);
    const key = `${kind}/${text}`;
    const segmentIndices = this.segmentIndicesByLabel.get(key);
    if (segmentIndices) segmentIndices.push(segmentIndex);
    else this.segmentIndicesByLabel.set(key, [segmentIndex]);
  }
}

/** A river or canal is named along its centre line, and not on its area. */
function isWaterway({ water, name = '' }: OsmTags): boolean {
  return water === 'river' || water === 'canal' || /\b(River|Canal)\b/.test(name);
}

function readText(tagValue: string | undefined): string | null {
  const text = tagValue?.split(';')[0]?.trim().normalize('NFC').replace(/\s+/g, ' ');
  return text && text.length <= MAX_TEXT_LENGTH ? text : null;
}

/** Shortens "Saint Mary's Road" to "St Mary's Rd", but not "The Square" or "Avenue Road" to "The Sq" or "Ave Rd". */
function abbreviateName(name: string): string {
  const words = name.split(' ');
  const canAbbreviate = (word: string, index: number) => word === 'Saint' || (index > 0 && words[index - 1] !== 'The');
  return words.map((word, index) => (canAbbreviate(word, index) ? (ABBREVIATIONS.get(word) ?? word) : word)).join(' ');
}

function getTownLabelKind(population: number): LabelKind {
  if (population >= MIN_CITY_POPULATION) return 'city_name';
  return population >= MIN_TOWN_POPULATION ? 'town_name' : 'village_name';
}
