import { expect, test } from '@playwright/test';

import { createI18n } from '@/bootstrap/create-i18n';
import { listStopsAtStation } from '@/features/rail/domain/line';
import { getSight } from '@/features/rail/domain/sight';

import { buildHistory } from '../dev/samples/sample-history';
import { buildSampleWalk } from '../dev/samples/sample-walk';
import { getButton, pressButton } from './support/actions';
import { openApp } from './support/open-app';
import { TIMER } from './support/walk-scenes';

const LONGEST_STORY_IDS = ['urawa', 'kokubunji', 'nishi-ogikubo', 'hibiya'];
const LONGEST_SIGHT_IDS = ['minami-sunamachi', 'kita-senju', 'sakuragicho'];
const LONGEST_NAME_IDS = ['takanawa-gateway', 'chikatetsu-narimasu'];

/** Opens a walk whose next station is `stationId`, on a line that continues past it. */
async function openWalkTo(page, stationId, language) {
  const { line, index } = listStopsAtStation(stationId).find(
    (stop) => stop.index > 0 && stop.index < stop.line.stationIds.length - 1
  );
  const walk = buildSampleWalk({
    lineId: line.id,
    startIndex: index - 1,
    status: 'walking',
    startedAt: '2027-01-09T11:15+09:00',
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 20 },
  });
  await openApp(page, {
    history: buildHistory([walk]),
    settings: { language },
  });
}

async function expectLegInViewport(page, t) {
  const locators = [
    page.getByRole('group', { name: t('rail.nextStation') }),
    getButton(page, TIMER),
    page.getByRole('group', { name: `${t('stats.distance')}:` }),
    page.getByRole('group', { name: `${t('activeWalk.toGo')}:` }),
    getButton(page, t('activeWalk.arrived')),
  ];
  for (const locator of locators) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
}

test.use({ viewport: { width: 320, height: 568 } });

for (const [language, fieldSuffix] of [
  ['en', 'En'],
  ['ja', 'Ja'],
]) {
  const { t } = createI18n(language);

  for (const stationId of [
    ...LONGEST_STORY_IDS,
    ...LONGEST_SIGHT_IDS,
    ...LONGEST_NAME_IDS,
  ]) {
    const sight = getSight(stationId);

    test(`the leg to ${stationId} fits 320 × 568 in ${language}`, async ({
      page,
    }) => {
      await openWalkTo(page, stationId, language);

      await expect(
        page.getByText(sight[`name${fieldSuffix}`], { exact: true })
      ).toBeInViewport({ ratio: 1 });
      await expectLegInViewport(page, t);
    });

    test(`the arrival at ${stationId} fits 320 × 568 in ${language}`, async ({
      page,
    }) => {
      await openWalkTo(page, stationId, language);

      await pressButton(page, t('activeWalk.arrived'));

      await expect(page.getByText(sight[`story${fieldSuffix}`])).toBeInViewport(
        { ratio: 1 }
      );
      await expectLegInViewport(page, t);
    });
  }
}
