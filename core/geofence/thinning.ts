import type { LatLng } from './aor';

/** About two metres. */
const FINEST_CELL_DEG = 2e-5;

/** Keeps one position for each cell of a grid, which coarsens until `most` will do. A stray one is never lost in a crowd. */
export function createThinning(most: number) {
  let cellDeg = FINEST_CELL_DEG;
  let kept = new Map<number, LatLng>();
  const cellOf = ({ lat, lng }: LatLng) =>
    Math.floor(lat / cellDeg) * Math.ceil(361 / cellDeg) +
    Math.floor(lng / cellDeg);

  return {
    add(position: LatLng) {
      kept.set(cellOf(position), position);
      while (kept.size > most) {
        cellDeg *= 2;
        kept = new Map([...kept.values()].map(each => [cellOf(each), each]));
      }
    },
    positions: () => [...kept.values()].map(({ lat, lng }) => ({ lat, lng })),
  };
}
