import { config } from '../../services/device/config';
import { GoogleBackdrop } from './google/GoogleBackdrop';
import { GridSurface } from './grid/GridSurface';
import type { SurfaceProps } from './scene/surface';

/** In a browser Google supplies only the ground. Shapes, pins and gestures are the grid's, with tiles or without. */
export const MapSurface = (props: SurfaceProps) => (
  <GridSurface
    {...props}
    backdrop={config.googleMapsKey ? GoogleBackdrop : undefined}
  />
);
