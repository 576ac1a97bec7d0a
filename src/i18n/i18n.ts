import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type simulator from './en/simulator.json';
import { english } from './english';
import { filipino } from './filipino';

/** Each language under its own name, which is never translated. */
export const LANGUAGE_NAMES = { en: 'English', fil: 'Filipino' };
export type Language = keyof typeof LANGUAGE_NAMES;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    /** The browser entry adds the simulator's words, so no phone carries them. */
    resources: typeof english & { simulator: typeof simulator };
  }
}

/** A later server's value as words: "panic_alarm" reads "Panic alarm". */
export const plainWords = (value: string) =>
  value
    .replace(/[._]|\B(?=[A-Z][a-z])/g, ' ')
    .toLowerCase()
    .replace(/^./, first => first.toUpperCase());

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: english, fil: filipino },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // Types prove every other key, so this is `list.value` with a later value.
  parseMissingKeyHandler: (key, given) =>
    given ?? plainWords(key.slice(key.indexOf('.') + 1)),
  // React Native draws text, not HTML.
  interpolation: { escapeValue: false },
});
