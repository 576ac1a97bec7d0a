import {
  bucketNumber,
  BUCKETS,
  type listBuckets,
} from '@guard/core/pay/buckets';
import {
  rangeRef,
  writeXlsxStreamSheets,
  type CellStyle,
  type XlsxStreamSheet,
} from 'hucre/xlsx';
import { giveWay } from '../../../platform/scheduling/giveWay';
import { bucketName } from '../wording';
import { hours, type Column } from './cells';

/** A sheet's size and columns are written before its rows are read. */
export interface Contents<Item> {
  batches: AsyncIterable<Item[]> | Item[][];
  rowCount: number;
  /** The numbers of the buckets that hold any time. */
  inUse: Set<number>;
}

const HEADER: CellStyle = {
  font: { bold: true, color: { rgb: 'FFFFFF' } },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { rgb: '23752A' } },
  alignment: { horizontal: 'center', vertical: 'top', wrapText: true },
};

/** In points. A heading wraps at about ten characters. */
const heightOf = (heading: string) => 16 * Math.ceil(heading.length / 10);

/** The first two columns say whose row it is, and stay in view with the header. */
export function sheetOf<
  Item extends { buckets: ReturnType<typeof listBuckets> },
>(
  name: string,
  { batches, rowCount, inUse }: Contents<Item>,
  leading: Record<string, Column<NoInfer<Item>>>,
): XlsxStreamSheet {
  const byHeading = { ...leading };
  BUCKETS.forEach((bucket, number) => {
    if (inUse.has(number)) {
      byHeading[`${bucketName(bucket)} Hours`] = hours(
        ({ buckets }) =>
          buckets.find(each => bucketNumber(each) === number)?.minutes ?? 0,
      );
    }
  });
  const headings = Object.keys(byHeading);
  const columns = Object.values(byHeading);

  async function* rows() {
    yield headings.map(value => ({ value, style: HEADER }));
    for await (const batch of batches) {
      for (const item of batch) {
        yield columns.map(column => column.cellOf(item));
      }
      await giveWay();
    }
  }
  return {
    name,
    rows: rows(),
    columns: columns.map(({ width, style }) => ({ width, style })),
    rowDefs: new Map([[0, { height: Math.max(...headings.map(heightOf)) }]]),
    freezePane: { rows: 1, columns: 2 },
    autoFilter: { range: rangeRef(0, 0, rowCount, columns.length - 1) },
  };
}

export async function* writeWorkbook(sheets: XlsxStreamSheet[]) {
  yield* writeXlsxStreamSheets(sheets);
}
