import { getCameraShiftPt, interpolateCamera, OVERSCAN_PT, type Camera } from '@third-exit/core/map';
import { useMemo } from 'react';
import { Easing, useDerivedValue, useSharedValue, withTiming, type DerivedValue } from 'react-native-reanimated';
import { DURATION_MS } from '../../theme';

/** A camera on the UI thread. Every function is a worklet. */
export interface AnimatedCamera {
  /** The camera of the current frame, for animated styles. */
  frameCamera: DerivedValue<Camera>;
  /** Unlike `frameCamera`, it includes the changes that other gestures made during this frame. */
  getCamera(): Camera;
  setCamera(camera: Camera): void;
  easeCamera(camera: Camera): void;
  /** Moves at a constant speed, so consecutive calls join into one continuous motion. */
  moveCameraLinearly(camera: Camera, durationMs: number): void;
}

export function useAnimatedCamera(initialCamera: Camera): AnimatedCamera {
  const transition = useSharedValue({ from: initialCamera, to: initialCamera });
  const progress = useSharedValue(1);
  const frameCamera = useDerivedValue(() =>
    interpolateCamera(transition.get().from, transition.get().to, progress.get()),
  );

  return useMemo(() => {
    function getCamera(): Camera {
      'worklet';
      return interpolateCamera(transition.get().from, transition.get().to, progress.get());
    }

    function setCamera(camera: Camera): void {
      'worklet';
      transition.set({ from: camera, to: camera });
      progress.set(1);
    }

    function startTransition(camera: Camera, duration: number, easing: (fraction: number) => number): void {
      'worklet';
      transition.set({ from: getCamera(), to: camera });
      progress.set(0);
      progress.set(withTiming(1, { duration, easing }));
    }

    function easeCamera(camera: Camera): void {
      'worklet';
      startTransition(camera, DURATION_MS.long, Easing.out(Easing.quad));
    }

    function moveCameraLinearly(camera: Camera, durationMs: number): void {
      'worklet';
      // Only the destination is drawn, so a longer move, such as a skip in Simulation, would cross an empty map.
      if (getCameraShiftPt(getCamera(), camera) > 2 * OVERSCAN_PT) setCamera(camera);
      else startTransition(camera, durationMs, Easing.linear);
    }

    return { frameCamera, getCamera, setCamera, easeCamera, moveCameraLinearly };
  }, [frameCamera, progress, transition]);
}
