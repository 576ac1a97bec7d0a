import { expect, test } from 'vitest';
import {
  isSameHoliday,
  makeDouble,
  proclaimedHolidays,
} from './philippineHolidays';

const names = [...new Set(proclaimedHolidays().map(holiday => holiday.name))];
const knownAs = (typed: string) =>
  names.filter(name => isSameHoliday(name, typed));

test('no two proclaimed holidays are taken for one', () => {
  expect(names.flatMap(knownAs)).toEqual(names);
});

test.each([
  ['Araw ng Kagitingan', ['Day of Valor', 'Bataan and Corregidor Day']],
  ["New Year's Day", ['Araw ng Bagong Taon', 'NEW YEAR']],
  ['Last Day of the Year', ['New Year’s Eve', 'Bisperas ng Bagong Taon']],
  ['Chinese New Year', ['Lunar New Year', 'Bagong Taon ng mga Tsino']],
  ['Maundy Thursday', ['Huwebes Santo', 'Jueves Santo', 'Holy Thursday']],
  ['Good Friday', ['Biyernes Santo']],
  ['Black Saturday', ['Sábado de Gloria', 'Holy Saturday']],
  ['Labor Day', ['Labour Day', 'Araw ng mga Manggagawa']],
  ['Independence Day', ['Araw ng Kalayaan']],
  ['National Heroes Day', ['Araw ng mga Bayani']],
  ["All Saints' Day", ['Undas', 'Todos los Santos']],
  ['Feast of the Immaculate Conception', ['Inmaculada Concepción']],
  ['Christmas Eve', ['Bisperas ng Pasko']],
  ['Christmas Day', ['Pasko', 'Xmas']],
  ["Eid'l Fitr", ['Eid ul-Fitr', 'End of Ramadan']],
  ["Eid'l Adha", ['Feast of Sacrifice']],
])('%s is also %j', (name, others) => {
  expect(others.map(knownAs)).toEqual(others.map(() => [name]));
});

test('a day is doubled by two of one kind that share a post', () => {
  const here = { date: '2027-06-24', kind: 'special' as const, postIds: ['a'] };
  expect(makeDouble(here, { ...here, postIds: [] })).toBe(true);
  expect(makeDouble(here, { ...here, postIds: ['a', 'b'] })).toBe(true);
  expect(makeDouble(here, { ...here, postIds: ['b'] })).toBe(false);
  expect(makeDouble(here, { ...here, kind: 'regular' })).toBe(false);
  expect(makeDouble(here, { ...here, date: '2027-06-25' })).toBe(false);
});
