import { dutyCalls } from '@guard/core/api/duty';
import type { Aor } from '@guard/core/geofence/aor';
import { offsetBy } from '@guard/core/geofence/distance';
import { verdictOf } from '@guard/core/geofence/verdict';
import type { Agency } from '@guard/core/schemas/agency';
import { SHIFT_MIN_LENGTH } from '@guard/core/schemas/shiftLength';
import { POST_CENTER } from '../../server/testing/testAgency';
import { testPhone } from '../../server/testing/testPhone';
import {
  startTestServer,
  type TestServer,
} from '../../server/testing/testServer';
import type { TraceFix } from './readTrace';
import { resultOf } from './resultOf';

export type Limits = Pick<Agency, 'breachGraceSec' | 'accuracyLimitM'>;

/** Where a trace's metres east and north fall on the map. */
export const placeAt = (eastM: number, northM: number) =>
  offsetBy(POST_CENTER, eastM, northM);

async function replayOn(
  server: TestServer,
  trace: TraceFix[],
  aor: Aor,
  limits: Limits,
) {
  const agency = await server.createAgency(limits);
  const { commander, hr } = agency;
  const guard = await agency.addGuard();
  const post = await agency.addPost(aor);
  const startAt = server.clock.now();
  const endAt = startAt + Math.max(SHIFT_MIN_LENGTH, trace.at(-1)!.afterMs);
  const shift = await agency.addShift({ guard, post, startAt, endAt });
  const params = { id: shift.id };
  const phone = testPhone(server, guard, shift);

  let isOnDuty = false;
  for (const [
    index,
    { afterMs, eastM, northM, accuracyM },
  ] of trace.entries()) {
    await server.advanceTo(startAt + afterMs);
    const fix = { ...placeAt(eastM, northM), accuracyM };
    const isInside = verdictOf(fix, aor, limits.accuracyLimitM) === 'inside';
    if (isInside && !isOnDuty) {
      await phone.clockIn(fix);
      isOnDuty = true;
    } else if (isInside && index === trace.length - 1) {
      await phone.clockOut(fix);
      isOnDuty = false;
    } else {
      const [refused] = (await phone.send([phone.ping(startAt + afterMs, fix)]))
        .rejected;
      if (refused) {
        throw new Error(`Fix ${index + 1} was refused. ${refused.message}`);
      }
    }
  }
  if (isOnDuty) {
    await commander.call(dutyCalls.end, {
      params,
      body: { note: 'The trace ended.' },
    });
  }
  await server.advanceTo(endAt + 1);
  return resultOf(hr, shift.id);
}

/**
 * Works a trace as one shift, on the real server with an empty database and a
 * clock that follows the trace. The guard clocks in on the first inside fix,
 * and out on the last fix; if that is not inside, a commander ends the duty.
 */
export async function replayTrace(trace: TraceFix[], aor: Aor, limits: Limits) {
  const server = await startTestServer();
  try {
    return await replayOn(server, trace, aor, limits);
  } finally {
    await server.close();
  }
}
