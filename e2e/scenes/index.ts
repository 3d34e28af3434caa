import { readdirSync } from 'node:fs';

import { createI18n } from '@/bootstrap/create-i18n';

import { pressButton } from '../support/actions';
import { openApp } from '../support/open-app';

/** Covers the longest animation and the double-tap guard. */
const SETTLE_MS = 800;

/**
 * Every screen and state, from the `*-scenes.ts` files. A scene has the options
 * of `openApp`, then `presses` (buttons by translation key or pattern), then a
 * `prepare` function.
 */
export const SCENES = Object.fromEntries(
  readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('-scenes.ts'))
    .flatMap((fileName) =>
      Object.entries(module.require(`./${fileName}`).SCENES)
    )
);

export async function openScene(page, scene, language) {
  const { t } = createI18n(language);
  await openApp(page, { ...scene, settings: { ...scene.settings, language } });
  await page.getByRole('button').first().waitFor();

  for (const button of scene.presses ?? []) {
    await pressButton(page, typeof button === 'string' ? t(button) : button);
  }
  await scene.prepare?.(page, t);
  await page.waitForTimeout(SETTLE_MS);
}
