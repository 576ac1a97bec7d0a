import { Transform, type Readable } from 'node:stream';
import { SECOND } from '@guard/core/time/units';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createQuota } from '../scheduling/quota';
import { slowDown } from './errors';
import { SMALL_BODY_BYTES } from './jsonBody';
import { networkOf } from './network';

const MB = 1024 * 1024;

/** Eight of the largest photos for each member, and one each for a detachment of 50. */
const SIGNED_IN_BYTES = { each: 24 * MB, inAll: 150 * MB };
/** No call that is open to all needs more than a small body. */
const SIGNED_OUT_BYTES = { each: MB, inAll: 16 * MB };

export const tooManyUploads = () =>
  slowDown('Too many uploads at once.', 5 * SECOND);

/** Passes a body on for as long as its size so far can be held. */
function metered(body: Readable, hold: (bytes: number) => boolean) {
  let received = 0;
  const meter = new Transform({
    transform(chunk: Buffer, _encoding, done) {
      received += chunk.length;
      done(hold(received) ? null : tooManyUploads(), chunk);
    },
  });
  // Not `pipeline`, which would cut the request off before it is answered.
  body.on('error', error => meter.destroy(error));
  return body.pipe(meter).on('error', () => body.resume());
}

/**
 * Bounds the memory that bodies take from their first byte to their answer,
 * however slowly they come. A small one costs less than its connection and is
 * not counted, so live pings and sign-ins always get through.
 */
export function limitBodiesInFlight(http: FastifyInstance) {
  const signedIn = createQuota(SIGNED_IN_BYTES);
  const signedOut = createQuota(SIGNED_OUT_BYTES);
  const releases = new WeakMap<FastifyRequest, () => void>();

  /** Returns the function that raises what this request holds to a size. */
  function startHolding(request: FastifyRequest) {
    const quota = request.caller ? signedIn : signedOut;
    const sender = request.caller?.memberId ?? networkOf(request);
    let held = 0;
    releases.set(request, () => quota.giveBack(sender, held));
    return (bytes: number) => {
      if (bytes <= SMALL_BODY_BYTES) {
        return true;
      }
      const fits = releases.has(request) && quota.take(sender, bytes - held);
      held = fits ? bytes : held;
      return fits;
    };
  }

  http.addHook('preParsing', (request, _reply, body, done) => {
    const { headers, raw } = request;
    const declared = Number(headers['content-length'] ?? 0);
    // A request whose sender has already hung up is never read, nor answered.
    if (raw.destroyed) {
      return done();
    }
    if (headers['transfer-encoding']) {
      return done(null, metered(body, startHolding(request)));
    }
    const isRefused =
      declared > SMALL_BODY_BYTES &&
      declared <= request.routeOptions.bodyLimit &&
      !startHolding(request)(declared);
    done(isRefused ? tooManyUploads() : null);
  });

  // Unlike `onResponse`, this also runs when the sender has hung up.
  http.addHook('onSend', (request, _reply, _payload, done) => {
    releases.get(request)?.();
    releases.delete(request);
    done();
  });
}
