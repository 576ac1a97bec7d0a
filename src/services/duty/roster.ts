import { dutyCalls } from '@guard/core/api/duty';
import { phoneFormat } from '@guard/core/storage/storedFormat';
import { z } from 'zod';
import { callApi } from '../api/callApi';
import { isServerClockAhead } from '../clock/trustedTime';
import { createObservable, type Observable } from '../observable';
import { persistentStore } from '../storage/persistentStore';
import type { Answer } from '../outbox/outbox';
import { updateAgency } from '../session/session';
import { storedValue } from '../storage/storedValue';
import { dutyShiftSchema, shiftsIn, withEvent } from './dutyShift';
import {
  changesBetween,
  rosterChangeSchema,
  type RosterChange,
} from './rosterChanges';

const rosterSchema = z.object({
  memberId: z.string(),
  rosterVersion: z.number(),
  fetchedAt: z.number(),
  agency: z.object({
    timezone: z.string(),
    pingIntervalSec: z.number(),
    breachGraceSec: z.number(),
    accuracyLimitM: z.number(),
    presenceChecks: z.number().default(0),
  }),
  shifts: z.array(dutyShiftSchema),
  /** The latest change to each shift, until it is over or the guard dismisses it. */
  news: z.array(rosterChangeSchema).default([]),
});
export type Roster = z.infer<typeof rosterSchema>;

const saved = storedValue(persistentStore, 'roster', phoneFormat(rosterSchema));

const state = createObservable<Roster | 'loading' | 'failed'>('loading');

let guardId: string | null = null;
let fetching: Promise<void> | null = null;
/** Counts what has happened that a reply already on its way would not know. */
let changes = 0;

/** The signed-in guard's shifts as the server last gave them. */
export const roster: Observable<Roster | 'loading' | 'failed'> = state;

function keep(next: Roster) {
  saved.write(next);
  state.set(next);
}

async function fetchOnce(memberId: string): Promise<Roster | null> {
  try {
    const reply = await callApi(
      dutyCalls.myShift,
      {},
      { asMemberId: memberId },
    );
    if (isServerClockAhead()) {
      return null;
    }
    updateAgency(reply.agency);
    return rosterSchema.parse({
      memberId,
      rosterVersion: reply.rosterVersion,
      fetchedAt: Date.parse(reply.serverTime),
      agency: reply.agency,
      shifts: shiftsIn(reply),
    });
  } catch {
    return null;
  }
}

function withNews(fetched: Roster): Roster {
  const known = state.get();
  if (typeof known === 'string') {
    return fetched;
  }
  const now = fetched.fetchedAt;
  const fresh = changesBetween(known.shifts, fetched.shifts, now);
  const standing = known.news.filter(
    ({ shiftId, endAt }) =>
      endAt > now && !fresh.some(change => change.shiftId === shiftId),
  );
  return { ...fetched, news: [...standing, ...fresh] };
}

export function dismissNews(change: RosterChange) {
  const known = state.get();
  if (typeof known === 'object') {
    keep({ ...known, news: known.news.filter(each => each !== change) });
  }
}

async function fetchUntilCurrent() {
  while (guardId) {
    const changesBefore = changes;
    const fetched = await fetchOnce(guardId);
    if (changes === changesBefore) {
      if (fetched) {
        keep(withNews(fetched));
      } else if (state.get() === 'loading') {
        state.set('failed');
      }
      return;
    }
  }
}

/** Never rejects: with no signal, the stored shifts stand. */
export function refreshRoster() {
  fetching ??= fetchUntilCurrent().finally(() => (fetching = null));
  return fetching;
}

/** Takes in a confirmed event before it leaves the outbox, so Home never flips back. */
export function followAnswer(answer: Answer) {
  if (answer.memberId !== guardId) {
    return;
  }
  const { event, refused, rosterVersion } = answer;
  const current = state.get();
  const known = typeof current === 'object' ? current : null;
  if (event) {
    changes++;
    if (known && refused.length === 0) {
      keep({ ...known, shifts: known.shifts.map(s => withEvent(s, event)) });
    }
  }
  // A refusal means that the server knows something the phone does not.
  if (refused.length > 0 || rosterVersion !== known?.rosterVersion) {
    void refreshRoster();
  }
}

export function openRoster(memberId: string | null) {
  guardId = memberId;
  changes++;
  const stored = saved.read();
  if (stored && stored.memberId !== memberId) {
    saved.remove();
  }
  state.set(stored && stored.memberId === memberId ? stored : 'loading');
}
