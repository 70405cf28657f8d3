import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { tour } from './support/tour';

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no serious fault on any ${colorScheme} screen`, async ({ app, page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const faults = [];
    await tour(app, async (screen) => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      for (const { id, impact, nodes } of violations) {
        if (['serious', 'critical'].includes(impact))
          faults.push(`${screen}: ${id} at ${nodes[0].html}`);
      }
    });
    expect(faults).toEqual([]);
  });
}
