import validation from './fil/validation.json';
import { i18n } from './i18n';

const NUMBER = /\d+(?:[,.]\d+)*/g;
const filipinoByEnglish = new Map<string, string>(Object.entries(validation));

/** An entry may write `#` for each number, so that one serves every limit. */
export function filipinoMessage(sentence: string) {
  const numbers = [...(sentence.match(NUMBER) ?? [])];
  return (
    filipinoByEnglish.get(sentence) ??
    filipinoByEnglish
      .get(sentence.replace(NUMBER, '#'))
      ?.replace(/#/g, () => numbers.shift() ?? '')
  );
}

/**
 * The schemas and the server write their messages in English. This gives one
 * in the chosen language, or as it came when there is no translation.
 */
export const translateMessage = (sentence: string) =>
  (i18n.language === 'fil' && filipinoMessage(sentence)) || sentence;
