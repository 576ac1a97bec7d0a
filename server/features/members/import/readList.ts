import type { Remark } from '@guard/core/schemas/guardImport';
import { giveWay } from '../../../platform/scheduling/giveWay';
import { employeeKeyOf } from '../../../records/memberIdentity';
import { findList } from './findList';
import type { Columns } from './headings';
import { cleanCell, readGuard } from './readGuard';

export type ListedGuard = ReturnType<typeof readGuard> & {
  row: number;
  employeeNo: string;
  employeeKey: string;
};

const FOOTER =
  /^\W*((grand |sub-? ?)?totals?\b|(prepared|checked|noted|approved) by|certified correct|nothing follows)/i;

/** The words of a row that is no guard: a total, a signature, or a group's title. */
function captionOf(cells: string[], columns: Columns) {
  const at = cells.findIndex(cell => cell.trim());
  const text = cleanCell(cells[at]);
  const isAlone = cells.findLastIndex(cell => cell.trim()) === at;
  const isTitle = isAlone && at === columns.employeeNo && !/\d/.test(text);
  const saysNothing = Object.values(columns).every(
    column => !cells[column]?.trim(),
  );
  return FOOTER.test(text) || isTitle || saysNothing ? text : undefined;
}

/** The guards in a file, and all that is wrong with it whatever the database holds. */
export async function readList(file: Buffer) {
  const { columns, headingRow, rows, ...headings } = await findList(file);
  const problems = headings.problems.map((message): Remark => ({
    row: headingRow.number,
    message,
  }));
  const notes: Remark[] = [];
  const guards = new Map<string, ListedGuard>();
  const firstRows = new Map<string, number>();

  function repeatOf(row: number, what: string, value: string | undefined) {
    const key = `${what} ${value}`;
    const first = firstRows.get(key) ?? row;
    firstRows.set(key, first);
    return value && first !== row ? [`Row ${first} has the same ${what}.`] : [];
  }

  for (const { number: row, cells, isUnclosed } of rows) {
    await giveWay();
    if (isUnclosed) {
      problems.push({ row, message: 'A quotation mark here is never closed.' });
      continue;
    }
    if (cells.every((cell, at) => cell === headingRow.cells[at])) {
      continue;
    }
    const caption = captionOf(cells, columns);
    if (caption !== undefined) {
      notes.push({
        row,
        message: `“${caption}” is not a guard, and is left out.`,
      });
      continue;
    }
    const guard = readGuard(cells, columns);
    const { employeeNo, faults } = guard;
    const employeeKey = employeeKeyOf(employeeNo ?? '');
    if (cells.slice(headingRow.cells.length).some(cell => cell.trim())) {
      faults.push(
        'The row has more cells than there are headings. Put quotation marks around text that has a comma.',
      );
    }
    faults.push(
      ...[
        ...repeatOf(row, 'employee number', employeeKey),
        ...repeatOf(row, 'mobile number', guard.mobile),
        ...repeatOf(row, 'e-mail address', guard.email),
      ].slice(0, 1),
    );
    problems.push(...faults.map(message => ({ row, message })));
    if (employeeNo && !guards.has(employeeKey)) {
      guards.set(employeeKey, { ...guard, row, employeeNo, employeeKey });
    }
  }
  return {
    columns,
    headingRow: headingRow.number,
    ignoredColumns: headings.ignored,
    guards,
    problems,
    notes,
  };
}
export type GuardList = Awaited<ReturnType<typeof readList>>;
