export interface Angle {
  degrees: number;
  /** Known when the text says "N", "lng" or the like. */
  axis?: 'lat' | 'lng';
  /** Whole degrees alone could as well be minutes or seconds. */
  whole: boolean;
}

interface Reading {
  parts: string[];
  label?: string;
}

const TOKEN =
  /(?<number>[-+]?\d+(?:\.\d+)?) *(?<unit>[°'"])?|(?<word>[a-z]+)|(?<other>[^\s,;:=/|()[\]{}"])/g;
/** Looked for first, as one ligature can have become 18 letters, each a token. */
const FOREIGN = /[^\s -~°]/;
const AXIS = /^(?:lat|latitude|lng|lon|long|longitude)$/;
const HEMISPHERE = /^(?:n|s|e|w|north|south|east|west)$/;

/** Gathers each angle's degrees, minutes and seconds, and the word beside them. */
function toReadings(text: string): Reading[] | null {
  const tokens = [...text.matchAll(TOKEN)].map(match => match.groups ?? {});
  const hasHemispheres = tokens.some(({ word = '' }) => HEMISPHERE.test(word));
  const hemisphereLeads = HEMISPHERE.test(tokens[0]?.word ?? '');
  const readings: Reading[] = [];
  let open: Reading | undefined;

  for (const { number, unit, word = '' } of tokens) {
    if (number) {
      const expected = open?.parts.length ?? 0;
      const afterWholeNumber = !open?.parts.at(-1)?.includes('.');
      const place = unit
        ? '°\'"'.indexOf(unit)
        : hasHemispheres && afterWholeNumber
          ? expected
          : 0;
      if (place > 0 && place !== expected) {
        return null;
      }
      if (!open || place !== expected) {
        open = { parts: [] };
        readings.push(open);
      }
      open.parts.push(number);
    } else if (AXIS.test(word) || (hemisphereLeads && HEMISPHERE.test(word))) {
      open = { parts: [], label: word };
      readings.push(open);
    } else if (open && HEMISPHERE.test(word)) {
      open.label = word;
      open = undefined;
    } else {
      return null;
    }
  }
  return readings;
}

function toAngle({ parts, label = '' }: Reading): Angle | null {
  const [first = '', ...smaller] = parts;
  const [minutes = 0, seconds = 0] = smaller.map(Number);
  const wellFormed =
    first !== '' &&
    parts.length <= 3 &&
    parts.slice(0, -1).every(part => !part.includes('.')) &&
    smaller.every(part => /^\d/.test(part) && Number(part) < 60);
  const signed = first.startsWith('-');
  if (!wellFormed || (signed && /^[ne]/.test(label))) {
    return null;
  }
  const size = Math.abs(Number(first)) + minutes / 60 + seconds / 3600;
  return {
    degrees: signed || /^[sw]/.test(label) ? -size : size,
    axis: label ? (/^(?:lat|n|s)/.test(label) ? 'lat' : 'lng') : undefined,
    whole: parts.length === 1 && !first.includes('.'),
  };
}

const tidy = (text: string) =>
  text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .replace(/[−–]/g, '-')
    // No angle has an accent, and normalising a long run of them takes quadratic time.
    .replace(/\p{M}+/gu, '?')
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .toLowerCase()
    // "1. ", "2) " and "Corner 3: " number a list.
    .replace(
      /^ *(?:(?:corner|point|vertex|pt|p|#) *)?\d{1,3} *[.):][ \t]+/gm,
      '',
    )
    // Google Earth adds a height of 0 to each pair.
    .replace(/(\.\d+, ?-?\d+\.\d+), ?0(?:\.0+)?(?![\d.])/g, '$1');

/** Every angle in the text, in decimal degrees; null if anything else is there. */
export function readAngles(typed: string): Angle[] | null {
  const text = tidy(typed);
  if (FOREIGN.test(text)) {
    return null;
  }
  const pointed = text.includes('.')
    ? text
    : text.replace(/(\d),(\d+)/g, '$1.$2');
  const angles = toReadings(pointed)?.map(toAngle);
  return angles?.every(angle => angle !== null) ? angles : null;
}
