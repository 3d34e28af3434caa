import { screen } from 'expo-router/testing-library';

import {
  getButton,
  pressButton,
  pressButtons,
  queryButton,
  selectOption,
  suspendApp,
  typeText,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { DAY_SEC } from '../support/clock';
import { pickDate, pickTime } from '../support/fake-date-time-picker';
import { renderApp } from '../support/render-app';
import { readStoredHistory, readStoredWalk } from '../support/storage';

async function chooseGinzaSection(endStation, options) {
  await renderApp({ path: '/lines/ginza', ...options });
  await pressButton('Start challenge');
  await selectOption('To Asakusa');
  await selectOption(endStation);
}

describe('a section', () => {
  it('is completed at its end station', async () => {
    await chooseGinzaSection('Omote-sando');
    await pressButtons('Start from Shibuya', 'I’m at the start');
    await suspendApp(840);

    await pressButton('Arrived');

    expect((await readStoredWalk()).challenge.status).toBe('completed');
  });

  it('is named before its first leg', async () => {
    await chooseGinzaSection('Gaiemmae');

    await pressButton('Start from Shibuya');

    expect(screen.getByText('Shibuya → Gaiemmae')).toBeOnTheScreen();
  });

  it('is summarized in the picker', async () => {
    await chooseGinzaSection('Gaiemmae');

    expect(
      screen.getByText('2 legs · 1.9 km · about 23 min · 3 new stamps')
    ).toBeOnTheScreen();
  });

  it.each([
    ['Omote-sando', 'To Gaiemmae'],
    ['Ginza', 'To Asakusa'],
  ])(
    'from %s, after choosing Gaiemmae as the end, reads "%s"',
    async (start, expectedName) => {
      await chooseGinzaSection('Gaiemmae');
      await selectOption('From Shibuya');

      await selectOption(start);

      expect(
        screen.getByRole('radio', { name: expectedName })
      ).toBeOnTheScreen();
    }
  );
});

describe('the route parameter startIndex', () => {
  it.each([
    [8, 'Start from Ginza', 'To Asakusa'],
    [18, 'Start from Asakusa', 'To Shibuya'],
  ])(
    '%i opens the picker with "%s" and "%s"',
    async (startIndex, startName, endName) => {
      await renderApp({ path: `/lines/ginza?startIndex=${startIndex}` });

      expect(getButton(startName)).toBeOnTheScreen();
      expect(screen.getByRole('radio', { name: endName })).toBeChecked();
    }
  );

  it('starts a challenge from that station', async () => {
    await renderApp({ path: '/lines/ginza?startIndex=8' });

    await pressButton('Start from Ginza');

    expect(
      screen.getByLabelText('Go to Ginza. Then Kyobashi')
    ).toBeOnTheScreen();
  });

  it.each(['19', '-1', '1.5', 'ginza'])('%s is ignored', async (startIndex) => {
    await renderApp({ path: `/lines/ginza?startIndex=${startIndex}` });

    expect(getButton('Start challenge')).toBeOnTheScreen();
  });
});

describe('Finish here', () => {
  it('completes the challenge at the last station reached', async () => {
    await renderApp({ walks: [buildWalk({ legsDone: 2 })] });

    await pressButtons('More', 'Finish here', 'Finish');

    expect((await readStoredWalk()).challenge).toMatchObject({
      status: 'completed',
      legsTotal: 2,
      completedAt: '2027-01-09T02:58:00.000Z',
    });
  });

  it('is not offered before the first arrival', async () => {
    await renderApp({ walks: [buildWalk()] });

    await pressButton('More');

    expect(queryButton('Finish here')).toBeNull();
  });
});

describe('I already walked this', () => {
  async function openForm(options) {
    await chooseGinzaSection('Gaiemmae', options);
    await pressButton('I already walked this');
  }

  it('adds estimated legs at 5 km/h on the chosen date', async () => {
    await openForm();
    await pickDate('Date', '2026-11-03');

    await pressButton('Add this walk');

    expect(await readStoredWalk()).toMatchObject({
      challenge: {
        status: 'completed',
        completedAt: '2026-11-03T03:23:00.000Z',
      },
      records: [
        { elapsedSec: 872, timeSource: 'estimate' },
        { elapsedSec: 508, timeSource: 'estimate' },
      ],
    });
  });

  it('uses an entered start time and duration', async () => {
    await openForm();
    await pickTime('Start time', '09:00');
    typeText('Minutes', '38');

    await pressButton('Add this walk');

    expect((await readStoredWalk()).records).toMatchObject([
      { startedAt: '2027-01-09T00:00:00.000Z', elapsedSec: 1440 },
      { arrivedAt: '2027-01-09T00:38:00.000Z', elapsedSec: 840 },
    ]);
  });

  it('earns its stamps', async () => {
    await openForm();

    await pressButton('Add this walk');

    expect(
      screen.getByText('16 more stations complete the Ginza Line.')
    ).toBeOnTheScreen();
  });

  it('leaves the active challenge unchanged', async () => {
    const activeWalk = buildWalk();
    await openForm({ walks: [activeWalk] });

    await pressButton('Add this walk');

    expect(await readStoredHistory()).toMatchObject({
      activeChallengeId: 'yamanote',
      walks: [activeWalk, { challenge: { lineId: 'ginza' } }],
    });
  });

  it.each([
    ['date', () => pickDate('Date', '2027-01-10')],
    ['finish', () => pickTime('Start time', '11:50')],
  ])('rejects a future %s', async (_name, enterValue) => {
    await openForm();

    await enterValue();

    expect(
      screen.getByText(/^This walk would end in the future/)
    ).toBeOnTheScreen();
    expect(getButton('Add this walk')).toBeDisabled();
  });
});

it('replaces a challenge that never began on the same line, without asking', async () => {
  await chooseGinzaSection('Gaiemmae', {
    walks: [buildWalk({ lineId: 'ginza', status: 'ready' })],
  });

  await pressButton('Start from Shibuya');

  expect((await readStoredHistory()).walks).toMatchObject([
    { challenge: { legsTotal: 2 } },
  ]);
});

describe('reaching a line’s last unwalked station before the challenge ends', () => {
  beforeEach(async () => {
    await renderApp({
      walks: [
        buildWalk({
          id: 'earlier',
          lineId: 'ginza',
          startIndex: 2,
          legsDone: 16,
          legAgeSec: DAY_SEC,
        }),
        buildWalk({ lineId: 'ginza', legAgeSec: 840 }),
      ],
    });
    await pressButton('Arrived');
  });

  it('shows the seal', () => {
    expect(screen.getByText('Ginza Line, walked.')).toBeOnTheScreen();
  });

  it('offers a certificate', async () => {
    await pressButton(/View certificate/);

    expect(screen.getByText('Certificate of completion')).toBeOnTheScreen();
  });

  it('hides the seal at the next station', async () => {
    await suspendApp(480);

    await pressButton('Arrived');

    expect(screen.queryByText('Ginza Line, walked.')).toBeNull();
  });
});
