const SHEET_ANIMATION_MS = 1000;

/** Playwright would otherwise scroll the container of a sheet that is still rising. */
export async function waitForSheet(page) {
  await page.getByRole('dialog').last().waitFor();
  await page.waitForTimeout(SHEET_ANIMATION_MS);
}
