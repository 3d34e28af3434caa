import { screen } from 'expo-router/testing-library';

import { saveNote } from '@/features/attachments/domain/note-commands';
import { serializeBackup } from '@/features/backup/domain/serialize-backup';
import { createRecordCommand } from '@/features/challenges/domain/commands/command';

import { pressButton, selectOption, setPickedFile } from '../support/actions';
import { applyCommands, buildHistory, buildWalk } from '../support/builders';
import { START_TIME } from '../support/clock';
import { renderApp } from '../support/render-app';
import { readStoredNotes, readStoredWalk } from '../support/storage';

function buildPausedWalk(legsDone) {
  return buildWalk({
    legsDone,
    status: 'paused',
    startedAt: '2027-01-09T09:00+09:00',
  });
}

async function pickBackup(localOptions, backupHistory) {
  const app = await renderApp({ path: '/settings', ...localOptions });
  setPickedFile(app, serializeBackup(backupHistory, START_TIME));
  await pressButton('Restore from a backup');
}

describe('an older backup with fewer legs', () => {
  beforeEach(() =>
    pickBackup(
      { walks: [buildPausedWalk(3)], notes: { 'yamanote-3': 'Market' } },
      buildHistory([buildPausedWalk(1)])
    )
  );

  it('lists what its version would remove', () => {
    expect(
      screen.getByText('Removes from this phone: 2 legs, 1 note')
    ).toBeOnTheScreen();
  });

  it('removes no leg by default', async () => {
    await pressButton('Restore');

    expect((await readStoredWalk()).records).toHaveLength(3);
  });

  it('replaces the challenge if its version is selected', async () => {
    await selectOption(/^Backup, 1 leg/);
    await pressButton('Restore');

    expect((await readStoredWalk()).records).toHaveLength(1);
  });
});

it('restores an edited note and time from a newer backup', async () => {
  const local = {
    walks: [buildPausedWalk(1)],
    notes: { 'yamanote-1': 'Curry' },
  };
  const [record] = local.walks[0].records;
  const edited = applyCommands(
    buildHistory(local.walks),
    [0, saveNote(record, 'Books')],
    [0, createRecordCommand(record, { elapsedSec: 540 })]
  );
  await pickBackup(local, edited);

  await pressButton('Restore');

  expect((await readStoredWalk()).records).toMatchObject([
    { note: 'Books', elapsedSec: 540 },
  ]);
});

it('merges the note of the same leg that another device recorded', async () => {
  const walk = buildPausedWalk(1);
  const records = [{ ...walk.records[0], id: 'other', note: 'Curry' }];
  await pickBackup({ walks: [walk] }, buildHistory([{ ...walk, records }]));

  await pressButton('Restore');

  expect(await readStoredNotes()).toEqual({ 'yamanote-1': 'Curry' });
});
