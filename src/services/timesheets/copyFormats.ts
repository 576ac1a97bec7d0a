import { tolerant } from '@guard/core/schemas/tolerant';
import { phoneFormat } from '@guard/core/storage/storedFormat';
import { z } from 'zod';
import { guardTimesheetSchema, shiftRecordSchema } from './records';

/** A stored record of version 1, with what it lacked filled in. */
const filledIn = <Shape extends z.ZodRawShape>(lacking: object, shape: Shape) =>
  z.looseObject(shape).transform(stored => ({ ...lacking, ...stored }));

const line1 = filledIn(
  {
    excusedMin: 0,
    paidElsewhereMin: 0,
    claims: [],
    claimedMin: 0,
    wageArea: null,
    causes: [],
  },
  { id: z.string(), revision: z.number() },
);

const timesheet1 = filledIn(
  { lateLines: [] },
  {
    lines: z.array(line1),
    adjustments: z.array(
      filledIn({ settlesPeriodId: null, settledPay: '0.00' }, {}),
    ),
  },
);

const shiftRecord1 = z.object({
  statement: filledIn(
    { excusedMin: 0, claims: [], adjustments: [], lateLine: null },
    { line: line1.nullable(), afterLock: z.looseObject({}).nullable() },
  ).transform(({ line, afterLock, ...rest }) => ({
    ...rest,
    line,
    afterLock: afterLock && {
      ...afterLock,
      lineId: line?.id,
      revision: line?.revision,
      claimedMin: 0,
    },
  })),
  flags: z.array(
    filledIn({ withdrawnReason: null, outcome: null, lateness: null }, {}),
  ),
});

function copyFormat<Data>(version1: z.ZodType, current: z.ZodType<Data>) {
  const savedAt = z.number();
  const copy = z.object({ savedAt, data: tolerant(current) });
  return phoneFormat(z.object({ savedAt, data: version1 })).upgradedTo(
    copy,
    earlier => copy.parse(earlier),
  );
}

export const timesheetCopyFormat = copyFormat(timesheet1, guardTimesheetSchema);
export const shiftCopyFormat = copyFormat(shiftRecord1, shiftRecordSchema);
