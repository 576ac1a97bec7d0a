import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Point } from '../scene/camera';

/** A phone has no wheel. */
export function useWheel(
  _view: RefObject<View | null>,
  _onZoom: (point: Point, steps: number) => void,
) {}
