import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import * as finishEstimate from '@/features/active-walk/domain/finish-estimate';
import { serializeBackup } from '@/features/backup/domain/serialize-backup';
import * as totals from '@/features/challenges/domain/totals';

import {
  getSharedFile,
  pressButton,
  pressButtons,
  setPickedFile,
} from '../support/actions';
import { buildHistory, buildWalk } from '../support/builders';
import { START_TIME } from '../support/clock';
import { relaunchApp, renderApp } from '../support/render-app';
import {
  readStoredSettings,
  rejectNextWrite,
  rejectReadsOf,
} from '../support/storage';

const walks = [buildWalk({ legsDone: 3, status: 'paused' })];
const TITLE = 'Your records couldn’t be read';

describe('unreadable data', () => {
  it('opens the recovery screen and is not overwritten', async () => {
    const app = await renderApp({
      walks,
      storage: { segmentRecords: '{"sch' },
    });
    AsyncStorage.multiSet.mockClear();

    await relaunchApp(app);

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  });

  it('requires an update if a newer version stored it', async () => {
    await renderApp({ storage: { challenges: '{"schemaVersion":3}' } });

    expect(screen.getByText('Update Hitoeki to continue')).toBeOnTheScreen();
  });

  it('opens after a retry if the read failed only once', async () => {
    AsyncStorage.multiGet.mockImplementationOnce(
      AsyncStorage.multiGet.getMockImplementation()
    );
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error('device locked'));
    await renderApp({ walks });

    await pressButton('Try again');

    expect(screen.getByLabelText('Distance: 3.0 km')).toBeOnTheScreen();
  });

  it('can be shared as a file', async () => {
    const app = await renderApp({
      walks,
      storage: { segmentRecords: '{"sch' },
    });

    await pressButton('Save the unreadable data');

    expect(JSON.parse(getSharedFile(app).text).segmentRecords).toBe('{"sch');
  });

  it('reports an incomplete shared copy', async () => {
    await renderApp({ walks, storage: { challenges: '[' } });
    rejectReadsOf('segmentRecords');
    await pressButton('Try again');

    await pressButton('Save the unreadable data');

    expect(screen.getByText(/^This copy is incomplete/)).toBeOnTheScreen();
  });

  it('is not offered for repair if a newer version stored it', async () => {
    await renderApp({ storage: { challenges: '{"schemaVersion":3}' } });

    expect(screen.queryByText('Keep what is readable')).toBeNull();
  });

  it('stays on the recovery screen when erasing fails', async () => {
    await renderApp({ walks, storage: { challenges: '[' } });
    rejectNextWrite();

    await pressButtons('Erase and start over', 'Erase');

    expect(screen.getByText(/^Couldn’t finish saving/)).toBeOnTheScreen();
  });

  it('can be erased after confirmation', async () => {
    await renderApp({ walks, storage: { challenges: '[' } });

    await pressButtons('Erase and start over', 'Erase');

    expect(screen.getByLabelText('Distance: 0.0 km')).toBeOnTheScreen();
  });

  it('keeps the readable legs when only the challenges are damaged', async () => {
    await renderApp({ walks, storage: { challenges: '[' } });

    await pressButtons('Keep what is readable', 'Recover');

    expect(screen.getByLabelText('Distance: 3.0 km')).toBeOnTheScreen();
  });

  it('merges a backup with the readable legs', async () => {
    const backup = buildHistory([buildWalk({ lineId: 'ginza', legsDone: 18 })]);
    setPickedFile(
      await renderApp({ walks, storage: { challenges: '[' } }),
      serializeBackup(backup, START_TIME)
    );

    await pressButtons('Restore from a backup', 'Recover');

    expect(screen.getByLabelText('Distance: 17.2 km')).toBeOnTheScreen();
  });

  it('counts the legs that a backup lacks', async () => {
    const backup = buildHistory([buildWalk({ legsDone: 1 })]);
    setPickedFile(
      await renderApp({ walks, storage: { segmentRecords: '' } }),
      serializeBackup(backup, START_TIME)
    );

    await pressButton('Restore from a backup');

    expect(screen.getByText(/^2 legs get estimated times/)).toBeOnTheScreen();
  });
});

it('falls back to default settings without changing the walks', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await renderApp({ walks, storage: { settings: '{' } });

  await pressButton('Skip');

  expect(screen.getByLabelText('Distance: 3.0 km')).toBeOnTheScreen();
  warn.mockRestore();
});

it('recovers from a render error with Try again', async () => {
  const error = jest.spyOn(console, 'error').mockImplementation(() => {});
  const sumTotals = jest.spyOn(totals, 'sumTotals').mockImplementation(() => {
    throw new Error('render failure');
  });
  await renderApp({ walks });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  sumTotals.mockRestore();

  await pressButton('Try again');

  expect(screen.getByLabelText('Distance: 3.0 km')).toBeOnTheScreen();
  error.mockRestore();
});

it('reaches Home when Active Walk keeps failing to render', async () => {
  const error = jest.spyOn(console, 'error').mockImplementation(() => {});
  const estimate = jest
    .spyOn(finishEstimate, 'estimateRemainingSec')
    .mockImplementation(() => {
      throw new Error('render failure');
    });
  await renderApp({ walks: [buildWalk()] });

  await pressButton('Back');

  expect(screen).toHavePathname('/');
  estimate.mockRestore();
  error.mockRestore();
});

it('does not overwrite intact settings after one rejected read', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  AsyncStorage.multiGet.mockRejectedValueOnce(new Error('device locked'));

  await renderApp({ settings: { keepAwake: true } });

  expect(await readStoredSettings()).toMatchObject({ keepAwake: true });
  warn.mockRestore();
});
