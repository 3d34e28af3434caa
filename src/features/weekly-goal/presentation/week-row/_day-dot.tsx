import CheckIcon from 'lucide-static/icons/check.svg';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Icon } from '@/core/components/icon';
import { formatDate } from '@/core/format/dates';
import { useLanguage } from '@/core/i18n/use-language';
import { radii } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import { getDayStartMs } from '@/core/time/japan-time';

import { isDayWalked, type WeekDay } from '../../domain/week-progress';

const DOT_SIZE = 24;
const RING_WIDTH = 1.5;

interface DayDotProps {
  readonly weekDay: WeekDay;
}

/** A check mark for a walked day, or else its initial. Today has a ring. */
export function DayDot({ weekDay }: DayDotProps): ReactNode {
  const { colors } = useTheme();
  const language = useLanguage();
  const isWalked = isDayWalked(weekDay);
  const backgroundColor = isWalked ? colors.primary : colors.fill;

  return (
    <View
      style={weekDay.isToday && [styles.ring, { borderColor: colors.text }]}
    >
      <View style={[styles.dot, { backgroundColor }]}>
        {isWalked ? (
          <Icon source={CheckIcon} size="sm" color="onPrimary" />
        ) : (
          <AppText
            variant="caption"
            weight="semibold"
            color="textSecondary"
            maxScale={1}
          >
            {formatDate(getDayStartMs(weekDay.day), language, 'weekday')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: radii.pill,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
