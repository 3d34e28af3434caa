import { MS_PER_DAY, toTimestamp } from '@/core/time/timestamp';
import { PRODUCT_IDS } from '@/features/billing/domain/products';

import { buildHistory } from '../../dev/samples/sample-history';
import { buildSampleWalk } from '../../dev/samples/sample-walk';
import { NOW } from '../support/open-app';
import { scrollToButton } from '../support/scroll-to-button';

// No scene uses the `delay` or `pending` mode, whose timers would end mid-scan.
const PENDING_PAYMENT = {
  path: '/unlock',
  isUnlocked: false,
  storage: { devPendingPurchase: PRODUCT_IDS.subscription },
};

function buildUnlock(mode, presses = []) {
  return { path: `/unlock?billing=${mode}`, isUnlocked: false, presses };
}

function buildOfflineOwner(path, cacheAgeDays) {
  return {
    path: `${path}?billing=unavailable`,
    settings: {
      entitlementCheckedAt: toTimestamp(NOW - cacheAgeDays * MS_PER_DAY),
    },
  };
}

function scrollToPurchases(page, t) {
  return scrollToButton(page, t('unlock.restore'));
}

export const SCENES = {
  'unlock-offers': buildUnlock('succeed'),
  'unlock-subscription': {
    ...buildUnlock('succeed'),
    async prepare(page, t) {
      await page.getByRole('radio', { name: /¥200/ }).click();
      await scrollToButton(page, t('privacy.title'));
    },
  },
  'unlock-line': { path: '/unlock?lineId=ginza', isUnlocked: false },
  'unlock-loading': buildUnlock('no-response'),
  'unlock-purchasing': buildUnlock('sheet-open', [/¥980/]),
  'unlock-pending': PENDING_PAYMENT,
  'unlock-second-payment': { ...PENDING_PAYMENT, presses: [/¥980/] },
  'unlock-unavailable': buildUnlock('unavailable'),
  'unlock-nothing-to-restore': buildUnlock('succeed', ['unlock.restore']),
  'unlock-success': buildUnlock('succeed', [/¥980/]),
  'unlock-already': { path: '/unlock' },
  'unlock-expiring': buildOfflineOwner('/unlock', 6),
  'unlock-expired': buildOfflineOwner('/unlock', 8),
  'entitlement-home-expiring': buildOfflineOwner('/', 6),
  'entitlement-home-expired': buildOfflineOwner('/', 8),
  'entitlement-walk-expired': {
    ...buildOfflineOwner('/walk/ginza', 8),
    history: buildHistory([
      buildSampleWalk({
        lineId: 'ginza',
        status: 'walking',
        startedAt: '2027-01-09T11:15+09:00',
      }),
    ]),
  },
  'entitlement-settings-expired': {
    ...buildOfflineOwner('/settings', 8),
    prepare: scrollToPurchases,
  },
  'entitlement-settings-pending': {
    ...PENDING_PAYMENT,
    path: '/settings',
    prepare: scrollToPurchases,
  },
  'entitlement-settings-subscriber': {
    path: '/settings',
    storage: { devPurchase: PRODUCT_IDS.subscription },
    prepare: scrollToPurchases,
  },
};
