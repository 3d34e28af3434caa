import { scrollToButton } from '../support/scroll-to-button';

export const SCENES = {
  'settings-locked': { path: '/settings', isUnlocked: false },
  'settings-unlocked': { path: '/settings', settings: { keepAwake: true } },
  'settings-records': {
    path: '/settings',
    settings: { lastBackupAt: '2026-12-26T09:00:00.000Z' },
    prepare: (page, t) => scrollToButton(page, t('settings.erase')),
  },
  'settings-erase': {
    path: '/settings',
    presses: ['settings.erase', 'settings.eraseConfirm'],
  },
  'settings-estimates': { path: '/settings', presses: ['settings.estimates'] },
  'about-credits': { path: '/about' },
  'about-license': { path: '/about', presses: [/^Inter/] },
  'about-privacy': { path: '/privacy' },
  'about-terms': { path: '/terms' },
};
