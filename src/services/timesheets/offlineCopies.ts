import { lineSchema } from '@guard/core/schemas/line';
import { DAY } from '@guard/core/time/units';
import { z } from 'zod';
import { trustedNow } from '../clock/trustedTime';
import { storage } from '../device/storage';
import { session } from '../session/session';
import { storedFormat } from '../storage/storedValue';
import {
  fetchShiftRecord,
  guardTimesheetSchema,
  shiftRecordSchema,
  type GuardTimesheet,
  type ShiftRecord,
} from './records';

// A guard's own timesheet stays readable with no signal. Staff keep nothing.

const PREFIX = 'timesheets/';
const KEEP_FOR = 90 * DAY;
const CURRENT = 'current';

const keyOf = (name: string) => `${PREFIX}${session.get()?.member.id}/${name}`;
const isOwn = (memberId: string) => {
  const member = session.get()?.member;
  return member?.role === 'guard' && member.id === memberId;
};

function copies<Data>(kind: string, data: z.ZodType<Data, Data>) {
  const format = storedFormat(z.object({ savedAt: z.number(), data }));
  return {
    read: (id: string) =>
      format.decode(storage.cache.getString(keyOf(`${kind}/${id}`))),
    write(id: string, value: Data) {
      try {
        storage.cache.set(
          keyOf(`${kind}/${id}`),
          format.encode({ savedAt: trustedNow(), data: value }),
        );
      } catch {
        // A full phone must not hide what the server has just sent.
      }
    },
  };
}

const timesheets = copies('period', guardTimesheetSchema);
const shifts = copies('shift', shiftRecordSchema);
const anyCopy = storedFormat(z.object({ savedAt: z.number() }));

export const readTimesheetCopy = (memberId: string, periodId = CURRENT) =>
  isOwn(memberId) ? timesheets.read(periodId) : undefined;

export const readShiftCopy = shifts.read;

export function keepShift(record: ShiftRecord) {
  if (isOwn(record.statement.memberId)) {
    shifts.write(record.statement.shiftId, record);
  }
  return record;
}

function dropOldCopies() {
  const oldest = trustedNow() - KEEP_FOR;
  const savedAt = (key: string) =>
    anyCopy.decode(storage.cache.getString(key))?.savedAt ?? 0;
  storage.cache
    .getAllKeys()
    .filter(key => key.startsWith(PREFIX) && savedAt(key) < oldest)
    .forEach(key => storage.cache.remove(key));
}

/** Fetches only what changed, to spare the guard's mobile data. */
async function keepShiftsOf({ lines }: GuardTimesheet) {
  for (const line of lines) {
    const kept = shifts.read(line.shiftId)?.data.statement.line;
    if (JSON.stringify(kept) !== JSON.stringify(lineSchema.parse(line))) {
      keepShift(await fetchShiftRecord(line.shiftId));
    }
  }
}

export function keepTimesheet(memberId: string, timesheet: GuardTimesheet) {
  if (isOwn(memberId)) {
    const { period, next } = timesheet;
    timesheets.write(period.id, timesheet);
    if (!next) {
      if (timesheets.read(CURRENT)?.data.period.id !== period.id) {
        dropOldCopies();
      }
      timesheets.write(CURRENT, timesheet);
    }
    // If the signal goes, the next reading takes up where this one stopped.
    keepShiftsOf(timesheet).catch(() => undefined);
  }
  return timesheet;
}
