import type { HolidayKind } from '../schemas/holiday';

/**
 * Proclamations 1006, 1189 and 1264 for 2026, and 1427 for 2027. The two Eids
 * are proclaimed only days ahead, and an estimate would pay the wrong day.
 */
const PROCLAIMED: Record<HolidayKind, Record<string, string[]>> = {
  regular: {
    "New Year's Day": ['2026-01-01', '2027-01-01'],
    "Eid'l Fitr": ['2026-03-20'],
    'Maundy Thursday': ['2026-04-02', '2027-03-25'],
    'Good Friday': ['2026-04-03', '2027-03-26'],
    'Araw ng Kagitingan': ['2026-04-09', '2027-04-09'],
    'Labor Day': ['2026-05-01', '2027-05-01'],
    "Eid'l Adha": ['2026-05-27'],
    'Independence Day': ['2026-06-12', '2027-06-12'],
    'National Heroes Day': ['2026-08-31', '2027-08-30'],
    'Bonifacio Day': ['2026-11-30', '2027-11-30'],
    'Christmas Day': ['2026-12-25', '2027-12-25'],
    'Rizal Day': ['2026-12-30', '2027-12-30'],
  },
  special: {
    'Chinese New Year': ['2026-02-17', '2027-02-06'],
    'Black Saturday': ['2026-04-04', '2027-03-27'],
    'Ninoy Aquino Day': ['2026-08-21', '2027-08-21'],
    "All Saints' Day": ['2026-11-01', '2027-11-01'],
    "All Souls' Day": ['2026-11-02', '2027-11-02'],
    'Feast of the Immaculate Conception': ['2026-12-08', '2027-12-08'],
    'Christmas Eve': ['2026-12-24', '2027-12-24'],
    'Last Day of the Year': ['2026-12-31', '2027-12-31'],
  },
};

const proclaimed = (kind: HolidayKind) =>
  Object.entries(PROCLAIMED[kind]).flatMap(([name, dates]) =>
    dates.map(date => ({ date, name, kind })),
  );

export const proclaimedHolidays = () => [
  ...proclaimed('regular'),
  ...proclaimed('special'),
];

/** The regular holidays set by law, each with the names that people use for it. */
const STATUTORY: Record<string, RegExp> = {
  "New Year's Day": /new year|bagong taon/i,
  'Maundy Thursday': /thursday|[hj]u[ew]e?[bv]es/i,
  'Good Friday': /friday|biy?ernes/i,
  'Araw ng Kagitingan': /kagitingan|valou?r|bataan/i,
  'Labor Day': /labou?r|paggawa|manggagawa/i,
  'Independence Day': /independence|kalayaan|kasarinlan/i,
  'National Heroes Day': /heroes|bayani/i,
  'Bonifacio Day': /bonifacio/i,
  'Christmas Day': /christmas|pasko/i,
  'Rizal Day': /rizal/i,
  "Eid'l Fitr": /fit[ai]?r|ramadh?an/i,
  "Eid'l Adha": /adha|sacrifice/i,
};

/** The statutory holidays that are not among a year's regular ones. */
export const missingHolidays = (regularNames: readonly string[]) =>
  Object.entries(STATUTORY)
    .filter(([, known]) => !regularNames.some(name => known.test(name)))
    .map(([name]) => name);
