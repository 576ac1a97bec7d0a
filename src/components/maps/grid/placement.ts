import type { ViewStyle } from 'react-native';
import type { Point, Size } from '../scene/camera';

/** Centres a view of that size on a point, without a new layout pass. */
export const centredOn = ({ x, y }: Point, size: Size): ViewStyle => ({
  position: 'absolute',
  left: 0,
  top: 0,
  transform: [
    { translateX: x - size.width / 2 },
    { translateY: y - size.height / 2 },
  ],
});
