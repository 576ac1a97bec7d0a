import { flagCalls } from '@guard/core/api/flags';
import { minutesIn } from '@guard/core/judge/minutes';
import { figuresOf, verifiedSpans } from '@guard/core/pay/account';
import { spansOf } from '@guard/core/pay/claims';
import { grantedSpans, paidSpans } from '@guard/core/pay/paidTime';
import {
  intersectSpans,
  type Span,
  subtractSpans,
} from '@guard/core/time/spans';
import { expect } from 'vitest';
import { loadCurrentLines } from '../../records/currentLines';
import {
  contentOf,
  type LineContent,
  type LineRecord,
} from '../../records/lines';
import type { TestServer } from '../testServer';
import { type SimulatedGuard, STEP } from './guard';

type Line = LineRecord & { content: LineContent; paid: Span[] };

export async function loadLines(
  { database }: TestServer,
  agencyId: string,
): Promise<Line[]> {
  const records = await loadCurrentLines(database.read, lines =>
    lines
      .where('agencyId', '=', agencyId)
      .orderBy('startAt')
      .orderBy(eb =>
        eb
          .selectFrom('shifts')
          .select('key')
          .whereRef('shifts.id', '=', 'shiftId'),
      ),
  );
  return records
    .filter(record => record.standing)
    .map(record => {
      const content = contentOf(record);
      return {
        ...record,
        content,
        paid: paidSpans(content.time, content.override),
      };
    });
}

export function expectNothingPaidTwice(lines: Line[]) {
  for (const line of lines) {
    const others = lines.filter(
      other => other !== line && other.memberId === line.memberId,
    );
    expect(
      intersectSpans(
        line.paid,
        others.flatMap(other => other.paid),
      ),
      'paid twice',
    ).toEqual([]);
  }
}

export function expectRecordedTimeShown(
  lines: Line[],
  { member, duties }: SimulatedGuard,
) {
  const shown = lines
    .filter(line => line.memberId === member.id)
    .flatMap(({ content }) => [
      ...verifiedSpans(content.time),
      ...spansOf(content.claims),
      // Neither is a ping that meets an order, nor a change of guard, made a claim.
      ...[content.time.window, ...spansOf(content.claims)].flatMap(span =>
        span
          ? {
              from: span.to,
              to: span.to + (span.to === content.time.endAt ? 3 : 1) * STEP,
            }
          : [],
      ),
    ]);
  for (const { id, recorded } of duties.values()) {
    expect(
      subtractSpans(recorded, shown),
      `recorded on ${id} and not shown`,
    ).toEqual([]);
  }
}

/** Takes each line's override as it was after HR's last act. */
export function expectGrantsKept(lines: Line[], grants: Map<string, Line>) {
  for (const [
    id,
    {
      content: { time, override },
    },
  ] of grants) {
    const paid = lines.find(line => line.id === id)?.paid ?? [];
    if (override?.kind === 'minutes') {
      expect(minutesIn(paid), 'granted minutes').toBe(override.minutes);
    } else {
      expect(
        subtractSpans(grantedSpans(time, override), paid),
        'granted and not paid',
      ).toEqual([]);
    }
  }
}

/** They tell what happened, and blame nobody. */
const NEUTRAL_MARKS = [
  'offline',
  'ended_by_commander',
  'relieved',
  'stayed_past_end',
];

export async function expectNoBlame(
  lines: Line[],
  { member, duties }: SimulatedGuard,
) {
  const { items: flags } = await member.call(flagCalls.list);
  for (const { id, fault } of duties.values()) {
    const content = lines.find(line => line.shiftId === id)?.content;
    if (fault === 'none' && content) {
      const { lateMin, deductedMin } = figuresOf(content.time);
      expect(
        {
          flags: flags
            .filter(flag => flag.shiftId === id && !flag.withdrawn)
            .map(flag => flag.kind),
          marks: content.marks.filter(mark => !NEUTRAL_MARKS.includes(mark)),
          lateMin,
          deductedMin,
        },
        `blame on ${id}`,
      ).toEqual({ flags: [], marks: [], lateMin: 0, deductedMin: 0 });
    }
  }
}
