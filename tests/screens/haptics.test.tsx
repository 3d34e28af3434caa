import { impactAsync, notificationAsync } from 'expo-haptics';

import { pressButton, pressButtons } from '../support/actions';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';
import { readStoredWalk, rejectNextWrite } from '../support/storage';

beforeEach(async () => {
  await renderApp({ walks: [buildWalk()] });
});

describe('Arrived', () => {
  it('plays one success haptic', async () => {
    await pressButton('Arrived');

    expect(notificationAsync.mock.calls).toEqual([['success']]);
  });

  it('plays no haptic if the write is rejected', async () => {
    rejectNextWrite();

    await pressButton('Arrived');

    expect(notificationAsync).not.toHaveBeenCalled();
  });

  it('records the leg if the haptic rejects', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    notificationAsync.mockRejectedValueOnce(new Error('no vibrator'));

    await pressButton('Arrived');

    expect((await readStoredWalk()).records).toHaveLength(1);
  });
});

describe('Undo', () => {
  it('plays one medium impact', async () => {
    await pressButtons('Arrived', 'Undo');

    expect(impactAsync.mock.calls).toEqual([['medium']]);
  });

  it('plays no haptic if the write is rejected', async () => {
    await pressButton('Arrived');
    rejectNextWrite();

    await pressButton('Undo');

    expect(impactAsync).not.toHaveBeenCalled();
  });
});

describe('Pause', () => {
  it('plays one medium impact', async () => {
    await pressButton('Pause');

    expect(impactAsync.mock.calls).toEqual([['medium']]);
  });

  it('plays no haptic if the write is rejected', async () => {
    rejectNextWrite();

    await pressButton('Pause');

    expect(impactAsync).not.toHaveBeenCalled();
  });
});
