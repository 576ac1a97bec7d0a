import { Readable } from 'node:stream';

/** A reply whose lists may come a batch at a time. */
export type Batched<Reply> = {
  [Key in keyof Reply]:
    | Reply[Key]
    | (Reply[Key] extends unknown[] ? AsyncIterable<Reply[Key]> : never);
};

const isBatched = (value: unknown): value is AsyncIterable<unknown[]> =>
  Symbol.asyncIterator in Object(value);

async function* writeList(batches: AsyncIterable<unknown[]>) {
  let separator = '';
  yield '[';
  for await (const batch of batches) {
    if (batch.length > 0) {
      yield separator + JSON.stringify(batch).slice(1, -1);
      separator = ',';
    }
  }
  yield ']';
}

async function* writeObject(reply: object) {
  for (const [index, [key, value]] of Object.entries(reply).entries()) {
    yield `${index === 0 ? '{' : ','}${JSON.stringify(key)}:`;
    yield* isBatched(value) ? writeList(value) : [JSON.stringify(value)];
  }
  yield '}';
}

/** A JSON reply too large to build in one piece. Its fields are read in order. */
export class JsonStream<Reply> {
  constructor(private readonly reply: Batched<Reply> & object) {}

  open() {
    return Readable.from(writeObject(this.reply), { objectMode: false });
  }
}
