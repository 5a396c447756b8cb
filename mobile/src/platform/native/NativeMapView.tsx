import { MAX_TILE_ZOOM, projectToWorld, TILE_SIZE_PX } from '@third-exit/core/geo';
import { CAMERA_TOLERANCE, isSameView, type Camera, type Size } from '@third-exit/core/map';
import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { UrlTile, type MapPressEvent, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MapFrame } from '../../components/map/MapFrame';
import { SvgMapView } from '../../components/map/SvgMapView';
import { useMapScene } from '../../components/map/useMapScene';
import { useMapVersion } from '../../hooks/queries/useMapVersion';
import { getTileUrl } from '../../services/offline/tilePacks';
import { DURATION_MS } from '../../theme';
import { useAdapters } from '../adapters';
import type { MapViewProps } from '../mapView';
import { convertCameraToRegion, convertRegionToCamera } from './mapRegion';
import { NativeMapOverlays } from './NativeMapOverlays';

/** The phone's map: react-native-maps over our tiles, or the SVG map where that library cannot do the job. */
export function NativeMapView(props: MapViewProps) {
  const mapVersion = useMapVersion();
  // Without an API key, Google Maps crashes even when it shows no Google content.
  const isLibraryUsable = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  // A drive needs constant speed between fixes. The library eases every camera move, and iOS ignores its duration.
  const isDriving = props.tileStyle === 'drive';
  if (!isLibraryUsable || isDriving || !mapVersion) return <SvgMapView {...props} />;

  // Changing or remounting UrlTile on a live map can crash Android, so a new version replaces the whole map.
  return (
    <MapFrame tileStyle={props.tileStyle} accessibilityLabel={props.accessibilityLabel}>
      {(size) => <TiledMap key={mapVersion} {...props} size={size} mapVersion={mapVersion} />}
    </MapFrame>
  );
}

function TiledMap({ size, mapVersion, ...props }: MapViewProps & { size: Size; mapVersion: string }) {
  const { apiUrl } = useAdapters();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const { requestedCamera, camera, scene, overrideCamera, handleTap } = useMapScene(props, size);
  const [initialRegion] = useState(() => convertCameraToRegion(requestedCamera, size));
  // Android drops camera commands until the map is ready. iOS accepts them at once.
  const [isReady, setIsReady] = useState(Platform.OS === 'ios');
  const latestCameraRef = useRef<Camera>(null);

  useEffect(() => {
    const latestCamera = latestCameraRef.current;
    // iOS suppresses region events until an animation ends, so one that moves nothing would hide the next gesture.
    if (!isReady || (latestCamera && isSameView(latestCamera, requestedCamera))) return;
    latestCameraRef.current = requestedCamera;
    // The first move is immediate, because iOS shows its default region until it applies `initialRegion`.
    const durationMs = latestCamera && !isMotionReduced ? DURATION_MS.long : 0;
    mapRef.current?.animateToRegion(convertCameraToRegion(requestedCamera, size), durationMs);
  }, [isReady, requestedCamera, size, isMotionReduced]);

  function handleRegionChange(region: Region): void {
    const reportedCamera = convertRegionToCamera(region, size);
    latestCameraRef.current = reportedCamera;
    // A reported zoom differs slightly after every pan. Ignoring that avoids replacing every overlay.
    const isSameZoom = Math.abs(reportedCamera.zoom - camera.zoom) < CAMERA_TOLERANCE.zoom;
    overrideCamera(isSameZoom ? { ...reportedCamera, zoom: camera.zoom } : reportedCamera);
  }

  function handlePress({ nativeEvent: { coordinate } }: MapPressEvent): void {
    handleTap(projectToWorld({ lat: coordinate.latitude, lon: coordinate.longitude }));
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // Only Android has the type "none". On iOS, shouldReplaceMapContent hides the base map.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
    >
      {/* No tileCachePath: that cache has no size limit, stores error bodies on iOS, and adds 500 ms on Android. */}
      <UrlTile
        urlTemplate={getTileUrl(apiUrl, mapVersion, { style: props.tileStyle, z: '{z}', x: '{x}', y: '{y}' })}
        tileSize={TILE_SIZE_PX}
        maximumNativeZ={MAX_TILE_ZOOM}
        shouldReplaceMapContent
      />
      <NativeMapOverlays scene={scene} onTap={handleTap} />
    </MapView>
  );
}
