import { createObservable, type Observable } from '../observable';
import { outboxStore } from '../outbox/outbox';
import { withEvent, withHandovers, type DutyShift } from './dutyShift';
import { roster, type Roster } from './roster';

export type { DutyShift };

export interface Duty {
  /** `failed` only when nothing is stored either. */
  status: 'loading' | 'failed' | 'ready';
  fetchedAt: number | null;
  agency: Roster['agency'] | null;
  /** Earliest first. */
  shifts: DutyShift[];
  news: Roster['news'];
}

const NOTHING = { fetchedAt: null, agency: null, shifts: [], news: [] };

const state = createObservable<Duty>({ status: 'loading', ...NOTHING });

/** The stored shifts with the phone's unsent clock events laid over them. */
export const dutyStore: Observable<Duty> = state;

function merge() {
  const stored = roster.get();
  if (typeof stored === 'string') {
    state.set({ status: stored, ...NOTHING });
    return;
  }
  const { events } = outboxStore.get();
  state.set({
    status: 'ready',
    fetchedAt: stored.fetchedAt,
    agency: stored.agency,
    shifts: withHandovers(
      stored.shifts.map(shift => events.reduce(withEvent, shift)),
    ),
    news: stored.news,
  });
}

export function startDutyStore() {
  let { events } = outboxStore.get();
  roster.subscribe(merge);
  outboxStore.subscribe(() => {
    if (events !== outboxStore.get().events) {
      ({ events } = outboxStore.get());
      merge();
    }
  });
}
