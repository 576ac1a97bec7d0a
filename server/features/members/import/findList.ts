import { refusal, tooLarge } from '../../../platform/http/errors';
import { giveWay } from '../../../platform/scheduling/giveWay';
import type { Sheet } from '../../../platform/sheets/sheet';
import { textSheets } from '../../../platform/sheets/textSheets';
import {
  isWorkbook,
  workbookSheets,
} from '../../../platform/sheets/workbookSheets';
import { readHeadings } from './headings';

const MAX_ROWS = 20_000;
/** The headings are among these. */
const TOP_ROWS = 30;

/** The row that names the most columns, since a title may name one or two. */
async function findHeadings(sheet: Sheet) {
  let best;
  let most = 1;
  for (const [index, row] of (await sheet.rows(TOP_ROWS)).entries()) {
    await giveWay();
    const headings = readHeadings(row.cells);
    const count = Object.keys(headings.columns).length;
    if ('employeeNo' in headings.columns && count > most) {
      best = { ...headings, sheet, headingRow: row, firstIndex: index + 1 };
      most = count;
    }
  }
  return best;
}

/** The file's one table of guards: its headings, and the rows beneath them. */
export async function findList(file: Buffer) {
  const rowsRead = TOP_ROWS + MAX_ROWS + 1;
  const sheets = isWorkbook(file)
    ? await workbookSheets(file, rowsRead)
    : textSheets(file);
  let list;
  for (const sheet of sheets) {
    const found = await findHeadings(sheet);
    if (list && found) {
      throw refusal(
        'ambiguous',
        `The sheets “${list.sheet.name}” and “${sheet.name}” both list people. Hide all but one, or paste its cells.`,
      );
    }
    list ??= found;
  }
  if (!list) {
    throw refusal(
      'no_headings',
      'No row of headings was found. The list needs “Employee No” above its column, and others such as “Name”, “Mobile” and “Daily rate”.',
    );
  }
  const { sheet, firstIndex, ...headings } = list;
  const rows = (await sheet.rows(rowsRead)).slice(firstIndex);
  if (rows.length > MAX_ROWS) {
    throw tooLarge('The list has more than 20,000 rows. Split it.');
  }
  return { ...headings, rows };
}
