import { i18n } from '../../i18n/i18n';
import { storedValue } from '../storage/storedValue';
import {
  indexFormat,
  itemFormat,
  rejectionsFormat,
  type QueuedEvent,
  type QueuedItem,
  type QueuedPing,
  type QueueIndex,
  type Rejection,
} from './formats';
import { NoteQueue } from './noteQueue';
import { persistentStore } from '../storage/persistentStore';

const REJECTIONS_KEPT = 50;
/** Trimming rewrites the file, so it waits for a selfie or this many pings. */
const TRIM_AFTER_PINGS = 200;

export type Batch = { event: QueuedEvent } | { pings: QueuedPing[] };

/**
 * One guard's unsent items, a key each, with an index so that neither opening
 * it nor adding to it reads what is already there. An item is written before
 * the index names it and removed after the index drops it, so a kill between
 * any two writes loses nothing.
 */
export class Queue {
  index: QueueIndex;
  rejected: Rejection[];
  readonly notes: NoteQueue;
  private readonly prefix: string;
  private readonly savedIndex;
  private readonly savedRejections;
  private untrimmed = 0;
  private damagedCount = 0;

  constructor(
    readonly memberId: string,
    private readonly now: () => number,
  ) {
    this.prefix = `item/${memberId}/`;
    this.notes = new NoteQueue(memberId);
    this.savedIndex = storedValue(
      persistentStore,
      `index/${memberId}`,
      indexFormat,
    );
    this.savedRejections = storedValue(
      persistentStore,
      `rejected/${memberId}`,
      rejectionsFormat,
    );
    this.rejected = this.savedRejections.read() ?? [];
    this.index = { head: 0, tail: 0, oldestAt: null, events: [] };
    this.recover();
    this.scanDamaged();
  }

  get size() {
    return this.index.tail - this.index.head;
  }

  add(item: QueuedItem) {
    persistentStore.set(this.prefix + this.index.tail, itemFormat.write(item));
    this.admit(item);
    this.savedIndex.write(this.index);
  }

  /** The oldest event alone, or the oldest pings up to the next event. */
  nextBatch(maxPings: number): Batch | null {
    const pings: QueuedPing[] = [];
    while (pings.length < Math.min(maxPings, this.size)) {
      const item = this.itemAt(this.index.head + pings.length);
      if (item?.kind === 'ping') {
        pings.push(item);
      } else if (pings.length > 0) {
        break;
      } else if (item) {
        return { event: item };
      } else {
        this.setAsideDamaged();
      }
    }
    return pings.length > 0 ? { pings } : null;
  }

  /** How far the evidence that waits behind a shift's clock-in reaches, if any does. */
  queuedUntil({ kind, shiftId }: QueuedEvent) {
    if (kind !== 'clock_in' || this.size < 2) {
      return undefined;
    }
    const clockOut = this.index.events.find(
      event =>
        event.shiftId === shiftId &&
        event.kind === 'clock_out' &&
        !event.mocked,
    );
    return (clockOut ?? this.itemAt(this.index.tail - 1))?.at;
  }

  removeOldest(count: number) {
    const { head: from, tail, events } = this.index;
    const head = from + count;
    const left = events.filter(event => event.place >= head);
    const next = left[0]?.place === head ? left[0] : this.itemAt(head);
    this.index = {
      head,
      tail,
      oldestAt: head === tail ? null : (next?.at ?? this.index.oldestAt),
      events: left.length === events.length ? events : left,
    };
    this.savedIndex.write(this.index);
    for (let place = from; place < head; place++) {
      persistentStore.remove(this.prefix + place);
    }
    this.untrimmed += left.length < events.length ? TRIM_AFTER_PINGS : count;
    if (this.size === 0 && this.untrimmed >= TRIM_AFTER_PINGS) {
      this.untrimmed = 0;
      persistentStore.trim();
    }
  }

  reject(rejection: Rejection) {
    const { id, kind, message } = rejection;
    const [latest, ...earlier] = this.rejected;
    const continues =
      kind === 'ping' && latest?.kind === kind && latest.message === message;
    this.keepRejections(
      continues
        ? [{ ...latest, count: latest.count + 1 }, ...earlier]
        : [rejection, ...this.rejected.filter(other => other.id !== id)],
    );
  }

  dismiss(id: string) {
    this.keepRejections(this.rejected.filter(rejection => rejection.id !== id));
  }

  private keepRejections(rejections: Rejection[]) {
    this.rejected = rejections.slice(0, REJECTIONS_KEPT);
    this.savedRejections.write(this.rejected);
  }

  private textAt(place: number) {
    return persistentStore.getString(this.prefix + place);
  }

  private itemAt(place: number) {
    return itemFormat.tryRead(this.textAt(place));
  }

  /** Moves the tail past the item that sits there. */
  private admit(item: QueuedItem | undefined) {
    const { head, tail: place, oldestAt } = this.index;
    let { events } = this.index;
    if (item && item.kind !== 'ping') {
      const { id, shiftId, kind, at, mocked } = item;
      events = [...events, { id, shiftId, kind, at, mocked, place }];
    }
    this.index = {
      head,
      tail: place + 1,
      oldestAt: oldestAt ?? item?.at ?? null,
      events,
    };
  }

  /** What cannot be read is kept apart and reported, and never blocks the rest. */
  private setAsideDamaged() {
    const { head, events, oldestAt } = this.index;
    const text = this.textAt(head);
    if (text) {
      persistentStore.set(this.damagedKey, text);
      this.scanDamaged();
    }
    this.reject({
      id: `damaged-${head}`,
      kind: 'ping',
      at: oldestAt ?? this.now(),
      ...events.find(event => event.place === head),
      message: i18n.t('tracking:unreadable'),
      count: 1,
    });
    this.removeOldest(1);
  }

  private get damagedKey() {
    return `damaged/${this.memberId}/${this.damagedCount}`;
  }

  /** Moves on to a free key, queuing again what only an older release could not read. */
  private scanDamaged() {
    for (; ; this.damagedCount++) {
      const text = persistentStore.getString(this.damagedKey);
      if (text === undefined) {
        return;
      }
      const item = itemFormat.tryRead(text);
      if (item) {
        this.add(item);
        // Emptied rather than removed, so that the numbers keep no gap.
        persistentStore.set(this.damagedKey, '');
      }
    }
  }

  private recover() {
    const saved = this.savedIndex.read();
    const places = saved
      ? []
      : persistentStore
          .getAllKeys()
          .filter(key => key.startsWith(this.prefix))
          .map(key => Number(key.slice(this.prefix.length)))
          .sort((a, b) => a - b);
    const first = places[0] ?? 0;
    const last = places.at(-1) ?? -1;
    this.index = saved ?? { ...this.index, head: first, tail: first };

    while (this.index.tail <= last || this.textAt(this.index.tail)) {
      this.admit(this.itemAt(this.index.tail));
    }
    for (let place = this.index.head - 1; this.textAt(place); place--) {
      persistentStore.remove(this.prefix + place);
    }
    if (this.index !== saved) {
      this.savedIndex.write(this.index);
    }
  }
}
