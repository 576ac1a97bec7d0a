import type { z } from 'zod';
import { refusal } from './errors';

/** For the few checks that carry no sentence of their own. */
const plainMessage: z.core.$ZodErrorMap = ({ path }) =>
  path?.length
    ? `"${path.join('.')}" is missing or not valid.`
    : 'Send a JSON object with the fields that this call takes.';

/** The cleaned value, or a 422 for its first fault. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value, { error: plainMessage });
  if (result.success) {
    return result.data;
  }
  const { message, path } = result.error.issues[0]!;
  throw refusal('invalid', message, path.join('.') || undefined);
}
