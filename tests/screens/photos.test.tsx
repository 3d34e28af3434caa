import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { ImageDecodeError } from '@/features/attachments/domain/photo-service';

import { addPhotoIds } from '../../dev/samples/sample-photos';
import {
  advanceTime,
  getButton,
  getStreamedFile,
  pressButton,
  pressButtons,
  pressElement,
  queryButton,
  waitForTapGuard,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { IMPORTED_BYTES } from '../support/fake-photo-service';
import { relaunchApp, renderApp } from '../support/render-app';
import {
  readStoredSettings,
  readStoredWalk,
  rejectNextWrite,
} from '../support/storage';

const ADD_PHOTO = 'Add a photo for Ueno';
const VIEW_PHOTO = 'View the photo for Ueno';

const walks = [buildWalk({ legsDone: 4 })];
const WITH_PHOTO = {
  walks: addPhotoIds(walks, ['yamanote-4']),
  photoFiles: { 'photo-yamanote-4': Uint8Array.of(1, 2) },
};

async function openStation(options) {
  const app = await renderApp({ path: '/stamps/yamanote', walks, ...options });
  await pressButton(/^JY05 Ueno/);
  return app;
}

async function readStoredPhotoId() {
  return (await readStoredWalk()).records[3].photoId;
}

async function closeTopSheet() {
  await waitForTapGuard();
  await pressElement(screen.getAllByRole('button', { name: 'Close' }).at(-1));
}

function createPendingPromise() {
  return new Promise(() => {});
}

describe('adding a photo', () => {
  it.each([
    ['Take a photo', 'file:///cache/camera.heic'],
    ['Choose from library', 'file:///cache/library.heic'],
  ])('stores the image from %s', async (buttonName, expectedUri) => {
    const app = await openStation();

    await pressButtons(ADD_PHOTO, buttonName);

    expect(app.photos.importImage).toHaveBeenCalledWith(
      expectedUri,
      await readStoredPhotoId()
    );
  });

  it('replaces the source sheet with the thumbnail', async () => {
    await openStation();

    await pressButtons(ADD_PHOTO, 'Take a photo');

    expect(getButton(VIEW_PHOTO)).toBeOnTheScreen();
    expect(queryButton('Take a photo')).toBeNull();
  });

  it('is not offered for a departure', async () => {
    await renderApp({ path: '/stamps/yamanote', walks });

    await pressButton(/^JY01 Tokyo/);

    expect(queryButton(/^Add a photo/)).toBeNull();
  });

  it('requests no permission for the library', async () => {
    const app = await openStation();

    await pressButtons(ADD_PHOTO, 'Choose from library');

    expect(app.photos.requestCameraPermission).not.toHaveBeenCalled();
  });

  it('stores nothing when the picker is cancelled', async () => {
    const app = await openStation();
    app.photos.pickImage.mockResolvedValue(null);

    await pressButtons(ADD_PHOTO, 'Choose from library');

    expect(await readStoredPhotoId()).toBeNull();
  });

  it('offers no camera where it is unsupported', async () => {
    const app = await openStation();
    app.photos.isCameraSupported = false;

    await pressButton(ADD_PHOTO);

    expect(queryButton('Take a photo')).toBeNull();
  });

  it('opens the system settings when the camera is denied', async () => {
    const app = await openStation();
    app.photos.requestCameraPermission.mockResolvedValue(false);

    await pressButtons(ADD_PHOTO, 'Take a photo', 'Open phone settings');

    expect(app.photos.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['pickImage', new Error('no camera app'), /^Couldn’t get the photo/],
    ['importImage', new Error('disk full'), /^Couldn’t save the photo/],
    ['importImage', new ImageDecodeError('a.txt'), /^That image can’t be read/],
  ])(
    'explains a rejection of %s with %s',
    async (method, error, expectedText) => {
      const app = await openStation();
      app.photos[method].mockRejectedValue(error);

      await pressButtons(ADD_PHOTO, 'Take a photo');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  );

  it('finishes the save after the sheet is closed', async () => {
    const app = await openStation();
    app.photos.importImage.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 5000))
    );
    await pressButtons(ADD_PHOTO, 'Take a photo');

    await closeTopSheet();
    await advanceTime(5);

    expect(getButton(VIEW_PHOTO)).toBeOnTheScreen();
  });

  it('does not block an arrival while the file is written', async () => {
    const app = await openStation();
    app.photos.importImage.mockImplementation(createPendingPromise);
    await pressButtons(ADD_PHOTO, 'Take a photo');
    act(() => router.replace('/walk/yamanote'));

    await pressButton('Arrived');

    expect((await readStoredWalk()).records).toHaveLength(5);
  });
});

describe('an activity destroyed behind the camera', () => {
  async function relaunchWithPendingImage(imageUri) {
    const app = await openStation();
    app.photos.pickImage.mockImplementation(createPendingPromise);
    await pressButtons(ADD_PHOTO, 'Take a photo');
    app.photos.getPendingImage.mockResolvedValue(imageUri);
    await relaunchApp(app);
    return app;
  }

  it('stores the pending image on its leg at the next launch', async () => {
    const app = await relaunchWithPendingImage('file:///pending.jpg');

    expect(app.photos.importImage).toHaveBeenCalledWith(
      'file:///pending.jpg',
      await readStoredPhotoId()
    );
  });

  it('clears pendingPhotoRecordId if no image is pending', async () => {
    await relaunchWithPendingImage(null);

    expect(await readStoredSettings()).toMatchObject({
      pendingPhotoRecordId: null,
    });
  });
});

describe('the viewer', () => {
  it('shares the stored bytes', async () => {
    const app = await openStation(WITH_PHOTO);

    await pressButtons(VIEW_PHOTO, 'Share');

    expect(getStreamedFile(app)).toEqual({
      name: 'hitoeki-ueno.jpg',
      mimeType: 'image/jpeg',
      bytes: Buffer.of(1, 2),
    });
  });

  it('deletes the old file after Replace', async () => {
    const app = await openStation(WITH_PHOTO);

    await pressButtons(VIEW_PHOTO, 'Replace', 'Take a photo');

    expect(app.photos.files).toEqual({
      [await readStoredPhotoId()]: IMPORTED_BYTES,
    });
  });

  it('deletes the file after Remove is confirmed', async () => {
    const app = await openStation(WITH_PHOTO);

    await pressButtons(VIEW_PHOTO, 'Remove', 'Remove photo');

    expect(app.photos.files).toEqual({});
  });

  it('stays closed when a photo is added after Remove', async () => {
    await openStation(WITH_PHOTO);
    await pressButtons(VIEW_PHOTO, 'Remove', 'Remove photo');

    await pressButtons(ADD_PHOTO, 'Take a photo');

    expect(queryButton('Close photo')).toBeNull();
  });

  it('keeps the file when the removal cannot be saved', async () => {
    const app = await openStation(WITH_PHOTO);
    await pressButtons(VIEW_PHOTO, 'Remove');
    rejectNextWrite();

    await pressButton('Remove photo');

    expect(Object.keys(app.photos.files)).toEqual(['photo-yamanote-4']);
  });

  it('explains a missing file', async () => {
    await openStation({ ...WITH_PHOTO, photoFiles: {} });

    await pressButton(VIEW_PHOTO);

    expect(screen.getByText('Photo not found')).toBeOnTheScreen();
  });
});
