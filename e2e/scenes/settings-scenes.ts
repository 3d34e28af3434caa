export const SCENES = {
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
  'about-credits': { path: '/about' },
  'about-license': { path: '/about', presses: [/^Inter/] },
  'about-privacy': { path: '/privacy' },
  'about-terms': { path: '/terms' },
};
