// Array parameters in PostgreSQL's binary form. As text, which is all that `pg`
// offers, they take longer to quote and parse than their rows take to store.
import pg from 'pg';

const { BYTEA, INT2, INT4, INT8, TEXT } = pg.types.builtins;

interface Element<Value> {
  oid: number;
  size(value: Value): number;
  write(into: Buffer, value: Value, at: number): unknown;
}

const ELEMENTS = {
  smallint: {
    oid: INT2,
    size: () => 2,
    write: (into, value, at) => into.writeInt16BE(value, at),
  } satisfies Element<number>,
  integer: {
    oid: INT4,
    size: () => 4,
    write: (into, value, at) => into.writeInt32BE(value, at),
  } satisfies Element<number>,
  bigint: {
    oid: INT8,
    size: () => 8,
    write: (into, value, at) => into.writeBigInt64BE(BigInt(value), at),
  } satisfies Element<number>,
  text: {
    oid: TEXT,
    size: value => Buffer.byteLength(value),
    write: (into, value, at) => into.write(value, at),
  } satisfies Element<string>,
  bytea: {
    oid: BYTEA,
    size: value => value.length,
    write: (into, value, at) => into.set(value, at),
  } satisfies Element<Buffer>,
};
export type ColumnType = keyof typeof ELEMENTS;

const NULL_SIZE = -1;

export function postgresArray(type: ColumnType, values: readonly unknown[]) {
  const { oid, size, write }: Element<unknown> = ELEMENTS[type];
  const sizes = values.map(value => (value === null ? NULL_SIZE : size(value)));
  // Dimensions, whether nulls may follow, type, length and first index.
  const header = [1, 1, oid, values.length, 1];
  const array = Buffer.allocUnsafe(
    sizes.reduce((sum, each) => sum + 4 + Math.max(0, each), 4 * header.length),
  );
  let at = header.reduce((next, word) => array.writeInt32BE(word, next), 0);
  sizes.forEach((each, index) => {
    at = array.writeInt32BE(each, at);
    if (each !== NULL_SIZE) {
      write(array, values[index], at);
      at += each;
    }
  });
  return array;
}
