import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { SCENES } from './scenes';
import { openScene } from './scenes/openScene';

const VARIANTS = [
  { language: 'ko', colorScheme: 'light' },
  { language: 'en', colorScheme: 'dark' },
] as const;

for (const { language, colorScheme } of VARIANTS) {
  test.describe(`${language}, ${colorScheme}`, () => {
    test.use({ locale: language, colorScheme });

    for (const scene of SCENES) {
      test(`${scene.name} has no serious accessibility violation`, async ({ page }) => {
        await openScene(page, scene, language);

        const { violations } = await new AxeBuilder({ page }).analyze();

        const seriousViolations = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) =>
            nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
          );
        expect(seriousViolations).toEqual([]);
      });
    }
  });
}
