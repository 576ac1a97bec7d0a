import { dateSchema } from '@guard/core/schemas/fields';
import { addDays } from '@guard/core/time/calendar';
import type { Formatters } from '../../i18n/formatters';

/** "Mon, Jan 18 – Sun, Jan 24", once the first day is typed in full. */
export const weeksFrom = (first: string, weeks: number, { day }: Formatters) =>
  dateSchema.safeParse(first).success
    ? `${day(first)} – ${day(addDays(first, 7 * weeks - 1))}`
    : undefined;
