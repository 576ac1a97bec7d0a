import { isDeepStrictEqual } from 'node:util';
import type { JudgedTime } from '@guard/core/pay/judgedTime';
import { overlapOf } from '@guard/core/pay/otherShifts';
import { grantedSpans } from '@guard/core/pay/paidTime';
import { OVERRIDE_MAX_MIN } from '@guard/core/schemas/override';
import { clipSpans, type Span, subtractSpans } from '@guard/core/time/spans';
import { MINUTE } from '@guard/core/time/units';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { refusal } from '../../platform/http/errors';
import { contentOf, type StoredOverride } from '../../records/lines';
import { loadTakenTime } from '../../records/nearbyShifts';
import { assertOpen } from '../../records/periods';
import {
  asSeen,
  changedRefusal,
  decideOn,
  type Deciding,
  type OpenLine,
} from './decisions';

const badTimes = (message: string, field: string) =>
  refusal('override_times', message, field);

function assertTimesFit({ startAt, endAt }: JudgedTime, times: Span) {
  if (times.to - times.from < MINUTE) {
    throw badTimes('The end must come after the start.', 'to');
  }
  if (times.to - times.from > OVERRIDE_MAX_MIN * MINUTE) {
    throw badTimes('An override can cover 24 hours at most.', 'to');
  }
  if (clipSpans([times], { from: startAt, to: endAt }).length === 0) {
    throw badTimes(
      'These times must cover some of the scheduled shift.',
      'from',
    );
  }
}

/** Time beyond the schedule may be paid, but never time that another shift holds or pays. */
async function assertPaidOnce(
  tx: Tx,
  { record }: OpenLine,
  wanted: StoredOverride,
) {
  const { time, override } = contentOf(record);
  const kept = 'spans' in wanted ? grantedSpans(time, override) : [];
  const [clash] = overlapOf(
    subtractSpans(grantedSpans(time, wanted), kept),
    await loadTakenTime(tx, record.shiftId, record),
  );
  if (!clash) {
    return;
  }
  throw wanted.kind === 'times'
    ? badTimes(
        "These times run into another of this guard's shifts.",
        clash.from < time.startAt ? 'from' : 'to',
      )
    : badTimes(
        "That would pay time that belongs to another of this guard's shifts.",
        wanted.kind === 'minutes' ? 'overrideMin' : 'flagIds',
      );
}

interface OverrideRequest {
  overrideReason?: string | null;
  markReviewed?: boolean;
  revision?: number;
}

export async function setOverride(
  tx: Tx,
  decide: Deciding,
  line: OpenLine,
  wanted: StoredOverride | null,
  body: OverrideRequest,
) {
  const { time, override, decisions } = contentOf(line.record);
  // A request sent again, because its reply was lost, adds no second step.
  if (isDeepStrictEqual(wanted, override)) {
    return;
  }
  if ((body.revision ?? line.record.revision) !== line.record.revision) {
    throw changedRefusal(line);
  }
  if (wanted?.kind === 'times') {
    assertTimesFit(time, wanted);
  }
  if (wanted) {
    await assertPaidOnce(tx, line, wanted);
  }
  // Clearing takes back the claims that it paid, which are then undecided again.
  await decide.change(
    line,
    {
      override: wanted,
      decisions: decisions.filter(decision => wanted || !decision.accepted),
    },
    body.overrideReason || null,
  );
}

export async function overrideLine(
  tx: Tx,
  {
    caller,
    params,
    body,
    now,
  }: {
    caller: Caller;
    params: { lineId: string };
    body: OverrideRequest;
    now: number;
  },
  wanted: StoredOverride | null,
) {
  const decide = await decideOn(tx, caller, now, 'id', [params.lineId]);
  const line = decide.lines[0]!;
  assertOpen(line.period);
  const { unchanged } = await asSeen(
    tx,
    [line],
    [{ id: params.lineId, revision: body.revision }],
  );
  await setOverride(tx, decide, line, wanted, body);
  return (
    await decide.conclude(wanted ? unchanged : [], body.markReviewed)
  )[0]!;
}
