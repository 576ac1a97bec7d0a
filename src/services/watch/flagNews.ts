import { flagCalls } from '@guard/core/api/flags';
import {
  SUMMARY_MAX_WAIT_SEC,
  type FlagSummary,
} from '@guard/core/schemas/flag';
import { SECOND } from '@guard/core/time/units';
import { POLL_INTERVAL, POLL_TIMEOUT } from '../../constants/polling';
import { callApi } from '../api/callApi';
import { trustedNow } from '../clock/trustedTime';
import { createObservable, type Observable } from '../observable';

type FlagNews = FlagSummary & { heardAt: number };

const PACES = {
  on_screen: { waitSec: 0, pauseMs: POLL_INTERVAL },
  // A browser has six connections for all its tabs, so no tab holds one.
  hidden_tab: { waitSec: 0, pauseMs: 3 * SECOND },
  locked_phone: { waitSec: SUMMARY_MAX_WAIT_SEC, pauseMs: 5 * SECOND },
};
export type Pace = keyof typeof PACES;

const news = createObservable<FlagNews | null>(null);
let polling: AbortController | undefined;
let pause: ReturnType<typeof setTimeout> | undefined;

/**
 * The latest summary. Its `raised` leaves out what rings, and is kept until
 * newer flags replace it, so its identity marks an arrival.
 */
export const flagNews: Observable<FlagNews | null> = news;

function publish(summary: FlagSummary) {
  const held = news.get();
  const raised = summary.raised.filter(
    flag => !summary.ringing.some(({ id }) => id === flag.id),
  );
  const ringsAlike =
    JSON.stringify(summary.ringing) === JSON.stringify(held?.ringing);
  news.set({
    ...summary,
    raised: held && raised.length === 0 ? held.raised : raised,
    ringing: held && ringsAlike ? held.ringing : summary.ringing,
    heardAt: trustedNow(),
  });
}

async function poll(pace: Pace, signal: AbortSignal) {
  const { waitSec, pauseMs } = PACES[pace];
  const since = news.get()?.cursor;
  const askedAt = trustedNow();
  const summary = await callApi(
    flagCalls.summary,
    { query: { since, waitSec: waitSec || undefined } },
    { timeoutMs: waitSec * SECOND + POLL_TIMEOUT, signal },
  ).catch(() => null);
  if (signal.aborted) {
    return;
  }
  if (summary) {
    publish(summary);
  }
  const wasCutShort =
    summary?.cursor === since && trustedNow() - askedAt < pauseMs;
  if (summary && waitSec > 0 && !wasCutShort) {
    // A sleeping phone's timers stand still, but a reply wakes it.
    void poll(pace, signal);
  } else {
    // A hidden tab's timer is held to one a minute only if a timer started it.
    pause = setTimeout(() => poll(pace, signal), pauseMs);
  }
}

/** Asks at once, and goes on at this pace. Null stops. */
export function pollFlags(pace: Pace | null) {
  polling?.abort();
  clearTimeout(pause);
  if (pace) {
    polling = new AbortController();
    void poll(pace, polling.signal);
  }
}

export const forgetFlagNews = () => news.set(null);
