import { serializeBackup } from '@/features/backup/domain/backup-format';

import { buildTypicalHistory } from '../../dev/samples/sample-records';
import { pickFile, pressButton } from '../support/actions';
import { NOW } from '../support/open-app';

const history = buildTypicalHistory();
const backupText = serializeBackup(history, NOW);
const unreadable = {
  history,
  storage: { segmentRecords: '{"schemaVersion":1,"gro' },
};

function buildTutorial(stepIndex) {
  return {
    settings: { tutorialDone: false },
    presses: Array(stepIndex).fill('tutorial.next'),
  };
}

function buildUnlock(mode, presses = []) {
  return { path: `/unlock?billing=${mode}`, isUnlocked: false, presses };
}

export const SETUP_SCENES = {
  'tutorial-1': buildTutorial(0),
  'tutorial-2': buildTutorial(1),
  'tutorial-3': buildTutorial(2),
  'tutorial-4': buildTutorial(3),
  'unlock-offers': buildUnlock('succeed'),
  'unlock-loading': buildUnlock('delay'),
  'unlock-purchasing': buildUnlock('delay', [/¥980/]),
  'unlock-pending': buildUnlock('pending', [/¥980/]),
  'unlock-unavailable': buildUnlock('unavailable'),
  'unlock-nothing-to-restore': buildUnlock('succeed', ['unlock.restore']),
  'unlock-success': buildUnlock('succeed', [/¥980/]),
  'unlock-already': { path: '/unlock' },
  'settings-locked': { path: '/settings', isUnlocked: false },
  'settings-unlocked': {
    path: '/settings',
    settings: { keepAwake: true, lastBackupAt: '2027-01-02T09:00:00.000Z' },
  },
  'settings-erase': {
    path: '/settings',
    presses: ['settings.erase', 'settings.eraseConfirm'],
  },
  'settings-estimates': { path: '/settings', presses: ['settings.estimates'] },
  'settings-restore': {
    path: '/settings',
    prepare: (page, t) => pickFile(page, t('backup.restore'), backupText),
  },
  'settings-restore-error': {
    path: '/settings',
    prepare: (page, t) =>
      pickFile(page, t('backup.restore'), backupText.slice(0, 500)),
  },
  'about-credits': { path: '/about' },
  'about-license': { path: '/about', presses: [/^Inter/] },
  'about-privacy': { path: '/privacy' },
  'about-terms': { path: '/terms' },
  'recovery-unreadable': unreadable,
  'recovery-too-new': { storage: { challenges: '{"schemaVersion":2}' } },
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
