import { z } from 'zod';

/** For a number, a date or a time as text. */
export const FIGURE_MAX_LENGTH = 64;
export const NAME_MAX_LENGTH = 120;
export const NOTE_MAX_LENGTH = 1000;
export const PAGE_MAX_ITEMS = 500;

const YEAR_RANGE = 'Use a date between the years 2000 and 2099.';
const inYearRange = (value: string) => value.startsWith('20');

/**
 * What every string in a request starts from. zod goes on after a failed check,
 * and normalising or matching a long text can take minutes, so this one aborts.
 */
export const boundedString = (
  maxLength: number,
  message: string,
  tooLong = message,
) => z.string(message).max(maxLength, { error: tooLong, abort: true });

/** The same, where outer spaces are dropped and do not count. */
export const trimmedString: typeof boundedString = (
  maxLength,
  message,
  tooLong = message,
) => z.string(message).trim().max(maxLength, { error: tooLong, abort: true });

export const tooManyCharacters = (maxLength: number) =>
  `Use at most ${maxLength} characters.`;

const NOT_AN_ID = 'That is not a valid id.';

export const idSchema = boundedString(36, NOT_AN_ID)
  .check(z.guid(NOT_AN_ID))
  .toLowerCase();
export const idParams = z.object({ id: idSchema });

const NOT_AN_INSTANT =
  'Give the time with its offset, like 2027-01-16T07:00:00+08:00.';

/** ISO 8601 also allows a time with no seconds, and `+0800` or `+08`. */
const spellOut = (instant: string) =>
  instant
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(
      /(:\d\d(?:\.\d+)?[+-]\d\d)(\d\d)?$/,
      (_, upToHours: string, minutes = '00') => `${upToHours}:${minutes}`,
    );

export const instantSchema = boundedString(FIGURE_MAX_LENGTH, NOT_AN_INSTANT)
  .overwrite(spellOut)
  .check(z.iso.datetime({ offset: true, error: NOT_AN_INSTANT }))
  .refine(inYearRange, YEAR_RANGE);

const NOT_A_DATE = 'Give the date as YYYY-MM-DD.';

export const dateSchema = boundedString(FIGURE_MAX_LENGTH, NOT_A_DATE)
  .check(z.iso.date(NOT_A_DATE))
  .refine(inYearRange, YEAR_RANGE);

/** Both days are included. */
export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    message: 'The last day cannot come before the first.',
  });

/** Pesos as the API writes them: "86.88". */
export const pesosSchema = z.string().regex(/^-?\d+\.\d{2}$/);

/** Trimmed text that may be empty. PostgreSQL cannot store NUL. */
export const optionalText = (maxLength: number, missing = 'Enter text here.') =>
  trimmedString(maxLength, missing, tooManyCharacters(maxLength))
    .refine(text => !text.includes('\0'), 'Remove the invisible character.')
    .normalize();

/** Trimmed text that must not be blank; `missing` says what to enter. */
export const requiredText = (missing: string, maxLength = NAME_MAX_LENGTH) =>
  optionalText(maxLength, missing).min(1, missing);

export const latLngSchema = z.object({
  lat: z
    .number('Give the latitude as a number.')
    .min(-90, 'Latitude runs from -90 to 90.')
    .max(90, 'Latitude runs from -90 to 90.'),
  lng: z
    .number('Give the longitude as a number.')
    .min(-180, 'Longitude runs from -180 to 180.')
    .max(180, 'Longitude runs from -180 to 180.'),
});

const LIMIT_RANGE = `Ask for 1 to ${PAGE_MAX_ITEMS} items.`;

export const pageQuery = z.object({
  cursor: optionalText(600).optional(),
  limit: z.coerce
    .number<number>(LIMIT_RANGE)
    .int(LIMIT_RANGE)
    .min(1, LIMIT_RANGE)
    .max(PAGE_MAX_ITEMS, LIMIT_RANGE)
    .default(100),
});

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const errorSchema = z.object({
  message: z.string(),
  code: z.string(),
  field: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;
