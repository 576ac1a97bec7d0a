import type {
  CutOff,
  PayPeriodType,
  RestDayRule,
} from '@guard/core/schemas/agency';
import type { AuditAction } from '@guard/core/schemas/audit';
import type { PostType } from '@guard/core/schemas/post';
import type { Role } from '@guard/core/schemas/role';
import type {
  CloseCause,
  Ending,
  ShiftStatus,
} from '@guard/core/schemas/shift';
import type { Generated } from 'kysely';
import type { Bit } from '../../platform/db/types';
import type { EvidenceTables, JudgedShiftColumns } from './evidenceTables';
import type { FaceTables } from './faceTables';
import type { PayrollTables } from './payrollTables';

// Instants are epoch milliseconds, dates `YYYY-MM-DD` and money centavos.

interface AgenciesTable {
  id: string;
  name: string;
  timezone: string;
  pingIntervalSec: number;
  breachGraceSec: number;
  accuracyLimitM: number;
  presenceChecks: number;
  /** Rises with every change to a post, a setting or a member's name. */
  setupVersion: Generated<number>;
  /** Rises with every change of settings. It counts towards each member's roster version. */
  settingsVersion: Generated<number>;
  payPeriod: PayPeriodType;
  cutOff: CutOff;
  restDayRule: RestDayRule;
  lateToleranceMin: number;
  compareFaces: Generated<Bit>;
  createdAt: number;
}

export interface MembersTable {
  id: string;
  agencyId: string;
  role: Role;
  fullName: string;
  email: string | null;
  mobile: string | null;
  employeeNo: string | null;
  /** `employeeNo` as it is compared. */
  employeeKey: string | null;
  sortName: string;
  searchText: string;
  referencePhotoPath: string | null;
  active: Bit;
  passwordHash: string | null;
  privacyAcknowledgedAt: number | null;
  privacyNoticeVersion: Generated<number>;
  /** Rises whenever what `GET /me/shift` tells this guard is edited. */
  rosterVersion: Generated<number>;
  createdAt: number;
}

export interface PostsTable {
  id: string;
  agencyId: string;
  name: string;
  client: string;
  type: PostType;
  sortName: string;
  searchText: string;
  /** The present AOR as JSON; `postAors` has every one. */
  aor: string;
  active: Bit;
  roundTheClock: Bit;
  createdAt: number;
}

interface ShiftsTable extends JudgedShiftColumns {
  /** What pings refer to: a uuid would take a third of each one's room. */
  key: Generated<number>;
  id: string;
  agencyId: string;
  postId: string;
  memberId: string;
  startAt: number;
  endAt: number;
  status: ShiftStatus;
  clockInAt: number | null;
  closedAt: number | null;
  closedBy: CloseCause | null;
  cancelReason: string | null;
  /** When a commander took the guard off it, how and why. */
  endedAt: number | null;
  endedHow: Ending | null;
  endNote: string | null;
  /** When that, or its cancellation, was ordered. */
  orderedAt: number | null;
  /** The shift of the guard who took it over. */
  reliefShiftId: string | null;
  /** Who ordered the move that it began with, and why. */
  movedByName: string | null;
  moveNote: string | null;
  /** JSON; see `records/formerTerms.ts`. */
  formerTerms: string | null;
  createdAt: number;
}

interface RosterTables {
  agencies: AgenciesTable;
  agencyLimits: {
    agencyId: string;
    effectiveAt: number;
    pingIntervalSec: number;
    breachGraceSec: number;
    accuracyLimitM: number;
  };
  members: MembersTable;
  /** The rate is in thousandths of a centavo. */
  rates: { memberId: string; effectiveFrom: string; hourlyRate: number };
  restDays: { memberId: string; effectiveFrom: string; restDay: number | null };
  sessions: {
    id: string;
    memberId: string;
    tokenHash: string;
    previousTokenHash: string | null;
    refreshedAt: number;
  };
  /** One-time links. One with no member sets up an agency. */
  links: { tokenHash: string; memberId: string | null; expiresAt: number };
  idempotencyKeys: {
    key: Generated<number>;
    keyHash: string;
    requestHash: string;
    encryptedAnswer: Buffer;
  };
  posts: PostsTable;
  postAors: { postId: string; effectiveAt: number; aor: string };
  chosenPosts: { memberId: string; postId: string };
  shifts: ShiftsTable;
  importSteps: { key: Generated<number>; agencyId: string; step: string };
  auditEntries: {
    key: Generated<number>;
    agencyId: string;
    at: number;
    actorId: string | null;
    action: AuditAction;
    subjectId: string;
    subject: string;
    /** JSON. */
    details: string;
  };
}

declare module '../../platform/db/types' {
  interface Tables
    extends RosterTables, EvidenceTables, FaceTables, PayrollTables {}
}
