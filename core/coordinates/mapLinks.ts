const LAT = String.raw`(?<lat>-?\d+\.\d+)`;
const LNG = String.raw`(?<lng>-?\d+\.\d+)`;
const PAIR = String.raw`${LAT},[\s+]*${LNG}`;

const patterns = (...sources: string[]) =>
  sources.map(source => new RegExp(source));

const DIRECTIONS = /\/dir(?:ections)?\b|[?&](?:destination|[sd]addr|to)=/;

/** The last stop of a route. */
const DESTINATIONS = patterns(
  String.raw`[?&](?:destination|daddr|to|route)=(?:[^&=]*(?:;|to:))?(?:loc:|ll\.)?${PAIR}(?![^&]*(?:;|to:))`,
  String.raw`^[^@?]*/${PAIR}/?(?:$|\?|@|data=)`,
  // A stop that has a name has its position in the link's data.
  `!2m2!1d${LNG}!2d${LAT}(?!.*!1m)`,
  `[?&]latlng=${PAIR}`,
);

/** Best first: the pin, then what was searched for. */
const PINS = patterns(
  `^.*!3d${LAT}!4d${LNG}`,
  `^(?=.*[?&]mlat=${LAT})(?=.*[?&]mlon=${LNG})`,
  `[?&](?:q|query|coordinate|marker|latlng)=(?:loc:)?${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `[?&]ll=${PAIR}`,
);

/** The link is about a place, which can be far from the middle of its view. */
const NAMES_A_PLACE = /\/(?:place|search|node|way|relation)\/|[?&]q(?:uery)?=/;

const VIEWS = patterns(
  `(?:@|^geo:|[?&]center=)${PAIR}`,
  String.raw`#map=\d+/${LAT}/${LNG}`,
);

export const LINK =
  /(?:https?:\/\/|geo:|(?:www\.|maps\.)?(?:google\.com|waze\.com|openstreetmap\.org)|(?:maps\.app\.)?goo\.gl)(?:, (?=-?\d)|\S)*/gi;

/** The "latitude, longitude" that a map link points to, if it says. */
export function coordinatesInLink(link: string) {
  const plain = link
    .replace(/%20/g, '+')
    .replace(/%(?:2[BC]|3[AB])/gi, decodeURIComponent);
  const places = DIRECTIONS.test(plain)
    ? DESTINATIONS
    : [...PINS, ...(NAMES_A_PLACE.test(plain) ? [] : VIEWS)];
  const found = places.map(place => place.exec(plain)?.groups).find(Boolean);
  return found ? `${found.lat}, ${found.lng}` : null;
}
