import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/core/components/flex';
import { TextField } from '@/core/components/text-field';
import { formatTimer, splitDuration } from '@/core/format/durations';
import { FormDialog } from '@/core/overlays/form-dialog';
import {
  calculateMaxElapsedSec,
  editLegTime,
  isValidElapsedSec,
} from '@/features/challenges/domain/commands/correction-commands';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import {
  type DurationFields,
  parseDurationSec,
} from '../../../domain/parse-duration';

const FIELD_NAMES = ['hours', 'minutes', 'seconds'] as const;

interface EditTimeDialogProps {
  readonly record: SegmentRecord;
  readonly onClose: () => void;
}

function toDurationFields(totalSec: number): DurationFields {
  const { hours, minutes, seconds } = splitDuration(totalSec);
  return {
    hours: String(hours),
    minutes: String(minutes),
    seconds: String(seconds),
  };
}

export function EditTimeDialog({
  record,
  onClose,
}: EditTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { getLegName } = useRailNames();
  const runCommand = useRunCommand();
  const [fields, setFields] = useState(toDurationFields(record.elapsedSec));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const elapsedSec = parseDurationSec(fields);
  const isValid = isValidElapsedSec(record, elapsedSec);
  const showsError = isSubmitted && !isValid;
  const max = formatTimer(calculateMaxElapsedSec(record));

  async function handleSave(): Promise<void> {
    setIsSubmitted(true);
    if (isValid && (await runCommand(editLegTime(record, elapsedSec))))
      onClose();
  }

  return (
    <FormDialog
      title={t('challengeDetail.editTime')}
      message={t('challengeDetail.editTimeMessage', {
        leg: getLegName(record),
        max,
      })}
      confirmLabel={t('common.save')}
      errorMessage={
        showsError ? t('challengeDetail.editTimeInvalid', { max }) : null
      }
      onConfirm={handleSave}
      onDismiss={onClose}
    >
      <Row gap="sm">
        {FIELD_NAMES.map((name) => (
          <Column key={name} flex={1}>
            <TextField
              label={t(`challengeDetail.${name}`)}
              defaultValue={fields[name]}
              onChangeText={(text) =>
                setFields((current) => ({ ...current, [name]: text }))
              }
              isInvalid={showsError}
              inputMode="numeric"
              selectTextOnFocus
            />
          </Column>
        ))}
      </Row>
    </FormDialog>
  );
}
