import { isOutage } from './outage';
import type { Tx } from './types';
import type { Write } from './writeQueue';

interface Waiting<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

interface BatchLimit<Input> {
  maxSize: number;
  sizeOf?(input: Input): number;
}

/**
 * Turns a job that handles many inputs in a few statements into a call for one
 * input. Inputs that wait together go into one job, in order of arrival; `job`
 * returns an output for each. If it throws, each input is tried again alone.
 */
export function writeTogether<Input, Output>(
  write: Write,
  job: (tx: Tx, inputs: Input[]) => Promise<Output[]>,
  { maxSize, sizeOf = () => 1 }: BatchLimit<Input>,
) {
  type Batch = { entries: Waiting<Input, Output>[]; size: number };
  /** The batch that still takes inputs: queued, but not yet started. */
  let open: Batch | null = null;

  async function run(batch: Batch) {
    const close = () => {
      open = open === batch ? null : open;
    };
    const { entries } = batch;
    try {
      const outputs = await write(tx => {
        close();
        return job(
          tx,
          entries.map(entry => entry.input),
        );
      });
      entries.forEach((entry, index) => entry.resolve(outputs[index]!));
    } catch (error) {
      close();
      for (const entry of entries) {
        if (entries.length === 1 || isOutage(error)) {
          entry.reject(error);
        } else {
          void run({ entries: [entry], size: maxSize });
        }
      }
    }
  }

  return (input: Input) =>
    new Promise<Output>((resolve, reject) => {
      const size = sizeOf(input);
      if (!open || open.size + size > maxSize) {
        open = { entries: [], size: 0 };
        void run(open);
      }
      open.entries.push({ input, resolve, reject });
      open.size += size;
    });
}
