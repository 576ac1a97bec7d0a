import { inflateSync } from 'node:zlib';

/**
 * The text of each page of a pdfkit document, a line per run. Each glyph is
 * read through its font's own table, as a PDF viewer reads it for a search.
 */
export function pdfPages(pdf: Buffer): string[] {
  const source = pdf.toString('latin1');
  const objectAt = (id: string) =>
    source.slice(source.indexOf(`\n${id} 0 obj`));
  const refIn = (text: string, key: string) =>
    new RegExp(`/${key} (\\d+) 0 R`).exec(text)![1];
  function streamOf(id: string) {
    const object = objectAt(id);
    const start = object.indexOf('stream\n') + 'stream\n'.length;
    const length = Number(/\/Length (\d+)/.exec(object)![1]);
    return inflateSync(
      Buffer.from(object.slice(start, start + length), 'latin1'),
    ).toString('latin1');
  }
  const codesIn = (hex: string) =>
    (hex.match(/[0-9a-f]{4}/g) ?? []).map(code => parseInt(code, 16));
  const glyphsOf = (fontId: string) =>
    [...streamOf(refIn(objectAt(fontId), 'ToUnicode')).matchAll(/\[(.*?)\]/g)]
      .flatMap(([, list]) => list.match(/<.*?>/g) ?? [])
      .map(glyph => String.fromCharCode(...codesIn(glyph)));

  return [...source.matchAll(/\/Type \/Page\n[^]*?endobj/g)].map(([page]) => {
    const resources = objectAt(refIn(page, 'Resources'));
    const runs = streamOf(refIn(page, 'Contents')).matchAll(
      /\/(F\d+) \S+ Tf\n([^]*?)ET/g,
    );
    const fonts = new Map<string, string[]>();
    return [...runs]
      .map(([, font, run]) => {
        const glyphs = fonts.get(font) ?? glyphsOf(refIn(resources, font));
        fonts.set(font, glyphs);
        return codesIn((run.match(/<.*?>/g) ?? []).join(''))
          .map(code => glyphs[code])
          .join('');
      })
      .join('\n');
  });
}
