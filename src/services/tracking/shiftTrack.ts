import { evidenceCalls } from '@guard/core/api/evidence';
import { distanceOutsideM, wayToBoundary } from '@guard/core/geofence/boundary';
import { isOnTrail } from '@guard/core/judge/facts';
import { judgePing, type JudgedPing } from '@guard/core/judge/judgedPing';
import { excursionAt, judgeShift } from '@guard/core/judge/judgeShift';
import { SILENCE_MS } from '@guard/core/judge/limits';
import { minutesOf } from '@guard/core/judge/minutes';
import { foldTrail, stepTrail, type Trail } from '@guard/core/judge/trail';
import { SECOND } from '@guard/core/time/units';
import { callApi } from '../api/callApi';
import { factsOf, type DutyShift } from '../duty/dutyShift';
import { persistentStore } from '../storage/persistentStore';
import { storedValue } from '../storage/storedValue';
import type { Crossing } from './pingSchedule';
import type { TimedFix } from '../position/position';
import { tracksFormat, type WayBack } from './trackFormat';

/** A fix may be this much older than the one before it without the clock having moved. */
const CLOCK_WENT_BACK = 30 * SECOND;

/** The latest ping was unknown, so the last known way back may lead anywhere. */
interface AwaitingFix {
  awaitsFix: true;
  /** The run ends, as of the first near ping, if they keep coming. */
  isNear: boolean;
}

export type Outside = ((WayBack & { awaitsFix: false }) | AwaitingFix) & {
  since: number;
  /** Null once it is a breach. */
  returnBy: number | null;
};

/** A guard's open shifts, under one key that each write replaces whole. */
const savedTracks = (memberId: string) =>
  storedValue(persistentStore, `tracks/${memberId}`, tracksFormat);

export function saveTracks(memberId: string, tracks: ShiftTrack[]) {
  savedTracks(memberId).write(tracks.map(track => track.toStored()));
}

/** Drops what was dated after `at` by a clock that has since been corrected. */
const rewound = (trail: Trail, at: number): Trail => ({
  ...trail,
  last: { at: at - 1, verdict: 'inside' },
  insideAt: at - 1,
  run: null,
  farSince: null,
  weak: null,
  closed: trail.closed.filter(flag => (flag.closedAt ?? 0) < at),
});

/** One open shift, judged on the phone by the same fold as on the server. */
export class ShiftTrack {
  private trail: Trail;
  private wayBack: WayBack | null;
  /** Pings made while the earlier ones are being fetched. */
  private sinceJoining: JudgedPing[] | null = null;

  constructor(
    memberId: string,
    public shift: DutyShift,
    now: number,
  ) {
    const saved = savedTracks(memberId)
      .read()
      ?.find(t => t.shiftId === shift.id && t.clockInAt === shift.clockInAt);
    this.trail = saved?.trail ?? foldTrail(this.facts);
    this.wayBack = saved?.wayBack ?? null;
    if (!saved && now - this.lastPingAt > SILENCE_MS) {
      void this.fetchEarlierPings(memberId);
    }
  }

  get lastPingAt() {
    return this.trail.last?.at ?? 0;
  }

  get lastVerdict() {
    return this.trail.last?.verdict;
  }

  /** The server keeps the first of two pings at one time, and so does the phone. */
  takes({ at }: TimedFix) {
    return (
      isOnTrail(this.facts, at) &&
      (at > this.lastPingAt || at < this.lastPingAt - CLOCK_WENT_BACK)
    );
  }

  /** Notes how far out the fix is, and tells whether it crosses the boundary. */
  observe(fix: TimedFix, accuracyLimitM: number): Crossing {
    const { aor } = this.shift.post;
    const { verdict } = judgePing(fix, aor, accuracyLimitM);
    if (verdict === 'outside') {
      this.wayBack = {
        distanceM: distanceOutsideM(aor, fix),
        bearingDeg: wayToBoundary(aor, fix).bearingDeg,
        mocked: fix.mocked,
      };
      return this.lastVerdict === 'outside' ? null : 'left';
    }
    return verdict === 'inside' && this.trail.run ? 'returned' : null;
  }

  add(fix: TimedFix, accuracyLimitM: number) {
    const ping = judgePing(fix, this.shift.post.aor, accuracyLimitM);
    const from =
      fix.at < this.lastPingAt ? rewound(this.trail, fix.at) : this.trail;
    this.trail = stepTrail(from, this.facts, ping);
    this.sinceJoining?.push(ping);
  }

  verifiedMin(now: number) {
    const { flags } = judgeShift(this.facts, this.trail, now);
    return minutesOf(this.facts, flags, now).verifiedMin;
  }

  outside(now: number): Outside | null {
    const excursion = excursionAt(this.facts, this.trail, now);
    if (!excursion) {
      return null;
    }
    const { since, inBreach, graceLeftMs } = excursion;
    const run = { since, returnBy: inBreach ? null : now + graceLeftMs };
    return this.lastVerdict === 'unknown'
      ? { awaitsFix: true, isNear: !!this.trail.run?.nearEnd, ...run }
      : this.wayBack && { ...this.wayBack, awaitsFix: false, ...run };
  }

  toStored() {
    const { shift, trail, wayBack } = this;
    return { shiftId: shift.id, clockInAt: shift.clockInAt, trail, wayBack };
  }

  private get facts() {
    return factsOf(this.shift);
  }

  /** For a shift begun on another phone, or before a reinstall. */
  private async fetchEarlierPings(asMemberId: string) {
    const own: JudgedPing[] = (this.sinceJoining = []);
    try {
      const { points } = await callApi(
        evidenceCalls.trail,
        { params: { id: this.shift.id }, query: {} },
        { asMemberId },
      );
      const earlier = points
        .filter(point => point.source === 'ping')
        .map(point => ({ ...point, at: Date.parse(point.at) }));
      this.trail = foldTrail(this.facts, [...earlier, ...own]);
    } catch {
      // Only the minutes on the banner are then too few; pay is the server's.
    }
    this.sinceJoining = null;
  }
}
