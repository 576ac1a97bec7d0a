import { authCalls } from '@guard/core/api/auth';
import type { Call, CallInput } from '@guard/core/api/call';
import { ACCESS_TOKEN_LIFE } from '@guard/core/schemas/session';
import { SECOND } from '@guard/core/time/units';
import { isServerClockAhead, trustedNow } from '../clock/trustedTime';
import {
  beginSession,
  currentTokens,
  endSession,
  session,
  type Tokens,
} from '../session/session';
import { hasStatus, localFailure } from './ApiError';
import { send, type Reply, type SendOptions } from './send';

interface CallOptions extends SendOptions {
  /** Fails with a 401 instead of sending, unless this member is signed in. */
  asMemberId?: string;
}

/** Just short of expiry, since a refused ping or selfie is paid for twice. */
const RENEW_AFTER = ACCESS_TOKEN_LIFE - 20 * SECOND;

const renewals = new WeakMap<Tokens, Promise<void>>();

function tokensOf(memberId: string | undefined) {
  const tokens = currentTokens();
  if (!tokens || tokens.memberId !== memberId) {
    throw localFailure('not_signed_in');
  }
  return tokens;
}

/** Only the server's own 401 ends a session, and only the one that it refused. */
async function endIfRefused(tokens: Tokens, error: unknown): Promise<never> {
  if (
    hasStatus(error, 401) &&
    currentTokens() === tokens &&
    !isServerClockAhead()
  ) {
    await endSession('expired');
  }
  throw error;
}

async function renew(expired: Tokens) {
  const renewed = await send(authCalls.refresh, {
    body: { refreshToken: expired.refreshToken },
  }).catch(error => endIfRefused(expired, error));
  if (currentTokens() === expired) {
    await beginSession(renewed);
  }
}

/** One refresh, however many calls wait. After a lost reply, the next call repeats it. */
async function renewOnce(expired: Tokens) {
  if (currentTokens() === expired && !renewals.has(expired)) {
    renewals.set(
      expired,
      renew(expired).finally(() => renewals.delete(expired)),
    );
  }
  await renewals.get(expired);
}

/** Makes a declared call as the signed-in member. Every failure is an `ApiError`. */
export async function callApi<C extends Call>(
  call: C,
  input: CallInput<C>,
  options: CallOptions = {},
): Promise<Reply<C>> {
  if (call.access === 'anyone') {
    return send(call, input, options);
  }
  // Fixed now, so that a retry never goes out as whoever signs in meanwhile.
  const memberId = options.asMemberId ?? session.get()?.member.id;
  const held = tokensOf(memberId);
  if (trustedNow() - held.receivedAt >= RENEW_AFTER) {
    await renewOnce(held);
  }
  const tokens = tokensOf(memberId);
  try {
    return await send(call, input, options, tokens.accessToken);
  } catch (error) {
    if (!hasStatus(error, 401)) {
      throw error;
    }
  }
  await renewOnce(tokens);
  const renewed = tokensOf(memberId);
  return send(call, input, options, renewed.accessToken).catch(error =>
    endIfRefused(renewed, error),
  );
}
