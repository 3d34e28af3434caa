import EditTimesIcon from 'lucide-static/icons/clock.svg';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { Row } from '@/core/components/flex';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { EditTimesSheet } from '@/features/corrections/presentation/edit-times-sheet';
import { TimeMark } from '@/features/corrections/presentation/time-mark';

interface EditTimesButtonProps {
  readonly record: SegmentRecord;
}

/** The time mark of `record`, and a button that opens Edit times for it. */
export function EditTimesButton({ record }: EditTimesButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Row justify="center">
      <TimeMark record={record} />
      <Button
        label={t('corrections.editTimes')}
        icon={EditTimesIcon}
        variant="plain"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EditTimesSheet record={record} onClose={() => setIsOpen(false)} />
      )}
    </Row>
  );
}
