import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

const differs = (one: unknown, other: unknown) =>
  JSON.stringify(one) !== JSON.stringify(other);

/** The names of the cleaned values that the user has changed since the form opened. */
export function editedFields(
  schema: z.ZodType,
  form: { opened: FieldValues; typed: FieldValues; cleaned: FieldValues },
) {
  const { opened, typed, cleaned } = form;
  const before = schema.safeParse(opened).data as FieldValues | undefined;
  return Object.keys(cleaned).filter(name =>
    // A form that opened incomplete has no cleaned values to compare with.
    before
      ? differs(cleaned[name], before[name])
      : !(name in opened) || differs(typed[name], opened[name]),
  );
}
