import { dragElement, getButton } from './actions';

export async function swipeHistoryRow(page, rowName) {
  // A row accepts a swipe once its hidden action is mounted, after the first frame.
  await page
    .getByLabel(/^(Delete|削除)$/)
    .first()
    .waitFor({ state: 'attached' });
  await dragElement(page, getButton(page, rowName), { x: -150 });
}
