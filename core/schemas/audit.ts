import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, pageQuery } from './fields';

export const AUDIT_ACTIONS = [
  'agency.created',
  'agency.changed',
  'member.created',
  'member.changed',
  'member.imported',
  'member.rate_changed',
  'member.rate_removed',
  'member.photo_changed',
  'member.face_confirmed',
  'member.face_rejected',
  'member.invited',
  'member.deactivated',
  'member.reactivated',
  'member.exported',
  'post.created',
  'post.changed',
  'post.deactivated',
  'post.reactivated',
  'shift.created',
  'shift.changed',
  'shift.cancelled',
  'shift.ended',
  'shift.relieved',
  'shift.check_asked',
  'claim.made',
  'claim.withdrawn',
  'claim.accepted',
  'claim.declined',
  'claim.reopened',
  'flag.acknowledged',
  'flag.resolved',
  'flag.changed',
  'line.overridden',
  'line.override_cleared',
  'line.reviewed',
  'adjustment.created',
  'adjustment.removed',
  'holiday.created',
  'holiday.changed',
  'holiday.removed',
  'wage_area.created',
  'wage_area.changed',
  'wage_area.removed',
  'period.locked',
  'period.settled',
  'period.exported',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

const valueSchema = z.union([z.string(), z.number(), z.boolean()]).nullable();
export type AuditValue = z.infer<typeof valueSchema>;

/** A value that was set; `from` is there when it replaced another. */
export const auditDetailSchema = z.object({
  field: z.string(),
  from: valueSchema.optional(),
  to: valueSchema,
});
export type AuditDetail = z.infer<typeof auditDetailSchema>;

export const auditEntrySchema = z.object({
  id: z.string(),
  at: instantSchema,
  /** Both null for a command run on the server itself. */
  actorId: idSchema.nullable(),
  actorName: z.string().nullable(),
  action: z.enum(AUDIT_ACTIONS),
  subjectId: z.string(),
  /** What the record was called at the time. */
  subject: z.string(),
  /** When the record is a shift, its start. */
  shiftStartAt: instantSchema.nullable(),
  details: z.array(auditDetailSchema),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditListQuery = pageQuery.extend({
  subjectId: idSchema.optional(),
  /** Entries by this member, or about them and their shifts, flags and pay. */
  memberId: idSchema.optional(),
  action: z.enum(AUDIT_ACTIONS, 'Choose a kind of entry.').optional(),
  /** Both days are included. */
  from: dateSchema.optional(),
  to: dateSchema.optional(),
});
export type AuditFilter = z.input<typeof auditListQuery>;
