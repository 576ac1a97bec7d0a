const MARKS = /\p{M}/gu;

/**
 * "Peña" and "PENA" fold to the same text. Marks are dropped beforehand too, as
 * normalising a long run of them takes quadratic time.
 */
export const fold = (text: string) =>
  text.replace(MARKS, '').normalize('NFKD').replace(MARKS, '').toLowerCase();

const UNSEARCHED = /[\s.'‘’ʼ`\p{Pd}]/gu;

/** People spell "Dela Cruz" and "Sa’ad" with and without their spaces and signs. */
export const searchable = (text: string) => fold(text).replace(UNSEARCHED, '');

/** A record matches a search when its `searchable` text holds each of these. */
export const searchWords = (typed: string) =>
  typed.split(/[\s,]+/).map(searchable);
