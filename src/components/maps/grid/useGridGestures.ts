import { useLayoutEffect, useMemo, useRef } from 'react';
import type { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useStableCallback } from '../../../hooks/useStableCallback';
import {
  pannedBy,
  positionAt,
  zoomedAbout,
  type Camera,
  type Point,
} from '../camera';
import type { SurfaceProps } from '../surface';
import { useWheel } from './useWheel';

/** A finger that moves further than this is dragging, not tapping. */
const TAP_SLOP = 8;

export function useGridGestures(props: SurfaceProps) {
  const frame = useRef<View>(null);
  // Several events can arrive between two renders; each builds on the last.
  const viewport = useRef(props.viewport);
  useLayoutEffect(() => {
    viewport.current = props.viewport;
  }, [props.viewport]);
  const dragging = useRef(false);

  const move = useStableCallback((camera: Camera) => {
    viewport.current = { ...viewport.current, ...camera };
    props.onCameraChange(camera);
  });
  const zoom = useStableCallback((point: Point, steps: number) =>
    move(zoomedAbout(point, steps, viewport.current)),
  );
  const pressGround = useStableCallback((point: Point) =>
    props.onPress?.(positionAt(point, viewport.current)),
  );
  const pressPin = useStableCallback((id: string) => {
    // A browser ends a drag that began on a pin with a click on that pin.
    if (!dragging.current) {
      props.onPinPress?.(id);
    }
  });
  useWheel(frame, zoom);

  const gestures = useMemo(() => {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .minDistance(TAP_SLOP)
      .averageTouches(true)
      .onStart(() => {
        dragging.current = true;
      })
      .onChange(({ changeX, changeY }) =>
        move(pannedBy({ x: changeX, y: changeY }, viewport.current)),
      )
      .onFinalize(() => {
        setTimeout(() => {
          dragging.current = false;
        });
      });
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ focalX, focalY, scaleChange }) =>
        zoom({ x: focalX, y: focalY }, Math.log2(scaleChange)),
      );
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TAP_SLOP)
      .onStart(pressGround);
    return { pan, panAndPinch: Gesture.Simultaneous(pan, pinch), tap };
  }, [move, zoom, pressGround]);

  return { frame, ...gestures, pressPin: props.onPinPress && pressPin };
}
