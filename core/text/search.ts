/** "Peña" and "PENA" fold to the same text. */
export const fold = (text: string) =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** A record matches a search when it holds each of these. */
export const searchWords = (typed: string) => fold(typed).split(/[\s,]+/);
