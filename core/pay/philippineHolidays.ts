import type { Holiday, HolidayKind } from '../schemas/holiday';
import { fold } from '../text/search';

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

// The names that people use, as `lettersOf` leaves them. The first match counts,
// so Christmas Eve comes before Christmas.
const SPECIAL: Record<string, RegExp> = {
  'Chinese New Year': /chinese|lunar|tsino|intsik|springfestival/,
  'EDSA Anniversary': /^edsa|edsa$|edsa(rev|day|anniv)|peoples?power/,
  'Black Saturday':
    /(black|holy|easter)saturday|sabado(de|ng)?(gl|luwal|santo)/,
  'Ninoy Aquino Day': /ninoy|benigno/,
  "All Saints' Day": /allsaints|undas|lossantos|mga(santo|banal)/,
  "All Souls' Day": /allsouls|kaluluwa/,
  'Feast of the Immaculate Conception': /i[mn]?ma[ck]ula[td]|paglilihi/,
  'Christmas Eve': /(christ|x)maseve|bisperas.*pasko|nochebuena/,
  'Last Day of the Year': /lastday|years?eve|bisperas.*taon|hulingaraw/,
};

/** The regular holidays set by law. */
const STATUTORY: Record<string, RegExp> = {
  "New Year's Day": /newyear|bagongtaon/,
  'Maundy Thursday': /(maundy|holy)thu|[hj]u[ew]e?[bv]essanto/,
  'Good Friday': /(good|holy)fri|[bv]iy?ernessanto/,
  'Araw ng Kagitingan': /kagitingan|valou?r|bataan/,
  'Labor Day': /labou?r|paggawa|manggagawa|workers|mayday|mayouno/,
  'Independence Day': /independence|kalayaan|kasarinlan/,
  'National Heroes Day': /heroes|bayani/,
  'Bonifacio Day': /bonifacio/,
  'Christmas Day': /(christ|x)mas|pasko|kapaskuhan/,
  'Rizal Day': /rizal/,
  "Eid'l Fitr": /fit[ai]?r|ramadh?an|puasa/,
  "Eid'l Adha": /adha|sacrifice|[kq]urban/,
};

const KNOWN_NAMES = Object.entries({ ...SPECIAL, ...STATUTORY });

const lettersOf = (name: string) => fold(name).replace(/[^\p{L}\p{N}]/gu, '');

/** The same for all the known names of one holiday, however they are spelt. */
function identityOf(name: string) {
  const letters = lettersOf(name);
  return KNOWN_NAMES.find(([, known]) => known.test(letters))?.[0] ?? letters;
}

export const isSameHoliday = (name: string, other: string) =>
  identityOf(name) === identityOf(other);

/** The statutory holidays that are not among a year's regular ones. */
export function missingHolidays(regularNames: readonly string[]) {
  const listed = regularNames.map(identityOf);
  return Object.keys(STATUTORY).filter(name => !listed.includes(name));
}

type Observance = Pick<Holiday, 'date' | 'kind' | 'postIds'>;

/** Whether the two make a double holiday, or a double special day, at some post. */
export const makeDouble = (one: Observance, other: Observance) =>
  one.date === other.date &&
  one.kind === other.kind &&
  (one.postIds.length === 0 ||
    other.postIds.length === 0 ||
    one.postIds.some(id => other.postIds.includes(id)));
