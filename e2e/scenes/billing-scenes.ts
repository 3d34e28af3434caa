function buildUnlock(mode, presses = []) {
  return { path: `/unlock?billing=${mode}`, isUnlocked: false, presses };
}

export const SCENES = {
  'unlock-offers': buildUnlock('succeed'),
  'unlock-loading': buildUnlock('delay'),
  'unlock-purchasing': buildUnlock('delay', [/¥980/]),
  'unlock-pending': buildUnlock('pending', [/¥980/]),
  'unlock-unavailable': buildUnlock('unavailable'),
  'unlock-nothing-to-restore': buildUnlock('succeed', ['unlock.restore']),
  'unlock-success': buildUnlock('succeed', [/¥980/]),
  'unlock-already': { path: '/unlock' },
};
