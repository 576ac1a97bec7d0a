import { under, type Block } from '../../../platform/pdf/paginate';
import { INK, MUTED, PORTRAIT, type Pen } from '../../../platform/pdf/pen';
import { giveWay } from '../../../platform/scheduling/giveWay';
import type { Phrase } from './words';

export const BOTTOM = PORTRAIT.bottom - 20;

export function drawTitle(
  pen: Pen,
  title: string,
  y: number,
  { left, width }: { left: number; width: number } = PORTRAIT,
) {
  pen.text(title, left, y + 20, { size: 10.5, weight: 'Bold' });
  pen.rules(left, [y + 25], width, INK);
}
export const TITLE_HEIGHT = 26;

/** Nothing, if there are no blocks. */
export const section = (pen: Pen, title: string, blocks: Block[]) =>
  under({ height: TITLE_HEIGHT, draw: y => drawTitle(pen, title, y) }, blocks);

/** Something that happened, with what people said and decided about it. */
export interface Story {
  when?: string;
  what: string;
  amount?: string;
  details: Phrase[];
}

const TEXT_X = PORTRAIT.left + 92;
const TEXT = { width: PORTRAIT.right - TEXT_X, oneOff: true };
const HEADLINE = { ...TEXT, width: TEXT.width - 110, weight: 'Bold' } as const;
const PADDING = 4;

/** Each detail is a block of its own, so that any number of long notes print whole. */
export async function storyBlocks(pen: Pen, stories: Story[]) {
  const blocks: Block[] = [];
  for (const { when = '', what, amount = '', details } of stories) {
    const said = details.flatMap(detail => detail || []);
    blocks.push({
      height: PADDING + pen.heightOf(what, HEADLINE),
      keepWithNext: said.length > 0,
      draw(y) {
        const baseline = y + PADDING + 8.5;
        pen.text(when, PORTRAIT.left, baseline, { color: MUTED });
        pen.paragraph(what, TEXT_X, y + PADDING, HEADLINE);
        pen.text(amount, PORTRAIT.left, baseline, {
          weight: 'Medium',
          align: 'right',
        });
      },
    });
    for (const detail of said) {
      blocks.push({
        height: pen.heightOf(detail, TEXT) + 1,
        draw: y => pen.paragraph(detail, TEXT_X, y + 1, TEXT),
      });
      await giveWay();
    }
    const last = blocks.pop()!;
    blocks.push({ ...last, height: last.height + PADDING, ruled: true });
  }
  return blocks;
}
