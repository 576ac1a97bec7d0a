import {
  IMPORT_MAX_LISTED,
  type ImportChange,
  type ImportReport,
  type Remark,
} from '@guard/core/schemas/guardImport';
import type { Db } from '../../../platform/db/types';
import type { Actor } from '../../../records/audit';
import { todayAt, type MemberRow } from '../../../records/members';
import { createImportBatch } from './importBatch';
import { matchGuards } from './matchGuards';
import type { GuardList } from './readList';
import { currentRevision } from './revision';

const firstByRow = (remarks: Remark[]) =>
  remarks.sort((a, b) => a.row - b.row).slice(0, IMPORT_MAX_LISTED);

/** Works out what a list would change, and writes nothing. */
export async function planImport(
  db: Db,
  actor: Actor,
  list: GuardList,
  now: number,
) {
  const revision = await currentRevision(db, actor.agencyId);
  const today = await todayAt(db, actor.agencyId, now);
  const batch = createImportBatch(actor, today, now);
  const problems = [...list.problems];
  const notes = [...list.notes];
  const missingColumns = new Set<string>();
  const matchedIds = new Set<string | undefined>();
  const added: ImportChange[] = [];
  const updated: ImportChange[] = [];
  let unchanged = 0;

  for await (const match of matchGuards(db, actor.agencyId, list, today)) {
    const { listed, stored } = match;
    const { row, employeeNo } = listed;
    for (const problem of match.problems) {
      if (problem.row === list.headingRow) {
        missingColumns.add(problem.message);
      } else {
        problems.push(problem);
      }
    }
    if (match.problems.length > 0) {
      continue;
    }
    matchedIds.add(stored?.id);
    const fullName = listed.fullName ?? stored!.fullName;
    if (stored && !stored.active) {
      notes.push({ row, message: `${fullName} is deactivated, and stays so.` });
    }
    const details = batch.add(match);
    if (details.length === 0) {
      unchanged += 1;
    } else {
      (stored ? updated : added).push({
        row,
        employeeNo,
        fullName,
        isNew: !stored,
        details,
      });
    }
  }
  missingColumns.forEach(message =>
    problems.push({ row: list.headingRow, message }),
  );

  const report: ImportReport = {
    added: added.length,
    updated: updated.length,
    unchanged,
    problems: firstByRow(problems),
    problemCount: problems.length,
    notes: firstByRow(notes),
    changes: updated.concat(added).slice(0, IMPORT_MAX_LISTED),
    ignoredColumns: list.ignoredColumns,
    revision,
  };
  const concerns = ({
    id,
    employeeKey,
  }: Pick<MemberRow, 'id' | 'employeeKey'>) =>
    matchedIds.has(id) || list.guards.has(employeeKey ?? '');
  return { report, concerns, save: batch.save };
}
