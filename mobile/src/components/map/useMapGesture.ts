import type { WorldPoint } from '@third-exit/core/geo';
import { isLayoutOutdated, panCamera, unprojectFromScreen, zoomCamera, type Camera } from '@third-exit/core/map';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATION_MS } from '../../theme';
import type { AnimatedCamera } from './useAnimatedCamera';

/** A quadratic ease-out that starts at the finger's velocity covers that velocity times half of its duration. */
const FLING_TIME_S = DURATION_MS.long / 2 / 1000;
const MAX_TAP_DISTANCE_PT = 10;
const MAX_DOUBLE_TAP_DISTANCE_PT = 30;
const DOUBLE_TAP_DELAY_MS = 200;

interface MapGestureCallbacks {
  /** Called when the scene needs a new layout, which is far less often than once per frame. */
  onCameraChange(camera: Camera): void;
  onTap(position: WorldPoint): void;
}

/** Returns the pan, pinch, tap and double-tap gestures of the SVG map. Their handlers run on the UI thread. */
export function useMapGesture(
  { getCamera, setCamera, easeCamera }: AnimatedCamera,
  { onCameraChange, onTap }: MapGestureCallbacks,
): ComposedGesture {
  const reportedCamera = useSharedValue<Camera | null>(null);

  function reportCamera(camera: Camera): void {
    'worklet';
    reportedCamera.set(camera);
    scheduleOnRN(onCameraChange, camera);
  }

  function continueGesture(camera: Camera): void {
    'worklet';
    setCamera(camera);
    const layoutCamera = reportedCamera.get();
    if (!layoutCamera || isLayoutOutdated(layoutCamera, camera)) reportCamera(camera);
  }

  function finishGesture(camera: Camera): void {
    'worklet';
    easeCamera(camera);
    reportCamera(camera);
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => continueGesture(panCamera(getCamera(), { x: changeX, y: changeY })))
    .onEnd(({ velocityX, velocityY }) =>
      finishGesture(panCamera(getCamera(), { x: velocityX * FLING_TIME_S, y: velocityY * FLING_TIME_S })),
    );
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ scaleChange, focalX, focalY }) =>
      continueGesture(zoomCamera(getCamera(), scaleChange, { x: focalX, y: focalY })),
    )
    .onEnd(() => finishGesture(getCamera()));
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDistance(MAX_TAP_DISTANCE_PT)
    .onStart(({ x, y }) => scheduleOnRN(onTap, unprojectFromScreen(getCamera(), { x, y })));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE_PT)
    .onStart(({ x, y }) => finishGesture(zoomCamera(getCamera(), 2, { x, y })));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
}
