import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { applyOpacity } from '@/core/theme/colors';
import { opacities, radii, spacing } from '@/core/theme/tokens';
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
}

/** Resume restarts the timer. The rest of the card opens the walk as it is. */
export function OpenChallengeCard({
  challenge,
}: OpenChallengeCardProps): ReactNode {
  const { t } = useTranslation();
  const { getLineName, getShortLineName, getStationName } = useRailNames();
  const navigateToWalk = useNavigateToWalk();
  const stop = getTargetStop(challenge);
  const station = getStationName(stop.station.id);
  const captionKey = isBeforeFirstLeg(challenge)
    ? 'challenge.startOnLine'
    : 'challenge.nextOnLine';
  const backgroundColor = applyOpacity(stop.line.colorHex, opacities.tint);

  return (
    <View style={[styles.card, { backgroundColor }]}>
      <AppPressable
        label={t('challenge.openWalk', {
          line: getLineName(stop.line),
          station,
        })}
        onPress={() => navigateToWalk(challenge.id)}
        style={styles.summary}
      >
        <StopBadge stop={stop} size="lg" />
        <View style={styles.text}>
          <AppText variant="footnote" color="textSecondary">
            {t(captionKey, { line: getShortLineName(stop.line) })}
          </AppText>
          <AppText variant="heading">{station}</AppText>
          {challenge.status === 'walking' && (
            <AppText variant="caption" weight="semibold">
              {t('challenge.timerRunning')}
            </AppText>
          )}
        </View>
      </AppPressable>
      <View style={styles.action}>
        <ResumeButton challenge={challenge} size="small" />
      </View>
    </View>
  );
}

// With a long station name, the button wraps to a row of its own and fills it.
const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  summary: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flexShrink: 1 },
  action: { flexGrow: 1 },
});
