import type { FastifyHelmetOptions } from '@fastify/helmet';

const SELF = "'self'";

const OWN_SOURCES = {
  defaultSrc: [SELF],
  // react-native-web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'data:', 'blob:'],
  fontSrc: [SELF, 'data:'],
  mediaSrc: [SELF, 'blob:'],
  objectSrc: ["'none'"],
  baseUri: [SELF],
  formAction: [SELF],
  frameAncestors: ["'none'"],
};

export const BROWSER_HEADERS = {
  strictTransportSecurity: { includeSubDomains: false },
  // Invite links carry a secret in their address.
  referrerPolicy: { policy: 'no-referrer' },
  contentSecurityPolicy: { useDefaults: false, directives: OWN_SOURCES },
} satisfies FastifyHelmetOptions;

const GOOGLE = [
  'https://*.googleapis.com',
  'https://*.gstatic.com',
  'https://*.google.com',
];

/**
 * Google's "strict" policy, which trusts scripts by a nonce and never by their host:
 * https://developers.google.com/maps/documentation/javascript/content-security-policy
 */
export const headersWithGoogleMaps = (nonce: string) =>
  ({
    ...BROWSER_HEADERS,
    // Google checks a key against the site that uses it.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        ...OWN_SOURCES,
        scriptSrc: [
          `'nonce-${nonce}'`,
          "'strict-dynamic'",
          "'unsafe-eval'",
          'blob:',
        ],
        styleSrc: [...OWN_SOURCES.styleSrc, 'https://fonts.googleapis.com'],
        imgSrc: [
          ...OWN_SOURCES.imgSrc,
          ...GOOGLE,
          'https://*.googleusercontent.com',
        ],
        fontSrc: [...OWN_SOURCES.fontSrc, 'https://fonts.gstatic.com'],
        connectSrc: [SELF, ...GOOGLE, 'data:', 'blob:'],
        frameSrc: ['https://*.google.com'],
        workerSrc: [SELF, 'blob:'],
      },
    },
  }) satisfies FastifyHelmetOptions;
