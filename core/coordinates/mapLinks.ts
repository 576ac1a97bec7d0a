const PAIR = String.raw`(-?\d+\.\d+),[\s+]*(-?\d+\.\d+)`;

/** Best first: the pin, then what was searched for, then the middle of the view. */
const PLACES = [
  /^.*!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/,
  new RegExp(`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`),
  new RegExp(`/(?:place|search)/${PAIR}`),
  new RegExp(`(?:@|^geo:|[?&](?:ll|center)=)${PAIR}`),
];

export const LINK =
  /(?:https?:\/\/|geo:|(?:www\.|maps\.)?google\.com|(?:maps\.app\.)?goo\.gl)(?:, (?=-?\d)|\S)*/gi;

/** The "latitude, longitude" in a map link, if it has one. */
export function coordinatesInLink(link: string) {
  const plain = link
    .replace(/%2C/gi, ',')
    .replace(/%20|%2B/gi, '+')
    .replace(/%3A/gi, ':');
  const match = PLACES.map(place => place.exec(plain)).find(Boolean);
  return match ? `${match[1]}, ${match[2]}` : null;
}
