const TYPED_MAX_LENGTH = 40;

/** Commas only between groups of three, so "86,88" is refused, not read as 8,688. */
const TYPED_AMOUNT =
  /^([-+]?)\s*(?:₱|php|p)?\s*([-+]?)(\d{1,3}(?:[, ]\d{3}){1,2}|\d{1,9})(?:\.(\d{0,5}?)0*)?$/i;

/** Pesos as people type them, in whole units of the last decimal; or null. */
export function parseDecimal(typed: string, decimals: number): number | null {
  if (typed.length > TYPED_MAX_LENGTH) {
    return null;
  }
  const match = TYPED_AMOUNT.exec(
    typed.normalize('NFKC').replace('−', '-').trim(),
  );
  if (!match) {
    return null;
  }
  const [, signBefore = '', signAfter = '', whole = '', fraction = ''] = match;
  if ((signBefore && signAfter) || fraction.length > decimals) {
    return null;
  }
  const units = Number(
    whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'),
  );
  return signBefore + signAfter === '-' ? 0 - units : units;
}

export function formatDecimal(units: number, decimals: number) {
  const digits = String(Math.abs(units)).padStart(decimals + 1, '0');
  return `${units < 0 ? '-' : ''}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** Centavos from pesos as people type them ("₱1,086.50"), or null. */
export const parsePesos = (typed: string) => parseDecimal(typed, 2);

/** "1086.50", as the API and the CSV write money. */
export const toPesos = (centavos: number) => formatDecimal(centavos, 2);

/** "₱1,086.50" from "1086.50". */
export const displayPesos = (pesos: string) =>
  pesos
    .replace(/\B(?=(\d{3})+\.)/g, ',')
    .replace(/^-?/, sign => (sign ? '−₱' : '₱'));
