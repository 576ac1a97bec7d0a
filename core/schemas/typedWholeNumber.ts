import { z } from 'zod';
import { boundedString, FIGURE_MAX_LENGTH } from './fields';

const DIGITS = /^\s*(\d{1,9}|\d{1,3}(,\d{3}){1,2})\s*$/;

/** A whole number, or one as typed into a field (" 1,200 "). */
export const typedWholeNumber = (min: number, max: number, message: string) =>
  z
    .union(
      [
        z.number(),
        boundedString(FIGURE_MAX_LENGTH, message).regex(DIGITS, message),
      ],
      message,
    )
    .transform(typed =>
      typeof typed === 'string' ? Number(typed.replace(/,/g, '')) : typed,
    )
    .pipe(z.int(message).min(min, message).max(max, message));
