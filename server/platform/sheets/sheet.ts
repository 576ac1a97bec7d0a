export interface SheetRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: string[];
  /** A quotation mark opens here and never closes, so nothing from here on was read. */
  isUnclosed?: boolean;
}

export interface Sheet {
  name: string;
  /** The first rows that are not empty. */
  rows(count: number): Promise<SheetRow[]>;
}

/** Cells further right are not read. */
export const MAX_COLUMNS = 256;
