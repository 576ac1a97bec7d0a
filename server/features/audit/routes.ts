import { auditCalls } from '@guard/core/api/audit';
import type { AuditDetail } from '@guard/core/schemas/audit';
import { toIso } from '@guard/core/time/units';
import { fetchPage, mapPage } from '../../platform/http/paging';
import type { Api } from '../api';

export function registerAuditRoutes({ route, database }: Api) {
  route(auditCalls.list, async ({ query, caller }) => {
    const entries = database.read
      .selectFrom('auditEntries as entry')
      .leftJoin('members', 'members.id', 'entry.actorId')
      .selectAll('entry')
      .select('members.fullName as actorName')
      .where('entry.agencyId', '=', caller.agencyId)
      .$if(!!query.subjectId, q => q.where('subjectId', '=', query.subjectId!));
    const page = await fetchPage(entries, query, {
      by: { 'entry.key': 'integer' },
      descending: true,
    });
    return mapPage(page, row => ({
      id: String(row.key),
      at: toIso(row.at),
      actorId: row.actorId,
      actorName: row.actorName,
      action: row.action,
      subjectId: row.subjectId,
      subject: row.subject,
      details: JSON.parse(row.details) as AuditDetail[],
    }));
  });
}
