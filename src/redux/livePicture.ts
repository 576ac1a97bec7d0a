import type { Live } from '@guard/core/schemas/live';
import type { Heard } from './polling';

export type LivePicture = Pick<
  Live,
  'posts' | 'guards' | 'departures' | 'cursor'
> &
  Heard;

function merge<Item>(
  held: Item[],
  changed: Item[],
  removedShiftIds: string[],
  shiftIdOf: (item: Item) => string,
) {
  if (changed.length + removedShiftIds.length === 0) {
    return held;
  }
  const byShift = new Map(held.map(item => [shiftIdOf(item), item]));
  removedShiftIds.forEach(shiftId => byShift.delete(shiftId));
  changed.forEach(item => byShift.set(shiftIdOf(item), item));
  return [...byShift.values()];
}

/** Whatever did not change keeps its identity and its place, so it is not redrawn. */
export function withChanges(
  held: LivePicture | undefined,
  changes: Live,
  heardAt: number,
): LivePicture {
  const { posts, guards, departures, removedShiftIds: gone, cursor } = changes;
  if (changes.full || !held) {
    return { posts, guards, departures, cursor, heardAt };
  }
  // No news comes of a departure running out.
  const ended = held.departures
    .filter(shift => Date.parse(shift.endAt) <= heardAt)
    .map(shift => shift.id);
  return {
    posts: held.posts,
    guards: merge(held.guards, guards, gone, guard => guard.shiftId),
    departures: merge(
      held.departures,
      departures,
      [...gone, ...ended],
      shift => shift.id,
    ),
    cursor,
    heardAt,
  };
}
