import { PHOTO_MAX_BASE64_LENGTH } from '@guard/core/schemas/photo';
import { z } from 'zod';
import { refusal, tooLarge } from './errors';

/** For the few checks that carry no sentence of their own. */
const plainMessage: z.core.$ZodErrorMap = ({ path }) =>
  path?.length
    ? `"${path.join('.')}" is missing or not valid.`
    : 'Send a JSON object with the fields that this call takes.';

const compiled = new WeakMap<z.ZodType, z.ZodType>();

/** At first use, so that start-up does not pay for every call. */
function compileOnce<Schema extends z.ZodType>(schema: Schema) {
  if (!compiled.has(schema)) {
    compiled.set(schema, z.compile(schema));
  }
  return compiled.get(schema) as Schema;
}

/** The cleaned value, or a 422 for its first fault; a photo or file too large is a 413. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = compileOnce(schema).safeParse(value ?? {}, {
    error: plainMessage,
  });
  if (result.success) {
    return result.data;
  }
  const issue = result.error.issues[0]!;
  const field = issue.path.join('.') || undefined;
  throw issue.code === 'too_big' &&
    issue.origin === 'string' &&
    issue.maximum >= PHOTO_MAX_BASE64_LENGTH
    ? tooLarge(issue.message, field)
    : refusal('invalid', issue.message, field);
}
