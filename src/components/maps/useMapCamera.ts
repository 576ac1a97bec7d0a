import type { LatLng } from '@guard/core/geofence/aor';
import { useCallback, useMemo, useState } from 'react';
import { cameraFitting, type Camera, type Insets, type Size } from './camera';

/** The view fits `positions` until the user moves it, and again when `fitKey` changes. */
export function useMapCamera(
  positions: readonly LatLng[],
  fitKey: string | undefined,
  size: Size,
  insets: Insets,
) {
  const [moved, setMoved] = useState<{ camera: Camera; fitKey?: string }>();
  const { center, zoom } =
    moved && moved.fitKey === fitKey
      ? moved.camera
      : cameraFitting(positions, size, insets);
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
    recentre: useCallback(() => setMoved(undefined), []),
  };
}
