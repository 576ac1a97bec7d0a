import { z } from 'zod';

class UnknownVersion extends Error {}

/** Writes the latest version of a value, and reads that one and every earlier one. */
export class StoredFormat<Value> {
  constructor(
    private readonly wrap: (version: number, value: unknown) => unknown,
    private readonly schema: z.ZodType<Value>,
    readonly version = 1,
    private readonly openEarlier?: (version: number, stored: unknown) => Value,
  ) {}

  /** The next version. A released one keeps its schema and its upgrade for good. */
  upgradedTo<Next>(
    schema: z.ZodType<Next>,
    upgrade: (earlier: Value) => NoInfer<Next>,
  ): StoredFormat<Next> {
    return new StoredFormat(this.wrap, schema, this.version + 1, (...old) =>
      upgrade(this.open(...old)),
    );
  }

  /** Throws on a damaged value, and on one from a newer release. */
  open(version: number, stored: unknown): Value {
    if (version === this.version) {
      return this.schema.parse(stored);
    }
    if (version < this.version && this.openEarlier) {
      return this.openEarlier(version, stored);
    }
    throw new UnknownVersion(
      `A stored value is at version ${version}, and this release reads 1 to ${this.version}.`,
    );
  }

  write = (value: Value) => JSON.stringify(this.wrap(this.version, value));

  read = (text: string) => {
    const json = JSON.parse(text);
    return Array.isArray(json)
      ? this.open(json[0], json[1])
      : this.open(json?.version, json?.value);
  };

  /** Undefined for a text that is missing or unreadable. Evidence must then be kept. */
  tryRead(text = '') {
    try {
      return this.read(text);
    } catch (error) {
      const faultsOfText = [SyntaxError, z.ZodError, UnknownVersion];
      if (faultsOfText.some(fault => error instanceof fault)) {
        return undefined;
      }
      // Any other fault is ours, and must not make good data look damaged.
      throw error;
    }
  }
}

/** Version 1 of a value on the phone. */
export const phoneFormat = <Value>(schema: z.ZodType<Value>) =>
  new StoredFormat((version, value) => ({ version, value }), schema);

/** Version 1 of a JSON column. */
export const columnFormat = <Value>(schema: z.ZodType<Value>) =>
  new StoredFormat((version, value) => [version, value], schema);
