import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const BACKGROUND_COLORS = { dark: 'rgb(23, 19, 16)', light: 'rgb(251, 247, 241)' };

/** Runs axe on the open dialog, or else the current screen, in both themes, and leaves the page in the light one. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByRole('main')).toHaveCSS(
      'background-color',
      BACKGROUND_COLORS[colorScheme],
    );

    // Legacy mode saves opening a second page, which only cross-origin frames need.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    if (await page.getByRole('dialog').isVisible()) axe.include('[role=dialog]');
    const { violations } = await axe.analyze();
    const summaries = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
    expect(summaries, `axe violations in the ${colorScheme} theme`).toEqual([]);
  }
}
