import { timesheetCalls } from '@guard/core/api/timesheets';
import { OVERRIDE_MAX_MIN } from '@guard/core/schemas/override';
import { clipSpans, mergeSpans, type Span } from '@guard/core/time/spans';
import { DAY, MINUTE } from '@guard/core/time/units';
import { sql } from 'kysely';
import { rereadLines } from '../../derived/current';
import type { Tx } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { found, notFound, refusal } from '../../platform/http/errors';
import { wholePage } from '../../platform/http/paging';
import { evidenceJson, overrideOf, type LineRecord } from '../../records/lines';
import { presentLine } from '../../records/pricedLines';
import type { Api } from '../api';
import type { OpenLine } from './access';
import { decideOn } from './decisions';

const badTimes = (message: string, field: string) =>
  refusal('override_times', message, field);

/** Time beyond the schedule may be paid, but never time that another shift can pay. */
async function assertTimesFit(tx: Tx, line: OpenLine, times: Span) {
  const { startAt, endAt } = evidenceJson.read(line.evidence).time;
  const schedule = { from: startAt, to: endAt };
  if (times.to - times.from < MINUTE) {
    throw badTimes('The end must come after the start.', 'to');
  }
  if (times.to - times.from > OVERRIDE_MAX_MIN * MINUTE) {
    throw badTimes('An override can cover 24 hours at most.', 'to');
  }
  if (clipSpans([times], schedule).length === 0) {
    throw badTimes(
      'These times must cover some of the scheduled shift.',
      'from',
    );
  }
  const others = await tx
    .selectFrom('shifts')
    .leftJoin('timesheetLines', 'timesheetLines.shiftId', 'shifts.id')
    .select(['shifts.startAt as from', 'shifts.endAt as to', 'override'])
    .where('shifts.memberId', '=', line.memberId)
    .where('shifts.startAt', '>', times.from - 2 * DAY)
    .where('shifts.startAt', '<', times.to + DAY)
    .where('shifts.id', '!=', line.shiftId)
    .where('status', '!=', 'cancelled')
    .execute();
  const taken = others.flatMap(other => {
    const override = overrideOf(other);
    return override?.kind === 'times' ? [other, override] : [other];
  });
  const [clash] = clipSpans<Span>(taken, times);
  if (clash) {
    throw badTimes(
      "These times run into another of this guard's shifts.",
      clash.from < startAt ? 'from' : 'to',
    );
  }
}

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

/** The time already given back on this line, together with that of these flags. */
function withFlagsGivenBack(line: OpenLine, flagIds: string[]) {
  const earlier = overrideOf(line);
  if (earlier && earlier.kind !== 'flags') {
    throw refusal(
      'already_overridden',
      `A line of ${line.fullName} already has an override. Change or clear that one instead.`,
      'flagIds',
    );
  }
  const { lost } = evidenceJson.read(line.evidence).time;
  const spans = flagIds.map(flagId =>
    lost.find(span => span.flagId === flagId),
  );
  if (!spans.every(span => span !== undefined)) {
    throw refusal(
      'nothing_to_give_back',
      `A flag of ${line.fullName} deducts no time, so there is nothing to give back.`,
      'flagIds',
    );
  }
  return mergeSpans([...(earlier?.spans ?? []), ...spans]);
}

export function registerOverrideRoutes({ route, database, clock }: Api) {
  const present = async (lines: LineRecord[]) =>
    (await rereadLines(database, lines)).map(presentLine);

  async function changeLine(
    caller: Caller,
    lineId: string,
    change: (
      decide: Awaited<ReturnType<typeof decideOn>>,
      line: OpenLine,
      tx: Tx,
    ) => Promise<void>,
  ) {
    const lines = await database.write(async tx => {
      const decide = await decideOn(tx, caller, clock.now(), 'id', [lineId]);
      await change(decide, decide.lines[0]!, tx);
      return decide.lines;
    });
    return found((await present(lines))[0], 'timesheet line');
  }

  route(timesheetCalls.override, ({ caller, params, body }) =>
    changeLine(caller, params.lineId, (decide, line) =>
      decide.override(
        line,
        body.overrideMin === null
          ? null
          : {
              kind: 'minutes',
              minutes: body.overrideMin,
              reason: body.overrideReason ?? '',
            },
        body,
      ),
    ),
  );

  route(timesheetCalls.overrideTimes, ({ caller, params, body }) =>
    changeLine(caller, params.lineId, async (decide, line, tx) => {
      const times = { from: Date.parse(body.from), to: Date.parse(body.to) };
      await assertTimesFit(tx, line, times);
      await decide.override(
        line,
        { kind: 'times', ...times, reason: body.overrideReason },
        body,
      );
    }),
  );

  route(timesheetCalls.giveBack, async ({ caller, body }) => {
    const lines = await database.write(async tx => {
      const flags = await findShiftsOfFlags(tx, caller.agencyId, body.flagIds);
      const shiftIds = flags.map(flag => flag.shiftId);
      const decide = await decideOn(
        tx,
        caller,
        clock.now(),
        'shiftId',
        shiftIds,
      );
      for (const line of decide.lines) {
        const own = flags.filter(flag => flag.shiftId === line.shiftId);
        const spans = withFlagsGivenBack(
          line,
          own.map(flag => flag.id),
        );
        await decide.override(
          line,
          { kind: 'flags', spans, reason: body.overrideReason },
          body,
        );
      }
      return decide.lines;
    });
    return wholePage(await present(lines));
  });

  route(timesheetCalls.setReviewed, async ({ caller, body }) => {
    const seen = new Map(body.lines.map(line => [line.id, line.revision]));
    const lines = await database.write(async tx => {
      const decide = await decideOn(tx, caller, clock.now(), 'id', [
        ...seen.keys(),
      ]);
      for (const line of decide.lines) {
        if ((seen.get(line.id) ?? line.revision) === line.revision) {
          await decide.setReviewed(line, body.reviewed);
        }
      }
      return decide.lines;
    });
    return wholePage(await present(lines));
  });
}
