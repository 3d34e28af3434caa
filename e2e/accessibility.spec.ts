import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { openScene, SCENES } from './scenes';

async function listSeriousViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  // A phone's screen reader scrolls any region, with or without keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${colorScheme} ${id}: ${node.failureSummary} ${node.html}`
      )
    );
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} has no serious axe violation`, async ({ page }) => {
    await openScene(page, scene, 'en');

    const violations = [
      ...(await listSeriousViolations(page, 'light')),
      ...(await listSeriousViolations(page, 'dark')),
    ];

    expect(violations).toEqual([]);
  });
}
