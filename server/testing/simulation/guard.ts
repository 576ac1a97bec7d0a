import { dutyCalls } from '@guard/core/api/duty';
import { evidenceCalls } from '@guard/core/api/evidence';
import type { LatLng } from '@guard/core/geofence/aor';
import { offsetBy } from '@guard/core/geofence/distance';
import type {
  ClockKind,
  EventUpload,
} from '@guard/core/schemas/attendanceEvent';
import type { MyShift } from '@guard/core/schemas/duty';
import type { PingUpload } from '@guard/core/schemas/ping';
import type { Span } from '@guard/core/time/spans';
import { DAY, HOUR, MINUTE } from '@guard/core/time/units';
import { expect } from 'vitest';
import type { TestMember } from '../testAgency';
import { testPhone } from '../testPhone';
import type { TestServer } from '../testServer';
import type { Dice } from './dice';

export const STEP = 5 * MINUTE;

/** A shift as the guard's phone knows it, and what the guard really did. */
interface Duty {
  id: string;
  startAt: number;
  endAt: number;
  center: LatLng;
  arrivesAt: number;
  fault:
    | 'none'
    | 'absent'
    | 'late'
    | 'strays'
    | 'silent'
    | 'told_late'
    | 'sent_late';
  clockInAt: number | null;
  isOver: boolean;
  /** Time on post between two reports, within the schedule as the phone knew it. */
  recorded: Span[];
  lastInsideAt: number;
}

/** A guard who goes by what their phone last heard. It shares no logic with the product. */
export function simulateGuard(
  server: TestServer,
  member: TestMember,
  dice: Dice,
) {
  const duties = new Map<string, Duty>();
  const queue: (EventUpload | PingUpload[])[] = [];
  let isOnline = true;

  function report(duty: Duty, at: number, kind?: ClockKind) {
    const phone = testPhone(server, member, duty);
    const isAmiss = !kind && Math.floor((at - duty.clockInAt!) / HOUR) === 1;
    if (isAmiss && duty.fault === 'silent') {
      return;
    }
    const strays = isAmiss && duty.fault === 'strays';
    const fix = strays ? offsetBy(duty.center, 0, 500) : duty.center;
    const last = queue.at(-1);
    if (kind) {
      queue.push(
        phone.event(kind, {
          ...fix,
          at,
          queuedOffline: true,
          deviceId: member.id,
        }),
      );
    } else if (Array.isArray(last)) {
      last.push(phone.ping(at, fix));
    } else {
      queue.push([phone.ping(at, fix)]);
    }
    if (!strays) {
      if (
        duty.lastInsideAt === at - STEP &&
        at > duty.startAt &&
        at <= duty.endAt
      ) {
        duty.recorded.push({ from: at - STEP, to: at });
      }
      duty.lastInsideAt = at;
    }
  }

  function liveThrough(at: number) {
    const all = [...duties.values()].filter(duty => !duty.isOver);
    const open = all.find(duty => duty.clockInAt !== null);
    const due = all.find(
      duty =>
        duty.clockInAt === null &&
        duty.fault !== 'absent' &&
        at >= duty.arrivesAt &&
        at < duty.endAt,
    );
    if (open) {
      open.isOver = at >= open.endAt;
      // Clocking in to the next shift hands over.
      report(open, at, open.isOver && !due ? 'clock_out' : undefined);
    }
    if (due && (!open || open.isOver)) {
      due.clockInAt = at;
      report(due, at, 'clock_in');
    }
  }

  async function hearRoster() {
    const now = server.clock.now();
    const { shift, upcoming, recent, posts }: MyShift = (
      await member.send(dutyCalls.myShift)
    ).json();
    const heard = [shift ?? [], upcoming, recent].flat();
    duties.forEach(duty => (duty.isOver = true));
    for (const { id, postId, ...told } of heard) {
      const afterMove = heard.some(
        before =>
          before.endedHow === 'moved' && before.endedAt === told.startAt,
      );
      const [startAt, endAt] = [
        Date.parse(told.startAt),
        Date.parse(told.endAt),
      ];
      const known = duties.get(id);
      let fault =
        known?.fault ??
        (dice.oneIn(3)
          ? dice.pick(['absent', 'late', 'strays', 'silent'] as const)
          : 'none');
      const arrivesAt =
        startAt + (afterMove || fault === 'late' ? 8 * STEP : 0);
      const clockInAt = told.clockInAt ? Date.parse(told.clockInAt) : null;
      const isOver = told.status === 'completed' || told.endedAt !== null;
      // Nobody can tell that from a no-show, unless the phone was at work meanwhile.
      if (
        clockInAt === null &&
        arrivesAt <= now &&
        !known?.clockInAt &&
        fault === 'none' &&
        !known?.recorded.length
      ) {
        fault = 'told_late';
      }
      const { center } = posts.find(post => post.id === postId) as {
        center: LatLng;
      };
      duties.set(id, {
        recorded: [],
        lastInsideAt: 0,
        ...known,
        id,
        startAt,
        endAt,
        center,
        arrivesAt,
        fault,
        clockInAt,
        isOver,
      });
    }
  }

  async function upload() {
    for (const item of isOnline ? queue.splice(0) : []) {
      if (
        !Array.isArray(item) &&
        Date.parse(item.at) < server.clock.now() - DAY
      ) {
        duties.get(item.shiftId)!.fault = 'sent_late';
      }
      do {
        const { statusCode } = await (Array.isArray(item)
          ? member.send(evidenceCalls.sendPings, { body: { pings: item } })
          : member.send(evidenceCalls.sendEvent, { body: item }));
        expect(statusCode).toBeLessThan(500);
      } while (dice.oneIn(10));
    }
  }

  return {
    member,
    duties,
    liveThrough,
    upload,
    hear: async () => isOnline && hearRoster(),
    setOnline: (online: boolean) => (isOnline = online),
  };
}
export type SimulatedGuard = ReturnType<typeof simulateGuard>;
