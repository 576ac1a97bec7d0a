// A thread that reads one workbook, since the library parses a sheet in one long step.
import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync } from 'fflate';
import { formatValue, readXlsx } from 'hucre';

const { file, maxRows, maxColumns, maxBytes } = workerData;

const BEST_COMPRESSION = 1032;
/** A long text is stored once, however many cells show it. */
const MAX_CELL_LENGTH = 300;

/** Unpacks nothing. The reader holds each part to its stated size, if it states one. */
function unpackedBytes() {
  let bytes = 0;
  unzipSync(file, {
    filter({ originalSize, size }) {
      bytes += originalSize || size * BEST_COMPRESSION;
      return false;
    },
  });
  return bytes;
}

/** @param {import('hucre').Cell} cell */
function textOf({ value, style }) {
  if (typeof value !== 'number') {
    return value instanceof Date ? String(value.toJSON()) : String(value ?? '');
  }
  const format = style?.numFmt ?? '';
  // A format may give 101 its zeros, but may not round a rate.
  return Number.isInteger(value) && /^[^.]*00/.test(format)
    ? formatValue(value, format)
    : String(Number(value.toPrecision(15)));
}

/**
 * As JSON, which the server can take in a row at a time.
 * @param {import('hucre').Sheet} sheet
 */
function jsonRowsOf(sheet) {
  /** @type {Map<number, string[]>} */
  const rows = new Map();
  let length = 0;
  for (const [place, cell] of sheet.cells ?? []) {
    const [row = 0, column = 0] = place.split(',').map(Number);
    const text = textOf(cell).trim().slice(0, MAX_CELL_LENGTH);
    if (text && column < maxColumns && (rows.has(row) || rows.size < maxRows)) {
      const cells = rows.get(row) ?? [];
      cells[column] = text;
      rows.set(row, cells);
      length = Math.max(length, cells.length);
    }
  }
  return Array.from(rows, ([row, cells]) =>
    JSON.stringify({
      number: row + 1,
      cells: Array.from({ length }, (_, column) => cells[column] ?? ''),
    }),
  );
}

async function read() {
  if (unpackedBytes() > maxBytes) {
    return 'too_large';
  }
  const { sheets } = await readXlsx(file, {
    sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
    sparse: true,
    readStyles: true,
    maxDecompressedBytes: maxBytes,
  });
  return sheets.map(sheet => ({
    name: sheet.name,
    jsonRows: jsonRowsOf(sheet),
  }));
}

parentPort?.postMessage(await read().catch(() => 'unreadable'));
