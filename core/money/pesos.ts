/** Commas only between groups of three, so "86,88" is refused, not read as 8,688. */
const TYPED_AMOUNT =
  /^([-+]?)\s*(?:₱|php|p)?\s*([-+]?)(\d{1,3}(?:[, ]\d{3}){1,2}|\d{1,9})(?:\.(\d{0,2})0*)?$/i;

/** Centavos from pesos as people type them ("₱1,086.50"), or null. */
export function parsePesos(typed: string): number | null {
  const match = TYPED_AMOUNT.exec(
    typed.normalize('NFKC').replace('−', '-').trim(),
  );
  if (!match) {
    return null;
  }
  const [, signBefore = '', signAfter = '', whole = '', fraction = ''] = match;
  if (signBefore && signAfter) {
    return null;
  }
  const centavos = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return signBefore + signAfter === '-' ? 0 - centavos : centavos;
}

/** "1086.50", as the API and the CSV write money. */
export function toPesos(centavos: number): string {
  const digits = String(Math.abs(centavos)).padStart(3, '0');
  return `${centavos < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "₱1,086.50" from "1086.50". */
export const displayPesos = (pesos: string) =>
  pesos
    .replace(/\B(?=(\d{3})+\.)/g, ',')
    .replace(/^-?/, sign => (sign ? '−₱' : '₱'));
