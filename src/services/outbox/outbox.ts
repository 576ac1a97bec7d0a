import { MINUTE, SECOND } from '@guard/core/time/units';
import { isServerClockAhead, trustedNow } from '../clock/trustedTime';
import { network } from '../device/network';
import { createObservable, type Observable } from '../observable';
import type {
  QueuedEvent,
  QueuedItem,
  QueuedNote,
  Rejection,
  UnsentEvent,
} from './formats';
import { isStorageFull } from '../storage/persistentStore';
import { Queue, type Batch } from './queue';
import { rejectionOf } from './rejections';
import {
  refusalIn,
  uploadEvent,
  uploadNotes,
  uploadPings,
  type Receipt,
} from './upload';

/** About 20 KB, which a weak signal still carries within the 20 s timeout. */
const BATCH_PINGS = 100;
const FIRST_BACKOFF = 2 * SECOND;
const LONGEST_BACKOFF = MINUTE;
/** An event that waited longer than this for its first try counts as queued. */
const LIVE_FOR = 30 * SECOND;

interface OutboxState {
  pingCount: number;
  events: UnsentEvent[];
  oldestAt: number | null;
  sending: boolean;
  /** The last try did not reach the server. */
  stalled: boolean;
  /** More waits than the ping or two that are always on their way. */
  hasBacklog: boolean;
  /** Rises each time a backlog is cleared, which changes the server's figures. */
  backlogsSent: number;
  /** Some items are held in memory only, and a kill would lose them. */
  storageFull: boolean;
  /** Newest first. */
  rejected: Rejection[];
}

export interface Answer extends Receipt {
  memberId: string;
  /** Null for pings and notes. */
  event: QueuedEvent | null;
  /** What the guard is told, if the event was refused. */
  rejection?: Rejection;
}

const EMPTY: OutboxState = {
  pingCount: 0,
  events: [],
  oldestAt: null,
  sending: false,
  stalled: false,
  hasBacklog: false,
  backlogsSent: 0,
  storageFull: false,
  rejected: [],
};

const state = createObservable(EMPTY);
const queues = new Map<string, Queue>();
const answerListeners = new Set<(answer: Answer) => void>();

let queue: Queue | null = null;
let sending = false;
let failures = 0;
let retryAt = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let liveEventId: string | null = null;

/** The signed-in guard's unsent and rejected items. */
export const outboxStore: Observable<OutboxState> = state;

/** Listeners run before the answered items leave the queue. */
export function onAnswer(listener: (answer: Answer) => void) {
  answerListeners.add(listener);
  return () => void answerListeners.delete(listener);
}

function publish() {
  if (!queue) {
    state.set(EMPTY);
    return;
  }
  const { events, oldestAt } = queue.index;
  const before = state.get();
  const stalled = failures > 0 && queue.size > 0;
  const isBehind = before.hasBacklog || events.length > 0 || queue.size > 2;
  const hasBacklog = stalled || (isBehind && queue.size > 0);
  state.set({
    pingCount: queue.size - events.length,
    events,
    oldestAt,
    sending,
    stalled,
    hasBacklog,
    backlogsSent:
      before.backlogsSent + Number(before.hasBacklog && !hasBacklog),
    storageFull: isStorageFull(),
    rejected: queue.rejected,
  });
}

const itemsOf = (batch: Batch): QueuedItem[] =>
  'event' in batch ? [batch.event] : batch.pings;

function upload(owner: Queue, batch: Batch) {
  const { memberId } = owner;
  if ('pings' in batch) {
    return uploadPings(memberId, batch.pings);
  }
  const { event } = batch;
  const live = event.id === liveEventId && trustedNow() - event.at < LIVE_FOR;
  return uploadEvent(memberId, event, !live, owner.queuedUntil(event));
}

const announce = (answer: Answer) =>
  [...answerListeners].forEach(listener => listener(answer));

