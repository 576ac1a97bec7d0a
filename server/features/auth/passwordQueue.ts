import { SECOND } from '@guard/core/time/units';
import type { FastifyRequest } from 'fastify';
import { slowDown } from '../../platform/http/errors';
import { networkOf } from '../../platform/http/network';
import type { Clock } from '../../platform/scheduling/clock';
import { createQuota } from '../../platform/scheduling/quota';
import { createGuessLimit } from './guessLimit';
import { hashPassword, passwordMatches } from './passwords';

/** Several detachments can share one carrier address. */
export const MAX_WAITING = { each: 200, inAll: 4000 };

/** The way to the costly hash for every request: bounded for each network, which take turns. */
export function createPasswordQueue(clock: Clock) {
  const guess = createGuessLimit(clock);
  const waiting = createQuota(MAX_WAITING);

  async function inLine<Result>(
    request: FastifyRequest,
    work: (network: string) => Promise<Result>,
  ) {
    const network = networkOf(request);
    if (!waiting.take(network, 1)) {
      throw slowDown('Too many sign-ins at once.', 5 * SECOND);
    }
    return work(network).finally(() => waiting.giveBack(network, 1));
  }

  return {
    hash: (request: FastifyRequest, password: string) =>
      inLine(request, network => hashPassword(password, network)),
    matches: (
      request: FastifyRequest,
      account: string,
      storedHash: string | null | undefined,
      password: string,
    ) =>
      inLine(request, network =>
        guess(account, network, () =>
          passwordMatches(storedHash, password, network),
        ),
      ),
  };
}
