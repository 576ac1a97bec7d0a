import type { Font } from 'fontkit';

export const STAND_IN = '?';

const BEYOND_ASCII = /[^ -~]/gu;
const INVISIBLE = /[\p{M}\p{Default_Ignorable_Code_Point}]/gu;

const has = (font: Font, letters: string) =>
  [...letters].every(each => font.hasGlyphForCodePoint(each.codePointAt(0)!));

/** A letter that the font lacks becomes its plain form, as Ａ does A, or else the stand-in. */
export function printable(text: string, font: Font) {
  let hasStandIn = false;
  // With its line breaks, a note could be longer than a page.
  const shown = text.replace(/\s+/g, ' ').replace(BEYOND_ASCII, letter => {
    if (has(font, letter)) {
      return letter;
    }
    const plain = letter.normalize('NFKD').replace(INVISIBLE, '');
    hasStandIn ||= !has(font, plain);
    return has(font, plain) ? plain : STAND_IN;
  });
  return { shown, hasStandIn };
}
