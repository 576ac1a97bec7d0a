import { inflateSync } from 'node:zlib';

/** Each object's dictionary and inflated stream, by its number. */
function objectsOf(pdf: Buffer) {
  const objects = new Map<string, { head: string; stream: string }>();
  const streams = pdf
    .toString('latin1')
    .matchAll(/\n(\d+) 0 obj\n(<<[^]*?>>)\nstream\n/g);
  for (const { 0: opening, 1: id, 2: head, index } of streams) {
    const stream = head.includes('/FlateDecode')
      ? inflateSync(pdf.subarray(index + opening.length)).toString('latin1')
      : '';
    objects.set(id, { head, stream });
    const first = /\/First (\d+)/.exec(head)?.[1];
    if (first) {
      const bodies = stream.slice(Number(first));
      const places = [
        ...stream.slice(0, Number(first)).matchAll(/(\d+) (\d+)/g),
      ];
      places.forEach(([, packedId, from], place) => {
        const to = Number(places[place + 1]?.[2] ?? Infinity);
        objects.set(packedId, {
          head: bodies.slice(Number(from), to),
          stream: '',
        });
      });
    }
  }
  return objects;
}

const codesIn = (hex: string) =>
  (hex.match(/[0-9a-f]{4}/g) ?? []).map(code => parseInt(code, 16));

/**
 * The text of each page of an exported document, a line per run. Each glyph is
 * read through its font's own table, as a PDF viewer reads it for a search.
 */
export function pdfPages(pdf: Buffer): string[] {
  const objects = objectsOf(pdf);
  const follow = (head: string, key: string) =>
    objects.get(new RegExp(`/${key} (\\d+) 0 R`).exec(head)![1])!;

  function pagesUnder(head: string): string[] {
    const kids = /\/Kids \[(.*?)\]/.exec(head)?.[1];
    return kids === undefined
      ? [head]
      : [...kids.matchAll(/(\d+) 0 R/g)].flatMap(([, id]) =>
          pagesUnder(objects.get(id)!.head),
        );
  }

  function glyphsOf(page: string, fontName: string) {
    const font = follow(follow(page, 'Resources').head, fontName);
    return [...follow(font.head, 'ToUnicode').stream.matchAll(/\[(.*?)\]/g)]
      .flatMap(([, list]) => list.match(/<.*?>/g) ?? [])
      .map(glyph => String.fromCharCode(...codesIn(glyph)));
  }

  const catalog = [...objects.values()].find(({ head }) =>
    head.includes('/Type /Catalog'),
  )!;
  return pagesUnder(follow(catalog.head, 'Pages').head).map(page => {
    const runs = follow(page, 'Contents').stream.matchAll(
      /^(?:\/(F\d+) )?.* Td(.*)$/gm,
    );
    let glyphs: string[] = [];
    return [...runs]
      .map(([, fontName, run]) => {
        glyphs = fontName ? glyphsOf(page, fontName) : glyphs;
        return codesIn((run.match(/<.*?>/g) ?? []).join(''))
          .map(code => glyphs[code])
          .join('');
      })
      .join('\n');
  });
}
