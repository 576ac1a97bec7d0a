import type { Call } from '@guard/core/api/call';
import { claimCalls } from '@guard/core/api/claims';
import { dutyCalls } from '@guard/core/api/duty';
import { memberCalls } from '@guard/core/api/members';
import { periodCalls } from '@guard/core/api/periods';
import { shiftCalls } from '@guard/core/api/shifts';
import { timesheetCalls } from '@guard/core/api/timesheets';
import { CLAIM_KINDS } from '@guard/core/schemas/claim';
import type { PayPeriod } from '@guard/core/schemas/period';
import { HOUR, toIso } from '@guard/core/time/units';
import { contentOf, type LineRecord } from '../../records/lines';
import type { TestAgency, TestMember } from '../testAgency';
import type { LooseInput } from '../testClient';
import type { Dice } from './dice';

const reason = 'Sample reason';

export interface Request {
  by: TestMember;
  call: Call;
  input: LooseInput;
}

/** What staff have on their screens when they act. */
export interface View {
  now: number;
  shifts: {
    id: string;
    memberId: string;
    startAt: number;
    endAt: number;
    status: string;
  }[];
  lines: LineRecord[];
}

/** The things that commanders, HR and guards might ask for. Many will be refused. */
export function requestsOf(
  agency: TestAgency,
  guards: TestMember[],
  posts: { id: string }[],
  period: PayPeriod,
  { pick, below }: Dice,
) {
  const { commander, hr, admin } = agency;
  const about = (
    by: TestMember[],
    call: Call,
    record: { id: string } | undefined,
    body: () => unknown,
  ) =>
    record && {
      by: pick(by),
      call,
      input: { params: { id: record.id, lineId: record.id }, body: body() },
    };

  return ({ now, shifts, lines }: View): Request | undefined => {
    const near = shifts.filter(
      each => each.endAt > now - 6 * HOUR && each.startAt < now + 6 * HOUR,
    );
    const paid = shifts.filter(({ id }) =>
      lines.some(line => line.shiftId === id && line.override),
    );
    const shift = pick([...near, ...paid, ...paid]);
    const claimed = pick(shifts.filter(each => each.startAt < now));
    const line = pick(lines);
    const undecided = lines.filter(each => each.claimedMin);
    const hours = (from: number, least: number, most: number) =>
      toIso(from + (least + below(most - least + 1)) * HOUR);
    const command = (call: Call, body: () => unknown, record = shift) =>
      about([commander, admin], call, record, body);
    const pay = (call: Call, record: { id: string }, body: () => unknown) =>
      about([hr, admin], call, record, body);
    const seen = (...some: LineRecord[]) =>
      some.map(({ id, revision }) => ({ id, revision }));

    return pick([
      () =>
        command(shiftCalls.create, () => ({
          memberId: pick(guards).id,
          postId: pick(posts).id,
          startAt: hours(now, -1, 2),
          endAt: hours(now, 3, 8),
        })),
      () =>
        command(shiftCalls.update, () => ({
          endAt: hours(shift.endAt, -3, 4),
        })),
      () =>
        command(shiftCalls.update, () =>
          pick([
            { postId: pick(posts).id },
            { memberId: pick(guards).id },
            {
              startAt: hours(shift.startAt, -2, 3),
              endAt: hours(shift.endAt, -2, 3),
            },
          ]),
        ),
      () => command(shiftCalls.cancel, () => ({ reason })),
      () =>
        command(shiftCalls.relieve, () => ({
          memberId: pick(guards).id,
          reason,
          startAt: hours(now, 0, 1),
        })),
      () =>
        command(
          dutyCalls.end,
          () => ({
            note: reason,
            moveTo: pick([
              undefined,
              { postId: pick(posts).id, endAt: hours(now, 1, 4) },
            ]),
          }),
          pick(near.filter(each => each.status === 'active')),
        ),
      () =>
        about(
          [commander, ...guards.filter(({ id }) => id === claimed?.memberId)],
          claimCalls.create,
          claimed,
          () => ({
            kind: pick(CLAIM_KINDS),
            from: hours(claimed.startAt, 0, 1),
            to: hours(claimed.endAt, -1, 3),
            reason,
          }),
        ),
      () =>
        pay(claimCalls.decide, undecided[0], () => ({
          lines: seen(...undecided),
          accept: pick([true, true, true, false]),
          reason,
        })),
      () =>
        pay(timesheetCalls.override, line, () => ({
          overrideMin: pick([null, 60, 240, 480, 720]),
          overrideReason: reason,
          revision: line.revision,
        })),
      () =>
        pay(timesheetCalls.overrideTimes, line, () => ({
          from: hours(line.startAt, -2, 0),
          to: hours(line.startAt, 2, 10),
          overrideReason: reason,
          revision: line.revision,
        })),
      () =>
        pick([
          () =>
            pay(claimCalls.decide, line, () => ({
              lines: seen(line),
              accept: null,
              reason,
            })),
          () => {
            const docked = pick(
              lines.filter(each => contentOf(each).time.lost.length > 0),
            );
            return pay(timesheetCalls.giveBack, docked, () => ({
              flagIds: [contentOf(docked).time.lost[0].flagId],
              lines: seen(docked),
              overrideReason: reason,
            }));
          },
          () =>
            pay(timesheetCalls.adjust, line, () => ({
              periodId: period.nextId,
              memberId: line.memberId,
              lineId: line.id,
              amount: '50',
              reason,
            })),
          () =>
            pay(memberCalls.update, pick(guards), () => ({
              hourlyRate: 80 + below(20),
              effectiveFrom: period.endDate,
            })),
        ])(),
      () =>
        now > Date.parse(period.endDate) + 16 * HOUR
          ? pay(
              pick([periodCalls.lock, periodCalls.lock, periodCalls.settle]),
              period,
              () => ({ periodId: period.nextId, reason }),
            )
          : undefined,
    ])();
  };
}
