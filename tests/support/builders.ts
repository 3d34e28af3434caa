import { parseBackup } from '@/features/backup/domain/parse-backup';
import { serializeBackup } from '@/features/backup/domain/serialize-backup';

import { buildHistory } from '../../dev/samples/sample-history';
import { buildSampleWalk } from '../../dev/samples/sample-walk';
import { getTimestamp, START_TIME } from './clock';

export { buildHistory };

/**
 * Builds a walk of 600 s legs, by default on the Yamanote Line from Tokyo. Its
 * current leg started `legAgeSec` before `START_TIME`.
 */
export function buildWalk({
  legsDone = 0,
  legAgeSec = 120,
  status = 'walking',
  ...options
} = {}) {
  const startedAt = getTimestamp(-legsDone * 600 - legAgeSec);
  return buildSampleWalk({ legsDone, status, startedAt, ...options });
}

/** Exports `walks` at `START_TIME`, and parses the file. */
export function buildBackup(walks, notes) {
  return parseBackup(
    serializeBackup(buildHistory(walks, notes), START_TIME)
  )._unsafeUnwrap();
}

let lastId = 0;

/** Runs a command at `atSec` after `START_TIME`, and returns its `Result`. */
export function runCommand(
  history,
  command,
  { atSec = 0, isLocked = false } = {}
) {
  return command(history, {
    now: START_TIME + atSec * 1000,
    createId: () => `id-${(lastId += 1)}`,
    isLineLocked: () => isLocked,
  });
}

/** Applies `[atSec, command]` steps in order. Throws if one is rejected. */
export function applyCommands(history, ...steps) {
  return steps.reduce(
    (current, [atSec, command]) =>
      runCommand(current, command, { atSec })._unsafeUnwrap(),
    history
  );
}
