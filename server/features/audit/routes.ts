import { auditCalls } from '@guard/core/api/audit';
import type { AuditDetail } from '@guard/core/schemas/audit';
import { addDays, instantAt } from '@guard/core/time/calendar';
import { toIso, toIsoOrNull } from '@guard/core/time/units';
import type { Db } from '../../platform/db/types';
import { fetchPage, mapPage } from '../../platform/http/paging';
import { loadAgency } from '../../records/agencies';
import type { Api } from '../api';

function recordIdsOf(db: Db, memberId: string) {
  const shifts = db
    .selectFrom('shifts')
    .where('shifts.memberId', '=', memberId);
  return shifts
    .select('shifts.id')
    .unionAll(
      shifts
        .innerJoin('flags', 'flags.shiftKey', 'shifts.key')
        .select('flags.id'),
    )
    .unionAll(
      shifts
        .innerJoin('timesheetLines as line', 'line.shiftId', 'shifts.id')
        .select('line.id'),
    )
    .unionAll(
      db
        .selectFrom('adjustments')
        .select('id')
        .where('memberId', '=', memberId),
    );
}

export function registerAuditRoutes({ route, database: { read } }: Api) {
  route(auditCalls.list, async ({ query, caller }) => {
    const { subjectId, memberId, action, from, to } = query;
    const { timezone } = await loadAgency(read, caller.agencyId);
    const startOf = (date: string) => instantAt(date, '00:00', timezone);
    const entries = read
      .selectFrom('auditEntries as entry')
      .leftJoin('members', 'members.id', 'entry.actorId')
      .leftJoin('shifts', 'shifts.id', 'entry.subjectId')
      .selectAll('entry')
      .select(['members.fullName as actorName', 'shifts.startAt'])
      .where('entry.agencyId', '=', caller.agencyId)
      .$if(!!subjectId, q => q.where('subjectId', '=', subjectId!))
      .$if(!!action, q => q.where('action', '=', action!))
      .$if(!!from, q => q.where('at', '>=', startOf(from!)))
      .$if(!!to, q => q.where('at', '<', startOf(addDays(to!, 1))))
      .$if(!!memberId, q =>
        q.where(eb =>
          eb('actorId', '=', memberId!)
            .or('subjectId', '=', memberId!)
            .or('subjectId', 'in', recordIdsOf(read, memberId!)),
        ),
      );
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
      shiftStartAt: toIsoOrNull(row.startAt),
      details: JSON.parse(row.details) as AuditDetail[],
    }));
  });
}
