import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** What axe calls serious or critical on the page as it stands. */
export async function seriousFaults(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ['violations'] })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
}

/** Text that is clipped, or runs off the side of a page that does not scroll that way. */
export const cutOffText = (page: Page) =>
  page.evaluate<string[]>(`(() => {
    const scrollsSideways = element =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir=auto]')]
      .filter(text => text.innerText && text.checkVisibility() && !text.closest('[aria-hidden=true]'))
      .filter(text => {
        const { left, right } = text.getBoundingClientRect();
        const clipped =
          text.scrollWidth > text.clientWidth + 1 ||
          (getComputedStyle(text).overflowY !== 'visible' && text.scrollHeight > text.clientHeight + 3);
        return clipped || ((left < -1 || right > innerWidth + 1) && !scrollsSideways(text));
      })
      .map(text => text.innerText);
  })()`);
