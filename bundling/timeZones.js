const { mkdirSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const allZones = require('moment-timezone/data/packed/latest.json');
const { tz } = require('moment-timezone/moment-timezone-utils');

/** The years that the app accepts, and one more each way for New Year's Eve. */
const [FROM, TO] = [1999, 2100];

/** How moment-timezone asks for its table of zones. */
const ZONES_REQUEST = /^\.\/data\/packed\/latest\.json$/;

function trimZones() {
  const unpacked = {
    version: allZones.version,
    zones: allZones.zones.map(tz.unpack),
    links: [],
    countries: [],
  };
  const kept = tz.filterLinkPack(unpacked, FROM, TO);
  // Links do not chain, so each one must name a zone that is still whole.
  const leaders = new Map(
    kept.links
      .map(link => link.split('|'))
      .map(([zone, alias]) => [alias, zone]),
  );
  const links = allZones.links
    .map(link => link.split('|'))
    .map(([zone, alias]) => `${leaders.get(zone) ?? zone}|${alias}`);
  return { ...kept, links: [...kept.links, ...links] };
}

/** Writes a table of every zone, without its other years, and gives its path. */
function writeTimeZones() {
  const file = path.join(__dirname, '../node_modules/.cache/time-zones.json');
  mkdirSync(path.dirname(file), { recursive: true });
  // Another bundler, or a test, may be reading the file.
  const draft = `${file}.${process.pid}`;
  writeFileSync(draft, JSON.stringify(trimZones()));
  renameSync(draft, file);
  return file;
}

module.exports = { ZONES_REQUEST, writeTimeZones };
