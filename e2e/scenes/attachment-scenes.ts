import { buildTypicalHistory } from '../../dev/samples/sample-records';
import { pressButton } from '../support/actions';

const history = buildTypicalHistory();

const SECOND_LEG = /^(Omote-sando to|表参道から)/;

const ginzaDetail = { path: '/challenges/ginza', history };

export const SCENES = {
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
