import type { Role } from '@guard/core/schemas/role';

/** The signed-in member, as the database has them at this request. */
export interface Caller {
  sessionId: string;
  memberId: string;
  agencyId: string;
  role: Role;
  rosterVersion: number;
}
