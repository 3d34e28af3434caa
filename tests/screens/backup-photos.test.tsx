import { screen } from 'expo-router/testing-library';

import { serializeBackup } from '@/features/backup/domain/serialize-backup';

import { addPhotoIds } from '../../dev/samples/sample-photos';
import {
  advanceTime,
  getStreamedFile,
  pressButton,
  selectOption,
  setPickedFile,
  typeText,
} from '../support/actions';
import { buildArchive, listEntryNames } from '../support/archives';
import { buildHistory, buildWalk } from '../support/builders';
import { START_TIME } from '../support/clock';
import { renderApp } from '../support/render-app';
import { readStoredHistory } from '../support/storage';

const plainWalk = buildWalk({ lineId: 'ginza', legsDone: 3, status: 'paused' });
const walks = addPhotoIds([plainWalk], ['ginza-1', 'ginza-2']);
const photoFiles = {
  'photo-ginza-1': Uint8Array.of(1, 1),
  'photo-ginza-2': Uint8Array.of(2, 2),
};
const UNREADABLE_STORAGE = { challenges: '{' };

function renderSettings(options) {
  return renderApp({ path: '/settings', ...options });
}

function buildBackupArchive(overrides) {
  return buildArchive({
    'hitoeki-backup.json': serializeBackup(buildHistory(walks), START_TIME),
    'photos/photo-ginza-1.jpg': [1, 1],
    ...(overrides ?? { 'photos/photo-ginza-2.jpg': [2, 2] }),
  });
}

/** Presses each button, and lets the task that it starts run for a second. */
async function runTasks(...buttonNames) {
  for (const name of buttonNames) {
    await pressButton(name);
    await advanceTime(1);
  }
}

/** Makes the second call of `mock` take a minute. */
function delaySecondCall(mock) {
  const implementation = mock.getMockImplementation();
  mock
    .mockImplementationOnce(implementation)
    .mockImplementationOnce(async (...args) => {
      await new Promise((resolve) => setTimeout(resolve, 60_000));
      return implementation(...args);
    });
}

describe('Save a backup', () => {
  it('shares a ZIP of the records and the photos', async () => {
    const app = await renderSettings({ walks, photoFiles });

    await runTasks(/^Save a backup/);

    expect(await listEntryNames(getStreamedFile(app).bytes)).toEqual([
      'hitoeki-backup.json',
      'photos/photo-ginza-1.jpg',
      'photos/photo-ginza-2.jpg',
    ]);
  });

  it('reports an omitted photo whose file is missing', async () => {
    await renderSettings({
      walks,
      photoFiles: { 'photo-ginza-1': Uint8Array.of(1) },
    });

    await runTasks(/^Save a backup/);

    expect(
      screen.getByText(/^The backup has all your records, but/)
    ).toBeOnTheScreen();
  });

  it('shows the progress', async () => {
    const app = await renderSettings({ walks, photoFiles });
    delaySecondCall(app.photos.readPhoto);

    await runTasks(/^Save a backup/);

    expect(screen.getByText('Photos: 1 of 2')).toBeOnTheScreen();
  });

  it('shares nothing after Cancel', async () => {
    const app = await renderSettings({ walks, photoFiles });
    delaySecondCall(app.photos.readPhoto);

    await runTasks(/^Save a backup/, 'Cancel');
    await advanceTime(60);

    expect(getStreamedFile(app)).toBeUndefined();
    expect(
      screen.getByText('Cancelled. Nothing was changed.')
    ).toBeOnTheScreen();
  });

  it('shows an error when a chunk cannot be written', async () => {
    const app = await renderSettings({ walks, photoFiles });
    app.files.shareStream.mockImplementation(({ writeContent }) =>
      writeContent(() => {
        throw new Error('disk full');
      })
    );

    await runTasks(/^Save a backup/);

    expect(screen.getByText(/^Couldn’t save the backup/)).toBeOnTheScreen();
  });
});

