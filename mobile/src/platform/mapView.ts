import type { TileStyle } from '@third-exit/core/api';
import type { Coordinate } from '@third-exit/core/geo';
import type { CarPosition, MapMarker, OffsetRange, Padding } from '@third-exit/core/map';

export interface MapRoute {
  /** Selects the tiles that are stored for the route. A draft that is not saved has no id. */
  id?: string;
  geometry: string;
}

export interface MapFocus {
  /** The positions to fit. The default is the whole route. */
  coordinates?: readonly Coordinate[];
  maxZoom?: number;
}

export interface MapCar extends CarPosition {
  /** The expected time until the next position. The view moves to this one at a constant speed in that time. */
  intervalMs: number;
}

/** A map view fills its parent. It needs `route`, `focus.coordinates` or both. */
export interface MapViewProps {
  /** The `preview` style pans and zooms. The `drive` style ignores touches. */
  tileStyle: TileStyle;
  accessibilityLabel: string;
  route?: MapRoute;
  /** In order of precedence where they would overlap. */
  markers?: readonly MapMarker[];
  /** A part of the route to draw as an arrow in the accent color. */
  highlight?: OffsetRange;
  padding?: Padding;
  /** Each new object moves the camera, even when it equals the previous one, so keep it in state. */
  focus?: MapFocus;
  /** The view follows the car heading up, dims the part driven, and zooms out while the car is off the route. */
  car?: MapCar;
  /** Reports whether a pan or zoom has moved the camera away from `focus`. */
  onCameraMovedChange?: (isCameraMoved: boolean) => void;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (coordinate: Coordinate) => void;
}
