import { once } from 'node:events';
import { resolve } from 'node:path';
import { Worker } from 'node:worker_threads';
import { MINUTE } from '@guard/core/time/units';
import type { FaceReading } from './reading';

/** A thread takes a second to start, and up to 250 MB to keep. */
const IDLE_MS = 5 * MINUTE;

/** Reads one picture at a time, on a thread that runs only while it is in use. */
export function createFaceThread(facesDir: string) {
  let worker: Worker | undefined;
  let idleTimer: NodeJS.Timeout | undefined;

  async function stop() {
    const stopping = worker;
    worker = undefined;
    clearTimeout(idleTimer);
    await stopping?.terminate();
  }

  async function answerOf(running: Worker) {
    clearTimeout(idleTimer);
    const [answer] = await once(running, 'message');
    idleTimer = setTimeout(stop, IDLE_MS);
    return answer;
  }

  async function start() {
    if (!worker) {
      worker = new Worker(resolve(facesDir, 'worker.mjs'), { execArgv: [] });
      await answerOf(worker.once('error', stop));
    }
    return worker;
  }

  async function read(jpeg: Uint8Array): Promise<FaceReading> {
    const running = await start();
    running.postMessage(jpeg);
    return answerOf(running);
  }

  return { start, read, stop };
}
export type FaceThread = ReturnType<typeof createFaceThread>;
