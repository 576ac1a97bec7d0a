import { nextInstantAt } from '@guard/core/roster/nextInstantAt';
import { repeatProblem, type ShiftTimes } from '@guard/core/roster/repeat';
import { dateSchema } from '@guard/core/schemas/fields';
import {
  newShiftSchema,
  repeatSchema,
  type Shift,
} from '@guard/core/schemas/shift';
import {
  addDays,
  dateAt,
  formatInstant,
  instantAt,
} from '@guard/core/time/calendar';
import { parseTimeOfDay } from '@guard/core/time/parseTimeOfDay';
import { toIso } from '@guard/core/time/units';
import { z } from 'zod';
import { i18n } from '../../i18n/i18n';

export interface ShiftValues {
  postId: string;
  memberId: string;
  date: string;
  startTime: string;
  endTime: string;
  repeats: boolean;
  weekdays: number[];
  /** Null while it follows the date. */
  until: string | null;
  following: boolean;
  followingUntil: string;
}

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The usual twelve-hour day shift. */
export const blankShift = (start: {
  date: string;
  postId?: string;
  memberId?: string;
  startTime?: string;
  endTime?: string;
}): ShiftValues => ({
  postId: start.postId ?? '',
  memberId: start.memberId ?? '',
  date: start.date,
  startTime: parseTimeOfDay(start.startTime ?? '') ?? '06:00',
  endTime: parseTimeOfDay(start.endTime ?? '') ?? '18:00',
  repeats: false,
  weekdays: WEEKDAYS,
  until: null,
  following: false,
  followingUntil: '',
});

/** A repeat lasts a week, unless another last date was chosen. */
export const untilOf = ({ date, until }: Pick<ShiftValues, 'date' | 'until'>) =>
  until ?? (dateSchema.safeParse(date).success ? addDays(date, 6) : '');

export const parseTimes = (shift: { startAt: string; endAt: string }) => ({
  startAt: Date.parse(shift.startAt),
  endAt: Date.parse(shift.endAt),
});

/** From that time to the next usual change of shift that is over an hour away. */
export const restOfShift = (startTime: string) => ({
  startTime,
  endTime: startTime >= '05:00' && startTime < '17:00' ? '18:00' : '06:00',
});

const timeOf = (instant: string, zone: string) =>
  formatInstant(Date.parse(instant), zone, 'HH:mm');

export const valuesOf = (shift: Shift, zone: string): ShiftValues => ({
  ...blankShift({ ...shift, date: dateAt(Date.parse(shift.startAt), zone) }),
  startTime: timeOf(shift.startAt, zone),
  endTime: timeOf(shift.endAt, zone),
});

/** An end at or before the start is on the next day. Times left as they were keep their seconds. */
export function timesOf(
  values: ShiftValues,
  zone: string,
  edited?: Shift,
): ShiftTimes | undefined {
  const { date, startTime, endTime } = values;
  if (!dateSchema.safeParse(date).success || !startTime || !endTime) {
    return undefined;
  }
  const before = edited && valuesOf(edited, zone);
  const keepsStart =
    edited && before?.date === date && before.startTime === startTime;
  const startAt = keepsStart
    ? Date.parse(edited.startAt)
    : instantAt(date, startTime, zone);
  return {
    startAt,
    endAt:
      keepsStart && before.endTime === endTime
        ? Date.parse(edited.endAt)
        : nextInstantAt(endTime, startAt, zone),
  };
}

/** Turns what was typed into the API's shift, and puts the shared rules' messages under the form's own fields. */
export const shiftFormSchema = (zone: string, edited?: Shift) =>
  z.custom<ShiftValues>().transform((values, context) => {
    const refuse = (field: PropertyKey | undefined, message: string) =>
      context.addIssue({ code: 'custom', path: [field ?? 'date'], message });

    const times = timesOf(values, zone, edited);
    if (!times) {
      const missing = (['startTime', 'endTime'] as const).find(
        field => !values[field],
      );
      refuse(
        missing,
        i18n.t(missing ? 'roster:chooseTime' : 'roster:chooseDate'),
      );
      return z.NEVER;
    }

    const shift = newShiftSchema.safeParse({
      ...values,
      startAt: toIso(times.startAt),
      endAt: toIso(times.endAt),
    });
    shift.error?.issues.forEach(({ path: [field], message }) =>
      refuse(
        field === 'endAt' ? 'endTime' : field === 'startAt' ? 'date' : field,
        message,
      ),
    );

    const repeat = values.repeats
      ? repeatSchema.safeParse({ ...values, until: untilOf(values) })
      : undefined;
    repeat?.error?.issues.forEach(({ path: [field], message }) =>
      refuse(field, field === 'until' ? i18n.t('roster:chooseDate') : message),
    );
    const problem = repeat?.data && repeatProblem(times, repeat.data, zone);
    if (problem) {
      refuse('until', problem);
    }

    const following = values.following
      ? { until: values.followingUntil }
      : undefined;
    if (following && edited && values.date !== valuesOf(edited, zone).date) {
      refuse('date', i18n.t('roster:following.keepDate'));
    }
    if (following?.until && following.until < values.date) {
      refuse('followingUntil', i18n.t('roster:following.tooEarly'));
    }
    return shift.data
      ? { ...shift.data, repeat: repeat?.data, following }
      : z.NEVER;
  });

export type PlannedShift = z.output<ReturnType<typeof shiftFormSchema>>;
