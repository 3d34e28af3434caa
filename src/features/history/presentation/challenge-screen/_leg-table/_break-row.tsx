import BreakIcon from 'lucide-static/icons/coffee.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { formatDuration } from '@/core/format/durations';
import { useTheme } from '@/core/theme/use-theme';
import { MIN_LISTED_BREAK_SEC } from '@/features/sharing/domain/timetable';

interface BreakRowProps {
  readonly breakSec: number;
}

/** Renders nothing if `breakSec` is below `MIN_LISTED_BREAK_SEC`. */
export function BreakRow({ breakSec }: BreakRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (breakSec < MIN_LISTED_BREAK_SEC) return null;

  return (
    <Row gap="sm">
      <Icon source={BreakIcon} size="sm" color="textSecondary" />
      <AppText variant="footnote" color="textSecondary">
        {t('challengeDetail.breakRow', {
          duration: formatDuration(breakSec, t),
        })}
      </AppText>
      <View style={[styles.divider, { backgroundColor: colors.outline }]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  divider: { flex: 1, height: StyleSheet.hairlineWidth },
});
