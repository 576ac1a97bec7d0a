const MARKS = /\p{M}/gu;

/**
 * "Peña" and "PENA" fold to the same text. Marks are dropped beforehand too, as
 * normalising a long run of them takes quadratic time.
 */
export const fold = (text: string) =>
  text.replace(MARKS, '').normalize('NFKD').replace(MARKS, '').toLowerCase();

/** A record matches a search when it holds each of these. */
export const searchWords = (typed: string) => fold(typed).split(/[\s,]+/);
