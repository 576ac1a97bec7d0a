import type { BuildConfig } from './config';

export const config: BuildConfig = {
  serverUrl: window.location.origin,
  googleMapsKey: document.querySelector<HTMLMetaElement>(
    'meta[name=google-maps-key]',
  )?.content,
  // The page came from this server, which speaks plain HTTP only on loopback.
  allowsPlainHttp: true,
};
