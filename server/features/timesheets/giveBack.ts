import { withGrant } from '@guard/core/pay/paidTime';
import { giveBackSchema } from '@guard/core/schemas/override';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { notFound, refusal } from '../../platform/http/errors';
import { wholePage } from '../../platform/http/paging';
import { contentOf } from '../../records/lines';
import { assertOpen } from '../../records/periods';
import { asSeen, changedRefusal, decideOn, type OpenLine } from './decisions';
import { setOverride } from './overrides';

async function findShiftsOfFlags(tx: Tx, agencyId: string, flagIds: string[]) {
  const flags = await tx
    .selectFrom('flags')
    .innerJoin('shifts', 'shifts.key', 'flags.shiftKey')
    .select(['flags.id', 'shifts.id as shiftId', 'shifts.status'])
    .where('flags.id', 'in', flagIds)
    // As an expression, or SQLite would look through all the agency's flags.
    .where(sql`${sql.ref('flags.agencyId')} || ''`, '=', agencyId)
    .execute();
  if (flags.length < new Set(flagIds).size) {
    throw notFound('flag', 'flagIds');
  }
  if (flags.some(flag => flag.status !== 'completed')) {
    throw refusal(
      'nothing_to_give_back',
      'Minutes can be given back once the shift is completed.',
      'flagIds',
    );
  }
  return flags;
}

/** The time that these flags deducted from the line. */
function lostTo({ record, fullName }: OpenLine, flagIds: string[]) {
  const { time, override } = contentOf(record);
  if (override && !('spans' in override)) {
    throw refusal(
      'already_overridden',
      `A line of ${fullName} already has an override. Change or clear that one instead.`,
      'flagIds',
    );
  }
  const spans = flagIds.map(flagId =>
    time.lost.find(span => span.flagId === flagId),
  );
  if (!spans.every(span => span !== undefined)) {
    throw refusal(
      'nothing_to_give_back',
      `A flag of ${fullName} deducts no time, so there is nothing to give back.`,
      'flagIds',
    );
  }
  return spans;
}

export async function giveBack(
  tx: Tx,
  caller: Caller,
  body: z.output<typeof giveBackSchema>,
  now: number,
) {
  const flags = await findShiftsOfFlags(tx, caller.agencyId, body.flagIds);
  const decide = await decideOn(
    tx,
    caller,
    now,
    'shiftId',
    flags.map(flag => flag.shiftId),
  );
  decide.lines.forEach(line => assertOpen(line.period));
  const { unchanged, changedIds } = await asSeen(tx, decide.lines, body.lines);
  if (unchanged.length === 0) {
    throw changedRefusal(decide.lines[0]!);
  }
  for (const line of unchanged) {
    const own = flags.filter(flag => flag.shiftId === line.record.shiftId);
    const spans = lostTo(
      line,
      own.map(flag => flag.id),
    );
    const { time, override } = contentOf(line.record);
    await setOverride(
      tx,
      decide,
      line,
      {
        ...withGrant(time, override, 'flags', spans),
        reason: body.overrideReason,
      },
      body,
    );
  }
  return {
    ...wholePage(await decide.conclude(unchanged, body.markReviewed)),
    changedIds,
  };
}
