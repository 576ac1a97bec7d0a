// Every edit of a member leaves an audit entry, so the trail tells what changed meanwhile.
import type { AuditAction } from '@guard/core/schemas/audit';
import type { Db } from '../../../platform/db/types';

const EDITS: AuditAction[] = [
  'member.created',
  'member.changed',
  'member.rate_changed',
  'member.rate_removed',
];

const trailOf = (db: Db, agencyId: string) =>
  db.selectFrom('auditEntries').where('auditEntries.agencyId', '=', agencyId);

export async function currentRevision(db: Db, agencyId: string) {
  const { key } = await trailOf(db, agencyId)
    .select(({ fn }) => fn.max('key').as('key'))
    .executeTakeFirstOrThrow();
  return key ?? 0;
}

export const membersEditedSince = (
  db: Db,
  agencyId: string,
  revision: number,
) =>
  trailOf(db, agencyId)
    .innerJoin('members', 'members.id', 'auditEntries.subjectId')
    .select(['id', 'employeeKey'])
    .where('key', '>', revision)
    .where('action', 'in', EDITS)
    .execute();
