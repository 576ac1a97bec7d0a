import { verdictOf } from '@guard/core/geofence/verdict';
import { pingRefusal, REFUSALS } from '@guard/core/judge/admission';
import type { PingUpload, RejectedPing } from '@guard/core/schemas/ping';
import { pingsArrived } from '../../derived/changes';
import { type FoldedShift, foldsOf } from '../../derived/current';
import { groupBy } from '../../platform/db/groupBy';
import { selectIn } from '../../platform/db/selectIn';
import type { Tx } from '../../platform/db/types';
import { type JudgedShift, loadJudgedShifts } from '../../records/judgedShifts';
import {
  insertPings,
  measuredPing,
  type StoredPing,
  toPingRow,
} from '../../records/pings';
import {
  type KnownAors,
  loadRules,
  type RulesAt,
} from '../../records/rulesInForce';
import { placeOnFormerShifts } from './formerShifts';

/** Three times what the longest shift yields at the shortest interval. */
export const MAX_PINGS_PER_SHIFT = 20_000;

const MESSAGES = {
  ...REFUSALS,
  not_found: 'This shift is not assigned to you.',
  too_many: `A shift holds at most ${MAX_PINGS_PER_SHIFT} pings.`,
};

/** One request's well-formed pings. */
export interface Upload {
  agencyId: string;
  memberId: string;
  pings: PingUpload[];
}

/** A shift, and the pings it has been offered, by time. */
interface Intake extends FoldedShift {
  offered: Map<number, StoredPing>;
}

interface Refused {
  id: string;
  at: number;
  code: keyof typeof MESSAGES;
  shiftKey?: number;
}

function judged(
  ping: PingUpload,
  at: number,
  shift: FoldedShift['shift'],
  rulesAt: RulesAt,
) {
  const { aor, accuracyLimitM } = rulesAt(shift, at);
  const { id, lat, lng, accuracyM, mocked = false, batteryPct } = ping;
  const reported = {
    id,
    at,
    lat,
    lng,
    accuracyM,
    batteryPct: typeof batteryPct === 'number' ? Math.round(batteryPct) : null,
    verdict: verdictOf(ping, aor, accuracyLimitM),
    mocked,
    clockUnverified: ping.clockUnverified ?? false,
  };
  return measuredPing(reported, shift, rulesAt);
}

/** A ping can name any shift, but the job has locked only its senders' agencies. */
async function loadShiftsOf(tx: Tx, uploads: Upload[]) {
  const locked = new Set(uploads.map(upload => upload.agencyId));
  const named = await loadJudgedShifts(tx, [
    ...new Set(uploads.flatMap(({ pings }) => pings.map(ping => ping.shiftId))),
  ]);
  return named.filter(shift => locked.has(shift.agencyId));
}

/** The uploads, with pings for a shift's former times or post addressed to where they are kept. */
async function readdress(
  tx: Tx,
  sent: Upload[],
  shifts: JudgedShift[],
  now: number,
) {
  let uploads = sent;
  for (const shift of shifts.filter(each => each.formerTerms !== null)) {
    const isOwn = (upload: Upload) => upload.memberId === shift.memberId;
    const fixes = new Map(
      uploads
        .filter(isOwn)
        .flatMap(({ pings }) => pings)
        .filter(ping => ping.shiftId === shift.id)
        .map(ping => [ping, { ...ping, at: Date.parse(ping.at) }]),
    );
    const placed = await placeOnFormerShifts(
      tx,
      shift,
      [...fixes.values()],
      now,
    );
    const copiesOf = (ping: PingUpload) => {
      const fix = fixes.get(ping);
      const former = fix && placed?.keptOn(fix);
      return former
        ? [
            { ...ping, shiftId: former.id },
            ...(placed?.fitsNow(fix) ? [ping] : []),
          ]
        : ping;
    };
    if (placed) {
      uploads = uploads.map(upload => ({
        ...upload,
        pings: upload.pings.flatMap(copiesOf),
      }));
    }
  }
  return uploads;
}

/** Sorts the pings among their shifts, and returns each upload's refusals. */
async function sortOut(tx: Tx, sent: Upload[], now: number, aors: KnownAors) {
  const named = await loadShiftsOf(tx, sent);
  const uploads = await readdress(tx, sent, named, now);
  const shifts = uploads === sent ? named : await loadShiftsOf(tx, uploads);
  const rulesAt = await loadRules(tx, shifts, aors);
  const intakes = new Map<string, Intake>();
  for (const { shift, folded } of await foldsOf(tx, shifts)) {
    intakes.set(shift.id, { shift, folded, offered: new Map() });
  }

  function offer(memberId: string, ping: PingUpload): Refused | null {
    const at = Date.parse(ping.at);
    const intake = intakes.get(ping.shiftId);
    if (intake?.shift.memberId !== memberId) {
      return { id: ping.id, at, code: 'not_found' };
    }
    const { shift, folded, offered } = intake;
    const isFull = folded.storedPings + offered.size >= MAX_PINGS_PER_SHIFT;
    const code = isFull ? 'too_many' : pingRefusal(folded.facts, at, now);
    if (code) {
      return { id: ping.id, at, code, shiftKey: shift.key };
    }
    if (!offered.has(at)) {
      offered.set(at, judged(ping, at, shift, rulesAt));
    }
    return null;
  }

  const refusals = uploads.map(({ memberId, pings }) =>
    pings.map(ping => offer(memberId, ping)).filter(each => each !== null),
  );
  return { intakes: [...intakes.values()], refusals };
}

/** A ping that is already stored is a repeat, though it would be refused today. */
async function findRepeats(tx: Tx, refusals: Refused[]) {
  const repeats = new Set<Refused>();
  for (const [shiftKey, group] of groupBy(refusals, each => each.shiftKey)) {
    if (shiftKey !== undefined) {
      const stored = await selectIn(
        group.map(each => each.at),
        ats =>
          tx
            .selectFrom('pings')
            .select('at')
            .where('shiftKey', '=', shiftKey)
            .where('at', 'in', ats),
      );
      const times = new Set(stored.map(row => row.at));
      group
        .filter(each => times.has(each.at))
        .forEach(each => repeats.add(each));
    }
  }
  return repeats;
}

/** Stores and judges many requests' pings together; returns what each had rejected. */
export async function storePings(
  tx: Tx,
  uploads: Upload[],
  now: number,
  aors: KnownAors,
) {
  const { intakes, refusals } = await sortOut(tx, uploads, now, aors);
  const inserted = await insertPings(
    tx,
    intakes.flatMap(({ shift, offered }) =>
      Array.from(offered.values(), ping => toPingRow(shift.key, ping)),
    ),
  );
  const arrivals = intakes.flatMap(({ shift, folded, offered }) => {
    const pings = inserted.get(shift.key)?.map(({ at }) => offered.get(at)!);
    return pings ? { shift, folded, pings } : [];
  });
  await pingsArrived(tx, arrivals, now);
  const repeats = await findRepeats(tx, refusals.flat());
  return refusals.map(refused =>
    refused
      .filter(each => !repeats.has(each))
      .map(({ id, code }): RejectedPing => ({
        id,
        code,
        message: MESSAGES[code],
      })),
  );
}
