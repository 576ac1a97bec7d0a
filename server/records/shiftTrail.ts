import { closeOf, isOnTrail } from '@guard/core/judge/facts';
import { measureOutside } from '@guard/core/judge/judgedPing';
import type { ShiftTrail, TrailPoint } from '@guard/core/schemas/ping';
import type { Db } from '../platform/db/types';
import { fromPingRow, toLocationPing, type UnmeasuredPing } from './pings';
import { loadRules } from './rulesInForce';
import type { EventColumns } from './schema/evidenceTables';
import { loadFacts } from './shiftEvidence';
import type { ShiftRow } from './shifts';

const asPing = (event: EventColumns): UnmeasuredPing => ({
  ...event,
  batteryPct: null,
  verdict: event.insideAor ? 'inside' : 'outside',
  mocked: event.mocked === 1,
  clockUnverified: event.clockUnverified === 1,
});

/** Every stored fix of a shift between two times, both included. */
export async function loadShiftTrail(
  db: Db,
  shift: ShiftRow,
  range: { from?: number; to?: number },
): Promise<ShiftTrail> {
  const { from = 0, to = Number.MAX_SAFE_INTEGER } = range;
  const { facts, events } = (await loadFacts(db, [shift]))[0]!;
  const rulesAt = await loadRules(db, [shift]);
  const pingRows = await db
    .selectFrom('pings')
    .selectAll()
    .where('shiftKey', '=', shift.key)
    .where('at', '>=', from)
    .where('at', '<=', to)
    .execute();

  function toPoint(
    ping: UnmeasuredPing,
    source: TrailPoint['source'],
    onTrail: boolean,
  ): TrailPoint {
    const outsideM = measureOutside(rulesAt(shift, ping.at).aor, ping);
    return {
      ...toLocationPing(shift.id, { ...ping, outsideM }),
      source,
      onTrail,
    };
  }

  const eventPoints = events
    .filter(({ at }) => at >= from && at <= to)
    .map(event =>
      toPoint(
        asPing(event),
        event.kind,
        !event.mocked && event.at <= closeOf(facts).at,
      ),
    );
  const pingPoints = pingRows.map(row =>
    toPoint(fromPingRow(row, shift, rulesAt), 'ping', isOnTrail(facts, row.at)),
  );
  return {
    aor: rulesAt(shift, range.from ?? shift.clockInAt ?? shift.startAt).aor,
    points: [...eventPoints, ...pingPoints].sort(
      (a, b) => Date.parse(a.at) - Date.parse(b.at),
    ),
  };
}

/**
 * In 0.1.0 a shift could change its guard, and keep the first one's pings. A
 * phone pings only after a clock-in, so that guard has left an attempt.
 */
export const wasAnotherGuards = async (db: Db, { key, memberId }: ShiftRow) =>
  (await db
    .selectFrom('attempts')
    .select('id')
    .where('shiftKey', '=', key)
    .where('memberId', '<>', memberId)
    .executeTakeFirst()) !== undefined;
