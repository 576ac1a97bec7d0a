import type { Block } from '../../../platform/pdf/paginate';
import {
  type Cell,
  GREEN,
  INK,
  type Page,
  type Pen,
  WHITE,
} from '../../../platform/pdf/pen';

export const HEAD_TEXT = { size: 6.5, weight: 'Bold', color: WHITE } as const;
const HEAD_HEIGHT = 20;
export const TOTAL_HEIGHT = 24;

export const tableHead = (pen: Pen, page: Page, headings: Cell[]): Block => ({
  height: HEAD_HEIGHT,
  draw(y) {
    pen.band(page, y, HEAD_HEIGHT, GREEN);
    pen.cells(headings, y + 12.5, HEAD_TEXT);
  },
});

export function drawTotal(pen: Pen, page: Page, cells: Cell[], y: number) {
  pen.band(page, y, TOTAL_HEIGHT);
  pen.rules(page.left, [y], page.width, INK, 0.8);
  pen.cells(cells, y + 15, { weight: 'Bold' });
}

/** Totals never stand alone on a page. */
export const closedBy = (rows: Block[], total: Block): Block[] => [
  ...rows.map(row => ({ ...row, keepWithNext: row === rows.at(-1) })),
  total,
];
