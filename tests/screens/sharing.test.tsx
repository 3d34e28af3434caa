import { screen } from 'expo-router/testing-library';

import { pressButton, pressButtons, queryButton } from '../support/actions';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';

const completed = {
  path: '/walk/ginza',
  walks: [buildWalk({ lineId: 'ginza', legsDone: 18, legAgeSec: 5 })],
};

it('previews a certificate for a completed line', async () => {
  await renderApp(completed);

  await pressButton('Share');

  expect(screen.getByText('Certificate of completion')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 14.2 km')).toBeOnTheScreen();
});

it('previews a record with its dates from Challenge Detail', async () => {
  await renderApp({
    path: '/challenges/yamanote',
    walks: [buildWalk({ legsDone: 2, startedAt: '2027-01-07T23:45+09:00' })],
  });

  await pressButtons('More', 'Share');

  expect(
    screen.getByText('Tokyo → Akihabara 7 Jan 2027 – 8 Jan 2027')
  ).toBeOnTheScreen();
});

it('is no longer a certificate after the last arrival is undone', async () => {
  await renderApp(completed);

  await pressButtons('Undo', 'More', 'View legs', 'More', 'Share');

  expect(screen.getByText('Walking record')).toBeOnTheScreen();
});

it('passes the image to the share sheet, and shows no error when that closes', async () => {
  const { files } = await renderApp(completed);

  await pressButtons('Share', 'Share image');

  expect(files.shareViewImage.mock.lastCall[1]).toBe('hitoeki-ginza.png');
  expect(screen.queryByText(/^Couldn’t share/)).toBeNull();
});

it('shows an error when sharing fails', async () => {
  const { files } = await renderApp(completed);
  files.shareViewImage.mockRejectedValue(new Error('capture failed'));

  await pressButtons('Share', 'Share image');

  expect(screen.getByText(/^Couldn’t share/)).toBeOnTheScreen();
});

it('is not offered for a challenge without legs', async () => {
  await renderApp({ path: '/challenges/yamanote', walks: [buildWalk()] });

  await pressButton('More');

  expect(queryButton('Share')).toBeNull();
});
