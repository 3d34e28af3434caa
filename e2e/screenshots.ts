import { test } from '@playwright/test';

import { openScene, SCENES } from './scenes';

const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];

test.use({ deviceScaleFactor: 2 });

for (const [name, scene] of Object.entries(SCENES)) {
  for (const { viewport, insets } of PHONES) {
    for (const language of ['en', 'ja']) {
      test(`${name} ${viewport.width} ${language}`, async ({ page }) => {
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.setViewportSize(viewport);
        await openScene(page, scene, language);

        for (const colorScheme of ['light', 'dark']) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(250);
          await page.screenshot({
            path: `screenshots/${viewport.width}-${language}-${colorScheme}/${name}.png`,
          });
        }
      });
    }
  }
}
