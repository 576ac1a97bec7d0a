import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pdfPages } from '../testing/pdfText';
import { Canvas, rgb } from './canvas';
import { fontAt } from './fonts';
import { LongDocument } from './longDocument';
import { PLAIN, Typeface } from './typeface';

async function documentIn(weight: string) {
  const file = `../../../../src/assets/fonts/NotoSans-${weight}.ttf`;
  const font = await fontAt(fileURLToPath(new URL(file, import.meta.url)));
  const doc = new LongDocument({});
  return { font, doc, face: doc.embed(font) };
}

const PLAIN_LETTERS = Array.from({ length: 0x2300 }, (_, code) =>
  String.fromCharCode(code),
).filter(letter => PLAIN.test(letter));

/** Few letters at a time, so that the same pairs come up among different neighbours. */
const textsSharingPairs = fc
  .tuple(
    fc.shuffledSubarray(PLAIN_LETTERS, { minLength: 2, maxLength: 2 }),
    fc.constantFrom('fi', 'AV', 'T.', ' Y', '1:', 'g\u0303', 'ọ'),
  )
  .chain(([letters, awkward]) =>
    fc.array(
      fc.string({
        unit: fc.constantFrom(...letters, ...awkward),
        maxLength: 5,
      }),
      { minLength: 12, maxLength: 12 },
    ),
  );

test.each(['Regular', 'Medium', 'Bold'])(
  'text set in %s from remembered pairs is as fontkit shapes it',
  async weight => {
    const { font, face } = await documentIn(weight);
    fc.assert(
      fc.property(textsSharingPairs, texts => {
        for (const text of texts) {
          const { operators, ems } = face.set(text, 8);
          const words = text.split(/(?<= )/);
          const afresh = words.map(
            word => new Typeface(face.font).set(word, 8).operators,
          );
          expect(operators).toBe(afresh.join('').replaceAll('>]TJ[<', ''));
          expect(ems * font.unitsPerEm).toBeCloseTo(
            words.reduce(
              (sum, word) => sum + font.layout(word).advanceWidth,
              0,
            ),
          );
        }
      }),
      { seed: 1, numRuns: 60 },
    );
  },
);

test('an accent that has no letter of its own is raised over a capital', async () => {
  const { font, face } = await documentIn('Regular');
  const { xOffset, yOffset } = font.layout('G\u0303').positions[1];
  expect(yOffset).toBeGreaterThan(0);
  expect(face.set('G\u0303', 10).operators).toBe(
    `[<0001>]TJ ${yOffset / 100} Ts[<>${-xOffset}<0002>${xOffset}<>]TJ 0 Ts[<>]TJ`,
  );
});

test('a document of many pages keeps them all, in order', async () => {
  const { doc, face } = await documentIn('Regular');
  const texts = Array.from({ length: 401 }, (_, page) => `Page ${page}`);
  for (const text of texts) {
    const canvas = new Canvas();
    const lettering = { face, size: 8, color: rgb('#000000') };
    canvas.write(text, 10, 10, lettering);
    doc.writePage(canvas.operators());
  }
  doc.end();
  expect(pdfPages(await buffer(doc))).toEqual(texts);
});
