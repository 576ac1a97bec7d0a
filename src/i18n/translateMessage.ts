import validation from './fil/validation.json';
import { i18n } from './i18n';

/** `{1}`, `{2}` and so on stand for the numbers and names in a sentence, in order. */
const SLOT = /\{(\d)\}/g;

const filipinoByEnglish = new Map<string, string>(Object.entries(validation));

const toPattern = (english: string) =>
  new RegExp(
    `^${english.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(SLOT, '(.+?)')}$`,
  );

export function filipinoMessage(sentence: string) {
  const exact = filipinoByEnglish.get(sentence);
  if (exact) {
    return exact;
  }
  for (const [english, filipino] of filipinoByEnglish) {
    const parts = english.includes('{1}') && toPattern(english).exec(sentence);
    if (parts) {
      return filipino.replace(SLOT, (_, slot) => parts[Number(slot)] ?? '');
    }
  }
  return undefined;
}

/**
 * The schemas and the server write their messages in English. This gives one
 * in the chosen language, or as it came when there is no translation.
 */
export const translateMessage = (sentence: string) =>
  (i18n.language === 'fil' && filipinoMessage(sentence)) || sentence;
