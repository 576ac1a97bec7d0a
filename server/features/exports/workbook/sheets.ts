import { toPesos } from '@guard/core/money/pesos';
import { toRate } from '@guard/core/money/rates';
import type { Period } from '@guard/core/periods/periodBook';
import type { TimesheetRow } from '@guard/core/schemas/timesheet';
import { statusOf } from '../../../records/lineReview';
import type { ShiftEntry } from '../batches';
import { MARK_NAMES, STATUS_NAMES } from '../wording';
import { count, date, hours, pesos, rate, text, time } from './cells';
import { sheetOf, type Contents } from './writeWorkbook';

// Unlike in the CSV, verified time is before overrides, as on the screen.

export const payrollSheet = (
  period: Period,
  contents: Contents<TimesheetRow>,
) =>
  sheetOf('Payroll', contents, {
    'Employee No': text(row => row.employeeNo, 16),
    Name: text(row => row.fullName),
    'Period Start': date(() => period.startDate),
    'Period End': date(() => period.endDate),
    Shifts: count(row => row.lines, 9),
    'Overridden Shifts': count(row => row.overriddenLines, 13),
    'Scheduled Hours': hours(row => row.scheduledMin),
    'Verified Hours': hours(row => row.verifiedMin),
    'Deducted Hours': hours(row => row.deductedMin),
    'Paid Hours': hours(row => row.paidMin),
    'Gross Pay': pesos(row => row.grossPay),
    Premiums: pesos(row => row.premiumPay),
    'Total Pay': pesos(row => row.totalPay),
    Adjustments: pesos(row => row.adjustments),
  });

export const shiftsSheet = (contents: Contents<ShiftEntry>) =>
  sheetOf('Shifts', contents, {
    'Employee No': text(({ row }) => row.employeeNo, 16),
    Name: text(({ row }) => row.fullName),
    Client: text(({ line }) => line.pricing.client),
    Post: text(({ line }) => line.pricing.postName),
    Status: text(({ line }) => STATUS_NAMES[statusOf(line.evidence)], 12),
    'Scheduled Start': time(({ line }) => line.time.startAt),
    'Scheduled End': time(({ line }) => line.time.endAt),
    'Clock In': time(({ line }) => line.evidence.clockInAt),
    'Clock Out': time(({ line }) => line.evidence.clockOutAt),
    'Scheduled Hours': hours(({ figures }) => figures.scheduledMin),
    'Late Minutes': count(({ figures }) => figures.lateMin),
    'Left Early Minutes': count(({ figures }) => figures.leftEarlyMin),
    'Absent Minutes': count(({ figures }) => figures.absentMin),
    'Not Tracked Minutes': count(({ figures }) => figures.excusedMin),
    'Deducted Minutes': count(({ figures }) => figures.deductedMin),
    'Verified Hours': hours(({ figures }) => figures.verifiedMin),
    'Paid Hours': hours(({ line }) => line.paidMin),
    'Hourly Rate': rate(({ line }) => toRate(line.pricing.terms.hourlyRate)),
    'Gross Pay': pesos(({ line }) => toPesos(line.pricing.pay.grossPay)),
    Premiums: pesos(({ line }) => toPesos(line.pricing.pay.premiumPay)),
    'Total Pay': pesos(({ line }) => toPesos(line.pricing.pay.totalPay)),
    'Weak GPS Minutes': count(({ figures }) => figures.unconfirmedMin),
    'Override From': time(({ line }) => line.enteredTimes?.from),
    'Override To': time(({ line }) => line.enteredTimes?.to),
    'Override Reason': text(({ line }) => line.override?.reason, 44),
    Marks: text(
      ({ line }) =>
        line.evidence.marks.map(mark => MARK_NAMES[mark]).join('; ') || null,
    ),
  });
