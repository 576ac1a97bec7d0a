import type { Page } from 'playwright-core';

/** Pins, rows, counts and the outlines of posts. */
const PARTS = '[role=button], [role=checkbox], svg[viewBox^="-"] path';

/** React keeps the props of each element's last render on the element. */
const SNAPSHOT = `new Map([...document.querySelectorAll('${PARTS}')].map(part => [part, {
  html: part.outerHTML,
  props: [part, ...part.querySelectorAll('*')].map(element =>
    Object.entries(element).find(([key]) => key.startsWith('__reactProps'))[1]),
}]))`;

const COMPARISON = `{
  const after = [...${SNAPSHOT}];
  const redrawn = after.filter(([part, { props }]) =>
    props.some((each, index) => each !== partsBefore.get(part)?.props[index]));
  const looksBefore = new Set([...partsBefore.values()].map(({ html }) => html));
  const nameOf = ([part]) => part.ariaLabel ?? (part.innerText || 'outline');
  ({
    parts: after.length,
    redrawn: redrawn.map(nameOf),
    needlessly: redrawn.filter(([part, { html }]) =>
      partsBefore.has(part) ? partsBefore.get(part).html === html : looksBefore.has(html)).map(nameOf),
  });
}`;

export interface Redraws {
  /** How many are on the page. */
  parts: number;
  /** The names of those that React rendered again, or anew. */
  redrawn: string[];
  /** Of those, the ones that look just as they did. */
  needlessly: string[];
}

export async function redrawsDuring(page: Page, act: () => Promise<unknown>) {
  await page.evaluate(`void (window.partsBefore = ${SNAPSHOT})`);
  await act();
  return page.evaluate<Redraws>(COMPARISON);
}
