import { z } from 'zod';
import { dateSchema, idSchema, requiredText } from './fields';

export const DAY_TYPES = [
  'ordinary',
  'special',
  'double_special',
  'regular_holiday',
  'double_holiday',
] as const;
export type DayType = (typeof DAY_TYPES)[number];

export const HOLIDAY_KINDS = ['regular', 'special'] as const;
export type HolidayKind = (typeof HOLIDAY_KINDS)[number];

const HOLIDAY_MAX_POSTS = 1000;

const kindSchema = z.enum(HOLIDAY_KINDS, 'Choose regular or special.');

export const holidaySchema = z.object({
  id: idSchema,
  date: dateSchema,
  name: z.string(),
  kind: kindSchema,
  /** The posts that a local holiday is limited to; empty for all posts. */
  postIds: z.array(idSchema),
  active: z.boolean(),
});
export type Holiday = z.infer<typeof holidaySchema>;

export const newHolidaySchema = z.object({
  date: dateSchema,
  name: requiredText('Enter the name of the holiday.'),
  kind: kindSchema,
  postIds: z
    .array(idSchema, 'Give the posts as a list.')
    .max(HOLIDAY_MAX_POSTS, `Choose at most ${HOLIDAY_MAX_POSTS} posts.`)
    .optional(),
});

export const holidayChangeSchema = newHolidaySchema.partial();

const YEAR_RANGE = 'Use a year from 2000 to 2099.';

export const yearSchema = z.coerce
  .number<number>(YEAR_RANGE)
  .int(YEAR_RANGE)
  .min(2000, YEAR_RANGE)
  .max(2099, YEAR_RANGE);

export const holidayYearSchema = z.object({
  year: z.int(),
  complete: z.boolean(),
  /** The regular holidays set by law that the year's list still lacks. */
  missing: z.array(z.string()),
});
export type HolidayYear = z.infer<typeof holidayYearSchema>;
