import { z } from 'zod';
import type { KeyValueStore } from '../device/keyValueStore';

/** A stored format: JSON with a version, checked on reading. */
export function storedFormat<Schema extends z.ZodType>(
  schema: Schema,
  version = 1,
) {
  const envelope = z.object({ version: z.literal(version), value: schema });
  return {
    encode: (value: z.input<Schema>) => JSON.stringify({ version, value }),
    /** Undefined when the text is missing, damaged or of another version. */
    decode(text: string | undefined): z.output<Schema> | undefined {
      try {
        const stored = envelope.parse(JSON.parse(text ?? ''));
        return (stored as { value: z.output<Schema> }).value;
      } catch (error) {
        if (error instanceof SyntaxError || error instanceof z.ZodError) {
          return undefined;
        }
        // Any other fault is ours, and must not make good data look damaged.
        throw error;
      }
    },
  };
}

/** One key of a store, kept in a `storedFormat`. */
export function storedValue<Schema extends z.ZodType>(
  store: KeyValueStore,
  key: string,
  schema: Schema,
  version = 1,
) {
  const format = storedFormat(schema, version);
  return {
    read: () => format.decode(store.getString(key)),
    write: (value: z.input<Schema>) => store.set(key, format.encode(value)),
    remove: () => store.remove(key),
  };
}
