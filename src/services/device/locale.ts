import { getLocales } from 'react-native-localize';
import type { Language } from '../../i18n/i18n';

/** Older Android versions call Filipino `tl`. */
const FILIPINO_CODES = ['fil', 'tl'];

export const deviceLanguage = (): Language =>
  FILIPINO_CODES.includes(getLocales()[0]?.languageCode ?? '') ? 'fil' : 'en';
