import { metresPerPixel, type Viewport } from '../scene/camera';

const SMALLEST_SQUARE = 56;

/** The side of a grid square: a round number of metres, and its length on screen. */
export function gridScale({ center, zoom }: Viewport) {
  // A whole degree, or the squares would creep as the map pans north.
  const perPixel = metresPerPixel(Math.round(center.lat), zoom);
  const least = SMALLEST_SQUARE * perPixel;
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const metres =
    magnitude * ([1, 2, 5].find(step => step * magnitude >= least) ?? 10);
  return { metres, pixels: metres / perPixel };
}
