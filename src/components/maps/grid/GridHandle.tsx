import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from 'react-native-gesture-handler';
import { positionAt, projector, type Viewport } from '../scene/camera';
import type { MapContent, MapHandle } from '../scene/mapContent';
import { DOT_TARGET, MapDot } from '../scene/MapDot';
import { centredOn } from './placement';

interface Props {
  handle: MapHandle;
  viewport: Viewport;
  /** The map's own pan, which must give way. */
  mapPan: PanGesture;
  onMove: MapContent['onHandleMove'];
}

export function GridHandle({ handle, viewport, mapPan, onMove }: Props) {
  const point = projector(viewport)(handle.position);
  // From the finger to the handle's middle, so that the handle does not jump.
  const grip = useRef({ x: 0, y: 0 });

  const report = (
    finger: { absoluteX: number; absoluteY: number },
    done: boolean,
  ) => {
    const x = finger.absoluteX + grip.current.x;
    const y = finger.absoluteY + grip.current.y;
    onMove?.(handle.id, positionAt({ x, y }, viewport), done);
  };

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .blocksExternalGesture(mapPan)
    .onBegin(({ absoluteX, absoluteY }) => {
      grip.current = { x: point.x - absoluteX, y: point.y - absoluteY };
    })
    .onUpdate(finger => report(finger, false))
    .onEnd(finger => report(finger, true));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="img"
        aria-label={handle.label}
        style={[centredOn(point, DOT_TARGET), styles.handle]}
      >
        <MapDot kind="handle" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ handle: { cursor: 'pointer' } });
