import { serializeBackup } from '@/features/backup/domain/serialize-backup';

import { buildHistory } from '../../dev/samples/sample-history';
import {
  buildPacedWalk,
  buildTypicalHistory,
} from '../../dev/samples/sample-records';
import { pickFile } from '../support/actions';
import { NOW } from '../support/open-app';

const backupHistory = buildHistory(
  [
    ...buildTypicalHistory({ legsDone: 3 }).walks,
    buildPacedWalk({
      lineId: 'chuo',
      legsDone: 2,
      startedAt: '2026-10-03T09:00+09:00',
    }),
  ],
  { 'ginza-2': 'Ginkgo leaves' }
);

export const SCENES = {
  'restore-versions': {
    path: '/settings',
    history: buildTypicalHistory(),
    prepare: (page, t) =>
      pickFile(page, t('backup.restore'), serializeBackup(backupHistory, NOW)),
  },
};
