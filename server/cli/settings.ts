import { isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import { typedWholeNumber } from '@guard/core/schemas/typedWholeNumber';
import { z } from 'zod';
import { DEFAULT_RATE_LIMIT_PER_MIN } from '../app';

const LOOPBACK = /^(localhost|::1|127(\.\d{1,3}){3})$/i;

const ONLY_AN_ORIGIN =
  'must be an https:// address with no path, like https://guards.example.com';

const publicUrlSchema = z
  .url({ protocol: /^https$/, error: ONLY_AN_ORIGIN })
  .transform(text => new URL(text))
  .refine(url => url.href === `${url.origin}/`, ONLY_AN_ORIGIN)
  .transform(url => url.origin);

const environmentSchema = z
  .object({
    PORT: typedWholeNumber(0, 65_535, 'must be a number up to 65535')
      .default(8080)
      .describe('The port to listen on (8080)'),
    HOST: z
      .string()
      .default('127.0.0.1')
      .describe('The address to listen on (127.0.0.1); any other needs TLS'),
    DATA_DIR: z
      .string()
      .default('data')
      .describe('The folder for photos and the embedded database (./data)'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional()
      .describe('Use this PostgreSQL database instead of the embedded one'),
    PUBLIC_URL: publicUrlSchema
      .optional()
      .describe('The https:// address that people use, for links'),
    TLS_CERT: z.string().optional().describe('A PEM certificate chain file'),
    TLS_KEY: z.string().optional().describe('Its PEM private key file'),
    BEHIND_TLS_PROXY: z
      .stringbool('must be true or false')
      .default(false)
      .describe('true if one proxy in front provides TLS'),
    RATE_LIMIT_PER_MIN: typedWholeNumber(
      1,
      999_999_999,
      'must be a number from 1 to 999999999',
    )
      .default(DEFAULT_RATE_LIMIT_PER_MIN)
      .describe('Requests a minute for each signed-in member (600)'),
    GOOGLE_MAPS_KEY: z
      .string()
      .regex(/^[\w-]+$/, 'must be the key alone: letters, digits, - and _')
      .optional()
      .describe("A Maps JavaScript API key, for Google's map in browsers"),
  })
  .refine(env => !env.TLS_CERT === !env.TLS_KEY, {
    path: ['TLS_CERT'],
    error: 'and TLS_KEY must be set together',
  })
  .refine(env => !env.BEHIND_TLS_PROXY || env.PUBLIC_URL, {
    path: ['BEHIND_TLS_PROXY'],
    error: 'also needs PUBLIC_URL, the https:// address of the proxy',
  })
  .refine(
    env => LOOPBACK.test(env.HOST) || env.TLS_CERT || env.BEHIND_TLS_PROXY,
    {
      path: ['HOST'],
      error:
        'is not a loopback address, so traffic must be encrypted: set TLS_CERT and TLS_KEY, or BEHIND_TLS_PROXY=true',
    },
  );

export const SETTINGS_HELP = Object.entries(environmentSchema.shape)
  .map(([name, schema]) => `  ${name.padEnd(20)}${schema.description}`)
  .join('\n');

export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const { path, message } = result.error.issues[0]!;
    throw new Error(`${String(path[0])} ${message}.`);
  }
  const env = result.data;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL,
    tlsFiles:
      env.TLS_CERT && env.TLS_KEY
        ? { cert: env.TLS_CERT, key: env.TLS_KEY }
        : undefined,
    behindProxy: env.BEHIND_TLS_PROXY,
    rateLimitPerMin: env.RATE_LIMIT_PER_MIN,
    mapsKey: env.GOOGLE_MAPS_KEY,
  };
}
export type Settings = ReturnType<typeof readSettings>;

/** Where the server is reached, for links printed on its own console. */
export function originOf({ publicUrl, tlsFiles, host, port }: Settings) {
  const name = isIPv6(host) ? `[${host}]` : host;
  return publicUrl ?? `${tlsFiles ? 'https' : 'http'}://${name}:${port}`;
}
