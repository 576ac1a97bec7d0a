import Config from 'react-native-config';

export interface BuildConfig {
  /** With no slash at the end. */
  serverUrl: string;
  googleMapsKey: string | undefined;
  /** Whether a server address may start with `http://`. */
  allowsPlainHttp: boolean;
}

export const config: BuildConfig = {
  serverUrl: (Config.SERVER_URL ?? '').trim().replace(/\/+$/, ''),
  googleMapsKey: Config.GOOGLE_MAPS_API_KEY?.trim() || undefined,
  allowsPlainHttp: __DEV__,
};
