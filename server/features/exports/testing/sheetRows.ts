import { readXlsxObjects } from 'hucre/xlsx';

/** A sheet's rows, by the headings of its first. */
export const sheetRows = async (workbook: Buffer, sheet: string) =>
  (await readXlsxObjects(workbook, { sheet })).data;
