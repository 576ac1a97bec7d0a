import { z } from 'zod';

/** How a version and its value are laid out as JSON. */
interface Envelope {
  wrap: (version: number, value: unknown) => unknown;
  unwrap: (json: unknown) => unknown[];
}

class UnknownVersion extends Error {}

/** Writes the latest version of a value, and reads that one and every earlier one. */
export class StoredFormat<Value> {
  constructor(
    private readonly envelope: Envelope,
    private readonly schema: z.ZodType<Value>,
    readonly version = 1,
    private readonly openEarlier?: (version: number, stored: unknown) => Value,
  ) {}

  /** The next version. A released one keeps its schema and its upgrade for good. */
  upgradedTo<Next>(
    schema: z.ZodType<Next>,
    upgrade: (earlier: Value) => NoInfer<Next>,
  ): StoredFormat<Next> {
    return new StoredFormat(this.envelope, schema, this.version + 1, (...old) =>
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

  write = (value: Value) =>
    JSON.stringify(this.envelope.wrap(this.version, value));

  read = (text: string) => {
    const [version, stored] = this.envelope.unwrap(JSON.parse(text));
    return this.open(Number(version), stored);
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

const asObject: Envelope = {
  wrap: (version, value) => ({ version, value }),
  unwrap: json => [Object(json).version, Object(json).value],
};

const asPair: Envelope = {
  wrap: (version, value) => [version, value],
  unwrap: json => (Array.isArray(json) ? json : []),
};

/** Version 1 of a value on the phone. */
export const phoneFormat = <Value>(schema: z.ZodType<Value>) =>
  new StoredFormat(asObject, schema);

/** Version 1 of a JSON column. */
export const columnFormat = <Value>(schema: z.ZodType<Value>) =>
  new StoredFormat(asPair, schema);
