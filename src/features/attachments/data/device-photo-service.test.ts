import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { ImageDecodeError } from '../domain/photo-service';
import { devicePhotoService as photos } from './device-photo-service';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createCacheFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(Uint8Array.from(bytes));
  return file.uri;
}

/** Makes the manipulator decode an image of this size, and encode `[7, 8]`. */
function mockManipulator(width = 4032, height = 3024) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({
      uri: createCacheFile('encoded.jpg', [7, 8]),
    })),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

function importPickedImage() {
  return photos.importImage(createCacheFile('picked.heic', [1, 2]), 'a');
}

function listPhotoFileNames() {
  return new Directory(Paths.document, 'photos').list().map(({ name }) => name);
}

beforeEach(() => {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()])
    entry.delete();
});

describe('importImage', () => {
  it('stores the encoded bytes as photos/<photoId>.jpg', async () => {
    mockManipulator();

    await importPickedImage();

    expect([...new File(Paths.document, 'photos/a.jpg').bytesSync()]).toEqual([
      7, 8,
    ]);
  });

  it('encodes a small image as JPEG too', async () => {
    const { image } = mockManipulator(640, 480);

    await importPickedImage();

    expect(image.saveAsync).toHaveBeenCalledWith({
      format: 'jpeg',
      compress: 0.8,
    });
  });

  it.each([
    [4032, 3024, { width: 1600, height: 1200 }],
    [3024, 4032, { width: 1200, height: 1600 }],
    [640, 480, { width: 640, height: 480 }],
    [9000, 2, { width: 1600, height: 1 }],
  ])('resizes %i × %i to %j', async (width, height, expectedSize) => {
    const { context } = mockManipulator(width, height);

    await importPickedImage();

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('deletes the temporary files', async () => {
    mockManipulator();

    await importPickedImage();

    expect(Paths.cache.list()).toEqual([]);
  });

  it('rejects with ImageDecodeError if rendering fails', async () => {
    mockManipulator().context.renderAsync.mockRejectedValue(
      new Error('format')
    );

    await expect(importPickedImage()).rejects.toThrow(ImageDecodeError);
  });

  it('rejects with the original error if encoding fails', async () => {
    mockManipulator().image.saveAsync.mockRejectedValue(new Error('disk full'));

    await expect(importPickedImage()).rejects.toThrow('disk full');
  });
});

describe('the picker', () => {
  it.each([
    ['camera', launchCameraAsync],
    ['library', launchImageLibraryAsync],
  ])('returns the URI from the %s', async (source, launchPicker) => {
    launchPicker.mockResolvedValueOnce({ assets: [{ uri: 'file:///a.jpg' }] });

    expect(await photos.pickImage(source)).toBe('file:///a.jpg');
  });

  it('returns null if cancelled', async () => {
    launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await photos.pickImage('camera')).toBeNull();
  });

  it('opens the system settings', async () => {
    await photos.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a denied camera permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photos.requestCameraPermission()).toBe(false);
  });

  it.each([
    [{ assets: [{ uri: 'file:///a.jpg' }] }, 'file:///a.jpg'],
    [null, null],
  ])('maps the pending result %j to %s', async (result, expectedUri) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await photos.getPendingImage()).toBe(expectedUri);
  });

  it('rejects for a pending error', async () => {
    getPendingResultAsync.mockResolvedValue({ code: 'E_IO', message: 'full' });

    await expect(photos.getPendingImage()).rejects.toThrow('E_IO');
  });
});

describe('the files', () => {
  it('leaves no file after a failed write', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('disk full');
    });

    await expect(photos.writePhoto('a', Uint8Array.of(1))).rejects.toThrow(
      'disk full'
    );

    expect(listPhotoFileNames()).toEqual([]);
  });

  it('does not list the partial file of an interrupted write', async () => {
    await photos.writePhoto('a', Uint8Array.of(1));
    new File(Paths.document, 'photos/b.partial').create();

    expect(await photos.listStoredIds()).toEqual(new Set(['a']));
  });

  it('lists no ids before the directory exists', async () => {
    expect(await photos.listStoredIds()).toEqual(new Set());
  });

  it('returns no URI for a missing file', async () => {
    expect(await photos.getPhotoUri('a')).toBeNull();
  });

  it('deletes only the file of photoId', async () => {
    await photos.writePhoto('a', Uint8Array.of(1));
    await photos.writePhoto('b', Uint8Array.of(2));

    await photos.deletePhoto('a');

    expect(listPhotoFileNames()).toEqual(['b.jpg']);
  });

  it('deletes the whole directory', async () => {
    await photos.writePhoto('a', Uint8Array.of(1));

    await photos.deleteAllPhotos();

    expect(Paths.document.list()).toEqual([]);
  });
});
