import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodePolyline, getDistanceM, offsetCoordinate } from '../../src/geo';
import {
  createRouteMarkers,
  createWorldLine,
  findTouchedMarker,
  getPointDistance,
  getStepRange,
  layOutMarkers,
  MARKER_SIZE_PT,
} from '../../src/map';
import { arbitraryGeometry, createGeometry, PROPERTY_OPTIONS, SQUARE_GEOMETRY, START } from './fixtures';

function createMarkers(coordinates, kind = 'point') {
  return coordinates.map((coordinate, index) => ({ id: String(index), kind, coordinate, accessibilityLabel: '' }));
}

function createPoint(seq, kind, offsetM) {
  return { ...offsetCoordinate(START, 0, offsetM), seq, kind, offsetM, exitOffsetM: offsetM };
}

const getIds = (positioned) => positioned.map(({ marker }) => marker.id);
const closeCoordinates = [0, 60, 120].map((distanceM) => offsetCoordinate(START, 90, distanceM));

describe('layOutMarkers', () => {
  it('never overlaps two markers', () => {
    fc.assert(
      fc.property(arbitraryGeometry, fc.double({ min: 8, max: 19, noNaN: true }), (geometry, zoom) => {
        const positioned = layOutMarkers(createMarkers(decodePolyline(geometry)), zoom);
        const distancesPt = positioned.flatMap((first, index) =>
          positioned.slice(index + 1).map((second) => getPointDistance(first, second)),
        );
        expect(Math.min(...distancesPt)).toBeGreaterThanOrEqual(MARKER_SIZE_PT);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('shows more markers as the zoom increases', () => {
    const markers = createMarkers(closeCoordinates);
    expect([13, 15.5, 17].map((zoom) => layOutMarkers(markers, zoom).length)).toEqual([1, 2, 3]);
  });

  it('gives the selected marker precedence', () => {
    const markers = createMarkers(closeCoordinates);
    markers[2].isSelected = true;
    expect(getIds(layOutMarkers(markers, 13))).toEqual(['2']);
  });

  it('omits no waypoint', () => {
    expect(layOutMarkers(createMarkers(closeCoordinates, 'waypoint'), 10)).toHaveLength(3);
  });
});

describe('findTouchedMarker', () => {
  const positioned = layOutMarkers(createMarkers(closeCoordinates), 16);

  it('chooses the nearer of two markers whose touch targets overlap', () => {
    expect(findTouchedMarker(positioned, { x: positioned[1].x - 19.5, y: positioned[1].y }).id).toBe('1');
  });

  it('returns null outside a 44 pt target', () => {
    expect(findTouchedMarker(positioned, { x: positioned[0].x, y: positioned[0].y + 23 })).toBeNull();
  });
});

describe('route markers', () => {
  const straightLine = createWorldLine(createGeometry([0, 1000]));
  const points = [createPoint(1, 'turn_left', 300), createPoint(2, 'roundabout', 320), createPoint(3, 'finish', 1000)];

  it('orders the ends, then roundabouts, then other points', () => {
    expect(createRouteMarkers(straightLine, points, null).map(({ id }) => id)).toEqual(['0', '3', '2', '1']);
  });

  it('gives a loop one marker for both ends', () => {
    const markers = createRouteMarkers(createWorldLine(SQUARE_GEOMETRY), points, null);
    expect(markers.map(({ kind }) => kind)).toEqual(['start_finish', 'point', 'point']);
  });

  it('moves the selected marker off its junction', () => {
    const marker = createRouteMarkers(straightLine, points, 1).find(({ isSelected }) => isSelected);
    expect(getDistanceM(START, marker.coordinate)).toBeCloseTo(250, 0);
  });

  it('limits the range of a step to its neighbours', () => {
    expect(getStepRange(points, 2)).toEqual({ startOffsetM: 300, endOffsetM: 360 });
  });
});
