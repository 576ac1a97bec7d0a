export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (instant: number) => new Date(instant).toISOString();

export const toIsoOrNull = (instant: number | null) =>
  instant === null ? null : toIso(instant);
