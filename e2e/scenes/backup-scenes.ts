import { serializeBackup } from '@/features/backup/domain/serialize-backup';

import { buildTypicalHistory } from '../../dev/samples/sample-records';
import { pickFile, pressButton } from '../support/actions';
import { NOW } from '../support/open-app';
import { addPhotos } from '../support/photos';

const history = buildTypicalHistory();

const backupText = serializeBackup(history, NOW);

/** Lets `readCount` reads of a file complete, and leaves later ones pending. */
function stallFileReads(page, readCount) {
  return page.evaluate((remainingCount) => {
    const { arrayBuffer } = Blob.prototype;
    Blob.prototype.arrayBuffer = function () {
      remainingCount -= 1;
      return remainingCount < 0
        ? new Promise(() => {})
        : arrayBuffer.call(this);
    };
  }, readCount);
}

export const SCENES = {
  'backup-saving': {
    path: '/settings',
    history: addPhotos(history, ['ginza-1', 'ginza-2', 'ginza-3']),
    async prepare(page, t) {
      await stallFileReads(page, 2);
      await pressButton(page, new RegExp(`^${t('backup.save')}`));
    },
  },
  'backup-checking': {
    path: '/settings',
    async prepare(page, t) {
      await stallFileReads(page, 0);
      await pickFile(page, t('backup.restore'), backupText);
    },
  },
  'settings-restore': {
    path: '/settings',
    prepare: (page, t) => pickFile(page, t('backup.restore'), backupText),
  },
  'settings-restore-error': {
    path: '/settings',
    prepare: (page, t) =>
      pickFile(page, t('backup.restore'), backupText.slice(0, 500)),
  },
};
