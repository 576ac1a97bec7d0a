const SEPARATORS = /[\s().\p{Pd}\p{Cf}]/gu;
/** Spreadsheets drop the leading 0 or +. */
const PHILIPPINE = /^(?:(?:\+|00)?63)?0?((?:9\d\d|89\d|81[37])\d{7})$/;
const FOREIGN = /^\+(?!63|9\d{9}$)[1-9]\d{7,14}$/;

/** "+639171234567" from a mobile number however it is typed, or null. */
export function parseMobile(typed: string) {
  const bare = typed.replace(SEPARATORS, '');
  const national = PHILIPPINE.exec(bare)?.[1];
  return national ? `+63${national}` : (FOREIGN.exec(bare)?.[0] ?? null);
}

/** "0917 123 4567". */
export const displayMobile = (mobile: string) =>
  mobile.replace(/^\+63(\d{3})(\d{3})/, '0$1 $2 ');
