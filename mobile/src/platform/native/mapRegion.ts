import { projectToWorld, unprojectFromWorld } from '@third-exit/core/geo';
import {
  getPlaneSizePt,
  scalePoint,
  unprojectFromScreen,
  type Camera,
  type Point,
  type Size,
} from '@third-exit/core/map';
import type { LatLng, Region } from 'react-native-maps';

/** A region is the only camera description that both platforms share: Android has a zoom, and iOS an altitude. */
export function convertCameraToRegion(camera: Camera, { width, height }: Size): Region {
  const northWest = unprojectFromWorld(unprojectFromScreen(camera, { x: 0, y: 0 }));
  const southEast = unprojectFromWorld(unprojectFromScreen(camera, { x: width, y: height }));
  return {
    latitude: (northWest.lat + southEast.lat) / 2,
    longitude: (northWest.lon + southEast.lon) / 2,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lon - northWest.lon,
  };
}

export function convertRegionToCamera(region: Region, { width, height }: Size): Camera {
  return {
    target: projectToWorld({ lat: region.latitude, lon: region.longitude }),
    anchor: { x: width / 2, y: height / 2 },
    zoom: Math.log2((360 * width) / (region.longitudeDelta * getPlaneSizePt(0))),
    bearingDeg: 0,
  };
}

export function convertPlaneToLatLng(position: Point, zoom: number): LatLng {
  const { lat, lon } = unprojectFromWorld(scalePoint(position, 1 / getPlaneSizePt(zoom)));
  return { latitude: lat, longitude: lon };
}
