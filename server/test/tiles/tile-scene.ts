import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { offsetCoordinate, projectToWorld, TILE_SIZE_PX, unprojectFromWorld } from '@third-exit/core/geo';
import { decode } from 'fast-png';
import { ElementReader } from '../../src/osm/element-reader';
import { readDetailLevels } from '../../src/tiles/features/detail-levels';
import { FeatureStore } from '../../src/tiles/features/feature-store';
import { createLabelPlacer } from '../../src/tiles/labels/label-placement';
import { createTileRenderer } from '../../src/tiles/render/tile-renderer';
import { createTileFeatureBuilder } from '../../src/tiles/tile-feature-builder';

/** A position off the south coast where four tiles meet at every zoom from 10. */
export const ORIGIN = unprojectFromWorld({ x: 490 / 1024, y: 342 / 1024 });

/** A scene's positions are `[eastM, northM]` from the origin. */
export function getCoordinate([eastM, northM]) {
  return { lat: offsetCoordinate(ORIGIN, 0, northM).lat, lon: offsetCoordinate(ORIGIN, 90, eastM).lon };
}

export function getWorldPixel(position, zoom) {
  const { x, y } = projectToWorld(getCoordinate(position));
  return { x: x * TILE_SIZE_PX * 2 ** zoom, y: y * TILE_SIZE_PX * 2 ** zoom };
}

/** Returns a closed anticlockwise polygon. */
export function createRing(radiusM, vertexCount = 16, [eastM, northM] = [0, 0]) {
  return Array.from({ length: vertexCount + 1 }, (_, index) => {
    const angleRad = (2 * Math.PI * (index % vertexCount)) / vertexCount;
    return [eastM + radiusM * Math.cos(angleRad), northM + radiusM * Math.sin(angleRad)];
  });
}

/** A way is `[tags, positions]`, in which null is a node that the extract lacks. A node is `[tags, position]`. */
function createElements({ nodes = [], ways = [], multipolygons = [] }) {
  const elements = [];
  const nodeIds = new Map();
  const addElement = (element) => elements.push({ ...element, id: elements.length + 1 });

  function getNodeId(position) {
    if (position === null) return Number.MAX_SAFE_INTEGER;
    if (!nodeIds.has(position.join()))
      nodeIds.set(position.join(), addElement({ type: 'node', ...getCoordinate(position) }));
    return nodeIds.get(position.join());
  }
  const addWay = (tags, positions) => addElement({ type: 'way', tags, refs: positions.map(getNodeId) });
  const addMembers = (role, lines) => lines.map((line) => ({ type: 'way', role, ref: addWay(undefined, line) }));

  for (const [tags, position] of nodes) addElement({ type: 'node', tags, ...getCoordinate(position) });
  for (const [tags, positions] of ways) addWay(tags, positions);
  for (const { tags, outer = [], inner = [] } of multipolygons) {
    const members = [...addMembers('outer', outer), ...addMembers('inner', inner)];
    addElement({ type: 'relation', tags: { type: 'multipolygon', ...tags }, members });
  }
  return elements;
}

/** Writes the tile features of a scene to a new temporary directory, and returns its path. */
export async function importScene(description) {
  const elements = createElements(description);
  const reader = new ElementReader(() => [elements]);
  const builder = createTileFeatureBuilder(reader);
  const importDirectory = await mkdtemp(path.join(tmpdir(), 'third-exit-tiles-'));
  await reader.readElements([builder]);
  await builder.writeFiles(importDirectory);
  return importDirectory;
}

export async function createScene(description) {
  const importDirectory = await importScene(description);
  const levels = await readDetailLevels(importDirectory);
  await rm(importDirectory, { recursive: true });
  const renderTile = createTileRenderer(levels);

  function renderAt(position, { style = 'preview', zoom = 16 } = {}) {
    const { x, y } = getWorldPixel(position, zoom);
    const png = renderTile({ style, z: zoom, x: Math.floor(x / TILE_SIZE_PX), y: Math.floor(y / TILE_SIZE_PX) });
    const colors = listPixelColors(png);
    return { colors, color: colors[Math.floor(y % TILE_SIZE_PX) * TILE_SIZE_PX + Math.floor(x % TILE_SIZE_PX)] };
  }

  return {
    getColorAt: (position, options?) => renderAt(position, options).color,
    listTileColors: (position, options?) => renderAt(position, options).colors,
    /** Uses a new placer for each call, as a different worker or server would. */
    placeLabels: (boxPx, zoom) =>
      createLabelPlacer(new FeatureStore(levels.find(({ maxZoom }) => zoom <= maxZoom).labels), zoom)(boxPx),
  };
}

export function listPixelColors(png) {
  const { data, palette } = decode(png);
  const hexColors = palette.map((rgb) => `#${Buffer.from(rgb).toString('hex').toUpperCase()}`);
  return Array.from(data, (paletteIndex) => hexColors[paletteIndex]);
}
