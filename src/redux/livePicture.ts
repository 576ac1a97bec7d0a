import type { Live, LiveGuard } from '@guard/core/schemas/live';
import type { Heard } from './polling';

export type LivePicture = Pick<Live, 'posts' | 'guards' | 'cursor'> & Heard;

function mergeGuards(held: LiveGuard[], { guards, removedShiftIds }: Live) {
  if (guards.length + removedShiftIds.length === 0) {
    return held;
  }
  const byShift = new Map(held.map(guard => [guard.shiftId, guard]));
  removedShiftIds.forEach(shiftId => byShift.delete(shiftId));
  guards.forEach(guard => byShift.set(guard.shiftId, guard));
  return [...byShift.values()];
}

/** Whatever did not change keeps its identity and its place, so it is not redrawn. */
export function withChanges(
  held: LivePicture | undefined,
  changes: Live,
  heardAt: number,
): LivePicture {
  const { posts, guards, cursor, full } = changes;
  return full || !held
    ? { posts, guards, cursor, heardAt }
    : { ...held, guards: mergeGuards(held.guards, changes), cursor, heardAt };
}
