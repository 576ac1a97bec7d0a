import { z } from 'zod';

/** A JSON column's format. Reading refuses any other version or shape. */
export function versionedJson<Value>(
  version: number,
  schema: z.ZodType<Value>,
) {
  const stored = z.compile(z.tuple([z.literal(version), schema]));
  return {
    write: (value: Value) => JSON.stringify([version, value]),
    read: (text: string) => stored.parse(JSON.parse(text))[1] as Value,
  };
}
