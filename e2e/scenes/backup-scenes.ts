import { serializeBackup } from '@/features/backup/domain/serialize-backup';

import { buildTypicalHistory } from '../../dev/samples/sample-records';
import { pickFile } from '../support/actions';
import { NOW } from '../support/open-app';

const history = buildTypicalHistory();

const backupText = serializeBackup(history, NOW);

export const SCENES = {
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
