import type { Call, CallReply } from '@guard/core/api/call';
import type { Database } from '../platform/db/database';
import type { Tx } from '../platform/db/types';
import type { Route, RouteInput } from '../platform/http/route';
import type { Clock } from '../platform/scheduling/clock';

/**
 * Serves a signed-in write as one job, which returns the reply. `prepare` does
 * slow work beforehand, so that the job is short.
 */
export type Act = <C extends Call>(
  call: C,
  job: (
    tx: Tx,
    input: RouteInput<C> & { now: number },
  ) => Promise<CallReply<C>>,
  prepare?: (input: RouteInput<C>) => Promise<unknown>,
) => void;

export const createAct =
  (route: Route, database: Database, clock: Clock): Act =>
  (call, job, prepare) =>
    route(call, async input => {
      await prepare?.(input);
      return database.write(tx =>
        job(tx, { ...input, now: clock.now() }),
      ) as never;
    });
