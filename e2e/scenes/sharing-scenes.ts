import { buildHistory } from '../../dev/samples/sample-history';
import { addPauses } from '../../dev/samples/sample-pauses';
import { buildSampleWalk } from '../../dev/samples/sample-walk';
import { addPhotos } from '../support/photos';
import { waitForSheet } from '../support/wait-for-sheet';

const BREAK_SEC_BY_LEG_INDEX = { 8: 1500, 15: 5400, 23: 2820 };

function buildCompletedWalk(lineId, legCount) {
  return buildSampleWalk({
    lineId,
    legsTotal: legCount,
    legsDone: legCount,
    startedAt: '2026-12-05T07:00+09:00',
    getLegSec: (leg) => leg.distanceKm * 780,
  });
}

function addBreaks(walk) {
  return addPauses(walk, (legIndex) => BREAK_SEC_BY_LEG_INDEX[legIndex] ?? 0);
}

function markEstimated(walk) {
  const records = walk.records.map((record) => ({
    ...record,
    timeSource: 'estimate',
  }));
  return { ...walk, records };
}

/** Opens `card` from the Complete state. Two of three arrivals have a photo. */
function buildScene(walk, card, notes) {
  const photoRecordIds = walk.records
    .filter((_, index) => index % 3 !== 2)
    .map(({ id }) => id);

  return {
    path: `/walk/${walk.challenge.id}`,
    history: addPhotos(
      buildHistory([walk], notes),
      card === 'photos' ? photoRecordIds : []
    ),
    presses: ['sharing.share'],
    async prepare(page, t) {
      await waitForSheet(page);
      await page
        .getByRole('radio', { name: t(`sharing.cards.${card}`) })
        .click();
      if (notes) await page.getByLabel(t('sharing.includeNotes')).click();
    },
  };
}

const oneLeg = buildCompletedWalk('tozai', 1);
const fullLoop = addBreaks(buildCompletedWalk('yamanote', 30));
const longestLine = addBreaks(buildCompletedWalk('keihin-tohoku', 46));
const thirtyDays = addPauses(buildCompletedWalk('yamanote', 30), () => 86_000);
const estimated = markEstimated(buildCompletedWalk('fukutoshin', 9));

export const SCENES = {
  'share-certificate': buildScene(fullLoop, 'certificate'),
  'share-certificate-46-legs': buildScene(longestLine, 'certificate'),
  'share-record': buildScene(oneLeg, 'record'),
  'share-record-estimated': buildScene(estimated, 'record'),
  'share-timetable': buildScene(fullLoop, 'timetable'),
  'share-timetable-1-leg': buildScene(oneLeg, 'timetable'),
  'share-timetable-46-legs': buildScene(longestLine, 'timetable'),
  'share-timetable-30-days': buildScene(thirtyDays, 'timetable'),
  'share-timetable-notes': buildScene(estimated, 'timetable', {
    'fukutoshin-3': '駅前で醤油ラーメン。行列は20分ほど。',
    'fukutoshin-7':
      'Took the wrong exit, and found a <b>tiny</b> shrine & a cat.',
  }),
  'share-photos': buildScene(fullLoop, 'photos'),
  'share-photos-1-leg': buildScene(oneLeg, 'photos'),
  'share-photos-3-legs': buildScene(buildCompletedWalk('ginza', 3), 'photos'),
  'share-photos-9-legs': buildScene(estimated, 'photos'),
  'share-photos-46-legs': buildScene(longestLine, 'photos'),
  'share-photos-30-days': buildScene(thirtyDays, 'photos'),
};
