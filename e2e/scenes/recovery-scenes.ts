import { serializeBackup } from '@/features/backup/domain/serialize-backup';

import { buildTypicalHistory } from '../../dev/samples/sample-records';
import { pickFile, pressButton } from '../support/actions';
import {
  rejectReadsAfterReload,
  reloadWithDamagedStorage,
} from '../support/damage-storage';
import { NOW } from '../support/open-app';

const history = buildTypicalHistory();

const backupText = serializeBackup(history, NOW);

const unreadable = {
  history,
  storage: { segmentRecords: '{"schemaVersion":2,"old' },
};

export const SCENES = {
  'recovery-unreadable': unreadable,
  'recovery-restored': { history, prepare: reloadWithDamagedStorage },
  'recovery-read-rejected': {
    history,
    async prepare(page) {
      await rejectReadsAfterReload(page);
      await reloadWithDamagedStorage(page);
    },
  },
  'recovery-too-new': { storage: { challenges: '{"schemaVersion":3}' } },
  'recovery-restore': {
    ...unreadable,
    prepare: (page, t) => pickFile(page, t('backup.restore'), backupText),
  },
  'recovery-keep-readable': {
    ...unreadable,
    presses: ['recovery.keepReadable'],
  },
  'recovery-erase': { ...unreadable, presses: ['recovery.erase'] },
  'recovery-render-error': {
    async prepare(page) {
      // The route diagram calls Math.hypot while it renders.
      await page.evaluate(() => delete Math.hypot);
      await pressButton(page, /^(Yamanote Line|山手線)/);
    },
  },
  'not-found': { path: '/walk/missing' },
};
