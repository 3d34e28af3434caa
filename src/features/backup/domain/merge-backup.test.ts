import { buildHistory, buildWalk } from '../../../../tests/support/builders';
import { START_TIME } from '../../../../tests/support/clock';
import { serializeBackup } from './backup-format';
import { mergeBackup } from './merge-backup';
import { parseBackup } from './parse-backup';

function buildBackup(walks, notes) {
  return parseBackup(serializeBackup(buildHistory(walks, notes), START_TIME))
    .value;
}

it('keeps the phone’s legs and appends the backup’s legs beyond them', () => {
  const phone = buildHistory([
    buildWalk({ legsDone: 1, getLegSec: () => 111 }),
  ]);

  const merged = mergeBackup(
    phone,
    buildBackup([buildWalk({ legsDone: 3 })])
  ).value;

  expect(merged.walks[0].records.map((record) => record.elapsedSec)).toEqual([
    111, 600, 600,
  ]);
});

it('leaves a challenge alone if the phone is further along', () => {
  const phone = buildHistory([buildWalk({ legsDone: 5 })]);

  expect(
    mergeBackup(phone, buildBackup([buildWalk({ legsDone: 3 })])).value
  ).toEqual(phone);
});

it('leaves the timer running if the backup has the same legs', () => {
  const phone = buildHistory([buildWalk({ legsDone: 3 })]);

  expect(mergeBackup(phone, buildBackup(phone.walks)).value).toEqual(phone);
});

it('changes nothing the second time', () => {
  const backup = buildBackup([buildWalk({ legsDone: 3 })], {
    'yamanote-1': 'Curry',
  });
  const once = mergeBackup(buildHistory([]), backup)._unsafeUnwrap();

  expect(mergeBackup(once, backup).value).toEqual(once);
});

it('keeps the phone’s active challenge active', () => {
  const phone = buildHistory([
    buildWalk({ lineId: 'ginza', status: 'paused' }),
  ]);

  expect(
    mergeBackup(phone, buildBackup([buildWalk()])).value.activeChallengeId
  ).toBe('ginza');
});

it('does not reopen a challenge abandoned on the phone', () => {
  const phone = buildHistory([buildWalk({ legsDone: 1, status: 'abandoned' })]);

  const merged = mergeBackup(
    phone,
    buildBackup([buildWalk({ legsDone: 3 })])
  ).value;

  expect(merged.walks[0].challenge).toMatchObject({
    status: 'abandoned',
    legsDone: 3,
  });
});

it('adds missing notes and keeps the phone’s own', () => {
  const walks = [buildWalk({ legsDone: 2 })];
  const phone = buildHistory(walks, { 'yamanote-1': 'Edited' });

  const merged = mergeBackup(
    phone,
    buildBackup(walks, { 'yamanote-1': 'Original', 'yamanote-2': 'Radios' })
  ).value;

  expect(Object.fromEntries(merged.notes)).toEqual({
    'yamanote-1': 'Edited',
    'yamanote-2': 'Radios',
  });
});

it('rejects a challenge that has another route on the phone', () => {
  const phone = buildHistory([
    buildWalk({ legsDone: 1, direction: 'reverse' }),
  ]);

  expect(
    mergeBackup(phone, buildBackup([buildWalk({ legsDone: 3 })])).error.code
  ).toBe('backup_legs_mismatch');
});

it('activates the backup’s active challenge on a phone that has none', () => {
  const walks = [
    buildWalk({ lineId: 'ginza', status: 'paused', legAgeSec: 900 }),
    buildWalk({ status: 'paused' }),
  ];
  const backup = { ...buildBackup(walks), activeChallengeId: 'ginza' };

  expect(mergeBackup(buildHistory([]), backup).value.activeChallengeId).toBe(
    'ginza'
  );
});
