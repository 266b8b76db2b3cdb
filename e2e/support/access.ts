import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** What axe finds wrong with the page as it stands, one line for each element. */
export async function accessFaults(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  // A colour that is still fading in would be judged as it is.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((each) => each.playState !== 'running' || each.effect?.getComputedTiming().endTime === Infinity),
  );
  const { violations } = await page.evaluate(() => (window as unknown as { axe: typeof axe }).axe.run());
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** The words that run off the side of the screen, or out of their own box. */
export function cutOffText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const cutOff: string[] = [];
    const words = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (words.nextNode()) {
      const holder = words.currentNode.parentElement!;
      if (holder.closest('[inert]') || !holder.checkVisibility({ opacityProperty: true })) continue;
      const range = document.createRange();
      range.selectNode(words.currentNode);
      const { left, right, width } = range.getBoundingClientRect();
      const offScreen = width > 0 && (left < -1 || right > innerWidth + 1);
      const spills = holder.clientWidth > 1 && holder.scrollWidth > holder.clientWidth + 1;
      if (offScreen || spills) cutOff.push(holder.textContent!);
    }
    return cutOff;
  });
}
