import type { GlyphPosition } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { withoutAccents } from './fonts';

/** A font within one pdfkit document, which pdfkit does not declare. Lengths are thousandths of its size. */
export interface EmbeddedFont {
  id: string;
  ascender: number;
  lineHeight(size: number, includeGap: boolean): number;
  ref(): PDFKit.PDFKitReference;
  encode(
    word: string,
    features: Record<string, boolean>,
  ): [codes: string[], positions: (GlyphPosition & { advanceWidth: number })[]];
}

interface Glyph {
  /** Its code, with any shift before and after it, as written within `[<` and `>]TJ`. */
  shown: string;
  advance: number;
  rise: number;
}

export interface Run {
  /** Its width at size 1. */
  ems: number;
  operators: string;
}

/** Letters whose place depends only on the letter that follows. */
export const PLAIN = /^[ -~À-ÿ₱–−…]*$/;
const SPACE = 0x20;
const MAX_WORDS_KEPT = 200;
const MAX_RUNS_KEPT = 2000;

export const rounded = (length: number) => Math.round(length * 1000) / 1000;

const shift = (by: number) => (by === 0 ? '' : `>${rounded(-by)}<`);

const show = ({ shown, rise }: Glyph, size: number) =>
  rise === 0
    ? shown
    : `>]TJ ${rounded((rise * size) / 1000)} Ts[<${shown}>]TJ 0 Ts[<`;

/** A space ends a word, and nothing is kerned across it. */
function pairAt(text: string, index: number) {
  const letter = text.charCodeAt(index);
  const isLast = letter === SPACE || index === text.length - 1;
  return letter * 0x10000 + (isLast ? 0 : text.charCodeAt(index + 1));
}

/**
 * Turns text into glyphs. Shaping a word takes fontkit a fifth of a millisecond,
 * and names and amounts seldom repeat. Pairs of letters do, so those are remembered.
 */
export class Typeface {
  private readonly pairs = new Map<number, Glyph>();
  /** Words that are more than their pairs, such as those with a ligature. */
  private readonly words = new LRUCache<string, Glyph[]>({
    max: MAX_WORDS_KEPT,
  });
  /** What is on every page is met first. Replacing entries would only make garbage. */
  private readonly firstRuns = new Map<string, Run>();

  constructor(readonly font: EmbeddedFont) {}

  private shape(word: string) {
    let [codes, positions] = this.font.encode(word, withoutAccents());
    if (positions.some(position => position.advanceWidth === 0)) {
      [codes, positions] = this.font.encode(word, {});
    }
    const glyphs = positions.map(
      ({ xOffset, yOffset, xAdvance, advanceWidth }, index): Glyph => ({
        shown:
          shift(xOffset) +
          codes[index] +
          shift(xAdvance - advanceWidth - xOffset),
        advance: xAdvance,
        rise: yOffset,
      }),
    );
    if (PLAIN.test(word) && glyphs.length === word.length) {
      glyphs.forEach((glyph, index) =>
        this.pairs.set(pairAt(word, index), glyph),
      );
    } else {
      this.words.set(word, glyphs);
    }
    return glyphs;
  }

  private fromPairs(text: string) {
    const glyphs: Glyph[] = [];
    for (let index = 0; index < text.length; index++) {
      const glyph = this.pairs.get(pairAt(text, index));
      if (!glyph) {
        return null;
      }
      glyphs.push(glyph);
    }
    return glyphs;
  }

  private glyphsOf(text: string) {
    return (
      this.fromPairs(text) ??
      text
        .split(/(?<= )/)
        .flatMap(
          word =>
            this.fromPairs(word) ?? this.words.get(word) ?? this.shape(word),
        )
    );
  }

  set(text: string, size: number): Run {
    let run = this.firstRuns.get(text);
    if (!run) {
      const glyphs = this.glyphsOf(text);
      run = {
        ems: glyphs.reduce((sum, glyph) => sum + glyph.advance, 0) / 1000,
        operators: `[<${glyphs.map(glyph => show(glyph, size)).join('')}>]TJ`,
      };
      if (this.firstRuns.size < MAX_RUNS_KEPT && PLAIN.test(text)) {
        this.firstRuns.set(text, run);
      }
    }
    return run;
  }
}
