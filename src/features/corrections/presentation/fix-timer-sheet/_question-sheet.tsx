import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import BreakIcon from 'lucide-static/icons/coffee.svg';
import ArrivalIcon from 'lucide-static/icons/map-pin-check.svg';
import MoonIcon from 'lucide-static/icons/moon.svg';
import PlayIcon from 'lucide-static/icons/play.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PressHandler } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/flex';
import { formatDuration } from '@/core/format/durations';
import { Sheet } from '@/core/overlays/sheet';
import { useClockValue } from '@/core/time/use-clock-value';
import type { Challenge } from '@/features/challenges/domain/challenge';
import {
  calculateMovingMs,
  isLongLegUnconfirmed,
} from '@/features/challenges/domain/leg-timer';
import { estimateMinutes } from '@/features/rail/domain/estimates';
import { getLeg } from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { AnswerRow } from './_answer-row';

const CORRECTIONS = [
  { answer: 'leaving', icon: PlayIcon },
  { answer: 'stopped', icon: MoonIcon },
  { answer: 'break', icon: BreakIcon },
  { answer: 'arrived', icon: ArrivalIcon },
] as const;

export type TimerAnswer =
  (typeof CORRECTIONS)[number]['answer'] | 'keep' | 'pause';

interface QuestionSheetProps {
  readonly challenge: Challenge;
  readonly handlers: Readonly<Record<TimerAnswer, PressHandler>>;
  readonly onClose: () => void;
}

/** "What happened?", or after 6 hours "Still walking?", which cannot be closed. */
export function QuestionSheet({
  challenge,
  handlers,
  onClose,
}: QuestionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const isRequired = useClockValue(
    (now) => isLongLegUnconfirmed(challenge, now),
    Infinity
  );
  const duration = useClockValue(
    (now) =>
      formatDuration(
        millisecondsToSeconds(calculateMovingMs(challenge, now)),
        t
      ),
    Infinity
  );
  const leg = getLeg(challenge, challenge.legsDone);
  const station = getStationName(leg.from.station.id);

  return (
    <Sheet
      title={t(
        isRequired ? 'corrections.stillWalking' : 'corrections.whatHappened'
      )}
      onClose={isRequired ? undefined : onClose}
    >
      <AppText variant="subhead" color="textSecondary">
        {t('corrections.timerSummary', {
          duration,
          from: station,
          to: getStationName(leg.to.station.id),
          minutes: estimateMinutes(leg.distanceKm),
        })}
      </AppText>
      <Column gap="sm">
        {CORRECTIONS.map(({ answer, icon }) => (
          <AnswerRow
            key={answer}
            icon={icon}
            label={t(`corrections.answers.${answer}`, { station })}
            hint={t(`corrections.answerHints.${answer}`)}
            onPress={handlers[answer]}
          />
        ))}
      </Column>
      <Row gap="sm" align="stretch">
        {isRequired && (
          <Button
            label={t('corrections.pauseFromNow')}
            variant="secondary"
            size="regular"
            onPress={handlers.pause}
            style={styles.action}
          />
        )}
        <Button
          label={
            isRequired
              ? t('corrections.keep')
              : t('corrections.keepDuration', { duration })
          }
          variant="secondary"
          size="regular"
          onPress={handlers.keep}
          style={styles.action}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
