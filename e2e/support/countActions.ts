import type { Page } from 'playwright-core';

/** Gives a function that counts, in the page, each press, field filled and file chosen during some steps. */
export async function countActions(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const seen = { actions: 0 };
    let typedIn: EventTarget | null = null;
    function count({ type, target }: Event) {
      // Several lines pasted at once are several input events.
      seen.actions += Number(type !== 'input' || target !== typedIn);
      typedIn = type === 'input' ? target : null;
    }
    window.addEventListener('pointerdown', count, { capture: true });
    window.addEventListener('input', count, { capture: true });
    return seen;
  });
  let files = 0;
  page.on('filechooser', () => files++);
  const total = async () => files + (await counter.jsonValue()).actions;

  return async (steps: () => Promise<void>) => {
    const before = await total();
    await steps();
    return (await total()) - before;
  };
}
