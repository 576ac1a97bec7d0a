import type { Verdict } from '@guard/core/geofence/aor';
import type { JudgedPing } from '@guard/core/judge/judgedPing';
import { verdictSchema, type LocationPing } from '@guard/core/schemas/ping';
import { toIso } from '@guard/core/time/units';
import { z } from 'zod';
import { groupBy } from '../platform/db/groupBy';
import { prepareInsert } from '../platform/db/prepared';
import { selectIn } from '../platform/db/selectIn';
import type { Db, Tx } from '../platform/db/types';
import type { PingsTable } from './schema/evidenceTables';

export const storedPingSchema = z.object({
  id: z.string(),
  at: z.number(),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  batteryPct: z.number().nullable(),
  verdict: verdictSchema,
  mocked: z.boolean(),
  clearlyOutside: z.boolean(),
  clockUnverified: z.boolean(),
});
export type StoredPing = z.infer<typeof storedPingSchema>;

export type PingMarks = Required<JudgedPing> & { clockUnverified: boolean };

// A position is stored to the centimetre. Its verdict was reached before that
// rounding, so no minute depends on it. The numbers below are on disk for good.
const DEGREE = 1e7;
const MAX_ACCURACY_CM = 2e9;
const VERDICTS: readonly Verdict[] = ['inside', 'outside', 'unknown'];
const MARK = { mocked: 4, clearlyOutside: 8, clockUnverified: 16 };

const hasMark = (marks: number, mark: number) =>
  Math.floor(marks / mark) % 2 === 1;

const readMarks = ({
  at,
  marks,
}: {
  at: number;
  marks: number;
}): PingMarks => ({
  at,
  verdict: VERDICTS[marks % MARK.mocked]!,
  mocked: hasMark(marks, MARK.mocked),
  clearlyOutside: hasMark(marks, MARK.clearlyOutside),
  clockUnverified: hasMark(marks, MARK.clockUnverified),
});

export const toPingRow = (shiftKey: number, ping: StoredPing): PingsTable => ({
  at: ping.at,
  shiftKey,
  latE7: Math.round(ping.lat * DEGREE),
  lngE7: Math.round(ping.lng * DEGREE),
  accuracyCm:
    Math.sign(ping.accuracyM) *
    Math.min(MAX_ACCURACY_CM, Math.round(Math.abs(ping.accuracyM) * 100)),
  marks:
    VERDICTS.indexOf(ping.verdict) +
    (ping.mocked ? MARK.mocked : 0) +
    (ping.clearlyOutside ? MARK.clearlyOutside : 0) +
    (ping.clockUnverified ? MARK.clockUnverified : 0),
  batteryPct: ping.batteryPct,
  id: Buffer.from(ping.id.replaceAll('-', ''), 'hex'),
});

export const fromPingRow = (row: PingsTable): StoredPing => ({
  ...readMarks(row),
  id: row.id
    .toString('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  lat: row.latE7 / DEGREE,
  lng: row.lngE7 / DEGREE,
  accuracyM: row.accuracyCm / 100,
  batteryPct: row.batteryPct,
});

export const toLocationPing = (
  shiftId: string,
  ping: StoredPing,
): LocationPing => ({
  id: ping.id,
  shiftId,
  at: toIso(ping.at),
  lat: ping.lat,
  lng: ping.lng,
  accuracyM: ping.accuracyM,
  batteryPct: ping.batteryPct,
  insideAor: ping.verdict === 'inside',
  verdict: ping.verdict,
  mocked: ping.mocked,
  clockUnverified: ping.clockUnverified,
});

/** Just what the judge needs of these shifts' pings, in time order. */
export async function loadPingMarks(db: Db, shiftKeys: number[]) {
  const rows = await selectIn(shiftKeys, keys =>
    db
      .selectFrom('pings')
      .select(['shiftKey', 'at', 'marks'])
      .where('shiftKey', 'in', keys)
      .orderBy('shiftKey')
      .orderBy('at'),
  );
  const marks = new Map<number, PingMarks[]>();
  for (const [key, group] of groupBy(rows, row => row.shiftKey)) {
    marks.set(key, group.map(readMarks));
  }
  return marks;
}

export const loadPing = async (db: Db, shiftKey: number, at: number) =>
  fromPingRow(
    await db
      .selectFrom('pings')
      .selectAll()
      .where('shiftKey', '=', shiftKey)
      .where('at', '=', at)
      .executeTakeFirstOrThrow(),
  );

const insertNew = prepareInsert(
  'pings',
  {
    at: 'bigint',
    shiftKey: 'integer',
    latE7: 'integer',
    lngE7: 'integer',
    accuracyCm: 'integer',
    marks: 'smallint',
    batteryPct: 'smallint',
    id: 'bytea',
  },
  { key: ['shiftKey', 'at'] },
);

/** Stores the pings not yet stored, and returns their keys by shift. */
export const insertPings = async (tx: Tx, rows: PingsTable[]) =>
  groupBy(await insertNew(tx, rows), row => row.shiftKey);
