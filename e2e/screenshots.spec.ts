import { join } from 'node:path';
import { test } from '@playwright/test';
import { TYPE_SCALE } from '@/lib/theme';
import { SCENES } from './scenes';
import { openScene } from './scenes/openScene';

const OUTPUT_DIRECTORY = join(__dirname, '../screenshots');

const PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 32, bottom: 16 },
  fontScale: 1,
  isMainOnly: false,
};
const NARROW_PHONE = {
  ...PHONE,
  viewport: { width: 320, height: 640 },
  insets: { top: 24, bottom: 0 },
  isMainOnly: true,
};
const LARGE_TEXT = { ...PHONE, fontScale: 1.3, isMainOnly: true };

const VARIANTS = (['ko', 'en'] as const).flatMap((language) => [
  { ...PHONE, name: `${language}-light`, language, colorScheme: 'light' as const },
  { ...PHONE, name: `${language}-dark`, language, colorScheme: 'dark' as const },
  { ...NARROW_PHONE, name: `${language}-320`, language, colorScheme: 'light' as const },
  { ...LARGE_TEXT, name: `${language}-large-text`, language, colorScheme: 'light' as const },
]);

function buildFontScaleCss(fontScale: number) {
  const rules = Object.entries(TYPE_SCALE).map(
    ([name, [size, lineHeight]]) =>
      `body .text-${name} { font-size: ${size * fontScale}px; line-height: ${lineHeight * fontScale}px }`,
  );
  return rules.join('\n');
}

for (const { name, language, colorScheme, viewport, insets, fontScale, isMainOnly } of VARIANTS) {
  test.describe(name, () => {
    test.use({ locale: language, colorScheme, viewport });

    for (const scene of SCENES.filter(({ isMain }) => isMain || !isMainOnly)) {
      test(scene.name, async ({ page, context }) => {
        const devTools = await context.newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await openScene(page, scene, language, buildFontScaleCss(fontScale));
        await page.screenshot({ path: join(OUTPUT_DIRECTORY, name, `${scene.name}.png`) });
      });
    }
  });
}
