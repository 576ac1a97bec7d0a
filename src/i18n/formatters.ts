import { dateAt, wallClockAt, weekdayOf } from '@guard/core/time/calendar';
import { MINUTE, SECOND } from '@guard/core/time/units';
import { i18n } from './i18n';

/** Epoch milliseconds, or an instant as the API writes it. */
type Instant = number | string;

const toMillis = (instant: Instant) =>
  typeof instant === 'number' ? instant : Date.parse(instant);

/** Dates and times in the agency's zone, never the device's. */
export function createFormatters(zone: string, language = i18n.language) {
  const t = i18n.getFixedT(language, 'app');
  const months = t('calendar.months').split(' ');
  const weekdays = t('calendar.weekdays').split(' ');

  /** "2027-01-16". A calendar date passes through as it is. */
  const dateOf = (when: Instant) =>
    typeof when === 'string' && !when.includes('T')
      ? when
      : dateAt(toMillis(when), zone);
  /** "07:00" */
  const time = (instant: Instant) =>
    wallClockAt(toMillis(instant), zone).slice(11);
  /** "Sat", for 6; Monday is 1. */
  const weekdayName = (weekday: number) => weekdays[weekday - 1] ?? '';
  /** "Sat" */
  const weekday = (when: Instant) => weekdayName(weekdayOf(dateOf(when)));
  /** "Jan" */
  const month = (when: Instant) =>
    months[Number(dateOf(when).slice(5, 7)) - 1] ?? '';
  /** "16" */
  const dayOfMonth = (when: Instant) => String(Number(dateOf(when).slice(8)));
  /** "Jan 16" */
  const monthDay = (when: Instant) => `${month(when)} ${dayOfMonth(when)}`;
  /** "Jan 16, 2027" */
  const date = (when: Instant) =>
    `${monthDay(when)}, ${dateOf(when).slice(0, 4)}`;
  /** "Sat, Jan 16" */
  const day = (when: Instant) => `${weekday(when)}, ${monthDay(when)}`;

  /** "7 h 50 min" */
  function minutes(total: number) {
    const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
    if (!parts.hours) {
      return t('duration.minutes', parts);
    }
    return t(parts.minutes ? 'duration.hoursMinutes' : 'duration.hours', parts);
  }
  /** "45 s" or "7 h 50 min", from milliseconds, rounded down. */
  const duration = (span: number) =>
    span < MINUTE
      ? t('duration.seconds', {
          seconds: Math.max(0, Math.floor(span / SECOND)),
        })
      : minutes(Math.floor(span / MINUTE));

  return {
    zone,
    dateOf,
    time,
    weekdayName,
    weekday,
    month,
    dayOfMonth,
    monthDay,
    date,
    day,
    minutes,
    duration,
    /** "Jan 16, 07:00" */
    dateTime: (instant: Instant) => `${monthDay(instant)}, ${time(instant)}`,
    /** "19:00–07:00" */
    timeRange: (from: Instant, to: Instant) => `${time(from)}–${time(to)}`,
    /** "Jan 16–31" or "Jan 26 – Feb 10" */
    dateRange: (from: Instant, to: Instant) =>
      dateOf(from).slice(0, 7) === dateOf(to).slice(0, 7)
        ? `${monthDay(from)}–${dayOfMonth(to)}`
        : `${monthDay(from)} – ${monthDay(to)}`,
    /** "3 min ago" */
    ago(instant: Instant, now: number) {
      const span = now - toMillis(instant);
      return span < MINUTE
        ? t('duration.justNow')
        : t('duration.ago', { duration: duration(span) });
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
