import type { LatLng } from '@guard/core/geofence/aor';
import { startTransition, useCallback, useMemo, useState } from 'react';
import { useSteady } from '../../hooks/useSteady';
import {
  cameraFitting,
  shiftBetween,
  type Camera,
  type Insets,
  type Size,
  type Viewport,
} from './scene/camera';

/** A fit that would move nothing further than this is not worth redrawing the whole map. */
const FIT_SLACK = 3;

/** The view fits `positions` until the user moves it, and again when `fitKey` changes. */
export function useMapCamera(
  positions: readonly LatLng[],
  fitKey: string | undefined,
  size: Size,
  insets: Insets,
) {
  const [moved, setMoved] = useState<{ camera: Camera; fitKey?: string }>();
  const fitted = useSteady(
    cameraFitting(positions, size, insets),
    (held, fit) => {
      const { x, y, scale } = shiftBetween(held, { ...fit, ...size });
      const atCorner = Math.hypot(size.width, size.height) / 2;
      return Math.hypot(x, y) + Math.abs(scale - 1) * atCorner <= FIT_SLACK;
    },
  );
  const cameraOf = (move: typeof moved) =>
    move && move.fitKey === fitKey ? move.camera : fitted;
  const { center, zoom } = cameraOf(moved);
  const { lat, lng } = center;

  return {
    viewport: useMemo(
      () => ({ center: { lat, lng }, zoom, ...size }),
      [lat, lng, zoom, size],
    ),
    moveTo: useCallback(
      (camera: Camera) => setMoved({ camera, fitKey }),
      [fitKey],
    ),
    /** Builds on any move that is still being drawn. */
    moveBy: (change: (from: Viewport) => Camera) =>
      setMoved(last => ({
        camera: change({ ...cameraOf(last), ...size }),
        fitKey,
      })),
    recentre: useCallback(() => startTransition(() => setMoved(undefined)), []),
  };
}
