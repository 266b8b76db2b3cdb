import type { Page } from '@playwright/test';

/** The rows of the page that is showing; tabs that were left stay mounted. */
const shown = (testId: string) => `[data-testid="${testId}"]:not([inert] *)`;
export const shownRows = (page: Page, testId: string) => page.locator(shown(testId));

/** Scrolls a list from top to end, and returns what a screen reader says for each row, in order on the screen. */
export async function readList(page: Page, testId: 'exercise-row' | 'routine-card', most = Infinity) {
  await shownRows(page, testId).first().waitFor();
  return page.evaluate(
    async ({ selector, most }) => {
      let list = document.querySelector(selector)!;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement!;
      const seen = new Set<string>();
      const settle = async () => {
        for (let before; before !== list.innerHTML;) {
          before = list.innerHTML;
          for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
        }
      };
      for (let top = 0; top < list.scrollHeight && seen.size < most; top += list.clientHeight / 2) {
        list.scrollTop = top;
        await settle();
        const view = list.getBoundingClientRect();
        // Rows are recycled, so their order in the document says nothing.
        [...document.querySelectorAll(selector)]
          .map((row) => ({ row, box: row.getBoundingClientRect() }))
          .filter(({ box }) => box.bottom > view.top && box.top < view.bottom)
          .sort((a, b) => a.box.top - b.box.top)
          .forEach(({ row }) => seen.add(row.querySelector('[aria-label]')!.ariaLabel!));
      }
      return [...seen].slice(0, most);
    },
    { selector: shown(testId), most },
  );
}

export const titleOf = (sentence: string) =>
  sentence.slice(0, sentence.lastIndexOf(':', sentence.search(/: \d/)));
