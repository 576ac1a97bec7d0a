import { isOutage } from './outage';
import type { Tx } from './types';
import type { Write } from './writeScopes';

interface Waiting<Input, Output> {
  input: Input;
  timesPassedOver: number;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

interface Batching<Input> {
  maxSize: number;
  sizeOf?(input: Input): number;
  /** Without it, each job excludes every other. */
  agencyOf?(input: Input): string;
}

// Another server's batch soon ends. Were each agency to wait for it alone, two
// servers would break their batches up, and do less than one.
const MAX_TIMES_PASSED_OVER = 6;
const RETRY_AFTER_MS = 2;

/**
 * Turns a job that handles many inputs in a few statements into a call for one
 * input. Inputs that wait together go into one job, in order of arrival; `job`
 * returns an output for each. If it throws, each input is tried again alone.
 * Those of a busy agency join a later job, and at last wait in one of their own.
 */
export function writeTogether<Input, Output>(
  write: Write,
  job: (tx: Tx, inputs: Input[]) => Promise<Output[]>,
  { maxSize, sizeOf = () => 1, agencyOf }: Batching<Input>,
) {
  type Entry = Waiting<Input, Output>;
  type Batch = { entries: Entry[]; size: number };
  /** The batches that still take inputs, by the agency that they wait for, if any. */
  const open = new Map<string | undefined, Batch>();

  async function run(batch: Batch, waitsFor?: string) {
    const { entries } = batch;
    const inputs = () => entries.map(entry => entry.input);

    function close() {
      if (open.get(waitsFor) === batch) {
        open.delete(waitsFor);
      }
      return inputs();
    }

    async function runFree(tx: Tx, busy: string[]) {
      close();
      for (const entry of entries.splice(0)) {
        const agencyId = agencyOf?.(entry.input);
        if (agencyId && busy.includes(agencyId)) {
          passOver(entry, agencyId);
        } else {
          entries.push(entry);
        }
      }
      return entries.length > 0 ? job(tx, inputs()) : [];
    }

    try {
      const scope = waitsFor ?? (agencyOf && (() => close().map(agencyOf)));
      const outputs = await write(runFree, scope);
      entries.forEach((entry, index) => entry.resolve(outputs[index]!));
    } catch (error) {
      close();
      for (const entry of entries) {
        if (entries.length === 1 || isOutage(error)) {
          entry.reject(error);
        } else {
          void run(
            { entries: [entry], size: maxSize },
            agencyOf?.(entry.input),
          );
        }
      }
    }
  }

  function passOver(entry: Entry, agencyId: string) {
    if (entry.timesPassedOver++ < MAX_TIMES_PASSED_OVER) {
      setTimeout(() => add(entry), RETRY_AFTER_MS);
    } else {
      add(entry, agencyId);
    }
  }

  function add(entry: Entry, waitsFor?: string) {
    const size = sizeOf(entry.input);
    const batch = open.get(waitsFor);
    if (batch && batch.size + size <= maxSize) {
      batch.entries.push(entry);
      batch.size += size;
    } else {
      const next = { entries: [entry], size };
      open.set(waitsFor, next);
      void run(next, waitsFor);
    }
  }

  return (input: Input) =>
    new Promise<Output>((resolve, reject) =>
      add({ input, timesPassedOver: 0, resolve, reject }),
    );
}
