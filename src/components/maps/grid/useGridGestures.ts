import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useStableCallback } from '../../../hooks/useStableCallback';
import {
  OVERSCAN,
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

const AT_REST: Point = { x: 0, y: 0 };

/** A pan slides the drawing, and moves the camera only as it ends or runs out of overscan. */
export function useGridGestures(props: SurfaceProps) {
  const frame = useRef<View>(null);
  // Several events can arrive between two renders; each builds on the last.
  const viewport = useRef(props.viewport);
  useLayoutEffect(() => {
    viewport.current = props.viewport;
  }, [props.viewport]);
  const dragging = useRef(false);

  const [slide, setSlide] = useState(AT_REST);
  const slid = useRef(slide);

  function slideTo(point: Point) {
    slid.current = point;
    setSlide(point);
  }
  function move(camera: Camera) {
    viewport.current = { ...viewport.current, ...camera };
    props.onCameraChange(camera);
  }
  const endSlide = useStableCallback(() => {
    if (slid.current !== AT_REST) {
      move(pannedBy(slid.current, viewport.current));
      slideTo(AT_REST);
    }
  });
  const slideBy = useStableCallback((x: number, y: number) => {
    slideTo({ x: slid.current.x + x, y: slid.current.y + y });
    if (Math.hypot(slid.current.x, slid.current.y) > OVERSCAN) {
      endSlide();
    }
  });
  const zoom = useStableCallback((point: Point, steps: number) => {
    endSlide();
    move(zoomedAbout(point, steps, viewport.current));
  });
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
      .onChange(({ changeX, changeY }) => slideBy(changeX, changeY))
      .onFinalize(() => {
        endSlide();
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
  }, [slideBy, endSlide, zoom, pressGround]);

  return { frame, slide, ...gestures, pressPin: props.onPinPress && pressPin };
}
