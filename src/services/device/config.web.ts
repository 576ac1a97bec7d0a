import type { BuildConfig } from './config';

export const config: BuildConfig = {
  serverUrl: window.location.origin,
  googleMapsKey: undefined,
  // The page came from this server, which speaks plain HTTP only on loopback.
  allowsPlainHttp: true,
};
