/** A strip of a form, which is never split between pages. */
export interface Block {
  height: number;
  draw(y: number): Promise<void> | void;
  /** Stands above the first block that names it, and again on each new page. */
  heading?: Block;
  /** Has a line beneath it. */
  ruled?: boolean;
  keepWithNext?: boolean;
}

export const under = (heading: Block, blocks: Block[]) =>
  blocks.map(block => ({ ...block, heading }));

/** Gives each block its page and its place. There is always one page. */
export function paginate(blocks: Block[], top: number, bottom: number) {
  let page: { block: Block; y: number }[] = [];
  const pages = [page];
  let y = top;
  const place = (block: Block) => {
    page.push({ block, y });
    y += block.height;
  };
  const headingDue = ({ heading }: Block) =>
    heading === page.at(-1)?.block.heading ? undefined : heading;

  blocks.forEach((block, index) => {
    const next = block.keepWithNext ? blocks[index + 1] : undefined;
    const needed =
      (headingDue(block)?.height ?? 0) + block.height + (next?.height ?? 0);
    if (y + needed > bottom && page.length > 0) {
      page = [];
      pages.push(page);
      y = top;
    }
    const heading = headingDue(block);
    if (heading) {
      place(heading);
    }
    place(block);
  });
  return pages;
}
