import { secondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { formatClockTime } from '@/core/format/dates';
import { formatDuration } from '@/core/format/durations';
import { spacing } from '@/core/theme/tokens';
import { MS_PER_SECOND } from '@/core/time/timestamp';
import { calculatePace } from '@/features/challenges/domain/pace';
import type { Walk } from '@/features/challenges/domain/walk';

import {
  canShowFinishTime,
  estimateRemainingSec,
} from '../../../domain/finish-estimate';
import { useWalkClock } from '../../use-walk-clock';

interface FinishEstimateProps {
  readonly walk: Walk;
}

export function FinishEstimate({ walk }: FinishEstimateProps): ReactNode {
  const { t } = useTranslation();
  const pace = calculatePace(walk.records).isMeasured
    ? 'ownPace'
    : 'standardPace';

  const text = useWalkClock(walk.challenge, (now) => {
    const remainingSec = estimateRemainingSec(walk, now);
    if (!canShowFinishTime(walk, now)) {
      const duration = formatDuration(
        Math.max(secondsInMinute, Math.round(remainingSec)),
        t
      );
      return t(`activeWalk.finishIn.${pace}`, { duration });
    }
    const finishMs = now + Math.round(remainingSec * MS_PER_SECOND);
    return t(`activeWalk.finishAt.${pace}`, {
      time: formatClockTime(finishMs),
    });
  });

  return (
    <AppText variant="footnote" color="textSecondary" style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, paddingLeft: spacing.xs },
});
