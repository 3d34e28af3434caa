import { getButton } from './actions';

export async function scrollToButton(page, name) {
  await getButton(page, name).evaluate((button) =>
    button.scrollIntoView({ block: 'center' })
  );
}
