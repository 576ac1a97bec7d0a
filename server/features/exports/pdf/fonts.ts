import { readFile } from 'node:fs/promises';
import { create, type Font } from 'fontkit';
import { giveWay } from '../../../platform/scheduling/giveWay';

/** Placing accents needs tables that take long to read, and few words have loose ones. */
export const withoutAccents = () => ({ mark: false, mkmk: false });

const opened = new Map<string, Font>();

/** A font is parsed once, and every document shares it. */
export async function fontAt(file: string) {
  let font = opened.get(file);
  if (!font) {
    font = create(await readFile(file)) as Font;
    // The tables are read on first use, which would otherwise be within a page.
    for (const features of [{ kern: false }, { kern: true }]) {
      font.layout('Aa', { ...withoutAccents(), ...features });
      await giveWay();
    }
    opened.set(file, font);
  }
  return font;
}
