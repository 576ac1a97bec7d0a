import {
  IMPORT_MAX_LISTED,
  type ImportChange,
  type ImportReport,
  type Remark,
} from '@guard/core/schemas/guardImport';
import { SIGN_IN_FIELDS } from '@guard/core/schemas/member';
import { chunksOf } from '../../../platform/db/chunks';
import type { Db } from '../../../platform/db/types';
import { giveWay } from '../../../platform/scheduling/giveWay';
import type { Actor } from '../../../records/audit';
import { todayAt, type MemberRow } from '../../../records/members';
import { matchGuards } from './matchGuards';
import type { GuardList } from './readList';
import { currentRevision } from './revision';
import {
  detailsOfChange,
  type GuardChange,
  guardChangeSchema,
  stepJson,
} from './step';

const GUARDS_PER_STEP = 100;

const firstByRow = (remarks: Remark[]) =>
  remarks.sort((a, b) => a.row - b.row).slice(0, IMPORT_MAX_LISTED);

/** Works out what a list would change, and writes nothing. */
export async function planImport(
  db: Db,
  { agencyId, memberId }: Actor,
  list: GuardList,
  now: number,
) {
  const revision = await currentRevision(db, agencyId);
  const today = await todayAt(db, agencyId, now);
  const changes: GuardChange[] = [];
  const newNames = { mobile: [] as string[], email: [] as string[] };
  const problems = [...list.problems];
  const notes = [...list.notes];
  const missingColumns = new Set<string>();
  const matchedIds = new Set<string | undefined>();
  const added: ImportChange[] = [];
  const updated: ImportChange[] = [];
  let unchanged = 0;

  for await (const match of matchGuards(db, agencyId, list, today)) {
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
    const { names, terms } = detailsOfChange(match, today);
    const details = [...names, ...terms];
    if (details.length === 0) {
      unchanged += 1;
    } else {
      changes.push(guardChangeSchema.parse(match));
      for (const field of SIGN_IN_FIELDS) {
        if (listed[field] && listed[field] !== stored?.[field]) {
          newNames[field].push(listed[field]);
        }
      }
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
  const actor = { agencyId, memberId };
  const steps: string[] = [];
  for (const some of chunksOf(changes, GUARDS_PER_STEP)) {
    steps.push(stepJson.write({ actor, today, now, changes: some }));
    await giveWay();
  }
  return { report, concerns, newNames, steps };
}
export type ImportPlan = Awaited<ReturnType<typeof planImport>>;
