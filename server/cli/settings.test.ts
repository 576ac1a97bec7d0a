import { expect, test } from 'vitest';
import { originOf, readSettings } from './settings';

const PUBLIC_URL = 'https://guards.example.com';

test('by default the server listens on loopback only', () => {
  const settings = readSettings({ PORT: '', DATABASE_URL: ' ' });
  expect(settings).toMatchObject({
    databaseUrl: undefined,
    rateLimitPerMin: 600,
  });
  expect(originOf(settings)).toBe('http://127.0.0.1:8080');
});

test.each([
  [{ HOST: '::1' }, 'http://[::1]:8080'],
  [
    { HOST: '0.0.0.0', BEHIND_TLS_PROXY: 'true', PUBLIC_URL: `${PUBLIC_URL}/` },
    PUBLIC_URL,
  ],
  [
    { HOST: 'guards.example.com', TLS_CERT: 'a', TLS_KEY: 'b' },
    `${PUBLIC_URL}:8080`,
  ],
])('%j is reached at %s', (environment, origin) => {
  expect(originOf(readSettings(environment))).toBe(origin);
});

test.each([
  [{ HOST: '0.0.0.0' }, 'HOST is not a loopback address'],
  [{ HOST: '::' }, 'HOST is not a loopback address'],
  [{ HOST: '127.0.0.1.example.com' }, 'HOST is not a loopback address'],
  [
    { HOST: '0.0.0.0', BEHIND_TLS_PROXY: 'false' },
    'HOST is not a loopback address',
  ],
  [{ BEHIND_TLS_PROXY: 'true' }, 'also needs PUBLIC_URL'],
  [{ BEHIND_TLS_PROXY: 'maybe' }, 'BEHIND_TLS_PROXY must be true or false.'],
  [{ TLS_KEY: 'key.pem' }, 'TLS_CERT and TLS_KEY must be set together.'],
  [
    { PUBLIC_URL: 'http://guards.example.com' },
    'PUBLIC_URL must be an https://',
  ],
  [{ PUBLIC_URL: `${PUBLIC_URL}/app` }, 'with no path'],
  [{ PUBLIC_URL: 'guards' }, 'PUBLIC_URL must be'],
  [{ PORT: '65536' }, 'PORT must be a number'],
  [{ GOOGLE_MAPS_KEY: 'key="a"' }, 'GOOGLE_MAPS_KEY must be the key alone'],
  [{ RATE_LIMIT_PER_MIN: '0' }, 'RATE_LIMIT_PER_MIN must be a number'],
  [
    { DATABASE_URL: 'mysql://localhost' },
    'DATABASE_URL must start with postgres://',
  ],
])('%j is refused: %s', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

test('the Maps key is passed on without the spaces around it', () => {
  expect(readSettings({ GOOGLE_MAPS_KEY: ' sample-key\n' }).mapsKey).toBe(
    'sample-key',
  );
});
