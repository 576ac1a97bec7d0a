import { verdictOf } from '@guard/core/geofence/verdict';
import { eventRefusal, REFUSALS } from '@guard/core/judge/admission';
import type {
  AttendanceEvent,
  EventUpload,
} from '@guard/core/schemas/attendanceEvent';
import { DAY } from '@guard/core/time/units';
import { eventArrived } from '../../derived/changes';
import { type Db, toBit, type Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { ApiError, found, refusal } from '../../platform/http/errors';
import { isJpeg } from '../../platform/storage/jpeg';
import { toAttendanceEvent } from '../../records/events';
import { type JudgedShift, loadJudgedShifts } from '../../records/judgedShifts';
import { writeWithPhoto } from '../../records/keptPhotos';
import { MAX_CHECKS, TOO_MANY_CHECKS } from '../../records/presenceChecks';
import { loadRules } from '../../records/rulesInForce';
import type { EventColumns } from '../../records/schema/evidenceTables';
import { loadFacts } from '../../records/shiftEvidence';
import type { Api } from '../api';
import { placeOnFormerShifts } from './formerShifts';

/** Mocked events for a shift, and attempts for a shift or in a day: each keeps a photo. */
const MAX_KEPT = 50;

const notYours = () =>
  new ApiError(
    404,
    'not_found',
    'This shift is not assigned to you.',
    'shiftId',
  );

const tooManyMocked = () =>
  refusal('too_many', 'Turn off the mock location app, then try again.');

const selfieReused = () =>
  refusal(
    'selfie_reused',
    'That selfie was used before. Take a new one.',
    'selfieBase64',
  );

interface Review {
  shift: JudgedShift;
  row: Omit<EventColumns, 'selfiePath'>;
  graceSec: number;
  queuedUntil: string | undefined;
  fault: ApiError | null;
}

async function findRepeat(db: Db, caller: Caller, id: string) {
  const event = await db
    .selectFrom('attendanceEvents as events')
    .innerJoin('shifts', 'shifts.key', 'events.shiftKey')
    .selectAll('events')
    .select('shifts.id as shiftId')
    .where('events.id', '=', id)
    .executeTakeFirst();
  if (event && event.memberId !== caller.memberId) {
    throw refusal('id_taken', 'That id belongs to another event.', 'id');
  }
  return event && toAttendanceEvent(event.shiftId, event);
}

async function review(
  db: Db,
  caller: Caller,
  upload: EventUpload,
  now: number,
): Promise<Review> {
  const shifts = await loadJudgedShifts(db, [upload.shiftId]);
  const own = shifts.filter(shift => shift.agencyId === caller.agencyId);
  const [loaded] = await loadFacts(db, own);
  const { shift, facts } = found(loaded, 'shift', 'shiftId');

  const at = Date.parse(upload.at);
  const mocked = upload.mocked ?? false;
  const rules = (await loadRules(db, own))(shift, at);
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

/** A guard who was offline could not be told in time, so HR should see the attempt. */
async function keepsAttempt(db: Db, { row }: Review) {
  if (!row.queuedOffline) {
    return false;
  }
  const kept = await db
    .selectFrom('attempts')
    .select('id')
    .where(eb =>
      eb('id', '=', row.id).or(
        eb('memberId', '=', row.memberId).and(
          eb('shiftKey', '=', row.shiftKey).or(
            'receivedAt',
            '>',
            row.receivedAt - DAY,
          ),
        ),
      ),
    )
    .execute();
  return kept.length < MAX_KEPT && !kept.some(({ id }) => id === row.id);
}

const isSelfieUsed = async (db: Db, agencyId: string, selfiePath: string) =>
  (await db
    .selectFrom('attendanceEvents')
    .select('id')
    .where('selfiePath', '=', selfiePath)
    .where('agencyId', '=', agencyId)
    .executeTakeFirst()) !== undefined;

/** Only the clock-in that counts may announce a backlog, so a shift waits once. */
async function expectBacklog(tx: Tx, { row, queuedUntil }: Review) {
  if (queuedUntil && row.kind === 'clock_in' && !row.mocked) {
    await tx
      .updateTable('shifts')
      .set({
        queuedUntil: Date.parse(queuedUntil),
        backlogBeganAt: row.receivedAt,
      })
      .where('key', '=', row.shiftKey)
      .execute();
  }
}

/** Keeps a refused event on the shift that it fits, and returns the refusal to give. */
async function keepAttempt(
  tx: Tx,
  shift: JudgedShift,
  row: EventColumns,
  fault: ApiError,
) {
  const fix = { ...row, mocked: row.mocked === 1 };
  const mayHaveChanged =
    shift.memberId === row.memberId && fault.code in REFUSALS;
  const placed = mayHaveChanged
    ? await placeOnFormerShifts(tx, shift, [fix], row.receivedAt)
    : null;
  const former = placed?.keptOn(fix);
  const given = former
    ? refusal('shift_changed', REFUSALS.shift_changed)
    : fault;
  const attempt = {
    ...row,
    ...(former && { shiftKey: former.key, insideAor: toBit(former.isInside) }),
    code: given.code,
    reason: given.message,
  };
  await tx.insertInto('attempts').values(attempt).execute();
  await eventArrived(tx, attempt);
  return given;
}

/** Returns a refusal rather than throwing it, which would undo the attempt. */
async function record(
  tx: Tx,
  reviewed: Review,
  selfiePath: string,
): Promise<AttendanceEvent | ApiError> {
  const { shift, graceSec } = reviewed;
  const row = { ...reviewed.row, selfiePath };

  const fault =
    reviewed.fault ??
    ((await isSelfieUsed(tx, row.agencyId, selfiePath))
      ? selfieReused()
      : null);

  if (!fault) {
    await tx
      .insertInto('attendanceEvents')
      .values({ ...row, graceSec })
      .execute();
    await expectBacklog(tx, reviewed);
    await eventArrived(tx, row);
    return toAttendanceEvent(shift.id, row);
  }
  return (await keepsAttempt(tx, reviewed))
    ? keepAttempt(tx, shift, row, fault)
    : fault;
}

export async function receiveEvent(
  { database, clock, photos }: Api,
  caller: Caller,
  upload: EventUpload,
) {
  // Reviewed before the write as well, so that a refused event costs no sync.
  const preview = await review(database.read, caller, upload, clock.now());
  // Asked second: a twin of this request may have been committed in between.
  const repeat = await findRepeat(database.read, caller, upload.id);
  if (repeat) {
    // The phone will now forget the event, so the twin's commit must be on disk.
    await database.flush();
    return repeat;
  }
  const selfie = Buffer.from(upload.selfieBase64, 'base64');
  if (!isJpeg(selfie)) {
    throw refusal(
      'invalid',
      'The selfie is not a whole JPEG picture.',
      'selfieBase64',
    );
  }
  if (preview.fault && !(await keepsAttempt(database.read, preview))) {
    throw preview.fault;
  }

  const outcome = await writeWithPhoto(
    { database, photos },
    selfie,
    async (tx, selfiePath) =>
      (await findRepeat(tx, caller, upload.id)) ??
      record(tx, await review(tx, caller, upload, clock.now()), selfiePath),
    caller.agencyId,
  );
  if (outcome instanceof ApiError) {
    throw outcome;
  }
  return outcome;
}
