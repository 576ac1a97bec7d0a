import { verdictOf } from '@guard/core/geofence/verdict';
import { eventRefusal, REFUSALS } from '@guard/core/judge/admission';
import type {
  AttendanceEvent,
  EventUpload,
} from '@guard/core/schemas/attendanceEvent';
import { type FoldedShift, foldsOf } from '../../derived/current';
import { prepareForList, type List } from '../../platform/db/prepared';
import { type Db, toBit } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { ApiError, notFound, refusal } from '../../platform/http/errors';
import { toAttendanceEvent } from '../../records/events';
import { type JudgedShift, loadJudgedShifts } from '../../records/judgedShifts';
import { MAX_CHECKS, TOO_MANY_CHECKS } from '../../records/presenceChecks';
import { loadRules, type RulesAt } from '../../records/rulesInForce';
import type { EventColumns } from '../../records/schema/evidenceTables';

/** Mocked events for a shift, and attempts for a shift or in a day: each keeps a photo. */
export const MAX_KEPT = 50;

const notYours = () =>
  new ApiError(
    404,
    'not_found',
    'This shift is not assigned to you.',
    'shiftId',
  );

const tooManyMocked = () =>
  refusal('too_many', 'Turn off the mock location app, then try again.');

export interface SentEvent {
  caller: Caller;
  upload: EventUpload;
}

/** A refusal is returned, since throwing it would undo its attempt and others' events. */
export type Answer = AttendanceEvent | ApiError;

export interface Review {
  shift: JudgedShift;
  row: Omit<EventColumns, 'selfiePath'>;
  graceSec: number;
  queuedUntil: string | undefined;
  fault: ApiError | null;
}

const loadStored = prepareForList('text', (db, ids: List<string>) =>
  db
    .selectFrom('attendanceEvents as events')
    .innerJoin('shifts', 'shifts.key', 'events.shiftKey')
    .selectAll('events')
    .select('shifts.id as shiftId')
    .where('events.id', 'in', ids),
);

function review(
  { caller, upload }: SentEvent,
  { shift, folded: { facts } }: FoldedShift,
  rulesAt: RulesAt,
  now: number,
): Review {
  const at = Date.parse(upload.at);
  const mocked = upload.mocked ?? false;
  const rules = rulesAt(shift, at);
  const verdict = verdictOf(upload, rules.aor, rules.accuracyLimitM);
  const code = eventRefusal(facts, { ...upload, at, mocked, verdict }, now);

  let fault: ApiError | null = null;
  if (shift.memberId !== caller.memberId) {
    fault = notYours();
  } else if (code) {
    fault = refusal(code, REFUSALS[code]);
  } else if (mocked && facts.mockedEventsAt.length >= MAX_KEPT) {
    fault = tooManyMocked();
  } else if (
    upload.kind === 'presence' &&
    (facts.checks?.answeredAt.length ?? 0) >= MAX_CHECKS
  ) {
    fault = refusal('too_many_checks', TOO_MANY_CHECKS);
  }

  const row = {
    id: upload.id,
    agencyId: caller.agencyId,
    shiftKey: shift.key,
    memberId: caller.memberId,
    kind: upload.kind,
    at,
    lat: upload.lat,
    lng: upload.lng,
    accuracyM: upload.accuracyM,
    insideAor: toBit(verdict === 'inside'),
    mocked: toBit(mocked),
    biometricOk: toBit(upload.biometricOk),
    queuedOffline: toBit(upload.queuedOffline),
    clockUnverified: toBit(upload.clockUnverified ?? false),
    deviceId: upload.deviceId,
    receivedAt: now,
  };
  return {
    shift,
    row,
    graceSec: rules.breachGraceSec,
    queuedUntil: upload.queuedUntil,
    fault,
  };
}

/** Reads what these events depend on. Each can then be reviewed, or answered outright. */
export async function loadReviewer(db: Db, events: SentEvent[], now: number) {
  const agencyIds = new Set(events.map(({ caller }) => caller.agencyId));
  const named = await loadJudgedShifts(
    db,
    events.map(({ upload }) => upload.shiftId),
  );
  const shifts = named.filter(shift => agencyIds.has(shift.agencyId));
  const folds = await foldsOf(db, shifts);
  const rulesAt = await loadRules(db, shifts);
  // Asked last: outside a write, a request's twin may be committed in between.
  const stored = await loadStored(
    db,
    events.map(({ upload }) => upload.id),
  );

  return (sent: SentEvent): Review | { answer: Answer } => {
    const { caller, upload } = sent;
    const fold = folds.find(({ shift }) => shift.id === upload.shiftId);
    if (fold?.shift.agencyId !== caller.agencyId) {
      return { answer: notFound('shift', 'shiftId') };
    }
    const twin = stored.find(({ id }) => id === upload.id);
    if (!twin) {
      return review(sent, fold, rulesAt, now);
    }
    return {
      answer:
        twin.memberId === caller.memberId
          ? toAttendanceEvent(twin.shiftId, twin)
          : refusal('id_taken', 'That id belongs to another event.', 'id'),
    };
  };
}
