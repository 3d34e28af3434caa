import { readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';

import { pressButtons, setPickedFile } from '../support/actions';
import { launchApp, renderApp } from '../support/render-app';
import { readStoredHistory } from '../support/storage';

// A released fixture never changes. Each later version must still open it.

const EXPECTED_HISTORY = {
  walks: [
    {
      challenge: { lineId: 'ginza', status: 'completed' },
      records: [{ elapsedSec: 610 }, { toStationId: 'asakusa', kcal: 34 }],
    },
    {
      challenge: { lineId: 'chuo', status: 'abandoned' },
      records: [{ fromStationId: 'takao', distanceKm: 3.3 }],
    },
    {
      challenge: { lineId: 'yamanote', legsDone: 1 },
      records: [
        { arrivedAt: '2027-01-09T02:50:10.000Z', note: '神田でカレー 🍛' },
      ],
    },
  ],
};

async function launchFromFixture(fileName) {
  const values = JSON.parse(readFileSync(`tests/fixtures/${fileName}`, 'utf8'));
  await AsyncStorage.multiSet(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)])
  );
  await launchApp();
}

async function expectFixtureHistory() {
  const history = await readStoredHistory();
  expect(history).toMatchObject(EXPECTED_HISTORY);
}

it('opens version 1 storage whole', async () => {
  await launchFromFixture('storage-v1.json');

  await expectFixtureHistory();
});

it('continues the walk of version 1 storage, in its language', async () => {
  await launchFromFixture('storage-v1.json');

  expect(screen.getByLabelText(/^次の駅 秋葉原/)).toBeOnTheScreen();
  expect(screen.getByText('9:50')).toBeOnTheScreen();
});

it('restores a version 1 backup whole', async () => {
  setPickedFile(
    await renderApp({ path: '/settings' }),
    readFileSync('tests/fixtures/backup-v1.json', 'utf8')
  );

  await pressButtons('Restore from a backup', 'Restore');

  await expectFixtureHistory();
});
