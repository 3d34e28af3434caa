import { buildTypicalHistory } from '../../dev/samples/sample-records';
import { pickFile, pressButton } from '../support/actions';
import { addPhotos } from '../support/photos';

const history = buildTypicalHistory();

const SECOND_LEG = /^(Omote-sando to|表参道から)/;

const ginzaDetail = { path: '/challenges/ginza', history };

const SHEET_ANIMATION_MS = 1000;

const UENO = /^JY05/;
const ADD_PHOTO = /^(Add a photo for Ueno|上野の写真を追加)$/;
const VIEW_PHOTO = /^(View the photo for Ueno|上野の写真を見る)$/;

/** Ueno has one visit with a photo, and one on the Ginza Line without. */
const uenoVisits = {
  path: '/stamps/yamanote',
  history: addPhotos(history, ['yamanote-4']),
};
const photoSource = { ...uenoVisits, presses: [UENO, ADD_PHOTO] };
const photoViewer = { ...uenoVisits, presses: [UENO, VIEW_PHOTO] };

export const SCENES = {
  'photo-visits': {
    ...uenoVisits,
    presses: [UENO],
    async prepare(page) {
      await page.waitForTimeout(SHEET_ANIMATION_MS);
      await page.mouse.move(160, 400);
      await page.mouse.wheel(0, 1000);
    },
  },
  'photo-source': photoSource,
  'photo-camera-denied': {
    ...photoSource,
    path: `${photoSource.path}?camera=denied`,
    presses: [...photoSource.presses, 'photos.camera'],
  },
  'photo-unreadable': {
    ...photoSource,
    prepare: (page, t) => pickFile(page, t('photos.library'), 'not an image'),
  },
  'photo-viewer': photoViewer,
  'photo-replace': {
    ...photoViewer,
    presses: [...photoViewer.presses, 'photos.replace'],
  },
  'photo-remove': {
    ...photoViewer,
    presses: [...photoViewer.presses, 'photos.remove'],
  },
  'photo-missing': { ...photoViewer, missingPhotoIds: ['photo-yamanote-4'] },
  'note-editor': { ...ginzaDetail, presses: [SECOND_LEG, 'notes.edit'] },
  'note-discard': {
    ...ginzaDetail,
    presses: [SECOND_LEG, 'notes.edit'],
    async prepare(page, t) {
      await page.getByRole('textbox').fill('changed');
      await pressButton(page, t('common.cancel'));
    },
  },
};
