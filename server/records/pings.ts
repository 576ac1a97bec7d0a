import type { Verdict } from '@guard/core/geofence/aor';
import { isNullIsland } from '@guard/core/geofence/verdict';
import { measureOutside, type JudgedPing } from '@guard/core/judge/judgedPing';
import { verdictSchema, type LocationPing } from '@guard/core/schemas/ping';
import { toIso } from '@guard/core/time/units';
import { z } from 'zod';
import { groupBy } from '../platform/db/groupBy';
import {
  prepareForList,
  prepareInsert,
  type List,
} from '../platform/db/prepared';
import type { Bit, Db, Tx } from '../platform/db/types';
import { loadRules, type Placed, type RulesAt } from './rulesInForce';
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
  outsideM: z.number().nullable(),
  clockUnverified: z.boolean(),
});
export type StoredPing = z.infer<typeof storedPingSchema>;

/** What a row holds. How far out it lies is measured on reading. */
export type UnmeasuredPing = Omit<StoredPing, 'outsideM'>;

export type PingMarks = Required<JudgedPing> & { clockUnverified: boolean };

// A position is stored to the centimetre, and its verdict was reached before
// that rounding. The numbers below are on disk for good; older rows also use 8.
const DEGREE = 1e7;
const MAX_ACCURACY_CM = 2e9;
const VERDICTS: readonly Verdict[] = ['inside', 'outside', 'unknown'];
const MARK = { mocked: 4, clockUnverified: 16 };

const hasMark = (marks: number, mark: number) =>
  Math.floor(marks / mark) % 2 === 1;

const storedVerdict = (marks: number) => VERDICTS[marks % MARK.mocked]!;

const packFix = (ping: UnmeasuredPing) => ({
  at: ping.at,
  latE7: Math.round(ping.lat * DEGREE),
  lngE7: Math.round(ping.lng * DEGREE),
  accuracyCm:
    Math.sign(ping.accuracyM) *
    Math.min(MAX_ACCURACY_CM, Math.round(Math.abs(ping.accuracyM) * 100)),
  marks:
    VERDICTS.indexOf(ping.verdict) +
    (ping.mocked ? MARK.mocked : 0) +
    (ping.clockUnverified ? MARK.clockUnverified : 0),
});
type PackedFix = ReturnType<typeof packFix>;

const positionIn = (row: PackedFix) => ({
  lat: row.latE7 / DEGREE,
  lng: row.lngE7 / DEGREE,
});

type PingedShift = Placed & { keepsFirstRules: Bit };

/** Under the first rules 0, 0 was a place, and an unknown ping had none. */
function readMarks(
  row: PackedFix,
  shift: PingedShift,
  rulesAt: RulesAt,
): PingMarks {
  const { at, marks } = row;
  const mocked = hasMark(marks, MARK.mocked);
  let verdict = storedVerdict(marks);
  let outsideM: number | null = 0;
  if (shift.keepsFirstRules && verdict === 'unknown') {
    outsideM = null;
  } else if (verdict !== 'inside') {
    const position = positionIn(row);
    outsideM = measureOutside(rulesAt(shift, at).aor, position);
    if (isNullIsland(position) && !mocked && !shift.keepsFirstRules) {
      verdict = 'unknown';
    }
  }
  return {
    at,
    verdict,
    mocked,
    accuracyM: row.accuracyCm / 100,
    outsideM,
    clockUnverified: hasMark(marks, MARK.clockUnverified),
  };
}

/** A new ping, measured as it will be when read back, so both fold alike. */
export const measuredPing = (
  ping: UnmeasuredPing,
  shift: PingedShift,
  rulesAt: RulesAt,
): StoredPing => Object.assign(ping, readMarks(packFix(ping), shift, rulesAt));

export const toPingRow = (shiftKey: number, ping: UnmeasuredPing): PingsTable =>
  Object.assign(packFix(ping), {
    shiftKey,
    batteryPct: ping.batteryPct,
    id: Buffer.from(ping.id.replaceAll('-', ''), 'hex'),
  });

const readRest = (row: PingsTable) => ({
  ...positionIn(row),
  id: row.id
    .toString('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  batteryPct: row.batteryPct,
});

export const fromPingRow = (
  row: PingsTable,
  shift: PingedShift,
  rulesAt: RulesAt,
): StoredPing => ({
  ...readMarks(row, shift, rulesAt),
  ...readRest(row),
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
  outsideM: ping.outsideM,
  mocked: ping.mocked,
  clockUnverified: ping.clockUnverified,
});

const loadPlaces = prepareForList('bigint', (db, keys: List<number>) =>
  db
    .selectFrom('shifts')
    .select(['key', 'agencyId', 'postId', 'keepsFirstRules'])
    .where('key', 'in', keys),
);

const loadMarkRows = prepareForList('integer', (db, keys: List<number>) =>
  db
    .selectFrom('pings')
    .select(['shiftKey', 'at', 'marks', 'latE7', 'lngE7', 'accuracyCm'])
    .where('shiftKey', 'in', keys)
    .orderBy('shiftKey')
    .orderBy('at'),
);

/** Just what the judge needs of these shifts' pings, in time order. */
export async function loadPingMarks(db: Db, shiftKeys: number[]) {
  const rowsOf = groupBy(
    await loadMarkRows(db, shiftKeys),
    row => row.shiftKey,
  );
  const shifts = await loadPlaces(db, [...rowsOf.keys()]);
  const rulesAt = await loadRules(db, shifts);
  return new Map(
    shifts.map(shift => [
      shift.key,
      rowsOf.get(shift.key)!.map(row => readMarks(row, shift, rulesAt)),
    ]),
  );
}

/** A shift's pings as the phone reported them, with no verdict. */
export async function loadFixes(db: Db, shiftKey: number) {
  const rows = await db
    .selectFrom('pings')
    .select(['at', 'marks', 'latE7', 'lngE7', 'accuracyCm'])
    .where('shiftKey', '=', shiftKey)
    .orderBy('at')
    .execute();
  return rows.map(row =>
    Object.assign(positionIn(row), {
      at: row.at,
      accuracyM: row.accuracyCm / 100,
      mocked: hasMark(row.marks, MARK.mocked),
    }),
  );
}

/** The whole ping that these marks are of. */
export const loadPing = async (
  db: Db,
  shiftKey: number,
  marks: PingMarks,
): Promise<StoredPing> => ({
  ...marks,
  ...readRest(
    await db
      .selectFrom('pings')
      .selectAll()
      .where('shiftKey', '=', shiftKey)
      .where('at', '=', marks.at)
      .executeTakeFirstOrThrow(),
  ),
});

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
