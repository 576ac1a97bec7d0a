import type { EventKind } from '@guard/core/schemas/attendanceEvent';
import type {
  FlagOutcome,
  FlagState,
  WithdrawalReason,
} from '@guard/core/schemas/flag';
import type { FlagKind } from '@guard/core/schemas/flagKinds';
import type { SilenceReason } from '@guard/core/schemas/phoneNote';
import type { Generated } from 'kysely';
import type { Bit } from '../../platform/db/types';

/** What judging keeps on each shift's row. */
export interface JudgedShiftColumns {
  /** How far the evidence queued behind the clock-in reaches, and when that clock-in came. */
  queuedUntil: number | null;
  backlogBeganAt: number | null;
  /** Release 0.1.0 locked its period, so later rules must make it no difference. */
  keepsFirstRules: Generated<Bit>;

  /** When late evidence first shortened or disproved a breach. */
  breachShrankAt: number | null;
}

export interface EventColumns {
  id: string;
  agencyId: string;
  shiftKey: number;
  memberId: string;
  kind: EventKind;
  at: number;
  lat: number;
  lng: number;
  accuracyM: number;
  insideAor: Bit;
  mocked: Bit;
  biometricOk: Bit;
  queuedOffline: Bit;
  clockUnverified: Bit;
  deviceId: string;
  selfiePath: string;
  receivedAt: number;
}

/** There are millions, so each is packed small; see `records/pings.ts`. */
export interface PingsTable {
  at: number;
  shiftKey: number;
  latE7: number;
  lngE7: number;
  accuracyCm: number;
  marks: number;
  batteryPct: number | null;
  id: Buffer;
}

/** A shift's place in the fold. All of it can be rebuilt from the evidence. */
export interface JudgingsTable {
  shiftKey: number;
  agencyId: string;
  version: number;
  /** JSON; see `records/judgingState.ts`. */
  state: string;
  deadline: number | null;
  /** The time that the judgement rests on; null if the evidence alone gives it. */
  clockReadAt: number | null;
  /** The agency's `liveVersion` when the live map last had news of this shift. */
  liveVersion: number;
  /** The `liveVersion` at which it left the map: `ON_MAP` until then, 0 if never on it. */
  removedVersion: number;
}

export interface FlagsTable extends SilenceReason {
  key: Generated<number>;
  id: string;
  agencyId: string;
  shiftKey: number;
  memberId: string;
  postId: string;
  kind: FlagKind;
  openedAt: number;
  closedAt: number | null;
  withdrawn: Bit;
  withdrawnReason: WithdrawalReason | null;
  possiblyGpsError: Bit;
  /** The agency's `flagsVersion` when the flag was raised. */
  raisedVersion: number;
  /** When it was raised, or a little later if a backlog may yet end it. */
  ringsFrom: number | null;
  state: FlagState;
  outcome: FlagOutcome | null;
  /** The latest of `notes`, which is JSON. */
  note: string | null;
  notes: string | null;
  acknowledgedAt: number | null;
  acknowledgedBy: string | null;
  resolvedAt: number | null;
  resolvedBy: string | null;
  explanation: string | null;
  explainedAt: number | null;
}

export interface EvidenceTables {
  /** `graceSec` is the grace time in force at the event. */
  attendanceEvents: EventColumns & { graceSec: number };
  attempts: EventColumns & { code: string; reason: string };
  pings: PingsTable;
  phoneNotes: {
    shiftKey: number;
    at: number;
    kind: string;
    batteryPct: number | null;
    id: string;
  };
  /** Presence checks that a commander asked for. */
  checkRequests: { shiftKey: number; at: number; byName: string };
  judgings: JudgingsTable;
  flags: FlagsTable;
  /** Each rises in commit order, so a poll can ask for what came after it. */
  changeCounters: {
    agencyId: string;
    liveVersion: number;
    flagsVersion: number;
  };
}
