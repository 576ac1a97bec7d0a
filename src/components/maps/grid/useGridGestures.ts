import {
  startTransition,
  useLayoutEffect,
  useMemo,
  useOptimistic,
  useRef,
} from 'react';
import type { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useStableCallback } from '../../../hooks/useStableCallback';
import {
  pannedBy,
  positionAt,
  zoomedAbout,
  type Camera,
  type Point,
} from '../scene/camera';
import type { SurfaceProps } from '../scene/surface';
import { useWheel } from './useWheel';

/** A finger that moves further than this is dragging, not tapping. */
const TAP_SLOP = 8;

/**
 * A gesture moves `shown` at once. The drawing follows in a transition, which
 * gives way to the gesture's next event however many pins it has to draw.
 */
export function useGridGestures(props: SurfaceProps) {
  const frame = useRef<View>(null);
  const [shown, show] = useOptimistic(props.viewport);
  // Several events can arrive between two renders; each builds on the last.
  const latest = useRef(shown);
  useLayoutEffect(() => {
    latest.current = shown;
  }, [shown]);
  const dragging = useRef(false);

  function move(camera: Camera) {
    latest.current = { ...latest.current, ...camera };
    startTransition(() => {
      show(latest.current);
      props.onCameraChange(camera);
    });
  }
  const slideBy = useStableCallback((x: number, y: number) =>
    move(pannedBy({ x, y }, latest.current)),
  );
  const zoom = useStableCallback((point: Point, steps: number) =>
    move(zoomedAbout(point, steps, latest.current)),
  );
  const pressGround = useStableCallback((point: Point) =>
    props.onPress?.(positionAt(point, latest.current)),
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
      .onChange(({ changeX, changeY }) => slideBy(changeX, changeY))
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
  }, [slideBy, zoom, pressGround]);

  return { frame, shown, ...gestures, pressPin: props.onPinPress && pressPin };
}
