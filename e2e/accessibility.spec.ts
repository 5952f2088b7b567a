import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { TOURS } from './support/tour';

async function violations(page: Page, onlyRule?: string) {
  // Legacy mode stays in the page. The app has no frames, which is all that the slower mode adds.
  const results = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], ...(onlyRule && { runOnly: [onlyRule] }) })
    .analyze();
  return results.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** A switch is left out, because the words beside it are its target too. */
const smallTargets = (page: Page) =>
  page
    .locator('button, input:not([role=switch]), [role=radio], [role=checkbox], [role=tab]')
    .evaluateAll((controls) =>
      controls
        .filter((control) => control.checkVisibility())
        .filter(
          (control) =>
            Math.min(control.getBoundingClientRect().width, control.getBoundingClientRect().height) < 44,
        )
        .map((control) => control.outerHTML),
    );

for (const [name, tour] of Object.entries(TOURS)) {
  test(`every ${name} screen passes axe in both themes, and has targets of 44`, async ({
    open,
    club,
    site,
  }) => {
    await tour({ open, club, site }, async (page, screen) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        const ground = colorScheme === 'dark' ? 'rgb(8, 8, 10)' : 'rgb(248, 250, 252)';
        await expect(page.locator('#root div:has(> main)')).toHaveCSS('background-color', ground);
        // Contrast is all that a theme changes.
        const onlyRule = colorScheme === 'dark' ? 'color-contrast' : undefined;
        expect.soft(await violations(page, onlyRule), `${screen}, ${colorScheme}`).toEqual([]);
      }
      expect.soft(await smallTargets(page), screen).toEqual([]);
    });
  });
}
