import { REFUSALS } from '@guard/core/judge/admission';
import { DAY } from '@guard/core/time/units';
import { eventsArrived } from '../../derived/changes';
import { prepareForList, type List } from '../../platform/db/prepared';
import { type Db, toBit, type Tx } from '../../platform/db/types';
import { type ApiError, refusal } from '../../platform/http/errors';
import { toAttendanceEvent } from '../../records/events';
import type { JudgedShift } from '../../records/judgedShifts';
import type { StagedPhoto } from '../../records/keptPhotos';
import type { EventColumns } from '../../records/schema/evidenceTables';
import { placeOnFormerShifts } from './formerShifts';
import {
  type Answer,
  loadReviewer,
  MAX_KEPT,
  type Review,
  type SentEvent,
} from './reviewEvents';

export interface StagedEvent extends SentEvent {
  selfie: StagedPhoto;
}

export interface Outcome {
  answer: Answer;
  /** It was stored just now, with this request's selfie. */
  isNew?: true;
}

const selfieReused = () =>
  refusal(
    'selfie_reused',
    'That selfie was used before. Take a new one.',
    'selfieBase64',
  );

/** A guard who was offline could not be told in time, so HR should see the attempt. */
export async function keepsAttempt(db: Db, { row }: Review) {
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

const loadSelfieUses = prepareForList('text', (db, paths: List<string>) =>
  db
    .selectFrom('attendanceEvents')
    .select(['selfiePath', 'agencyId'])
    .where('selfiePath', 'in', paths),
);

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
  await eventsArrived(tx, [attempt], row.receivedAt);
  return given;
}

/** Cuts the events, in their order, into runs in which no answer depends on another. */
function* unrelatedRuns(events: StagedEvent[]) {
  let run: StagedEvent[] = [];
  const seen = new Set<string>();
  for (const event of events) {
    const { id, shiftId, deviceId } = event.upload;
    const ties = [
      id,
      shiftId,
      deviceId,
      event.caller.memberId,
      event.selfie.path,
    ];
    if (ties.some(tie => seen.has(tie))) {
      yield run;
      run = [];
      seen.clear();
    }
    run.push(event);
    ties.forEach(tie => seen.add(tie));
  }
  yield run;
}

async function storeUnrelated(tx: Tx, events: StagedEvent[], now: number) {
  const review = await loadReviewer(tx, events, now);
  const uses = await loadSelfieUses(
    tx,
    events.map(({ selfie }) => selfie.path),
  );
  const taken: (EventColumns & { graceSec: number })[] = [];

  async function decide(event: StagedEvent): Promise<Outcome> {
    const reviewed = review(event);
    if ('answer' in reviewed) {
      return reviewed;
    }
    await event.selfie.ensureOnDisk();
    const { shift, graceSec } = reviewed;
    const row = { selfiePath: event.selfie.path, ...reviewed.row };
    const isReused = uses.some(
      use => use.selfiePath === row.selfiePath && use.agencyId === row.agencyId,
    );
    const fault = reviewed.fault ?? (isReused ? selfieReused() : null);
    if (fault) {
      const isKept = await keepsAttempt(tx, reviewed);
      return {
        answer: isKept ? await keepAttempt(tx, shift, row, fault) : fault,
      };
    }
    taken.push({ graceSec, ...row });
    await expectBacklog(tx, reviewed);
    return { answer: toAttendanceEvent(shift.id, row), isNew: true };
  }

  const outcomes: Outcome[] = [];
  for (const event of events) {
    outcomes.push(await decide(event));
  }
  if (taken.length > 0) {
    await tx.insertInto('attendanceEvents').values(taken).execute();
    await eventsArrived(tx, taken, now);
  }
  return outcomes;
}

/** Stores and judges many requests' events together, with the answers that they would get in turn. */
export async function storeEvents(tx: Tx, events: StagedEvent[], now: number) {
  const outcomes: Outcome[] = [];
  for (const run of unrelatedRuns(events)) {
    outcomes.push(...(await storeUnrelated(tx, run, now)));
  }
  return outcomes;
}
