import type { Role } from '@guard/core/schemas/role';
import type { Tx } from '../../platform/db/types';
import type { MemberRow } from '../../records/members';
import { endSessionsOf } from '../../records/sessions';

/** Whether the last invite came from a member who is not now an admin. */
async function wasInvitedByNonAdmin(tx: Tx, memberId: string) {
  const inviter = await tx
    .selectFrom('auditEntries')
    .leftJoin('members', 'members.id', 'auditEntries.actorId')
    .select(['role', 'active'])
    .where('subjectId', '=', memberId)
    .where('action', '=', 'member.invited')
    .orderBy('key', 'desc')
    .limit(1)
    .executeTakeFirst();
  // One from the command line has no actor.
  return !!inviter?.role && !(inviter.role === 'admin' && inviter.active);
}

/**
 * Whoever makes an invite can accept it themselves, and HR invites guards. So an
 * account that rises above such a person starts afresh, from a new invite.
 */
export async function secureIfPromoted(tx: Tx, member: MemberRow, role: Role) {
  const isAtRisk =
    role !== member.role &&
    (member.role === 'guard' ||
      (role === 'admin' && (await wasInvitedByNonAdmin(tx, member.id))));
  if (isAtRisk) {
    await tx
      .updateTable('members')
      .set({ passwordHash: null })
      .where('id', '=', member.id)
      .execute();
    await endSessionsOf(tx, member.id);
  }
}
