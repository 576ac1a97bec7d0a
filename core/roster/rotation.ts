import type { Hours } from '../schemas/pattern';
import { isSameHours } from './hours';

export interface Turn extends Hours {
  memberId: string;
  date: string;
}

const covers = ({ startTime, endTime }: Hours, time: string) =>
  startTime < endTime
    ? startTime <= time && time < endTime
    : startTime <= time || time < endTime;

/** The turns that share a key, the largest group first. */
function largestFirst(turns: readonly Turn[], keyOf: (turn: Turn) => string) {
  const groups: Record<string, Turn[]> = {};
  turns.forEach(turn => (groups[keyOf(turn)] ??= []).push(turn));
  return Object.values(groups).sort((a, b) => b.length - a.length);
}

/** Who works the commonest hours that cover one time of day and not the other. */
function teamAt(turns: readonly Turn[], time: string, otherTime: string) {
  const [usual] = largestFirst(
    turns.filter(turn => covers(turn, time) && !covers(turn, otherTime)),
    turn => turn.startTime + turn.endTime,
  );
  if (!usual) {
    return undefined;
  }
  const { startTime, endTime } = usual[0]!;
  const strength = largestFirst(usual, turn => turn.date)[0]!.length;
  const regulars = largestFirst(usual, turn => turn.memberId)
    .slice(0, strength)
    .map(([turn]) => turn!.memberId);
  return { hours: { startTime, endTime }, regulars };
}

/**
 * One post's turns with day and night swapped. Guards keep their dates, and so
 * their rest days. The post keeps its strength by day and by night: where one
 * team is larger, its extra guards stay, and others do in the next `round`.
 */
export function swapDayAndNight<T extends Turn>(
  turns: readonly T[],
  round: number,
) {
  const day = teamAt(turns, '12:00', '00:00');
  const night = teamAt(turns, '00:00', '12:00');
  if (!day || !night) {
    return turns;
  }
  const [smaller, larger] =
    day.regulars.length < night.regulars.length ? [day, night] : [night, day];
  const extra = larger.regulars.length - smaller.regulars.length;
  const staying = new Set(
    larger.regulars.filter(
      (_, place, all) => (place + round * extra) % all.length < extra,
    ),
  );
  return turns.map(turn => {
    const own = [day, night].find(team => isSameHours(turn, team.hours));
    return own && !staying.has(turn.memberId)
      ? { ...turn, ...(own === day ? night : day).hours }
      : turn;
  });
}
