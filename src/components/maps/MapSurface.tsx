import { SECOND } from '@guard/core/time/units';
import { useEffect, useState } from 'react';
import { config } from '../../services/device/config';
import { GoogleSurface } from './google/GoogleSurface';
import { GridSurface } from './grid/GridSurface';
import type { SurfaceProps } from './scene/surface';

/** Google reports no failure to load tiles, so silence has to stand for one. */
const TILE_WAIT = 5 * SECOND;

export function MapSurface(props: SurfaceProps) {
  // Without a key, mounting Google's map crashes the app.
  return config.googleMapsKey ? (
    <GoogleOrGrid {...props} />
  ) : (
    <GridSurface {...props} />
  );
}

/** Google's map stays mounted under the grid, and takes over when its tiles arrive. */
function GoogleOrGrid(props: SurfaceProps) {
  const [waitIsOver, setWaitIsOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWaitIsOver(true), TILE_WAIT);
    return () => clearTimeout(timer);
  }, []);

  const showsGrid = waitIsOver && !props.hasTiles;
  return (
    <>
      <GoogleSurface {...props} covered={showsGrid} />
      {showsGrid && <GridSurface {...props} />}
    </>
  );
}
