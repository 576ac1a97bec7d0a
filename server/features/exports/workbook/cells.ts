import { wallClockAt } from '@guard/core/time/calendar';
import type { CellStyle, CellValue } from 'hucre/xlsx';

export interface Column<Item> {
  /** In characters. */
  width: number;
  style?: CellStyle;
  cellOf(item: Item): CellValue;
}

/** hucre would write "#N/A" and its like as errors, but not with a space after. */
const ERROR_VALUE = /^#(N\/A|GETTING_DATA|[A-Z/0]+[!?])$/;
/** What would be read as an escape, and what XML cannot hold. */
const TO_ESCAPE = /_(?=x[\dA-Fa-f]{4}_)|[\uFFFE\uFFFF]/g;

const literal = (value: string) =>
  value.replace(ERROR_VALUE, '$& ').replace(TO_ESCAPE, letter => {
    const code = letter.charCodeAt(0).toString(16).toUpperCase();
    return `_x${code.padStart(4, '0')}_`;
  });

const columnOf =
  <Value>(
    toCell: (value: Value) => CellValue,
    numFmt: string | undefined,
    usualWidth: number,
  ) =>
  <Item>(
    read: (item: Item) => Value | null | undefined,
    width = usualWidth,
  ): Column<Item> => ({
    width,
    style: numFmt ? { numFmt } : undefined,
    cellOf(item) {
      const value = read(item) ?? null;
      return value === null ? null : toCell(value);
    },
  });

/** The format keeps it text when someone edits the cell. */
export const text = columnOf(literal, '@', 34);
export const count = columnOf<number>(Number, undefined, 12);
/** From minutes. Only what is shown is rounded, so a column adds up exactly. */
export const hours = columnOf<number>(minutes => minutes / 60, '#,##0.00', 13);
export const pesos = columnOf<string>(Number, '#,##0.00', 14);
export const rate = columnOf<string>(Number, '#,##0.00###', 11);
export const date = columnOf<string>(day => new Date(day), 'yyyy-mm-dd', 12);

/** A spreadsheet's times have no zone, so it gets what the agency's clocks showed. */
export const time = <Item extends { zone: string }>(
  read: (item: Item) => number | null | undefined,
) =>
  columnOf<string>(
    shown => new Date(`${shown.replace(' ', 'T')}Z`),
    'yyyy-mm-dd hh:mm',
    17,
  )<Item>(item => {
    const instant = read(item);
    return instant ? wallClockAt(instant, item.zone) : null;
  });
