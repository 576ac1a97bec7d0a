import allZones from 'moment-timezone/data/packed/latest.json';
import moment from 'moment-timezone';

const [FROM, TO] = [Date.UTC(1999, 11, 31), Date.UTC(2100, 0, 2)];

test('every time zone keeps its offsets, in the years that the app accepts', () => {
  const whole = new Map(
    allZones.zones.map(moment.tz.unpack).map(zone => [zone.name, zone]),
  );
  for (const [name, alias] of allZones.links.map(link => link.split('|'))) {
    whole.set(alias!, whole.get(name!)!);
  }
  expect(moment.tz.names()).toEqual([...whole.keys()].sort());

  for (const [name, { untils, offsets }] of whole) {
    const instants = untils
      .filter(until => until > FROM && until < TO)
      .flatMap(until => [until - 1, until])
      .concat(FROM, TO);
    const zone = moment.tz.zone(name)!;
    expect([name, instants.map(at => zone.utcOffset(at))]).toEqual([
      name,
      instants.map(at => offsets[untils.findIndex(until => at < until)]),
    ]);
  }
});

test('the years before those are left out', () => {
  expect(moment.tz.zone('Asia/Manila')?.untils).toEqual([Infinity]);
});
