import { displayPesos, parsePesos, toPesos } from '@guard/core/money/pesos';
import type { Statement } from '@guard/core/schemas/statement';
import { under, type Block } from '../../../platform/pdf/paginate';
import {
  PORTRAIT,
  type Cell,
  type Pen,
  SMALL_PRINT,
} from '../../../platform/pdf/pen';
import type { Form } from '../../../platform/pdf/writePdf';
import { asHours } from '../hours';
import { drawGuard } from '../pdf/frame';
import { closedBy, drawTotal, tableHead, TOTAL_HEIGHT } from '../pdf/table';
import { counted, formatDate } from '../wording';
import type { Guard } from './guardShifts';
import { BOTTOM } from './sections';
import { timesOf } from './words';

const X = { date: PORTRAIT.left + 4, post: 118, timeIn: 268, timeOut: 308 };
const FIGURES_END = [392, 440, 488, PORTRAIT.right - 4];
const ROW_HEIGHT = 19;

const figureCells = (texts: string[]) =>
  texts.map((text, index): Cell => [text, FIGURES_END[index]!, 'right']);

function sumsOf(statements: Statement[]) {
  const sum = (figureOf: (statement: Statement) => number) =>
    statements.reduce((total, each) => total + figureOf(each), 0);
  const centavos = sum(({ line }) => (line ? parsePesos(line.totalPay)! : 0));
  return figureCells([
    asHours(sum(each => each.scheduledMin)),
    asHours(sum(each => each.verifiedMin)),
    asHours(sum(each => each.line?.paidMin ?? 0)),
    displayPesos(toPesos(centavos)),
  ]);
}

/** A row for each shift whose proof follows. */
export function shiftList(
  pen: Pen,
  guard: Guard,
  statements: Statement[],
  drawLetterhead: () => void,
): Form {
  const head = tableHead(pen, PORTRAIT, [
    ['Date', X.date],
    ['Post', X.post],
    ['In', X.timeIn],
    ['Out', X.timeOut],
    ...figureCells(['Scheduled', 'Verified', 'Paid', 'Total pay']),
  ]);
  const rows = statements.map((statement): Block => ({
    height: ROW_HEIGHT,
    ruled: true,
    draw(y) {
      const { date, clock } = timesOf(statement);
      const baseline = y + 12.5;
      pen.text(formatDate(date, 'ddd D MMM YYYY'), X.date, baseline, {
        weight: 'Medium',
      });
      pen.text(statement.postName, X.post, baseline, {
        width: X.timeIn - X.post - 8,
      });
      pen.cells(
        [
          [clock(statement.clockInAt), X.timeIn],
          [clock(statement.clockOutAt), X.timeOut],
          ...sumsOf([statement]),
        ],
        baseline,
      );
    },
  }));
  const total: Block = {
    height: TOTAL_HEIGHT + 16,
    draw(y) {
      const label = `Total, ${counted(statements.length, 'shift')}`;
      drawTotal(pen, PORTRAIT, [[label, X.date], ...sumsOf(statements)], y);
      pen.text(
        'Hours are h:mm; +1 is the next day. Pay is before adjustments, contributions and tax. The proof of each shift follows, with anything that came after its lock.',
        PORTRAIT.left,
        y + TOTAL_HEIGHT + 12,
        SMALL_PRINT,
      );
    },
  };
  return {
    page: PORTRAIT,
    drawFrame() {
      drawLetterhead();
      drawGuard(pen, PORTRAIT, guard);
    },
    top: 130,
    bottom: BOTTOM,
    blocks: under(head, closedBy(rows, total)),
  };
}
