import { evidenceCalls } from '@guard/core/api/evidence';
import { shiftCalls } from '@guard/core/api/shifts';
import { PAGE_MAX_ITEMS } from '@guard/core/schemas/fields';
import { DAY, toIso } from '@guard/core/time/units';
import { callApi } from '../../services/api/callApi';
import { trustedNow } from '../../services/clock/trustedTime';
import { api, toQueryResult } from '../api';

export const LOOK_BACK_DAYS = 31;
const MOST_SELFIES = 6;

export interface ClockInSelfie {
  eventId: string;
  at: string;
  postName: string;
}

async function recentClockIns(memberId: string): Promise<ClockInSelfie[]> {
  const now = trustedNow();
  const shifts = await callApi(shiftCalls.list, {
    query: {
      memberId,
      from: toIso(now - LOOK_BACK_DAYS * DAY),
      to: toIso(now + DAY),
      limit: PAGE_MAX_ITEMS,
    },
  });
  const latest = shifts.items
    .filter(shift => shift.clockInAt)
    .sort((a, b) => Date.parse(b.startAt) - Date.parse(a.startAt))
    .slice(0, MOST_SELFIES);
  const selfies = latest.map(async ({ id, postName }) => {
    const events = await callApi(evidenceCalls.events, {
      params: { id },
      query: {},
    });
    return events.items
      .filter(event => event.kind === 'clock_in' && event.insideAor)
      .map(event => ({ eventId: event.id, at: event.at, postName }));
  });
  return (await Promise.all(selfies)).flat();
}

export const { useClockInSelfiesQuery } = api.injectEndpoints({
  endpoints: build => ({
    clockInSelfies: build.query<ClockInSelfie[], string>({
      queryFn: memberId => toQueryResult(recentClockIns(memberId)),
    }),
  }),
});
