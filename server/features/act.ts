import {
  IDEMPOTENCY_KEY_HEADER,
  type Call,
  type CallReply,
} from '@guard/core/api/call';
import { z } from 'zod';
import type { Database } from '../platform/db/database';
import type { Tx } from '../platform/db/types';
import type { Route, RouteInput, RouteOptions } from '../platform/http/route';
import type { Clock } from '../platform/scheduling/clock';
import { answerOnce } from '../records/idempotencyKeys';
import { assertStillCaller } from '../records/sessions';

/** Inside a write job: does the work, or gives a repeat its first result, which is JSON. */
type Once = <Result>(tx: Tx, work: () => Promise<Result>) => Promise<Result>;

export interface Act {
  /**
   * Serves a signed-in write as one job of the caller's agency, which returns the reply.
   * A repeat with the same `Idempotency-Key` gets that reply again, and the job is not run.
   * `prepare` does slow work beforehand, so that the job is short. It also runs
   * for a repeat, so it must be harmless to do twice.
   */
  <C extends Call, Prepared = unknown>(
    call: C,
    job: (
      tx: Tx,
      input: RouteInput<C> & { now: number; prepared: Prepared },
    ) => Promise<CallReply<C>>,
    prepare?: (input: RouteInput<C>) => Promise<Prepared>,
    options?: RouteOptions,
  ): void;
  /** The same, for a handler that starts the job itself, having work to do around it. */
  around<C extends Call>(
    call: C,
    handler: (input: RouteInput<C>, once: Once) => Promise<CallReply<C>>,
    options?: RouteOptions,
  ): void;
  /**
   * For a write of many jobs. Its answer is kept only once it has finished, so
   * after a break it runs again, and must then do only what is missing.
   */
  inSteps<C extends Call>(
    call: C,
    steps: (input: RouteInput<C>) => Promise<CallReply<C>>,
  ): void;
}

const UNANSWERED = new Error('This request has no answer yet.');

const KEY_LENGTH = 'An Idempotency-Key has 1 to 255 characters.';

const headers = z.object({
  [IDEMPOTENCY_KEY_HEADER]: z
    .string()
    .min(1, KEY_LENGTH)
    .max(255, KEY_LENGTH)
    .optional()
    .describe(
      'A random value, such as a UUID. Sent again within 24 hours, the request changes nothing more and gets the first answer.',
    ),
});

export function createAct(route: Route, database: Database, clock: Clock) {
  const act: Act = (call, job, prepare, options) =>
    act.around(
      call,
      async (input, once) => {
        // The first copy's success may be why a repeat fails here, so the
        // failure counts only once the job is known to be needed.
        const preparing = prepare?.(input);
        await Promise.allSettled([preparing]);
        return database.write(
          tx =>
            once(tx, async () => {
              const prepared = (await preparing)!;
              return job(tx, { ...input, now: clock.now(), prepared });
            }),
          input.request.caller?.agencyId,
        );
      },
      options,
    );

  act.around = (call, handler, options) =>
    route(
      call,
      input => {
        const { caller, params, query, body } = input.request;
        const key = input.request.headers[IDEMPOTENCY_KEY_HEADER];
        const request = [call.method, call.path, params, query, body];
        return handler(input, async (tx, work) => {
          if (caller) {
            await assertStillCaller(tx, caller);
          }
          return caller && typeof key === 'string'
            ? answerOnce(tx, { memberId: caller.memberId, key, request }, work)
            : work();
        }) as never;
      },
      { ...options, schema: { headers } },
    );

  act.inSteps = (call, steps) =>
    act.around(call, (input, once) => {
      const answerWith = (work: () => ReturnType<typeof steps>) =>
        database.write(tx => once(tx, work), input.request.caller?.agencyId);
      return answerWith(() => Promise.reject(UNANSWERED)).catch(async error => {
        if (error !== UNANSWERED) {
          throw error;
        }
        const answer = await steps(input);
        return answerWith(async () => answer);
      });
    });

  return act;
}
