import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { create, type Font, type GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { giveWay } from '../scheduling/giveWay';

export const WEIGHTS = ['Regular', 'Medium', 'Bold'] as const;
export type Weight = (typeof WEIGHTS)[number];

const MAX_WORDS_KEPT = 500;

const opened = new Map<string, Font>();

/**
 * Parsing a font and shaping text are slow, so all documents share both. pdfkit
 * asks several times for the shape of each text that it does not keep itself.
 */
export async function fontOf(fontsDir: string, weight: Weight) {
  const file = join(fontsDir, `NotoSans-${weight}.ttf`);
  if (!opened.has(file)) {
    const font = create(await readFile(file)) as Font;
    // Its tables are read on first use, which would otherwise be one long step.
    for (const off of [['kern', 'mark'], ['mark'], []]) {
      font.layout('Aa', Object.fromEntries(off.map(tag => [tag, false])));
      await giveWay();
    }
    const words = new LRUCache<string, GlyphRun>({
      max: MAX_WORDS_KEPT,
      memoMethod: word => font.layout(word),
    });
    // pdfkit scales a word in place, which is harmless at Noto's 1,000 units to the em.
    const layout = (word: string) => words.memo(word);
    opened.set(file, Object.assign(Object.create(font), { layout }));
  }
  return opened.get(file)!;
}
