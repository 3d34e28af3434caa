import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { fireEvent, screen } from 'expo-router/testing-library';

import {
  advanceTime,
  pressButton,
  pressButtons,
  selectOption,
  typeText,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { launchApp, relaunchApp, renderApp } from '../support/render-app';
import {
  delayNextWrite,
  readStoredHistory,
  readStoredSettings,
  rejectNextWrite,
} from '../support/storage';

const settingsScreen = {
  path: '/settings',
  walks: [buildWalk({ legsDone: 1, status: 'paused' })],
  notes: { 'yamanote-1': 'Curry' },
};

describe('language', () => {
  it.each([
    ['ja', '路線を選ぶ'],
    ['fr', 'Choose a line'],
  ])('defaults to the system locale %s', async (languageCode, expectedText) => {
    getLocales.mockReturnValueOnce([{ languageCode }]);

    await launchApp();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('applies immediately, dates included', async () => {
    await renderApp(settingsScreen);

    await selectOption('日本語');
    await pressButtons('戻る', '履歴');

    expect(screen.getByText('2027年1月9日')).toBeOnTheScreen();
  });

  it('is unchanged while the write is pending', async () => {
    await renderApp(settingsScreen);
    delayNextWrite(60);

    await selectOption('日本語');

    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  });

  it('persists across a relaunch', async () => {
    const app = await renderApp(settingsScreen);
    await selectOption('日本語');

    await relaunchApp(app);

    expect(screen.getByRole('button', { name: '履歴' })).toBeOnTheScreen();
  });

  it('is unchanged when the write is rejected', async () => {
    await renderApp(settingsScreen);
    rejectNextWrite();

    await selectOption('日本語');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
  });
});

describe('keep awake', () => {
  const awakeWalk = { walks: [buildWalk()], settings: { keepAwake: true } };

  it('is disabled by default', async () => {
    await renderApp({ walks: [buildWalk()] });

    expect(activateKeepAwakeAsync).not.toHaveBeenCalled();
  });

  it('applies to Active Walk once switched on', async () => {
    await renderApp(settingsScreen);

    fireEvent(screen.getByLabelText('Keep screen awake'), 'valueChange', true);
    await advanceTime(0);
    await pressButtons('Back', 'Resume');

    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  });

  it('ends on Pause', async () => {
    await renderApp(awakeWalk);

    await pressButton('Pause');

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('ends when another screen covers the walk', async () => {
    await renderApp(awakeWalk);

    await pressButtons('More', 'View legs');

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });
});

describe('Erase all records', () => {
  async function eraseRecords(text) {
    await pressButton('Erase all records');
    typeText('Type ERASE to confirm', text);
    await pressButton('Erase');
  }

  it.each(['ERASE', 'erase ', 'ＥＲＡＳＥ', '削除'])(
    'accepts "%s"',
    async (text) => {
      await renderApp(settingsScreen);

      await eraseRecords(text);

      expect((await readStoredHistory()).walks).toEqual([]);
    }
  );

  it.each(['', 'ERAS', 'erase all', '消去'])('rejects "%s"', async (text) => {
    await renderApp(settingsScreen);

    await eraseRecords(text);

    expect(
      screen.getByText('That doesn’t match. Type ERASE.')
    ).toBeOnTheScreen();
    expect((await readStoredHistory()).walks).toHaveLength(1);
  });

  it('keeps the settings and the entitlement', async () => {
    await renderApp({ ...settingsScreen, settings: { keepAwake: true } });

    await eraseRecords('ERASE');

    expect(await readStoredSettings()).toMatchObject({
      keepAwake: true,
      entitlementActive: true,
    });
  });

  it('shows an error and loses nothing when the write is rejected', async () => {
    await renderApp(settingsScreen);
    const expectedHistory = await readStoredHistory();
    rejectNextWrite();

    await eraseRecords('ERASE');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(await readStoredHistory()).toEqual(expectedHistory);
  });
});

describe('About', () => {
  it('explains that streets are longer than the track', async () => {
    await renderApp(settingsScreen);

    await pressButton('How estimates work');

    expect(screen.getByText(/40–46 km/)).toBeOnTheScreen();
  });

  it('credits the station data', async () => {
    await renderApp(settingsScreen);

    await pressButton('Privacy, terms and credits');

    expect(screen.getByText(/MLIT Japan, CC BY 4\.0/)).toBeOnTheScreen();
  });

  it('shows the full text of a licence', async () => {
    await renderApp({ path: '/about' });

    await pressButton(/^Noto Sans JP/);

    expect(
      screen.getByText(/SIL OPEN FONT LICENSE Version 1\.1/)
    ).toBeOnTheScreen();
  });

  it('states what Directions passes to the maps app', async () => {
    await renderApp({ path: '/about' });

    await pressButton('Privacy policy');

    expect(screen.getByText(/only the station’s position/)).toBeOnTheScreen();
  });

  it('states what Find in Maps passes to the maps app', async () => {
    await renderApp({ path: '/privacy' });

    expect(
      screen.getByText(/the sight’s name and its station’s name or position/)
    ).toBeOnTheScreen();
  });
});
