import { buildTypicalHistory } from '../../dev/samples/sample-records';
import { pickFile, pressButton } from '../support/actions';
import { addPhotos } from '../support/photos';
import { waitForSheet } from '../support/wait-for-sheet';
import { GINZA_DETAIL, SECOND_LEG } from '../support/walk-scenes';

const UENO = /^JY05/;
const ADD_PHOTO = /^(Add a photo for Ueno|上野の写真を追加)$/;
const VIEW_PHOTO = /^(View the photo for Ueno|上野の写真を見る)$/;

/** Ueno has one visit with a photo, and one on the Ginza Line without. */
const uenoVisits = {
  path: '/stamps/yamanote',
  history: addPhotos(buildTypicalHistory(), ['yamanote-4']),
  presses: [UENO],
};

const noteEditor = { ...GINZA_DETAIL, presses: [SECOND_LEG, 'notes.edit'] };

async function pressSheetButtons(page, ...names) {
  for (const name of names) {
    await waitForSheet(page);
    await pressButton(page, name);
  }
}

const photoViewer = {
  ...uenoVisits,
  prepare: (page) => pressSheetButtons(page, VIEW_PHOTO),
};

export const SCENES = {
  'photo-visits': {
    ...uenoVisits,
    async prepare(page) {
      await waitForSheet(page);
      await page.mouse.move(160, 400);
      await page.mouse.wheel(0, 1000);
    },
  },
  'photo-source': {
    ...uenoVisits,
    prepare: (page) => pressSheetButtons(page, ADD_PHOTO),
  },
  'photo-camera-denied': {
    ...uenoVisits,
    path: `${uenoVisits.path}?camera=denied`,
    prepare: (page, t) =>
      pressSheetButtons(page, ADD_PHOTO, t('photos.camera')),
  },
  'photo-unreadable': {
    ...uenoVisits,
    async prepare(page, t) {
      await pressSheetButtons(page, ADD_PHOTO);
      await waitForSheet(page);
      await pickFile(page, t('photos.library'), 'not an image');
    },
  },
  'photo-viewer': photoViewer,
  'photo-replace': {
    ...uenoVisits,
    prepare: (page, t) =>
      pressSheetButtons(page, VIEW_PHOTO, t('photos.replace')),
  },
  'photo-remove': {
    ...uenoVisits,
    prepare: (page, t) =>
      pressSheetButtons(page, VIEW_PHOTO, t('photos.remove')),
  },
  'photo-missing': { ...photoViewer, missingPhotoIds: ['photo-yamanote-4'] },
  'note-editor': noteEditor,
  'note-too-long': {
    ...noteEditor,
    prepare: (page) =>
      page.getByRole('textbox').fill('Ginkgo leaves. '.repeat(34)),
  },
  'note-discard': {
    ...noteEditor,
    async prepare(page, t) {
      await page.getByRole('textbox').fill('changed');
      await pressButton(page, t('common.cancel'));
    },
  },
};
