import { createI18n } from '@/core/i18n/create-i18n';

import { pressButton } from '../support/actions';
import { openApp } from '../support/open-app';
import { REVIEW_SCENES } from './review-scenes';
import { SETUP_SCENES } from './setup-scenes';
import { WALK_SCENES } from './walk-scenes';

/** Covers the longest animation and the double-tap guard. */
const SETTLE_MS = 800;

/**
 * Every screen and state. A scene has the options of `openApp`, then `presses`
 * (buttons by translation key or pattern), then a `prepare` function.
 */
export const SCENES = { ...WALK_SCENES, ...REVIEW_SCENES, ...SETUP_SCENES };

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
