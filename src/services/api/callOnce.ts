import type { Call, CallInput } from '@guard/core/api/call';
import { v4 as uuid } from 'uuid';
import { session } from '../session/session';
import { hasStatus } from './ApiError';
import { callApi } from './callApi';

/** Writes that may or may not have been done, by who asked for what. */
const unanswered = new Map<string, { call: Call; idempotencyKey: string }>();

const collectionOf = (call: Call) => call.path.split('/')[1];

/** Adding one more record undoes nothing. Any other write to their kind might. */
const mayUndo = (later: Call, earlier: Call) =>
  collectionOf(later) === collectionOf(earlier) &&
  later.status !== 201 &&
  (earlier.status !== 201 || later.method === 'DELETE');

/**
 * Makes a write that is done once, however often the user tries it after a lost
 * reply. Once they may have undone it, asking for it again is a new request.
 */
export async function callOnce<C extends Call>(
  call: C,
  input: CallInput<C>,
  options?: { timeoutMs: number },
) {
  const memberId = session.get()?.member.id;
  const request = JSON.stringify([memberId, call.method, call.path, input]);
  const idempotencyKey = unanswered.get(request)?.idempotencyKey ?? uuid();
  unanswered.set(request, { call, idempotencyKey });
  try {
    const reply = await callApi(call, input, { ...options, idempotencyKey });
    unanswered.forEach((earlier, asked) => {
      if (asked === request || mayUndo(call, earlier.call)) {
        unanswered.delete(asked);
      }
    });
    return reply;
  } catch (error) {
    // No other failure shows that the server has looked for the key in vain.
    if (hasStatus(error, 422)) {
      unanswered.delete(request);
    }
    throw error;
  }
}