function applyReceipt(owner: Queue, batch: Batch, receipt: Receipt) {
  const items = itemsOf(batch);
  const event = 'event' in batch ? batch.event : null;
  for (const refusal of receipt.refused) {
    const item = items.find(sent => sent.id === refusal.id);
    const news =
      item &&
      rejectionOf(item, refusal, {
        hasMoreQueued: owner.size > items.length,
        earlier: owner.rejected,
        now: trustedNow(),
      });
    if (news) {
      owner.reject(news);
    }
  }
  const rejection = owner.rejected.find(({ id }) => id === event?.id);
  announce({ ...receipt, memberId: owner.memberId, event, rejection });
  owner.removeOldest(items.length);
}

/** Sends in order, one request at a time. Throws when the rest must wait. */
async function drain() {
  let maxPings = BATCH_PINGS;
  for (let owner = queue; owner; owner = queue) {
    const batch = owner.nextBatch(maxPings);
    if (!batch) {
      return;
    }
    const items = itemsOf(batch);
    const receipt = await upload(owner, batch).catch(error => {
      const refusal = refusalIn(error);
      if (refusal === null) {
        throw error;
      }
      // One ping may have sunk the request, so it is halved until that one is alone.
      return items.length > 1
        ? null
        : { refused: items.map(({ id }) => ({ id, ...refusal })) };
    });
    if (receipt?.refused.length && isServerClockAhead()) {
      throw new Error(
        "The server's clock is ahead, so its refusal may not stand.",
      );
    }
    failures = 0;
    if (receipt) {
      applyReceipt(owner, batch, receipt);
      maxPings = Math.min(BATCH_PINGS, maxPings * 2);
    } else {
      maxPings = Math.floor(items.length / 2);
    }
    publish();
  }
}

/** A refused note is dropped without a word: it changes no minute. */
async function sendNotes({ memberId, notes }: Queue) {
  const batch = notes.nextBatch();
  const receipt = await uploadNotes(memberId, batch).catch(error =>
    refusalIn(error) ? null : Promise.reject(error),
  );
  failures = 0;
  notes.remove(batch);
  if (receipt) {
    announce({ ...receipt, memberId, event: null });
  }
}

/** The jitter keeps phones that lost one carrier from returning in step. */
function backOff() {
  const ceiling = Math.min(LONGEST_BACKOFF, FIRST_BACKOFF * 2 ** failures++);
  const wait = ceiling * (0.5 + Math.random() / 2);
  liveEventId = null;
  retryAt = trustedNow() + wait;
  retryTimer = setTimeout(sendNow, wait);
}

async function sendAll() {
  sending = true;
  publish();
  try {
    // An item may arrive between the drain's last look and this one.
    while (queue?.size || queue?.notes.size) {
      await (queue.size > 0 ? drain() : sendNotes(queue));
    }
  } catch {
    backOff();
  }
  sending = false;
  publish();
}

/** Tries at once, whatever the link is said to be and however long the backoff. */
export function sendNow() {
  clearTimeout(retryTimer);
  retryAt = 0;
  if (!sending && (queue?.size || queue?.notes.size)) {
    void sendAll();
  }
}

/** Timers stall while an Android sleeps, so each fix calls this too. */
export function sendIfDue() {
  const wait = retryAt - trustedNow();
  // A longer wait than any backoff means that the clock has been corrected.
  if (wait <= 0 || wait > LONGEST_BACKOFF) {
    sendNow();
  }
}

/** Stores the items for the signed-in guard, and only then tries to send them. */
export function enqueue(...items: QueuedItem[]) {
  const owner = queue;
  if (!owner) {
    throw new Error('Only a signed-in guard can queue evidence.');
  }
  items.forEach(item => owner.add(item));
  const event = items.find(item => item.kind !== 'ping');
  if (event) {
    liveEventId = network.link.get().connected ? event.id : null;
    retryAt = 0;
  }
  publish();
  sendIfDue();
}

/** Notes are stored likewise, and go out once no evidence waits. */
export function enqueueNotes(notes: QueuedNote[]) {
  queue?.notes.add(notes);
  sendIfDue();
}

export function dismissRejected(id: string) {
  queue?.dismiss(id);
  publish();
}

/** Another guard's items stay on the phone, unsent, until that guard is back. */
export function openOutbox(memberId: string | null) {
  queue = null;
  if (memberId) {
    queue = queues.get(memberId) ?? new Queue(memberId, trustedNow);
    queues.set(memberId, queue);
  }
  failures = 0;
  publish();
  sendNow();
}
