import type { Role } from '@guard/core/schemas/role';
import type { Db } from '../../platform/db/types';
import type { Caller } from '../../platform/http/caller';
import { notAllowed } from '../../platform/http/errors';
import { findMember } from '../../records/members';

/** Otherwise HR could take over an admin's account by an invite or a role change. */
export function assertMayManage(caller: Caller, role: Role) {
  if (caller.role !== 'admin' && role !== 'guard') {
    throw notAllowed('Only an admin can add or change staff.');
  }
}

export async function findManagedMember(db: Db, caller: Caller, id: string) {
  const member = await findMember(db, caller.agencyId, id);
  assertMayManage(caller, member.role);
  return member;
}
