import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/flex';
import { FormError } from '@/core/components/form-error';
import { formatDuration } from '@/core/format/durations';
import { joinPhrases } from '@/core/format/join-phrases';
import { formatKm } from '@/core/format/numbers';
import { Sheet } from '@/core/overlays/sheet';
import type { Command } from '@/features/challenges/domain/commands/command';
import {
  calculateSpeedKmPerHour,
  getTimeMark,
} from '@/features/challenges/domain/pace';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import type { Walk } from '@/features/challenges/domain/walk';
import { findWalk } from '@/features/challenges/domain/walk-history';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import { getLine, getStopByStationId } from '@/features/rail/domain/line';

import {
  applyTimesEdit,
  confirmLegTimes,
  editLegTimes,
} from '../../domain/edit-times';
import { ArrivalFields } from '../arrival-fields';
import { DurationField } from '../duration-field';
import { SectionEnds } from '../section-ends';
import { TimeMark } from '../time-mark';
import { useNow } from '../use-now';
import { EditEffects } from './_edit-effects';
import { useEditEffects } from './_use-edit-effects';
import { useTimesDraft } from './_use-times-draft';

interface EditTimesSheetProps {
  readonly record: SegmentRecord;
  readonly onClose: () => void;
}

interface EditTimesFormProps extends EditTimesSheetProps {
  readonly walk: Walk;
}

function EditTimesForm({
  walk,
  record,
  onClose,
}: EditTimesFormProps): ReactNode {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const now = useNow();
  const draft = useTimesDraft(record);
  const { edit } = draft;
  const result = applyTimesEdit(walk, record.id, edit, now);
  const editedWalk = draft.isChanged ? result.unwrapOr(walk) : walk;
  const effects = useEditEffects(walk, editedWalk, record.id, now);
  const error = draft.isChanged && result.isErr() ? result.error : null;
  const line = getLine(record.lineId);
  const speed = calculateSpeedKmPerHour({ ...record, ...edit });
  const isConfirmation = !draft.isChanged && getTimeMark(record) === 'check';

  async function saveAndClose(command: Command): Promise<void> {
    if (await runCommand(command)) onClose();
  }

  return (
    <Column gap="md">
      <SectionEnds
        from={getStopByStationId(line, record.fromStationId)}
        to={getStopByStationId(line, record.toStationId)}
      />
      <ArrivalFields arrivalMs={edit.arrivalMs} onChange={draft.setArrivalMs} />
      <Column gap="xs">
        <DurationField
          key={draft.durationKey}
          label={t('corrections.movingTime')}
          defaultSec={edit.elapsedSec}
          onChange={draft.enterElapsedSec}
        />
        <Row justify="space-between" style={styles.wrap}>
          <Column gap="xxs">
            {!error && <TimeMark record={{ ...record, ...edit }} />}
            <AppText variant="footnote" color="textSecondary">
              {joinPhrases([
                t('units.distance', { km: formatKm(record.distanceKm) }),
                Number.isFinite(speed) &&
                  t('corrections.speed', { speed: formatKm(speed) }),
              ])}
            </AppText>
          </Column>
          <Button
            label={t('corrections.useEstimate')}
            variant="plain"
            size="small"
            onPress={draft.applyEstimate}
            style={styles.estimate}
          />
        </Row>
      </Column>
      <EditEffects effects={effects} line={line} />
      {error && <FormError error={error} />}
      {isConfirmation ? (
        <Button
          label={t('corrections.confirmTime', {
            duration: formatDuration(record.elapsedSec, t),
          })}
          variant="secondary"
          onPress={() => saveAndClose(confirmLegTimes(record))}
        />
      ) : (
        <Button
          label={t('common.save')}
          isDisabled={!draft.isChanged || error !== null}
          onPress={() => saveAndClose(editLegTimes(record, edit))}
        />
      )}
    </Column>
  );
}

/** Edits a leg's arrival and moving time, and previews the effect on its neighbors. */
export function EditTimesSheet({
  record,
  onClose,
}: EditTimesSheetProps): ReactNode {
  const { t } = useTranslation();
  const walk = useChallengeStore((state) =>
    findWalk(state.history, record.challengeId)
  );
  if (!walk?.records.some(({ id }) => id === record.id)) return null;

  return (
    <Sheet title={t('corrections.editTimes')} onClose={onClose}>
      <EditTimesForm walk={walk} record={record} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrap: { flexWrap: 'wrap' },
  estimate: { paddingHorizontal: 0 },
});
