import { z } from 'zod';

const isUnlistedWord = (issue: z.core.$ZodIssue) =>
  issue.code === 'invalid_value' && typeof issue.input === 'string';

/**
 * For a reply, or a stored copy of one. Its shape is checked, and it passes
 * unchanged, with any kind, state or mark that only a later server knows.
 */
export const tolerant = <Reply>(schema: z.ZodType<Reply>) =>
  z.custom<Reply>(reply => {
    const { error } = schema.safeParse(reply, { reportInput: true });
    return !error || error.issues.every(isUnlistedWord);
  });

/** A table by such a value: complete for today's, with one answer for the rest. */
export const withFallback =
  <Value extends string, Entry>(
    table: Record<Value, Entry>,
    other: NoInfer<Entry>,
  ) =>
  (value: Value): Entry =>
    table[value] ?? other;
