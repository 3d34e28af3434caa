import { screen } from 'expo-router/testing-library';

import { serializeBackup } from '@/features/backup/domain/serialize-backup';

import {
  getSharedFile,
  pressButton,
  pressButtons,
  queryButton,
  setPickedFile,
} from '../support/actions';
import { buildHistory, buildWalk } from '../support/builders';
import { START_TIME } from '../support/clock';
import { renderApp } from '../support/render-app';
import { readStoredHistory, rejectNextWrite } from '../support/storage';

const walks = [buildWalk({ lineId: 'ginza', legsDone: 3, status: 'paused' })];
const notes = { 'ginza-1': 'Zelkova trees' };
const backupText = serializeBackup(buildHistory(walks, notes), START_TIME);

function renderSettings(options) {
  return renderApp({ path: '/settings', isUnlocked: false, ...options });
}

describe('Save a backup', () => {
  it('shares a file without an entitlement', async () => {
    const app = await renderSettings({ walks, isUnlocked: false });

    await pressButton(/^Save a backup/);

    expect(app.files.shareText).toHaveBeenCalledTimes(1);
  });

  it('names the JSON file after the time in Japan', async () => {
    const app = await renderSettings({ walks });

    await pressButton(/^Save a backup/);

    expect(getSharedFile(app).name).toBe(
      'hitoeki-backup-2027-01-09-120000.json'
    );
  });

  it('writes each record with its note', async () => {
    const app = await renderSettings({ walks, notes });

    await pressButton(/^Save a backup/);

    expect(JSON.parse(getSharedFile(app).text).segmentRecords).toMatchObject([
      { id: 'ginza-1', note: 'Zelkova trees' },
      { id: 'ginza-2', note: null },
      { id: 'ginza-3', note: null },
    ]);
  });

  it('omits the entitlement', async () => {
    const app = await renderSettings({ walks, isUnlocked: true });

    await pressButton(/^Save a backup/);

    expect(getSharedFile(app).text).not.toMatch(/entitlement/i);
  });

  it('shows the date of the last backup', async () => {
    await renderSettings({ walks });

    await pressButton(/^Save a backup/);

    expect(screen.getByText('Last exported: 9 Jan 2027')).toBeOnTheScreen();
  });

  it('shows an error and no date when sharing fails', async () => {
    const app = await renderSettings({ walks });
    app.files.shareText.mockRejectedValue(new Error('disk full'));

    await pressButton(/^Save a backup/);

    expect(screen.getByText(/^Couldn’t share/)).toBeOnTheScreen();
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });
});

it('exports the legs as CSV without a purchase', async () => {
  const app = await renderSettings({ walks });

  await pressButton('Export as CSV');

  expect(getSharedFile(app).text).toContain('渋谷,Shibuya,表参道,Omote-sando');
});

it.each([/^Save a backup/, 'Export as CSV'])(
  'reports an empty history on %s',
  async (name) => {
    await renderSettings();

    await pressButton(name);

    expect(
      screen.getByText('There are no walks to save yet')
    ).toBeOnTheScreen();
  }
);

describe('Restore from a backup', () => {
  it('shows what it will add before changing anything', async () => {
    setPickedFile(await renderSettings(), backupText);

    await pressButton('Restore from a backup');

    expect(screen.getByLabelText('Challenges: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Legs: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes: 1')).toBeOnTheScreen();
    expect((await readStoredHistory()).walks).toEqual([]);
  });

  it('stores the backup after confirmation', async () => {
    setPickedFile(await renderSettings(), backupText);

    await pressButtons('Restore from a backup', 'Restore');

    expect(await readStoredHistory()).toEqual(buildHistory(walks, notes));
  });

  it('reports a backup without new records', async () => {
    setPickedFile(await renderSettings({ walks, notes }), backupText);

    await pressButton('Restore from a backup');

    expect(screen.getByText(/already on this phone/)).toBeOnTheScreen();
  });

  it('names an unknown station', async () => {
    setPickedFile(
      await renderSettings(),
      backupText.replace('gaiemmae', 'atlantis')
    );

    await pressButton('Restore from a backup');

    expect(screen.getByText(/doesn’t know: atlantis/)).toBeOnTheScreen();
  });

  it('rejects a file over 20 MB without reading it', async () => {
    const readText = setPickedFile(
      await renderSettings(),
      backupText,
      20_000_001
    );

    await pressButton('Restore from a backup');

    expect(screen.getByText(/over 20 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  it('shows an error when the file cannot be read', async () => {
    const readText = setPickedFile(await renderSettings(), backupText);
    readText.mockRejectedValue(new Error('permission denied'));

    await pressButton('Restore from a backup');

    expect(screen.getByText(/^Couldn’t open that file/)).toBeOnTheScreen();
  });

  it('shows nothing when the picker is cancelled', async () => {
    await renderSettings();

    await pressButton('Restore from a backup');

    expect(queryButton('Close')).toBeNull();
  });

  it('shows an error when the write is rejected', async () => {
    setPickedFile(await renderSettings(), backupText);
    rejectNextWrite();

    await pressButtons('Restore from a backup', 'Restore');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});
