import type { FastifyRequest, RouteShorthandOptions } from 'fastify';
import { createSemaphore } from '../scheduling/semaphore';
import { tooManyUploads } from './bodiesInFlight';

/** Enough to check one upload while another is stored. */
const AT_WORK_BYTES = 256 * 1024;
/** A few seconds of work. */
export const WAITING_BYTES = 48 * 1024 * 1024;

/**
 * Route options that let a burst of large uploads in a few at a time, members
 * taking turns. The rest wait unparsed, off the heap, and past a limit their
 * senders are asked to retry.
 */
export function queueLargeBodies() {
  const atWork = createSemaphore(AT_WORK_BYTES);
  const releases = new WeakMap<FastifyRequest, () => void>();
  return {
    config: {
      async admitLargeBody(request, bytes) {
        if (atWork.waitingWeight() + bytes > WAITING_BYTES) {
          throw tooManyUploads();
        }
        releases.set(
          request,
          await atWork.acquire(bytes, request.caller?.memberId),
        );
        // It will be sent again. A server that is behind would otherwise answer nobody in time.
        if (request.socket.destroyed) {
          throw tooManyUploads();
        }
      },
    },
    // Unlike `onResponse`, this also runs when the sender has hung up.
    onSend(request, _reply, _payload, done) {
      releases.get(request)?.();
      releases.delete(request);
      done();
    },
  } satisfies RouteShorthandOptions;
}
