import { isInView, projector, type Viewport } from './camera';
import type { MapPing } from './mapContent';

/** Dots closer than this would hide one another. */
const DOT_SPACING = 8;

interface TrailLeg {
  verdict: 'inside' | 'outside';
  points: MapPing[];
}

const isPlaced = ({ verdict }: MapPing) =>
  verdict === 'inside' || verdict === 'outside';

/**
 * The lines of a trail. A step that leaves or returns counts as outside.
 * Unknown fixes are not joined, because the guard was probably never there.
 */
export function trailLegs(trail: readonly MapPing[]) {
  const legs: TrailLeg[] = [];
  let previous: MapPing | undefined;
  for (const point of trail.filter(isPlaced)) {
    if (previous) {
      const verdict =
        previous.verdict === 'inside' && point.verdict === 'inside'
          ? 'inside'
          : 'outside';
      const leg = legs.at(-1);
      if (leg?.verdict === verdict) {
        leg.points.push(point);
      } else {
        legs.push({ verdict, points: [previous, point] });
      }
    }
    previous = point;
  }
  return legs;
}

/** The pings worth a dot of their own at this zoom. */
export function trailDots(trail: readonly MapPing[], viewport: Viewport) {
  const project = projector(viewport);
  const taken = new Set<string>();
  return trail.flatMap(ping => {
    const { x, y } = project(ping);
    const cell = `${ping.verdict} ${Math.round(x / DOT_SPACING)} ${Math.round(y / DOT_SPACING)}`;
    if (taken.has(cell) || !isInView({ x, y }, viewport)) {
      return [];
    }
    taken.add(cell);
    return { ping, x, y };
  });
}