describe('Restore from a backup', () => {
  it('restores the bytes of a saved backup after an erase', async () => {
    const app = await renderSettings({ walks, photoFiles });
    await runTasks(/^Save a backup/, 'Erase all records');
    typeText('Type ERASE to confirm', 'ERASE');
    await pressButton('Erase');
    setPickedFile(app, getStreamedFile(app).bytes);

    await runTasks('Restore from a backup', 'Restore');

    expect(app.photos.files).toEqual(photoFiles);
  });

  it('writes no file before the confirmation', async () => {
    const app = await renderSettings();
    setPickedFile(app, await buildBackupArchive());

    await runTasks('Restore from a backup');

    expect(screen.getByLabelText('Photos: 2')).toBeOnTheScreen();
    expect(app.photos.files).toEqual({});
  });

  describe('during the first read', () => {
    beforeEach(async () => {
      const app = await renderSettings();
      app.files.pickFile.mockResolvedValue({
        sizeBytes: 100,
        readBytes: () => new Promise(() => {}),
      });
    });

    it('shows a busy state', async () => {
      await runTasks('Restore from a backup');

      expect(screen.getByText('Checking the backup')).toBeOnTheScreen();
    });

    it('closes the busy state on Cancel', async () => {
      await runTasks('Restore from a backup', 'Cancel');

      expect(screen.queryByText('Checking the backup')).toBeNull();
    });
  });

  it('changes nothing when a photo cannot be written', async () => {
    const app = await renderSettings();
    setPickedFile(app, await buildBackupArchive());
    const { writePhoto } = app.photos;
    writePhoto
      .mockImplementationOnce(writePhoto.getMockImplementation())
      .mockRejectedValueOnce(new Error('disk full'));

    await runTasks('Restore from a backup', 'Restore');

    expect(app.photos.files).toEqual({});
    expect((await readStoredHistory()).walks).toEqual([]);
  });

  it('writes the missing files of an identical challenge', async () => {
    const app = await renderSettings({ walks });
    setPickedFile(app, await buildBackupArchive());

    await runTasks('Restore from a backup', 'Restore');

    expect(app.photos.files).toEqual(photoFiles);
  });

  it('reports no changes when every file exists', async () => {
    setPickedFile(
      await renderSettings({ walks, photoFiles }),
      await buildBackupArchive()
    );

    await runTasks('Restore from a backup');

    expect(screen.getByText(/already on this phone/)).toBeOnTheScreen();
  });

  it('reports a photo that the archive lacks', async () => {
    setPickedFile(await renderSettings(), await buildBackupArchive({}));

    await runTasks('Restore from a backup', 'Restore');

    expect(screen.getByText(/Some photos are missing/)).toBeOnTheScreen();
  });

  it.each([
    [/^This phone/, ['local', 'photo-ginza-2']],
    [/^Backup/, ['photo-ginza-1', 'photo-ginza-2']],
  ])(
    'keeps only the files that the choice %s references',
    async (choice, expectedIds) => {
      const [first, ...others] = plainWalk.records;
      const app = await renderSettings({
        walks: [
          {
            ...plainWalk,
            records: [{ ...first, photoId: 'local' }, ...others],
          },
        ],
        photoFiles: { local: Uint8Array.of(9) },
      });
      setPickedFile(app, await buildBackupArchive());
      await runTasks('Restore from a backup');

      await selectOption(choice);
      await runTasks('Restore');

      expect(Object.keys(app.photos.files)).toEqual(expectedIds);
    }
  );

  it('changes nothing after Cancel', async () => {
    const app = await renderSettings();
    setPickedFile(app, await buildBackupArchive());
    delaySecondCall(app.photos.writePhoto);

    await runTasks('Restore from a backup', 'Restore', 'Cancel');
    await advanceTime(60);

    expect(app.photos.files).toEqual({});
    expect((await readStoredHistory()).walks).toEqual([]);
  });

  it('rejects a corrupt archive with its cause', async () => {
    const archive = await buildBackupArchive({
      'photos/photo-ginza-2.jpg': 'pixels',
    });
    archive.write('P', archive.indexOf('pixels'));
    setPickedFile(await renderSettings(), archive);

    await runTasks('Restore from a backup');

    expect(screen.getByText(/^Part of this ZIP is damaged/)).toBeOnTheScreen();
  });

  it('restores the photos from the recovery screen', async () => {
    const app = await renderApp({ storage: UNREADABLE_STORAGE });
    setPickedFile(app, await buildBackupArchive());

    await runTasks('Restore from a backup', 'Recover');

    expect(app.photos.files).toEqual(photoFiles);
  });
});

describe('Erase', () => {
  async function eraseFromSettings() {
    await pressButton('Erase all records');
    typeText('Type ERASE to confirm', 'ERASE');
    await pressButton('Erase');
  }

  it('deletes every photo file, also one that no record references', async () => {
    const app = await renderSettings({
      walks,
      photoFiles: { ...photoFiles, orphan: Uint8Array.of(0) },
    });

    await eraseFromSettings();

    expect(app.photos.files).toEqual({});
  });

  it('deletes the cached files', async () => {
    const app = await renderSettings({ walks });

    await eraseFromSettings();

    expect(app.files.deleteCachedFiles).toHaveBeenCalledTimes(1);
  });

  it('shows an error when files remain', async () => {
    const app = await renderSettings({ walks, photoFiles });
    app.photos.deleteAllPhotos.mockRejectedValue(new Error('I/O error'));

    await eraseFromSettings();

    expect(screen.getByText(/some photos or files remain/)).toBeOnTheScreen();
  });

  it('deletes every photo file from the recovery screen', async () => {
    const app = await renderApp({ storage: UNREADABLE_STORAGE, photoFiles });

    await runTasks('Erase and start over', 'Erase');

    expect(app.photos.files).toEqual({});
  });
});
