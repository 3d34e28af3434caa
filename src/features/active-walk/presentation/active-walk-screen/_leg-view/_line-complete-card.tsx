import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Column } from '@/core/components/flex';
import { formatStampDate } from '@/core/format/dates';
import { spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { hasJustCompletedLine } from '@/features/challenges/domain/earned-stamps';
import type { Walk } from '@/features/challenges/domain/walk';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { StampAnimation } from '@/features/challenges/presentation/stamp-animation';
import { getLine } from '@/features/rail/domain/line';
import { LineSeal } from '@/features/rail/presentation/stamp/_line-seal';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';
import { ShareSheet } from '@/features/sharing/presentation/share-sheet';

const SEAL_SIZE = 88;
const SHORT_SCREEN_SEAL_SIZE = 44;

interface LineCompleteCardProps {
  readonly walk: Walk;
}

/** The seal and the certificate, while the last arrival is the one that completed the line. */
export function LineCompleteCard({ walk }: LineCompleteCardProps): ReactNode {
  const { t } = useTranslation();
  const { getLineName } = useRailNames();
  const { isShort } = useScreenSize();
  const isEarned = useChallengeStore((state) =>
    hasJustCompletedLine(state.history.walks, walk)
  );
  const [isSharing, setIsSharing] = useState(false);
  const lastRecord = walk.records.at(-1);
  if (!isEarned || !lastRecord) return null;

  const line = getLine(walk.challenge.lineId);
  const title = t('activeWalk.lineCompleteTitle', { line: getLineName(line) });
  return (
    <>
      <AppPressable
        label={`${title} ${t('activeWalk.viewCertificate')}`}
        onPress={() => setIsSharing(true)}
      >
        <Card style={styles.card}>
          <StampAnimation isEnabled>
            <LineSeal
              line={line}
              dateLabel={formatStampDate(lastRecord.arrivedAt)}
              size={isShort ? SHORT_SCREEN_SEAL_SIZE : SEAL_SIZE}
            />
          </StampAnimation>
          <Column flex={1}>
            <AppText variant={isShort ? 'subhead' : 'body'} weight="bold">
              {title}
            </AppText>
            <AppText variant="subhead" weight="semibold" color="accent">
              {t('activeWalk.viewCertificate')}
            </AppText>
          </Column>
        </Card>
      </AppPressable>
      {isSharing && (
        <ShareSheet walk={walk} onClose={() => setIsSharing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
});
