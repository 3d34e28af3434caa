import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/core/components/flex';
import { PillLabel } from '@/core/components/pill-label';
import { getTimeMark } from '@/features/challenges/domain/pace';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';

interface TimeMarkProps {
  readonly record: SegmentRecord;
}

/** "Estimate" or "Check this time". It renders nothing for a reliable time. */
export function TimeMark({ record }: TimeMarkProps): ReactNode {
  const { t } = useTranslation();
  const mark = getTimeMark(record);
  if (!mark) return null;

  return (
    <Row>
      <PillLabel
        text={t(`corrections.marks.${mark}`)}
        tone={mark === 'check' ? 'danger' : 'neutral'}
      />
    </Row>
  );
}
