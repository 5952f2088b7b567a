import type { Page } from '@playwright/test';

/** Counts from now on what reaches the page: each tap, and each field that is filled. Scrolling is free. */
export async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0, filled: new Set() };
    addEventListener('pointerdown', () => seen.taps++, true);
    addEventListener('input', ({ target }) => seen.filled.add(target), true);
    return seen;
  });
  return () => counter.evaluate(({ taps, filled }) => taps + filled.size);
}
