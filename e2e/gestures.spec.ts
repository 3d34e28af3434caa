import { expect, test } from '@playwright/test';

import { buildTypicalHistory } from '../dev/samples/sample-records';
import { dragElement, getButton, pressButton } from './support/actions';
import { openApp } from './support/open-app';
import { swipeHistoryRow } from './support/swipe-history-row';
import { waitForSheet } from './support/wait-for-sheet';

const history = buildTypicalHistory();

test.describe('tutorial', () => {
  test.beforeEach(({ page }) =>
    openApp(page, { settings: { tutorialDone: false } })
  );

  test('a swipe left shows the next card', async ({ page }) => {
    await dragElement(page, page.getByRole('heading'), { x: -150 });

    await expect(page.getByText('Step 2')).toBeVisible();
  });

  test('a swipe right shows the previous card', async ({ page }) => {
    await pressButton(page, 'Next');

    await dragElement(page, page.getByText('Go to the first station'), {
      x: 150,
    });

    await expect(page.getByText('Step 1')).toBeVisible();
  });
});

test('swiping a History row offers Delete, with confirmation', async ({
  page,
}) => {
  await openApp(page, { path: '/history', history });

  await swipeHistoryRow(page, /^Ginza Line/);
  await pressButton(page, 'Delete');
  await pressButton(
    page.getByRole('dialog', { name: 'Delete this challenge?' }),
    'Delete'
  );

  await expect(getButton(page, /kcal est/)).toHaveCount(3);
});

test.describe('picker sheet', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { path: '/lines/keihin-tohoku' });
    await pressButton(page, 'Start challenge');
    await waitForSheet(page);
    await getButton(page, 'Start from Omiya').click({ trial: true });
  });

  test('closes when dragged down', async ({ page }) => {
    await dragElement(page, page.getByRole('dialog').getByRole('heading'), {
      y: 600,
    });

    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('closes at a tap outside', async ({ page }) => {
    await page.mouse.click(200, 40);

    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('scrolls to the last start station', async ({ page }) => {
    await page.getByRole('radio', { name: 'Yono' }).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 1000);
      await expect(
        page.getByRole('radio', { name: 'Hongodai' })
      ).toBeInViewport({ timeout: 500 });
    }).toPass();
  });
});

test.describe('Back', () => {
  test('returns from Challenge Detail to History', async ({ page }) => {
    await openApp(page, { history });
    await pressButton(page, 'History');
    await pressButton(page, /^Ginza Line, 2 Jan/);
    await expect(page.getByText('Minutes per leg')).toBeVisible();

    await page.goBack();

    await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  });

  test('leads from a deep link to Home', async ({ page }) => {
    await openApp(page, { path: '/lines/ginza' });

    await pressButton(page, 'Back');

    await expect(page.getByRole('heading', { name: 'Hitoeki' })).toBeVisible();
  });
});
