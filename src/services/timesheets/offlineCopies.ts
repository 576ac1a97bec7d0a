import type { StoredFormat } from '@guard/core/storage/storedFormat';
import { DAY } from '@guard/core/time/units';
import { trustedNow } from '../clock/trustedTime';
import { storage } from '../device/storage';
import { session } from '../session/session';
import { storedValue } from '../storage/storedValue';
import { shiftCopyFormat, timesheetCopyFormat } from './copyFormats';
import {
  fetchShiftRecord,
  type GuardTimesheet,
  type ShiftRecord,
} from './records';

// A guard's own timesheet stays readable with no signal. Staff keep nothing.

const KEEP_FOR = 90 * DAY;
const CURRENT = 'current';

const keyOf = (name: string) =>
  `timesheets/${session.get()?.member.id}/${name}`;
const isOwn = (memberId: string) => {
  const member = session.get()?.member;
  return member?.role === 'guard' && member.id === memberId;
};

function copies<Data>(
  kind: string,
  format: StoredFormat<{ savedAt: number; data: Data }>,
) {
  const copy = (id: string) =>
    storedValue(storage.cache, keyOf(`${kind}/${id}`), format);
  return {
    read: (id: string) => copy(id).read(),
    write(id: string, value: Data) {
      try {
        copy(id).write({ savedAt: trustedNow(), data: value });
      } catch {
        // A full phone must not hide what the server has just sent.
      }
    },
    dropOlderThan(oldest: number) {
      const savedAt = (key: string) =>
        format.tryRead(storage.cache.getString(key))?.savedAt ?? 0;
      storage.cache
        .getAllKeys()
        .filter(key => key.startsWith(keyOf(kind)) && savedAt(key) < oldest)
        .forEach(key => storage.cache.remove(key));
    },
  };
}

const timesheets = copies('period', timesheetCopyFormat);
const shifts = copies('shift', shiftCopyFormat);

export const readTimesheetCopy = (memberId: string, periodId = CURRENT) =>
  isOwn(memberId) ? timesheets.read(periodId) : undefined;

export const readShiftCopy = shifts.read;

export function keepShift(record: ShiftRecord) {
  if (isOwn(record.statement.memberId)) {
    shifts.write(record.statement.shiftId, record);
  }
  return record;
}

/** Fetches only what changed, to spare the guard's mobile data. */
async function keepShiftsOf(timesheet: GuardTimesheet) {
  for (const version of ['line', 'lateLine'] as const) {
    for (const line of timesheet[`${version}s`]) {
      const kept = shifts.read(line.shiftId)?.data.statement[version];
      if (JSON.stringify(kept) !== JSON.stringify(line)) {
        keepShift(await fetchShiftRecord(line.shiftId));
      }
    }
  }
}

export function keepTimesheet(memberId: string, timesheet: GuardTimesheet) {
  if (isOwn(memberId)) {
    const { period, next } = timesheet;
    timesheets.write(period.id, timesheet);
    if (!next) {
      if (timesheets.read(CURRENT)?.data.period.id !== period.id) {
        timesheets.dropOlderThan(trustedNow() - KEEP_FOR);
        shifts.dropOlderThan(trustedNow() - KEEP_FOR);
      }
      timesheets.write(CURRENT, timesheet);
    }
    // If the signal goes, the next reading takes up where this one stopped.
    keepShiftsOf(timesheet).catch(() => undefined);
  }
  return timesheet;
}
