import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { ProgressBar } from '@/core/components/progress-bar';
import { joinPhrases } from '@/core/format/join-phrases';
import { formatKm } from '@/core/format/numbers';
import { applyOpacity } from '@/core/theme/colors';
import { opacities, radii, sizes, spacing } from '@/core/theme/tokens';
import { getLeg } from '@/features/rail/domain/route';
import { StopBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import {
  type Challenge,
  getTargetStop,
  isBeforeFirstLeg,
} from '../domain/challenge';
import { ResumeButton } from './resume-button';
import { useNavigateToWalk } from './use-navigate-to-walk';

interface OpenChallengeCardProps {
  readonly challenge: Challenge;
  /** False on a screen that has its own Resume. */
  readonly hasResumeButton?: boolean;
}

/** Resume restarts the timer. The rest of the card opens the walk as it is. */
export function OpenChallengeCard({
  challenge,
  hasResumeButton = true,
}: OpenChallengeCardProps): ReactNode {
  const { t } = useTranslation();
  const { getDirectionName, getLineName, getShortLineName, getStationName } =
    useRailNames();
  const navigateToWalk = useNavigateToWalk();
  const { legsDone, legsTotal } = challenge;
  const stop = getTargetStop(challenge);
  const { line } = stop;
  const station = getStationName(stop.station.id);
  const leg = isBeforeFirstLeg(challenge) ? null : getLeg(challenge, legsDone);
  const backgroundColor = applyOpacity(line.colorHex, opacities.tint);
  const origin = leg
    ? t('challenge.fromStation', {
        station: getStationName(leg.from.station.id),
      })
    : t('rail.goTo');

  return (
    <Column gap="sm" style={[styles.card, { backgroundColor }]}>
      <Row gap="sm" style={styles.wrap}>
        <AppText variant="caption" color="textSecondary">
          {joinPhrases([
            getDirectionName(challenge),
            t('challenge.progress', { legsDone, count: legsTotal }),
          ])}
        </AppText>
        <View style={styles.progress}>
          <ProgressBar fraction={legsDone / legsTotal} color={line.colorHex} />
        </View>
      </Row>
      <Row gap="sm" style={styles.wrap}>
        <AppPressable
          label={t('challenge.openWalk', { line: getLineName(line), station })}
          accessibilityHint={`${origin} ${station}`}
          onPress={() => navigateToWalk(challenge.id)}
          style={styles.summary}
        >
          <StopBadge stop={stop} size="lg" />
          <View style={styles.text}>
            <AppText variant="footnote" color="textSecondary">
              {origin}
            </AppText>
            <AppText variant="heading">{station}</AppText>
            <AppText variant="footnote" color="textSecondary">
              {joinPhrases([
                getShortLineName(line),
                leg && t('units.distance', { km: formatKm(leg.distanceKm) }),
              ])}
            </AppText>
            {challenge.status === 'walking' && (
              <AppText variant="caption" weight="semibold">
                {t('challenge.timerRunning')}
              </AppText>
            )}
          </View>
          {!hasResumeButton && (
            <Icon source={ChevronIcon} size="sm" color="textSecondary" />
          )}
        </AppPressable>
        {hasResumeButton && (
          <View style={styles.action}>
            <ResumeButton challenge={challenge} size="small" />
          </View>
        )}
      </Row>
    </Column>
  );
}

// With a long station name, the button wraps to a row of its own and fills it.
const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.card },
  wrap: { flexWrap: 'wrap' },
  summary: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 1 },
  progress: { flexGrow: 1, minWidth: sizes.touchTarget },
});
