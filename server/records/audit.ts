import type {
  AuditAction,
  AuditDetail,
  AuditValue,
} from '@guard/core/schemas/audit';
import { prepareInsert } from '../platform/db/prepared';
import type { Tx } from '../platform/db/types';

/** Who acts. A command run on the server itself has no member. */
export interface Actor {
  agencyId: string;
  memberId: string | null;
}

export interface AuditNote {
  at: number;
  action: AuditAction;
  subjectId: string;
  /** What a person would call the record, such as a guard's name. */
  subject: string;
  details?: AuditDetail[];
}

export const auditRow = (actor: Actor, note: AuditNote) => ({
  ...note,
  agencyId: actor.agencyId,
  actorId: actor.memberId,
  details: JSON.stringify(note.details ?? []),
});

export const insertAuditRows = prepareInsert('auditEntries', {
  agencyId: 'text',
  at: 'bigint',
  actorId: 'text',
  action: 'text',
  subjectId: 'text',
  subject: 'text',
  details: 'text',
});

/** Call it in the job that makes the change, so both are kept or neither is. */
export async function recordAudit(tx: Tx, actor: Actor, note: AuditNote) {
  await insertAuditRows(tx, [auditRow(actor, note)]);
}

type Values = Record<string, AuditValue | undefined>;

/** The values in `after` that differ from `before`; with no `before`, all of them. */
export const detailsOf = (after: Values, before: Values = {}): AuditDetail[] =>
  Object.entries(after).flatMap(([field, to]) =>
    to === undefined || to === before[field]
      ? []
      : [{ field, from: before[field], to }],
  );
