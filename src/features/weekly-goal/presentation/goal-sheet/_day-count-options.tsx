import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { useTheme } from '@/core/theme/use-theme';

const DAY_COUNTS = [1, 2, 3, 4, 5, 6, 7];
const CIRCLE_SIZE = 40;

interface DayCountOptionsProps {
  readonly value: number;
  readonly onChange: (dayCount: number) => void;
}

export function DayCountOptions({
  value,
  onChange,
}: DayCountOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useScreenSize();

  function getFillColor(dayCount: number): string {
    if (dayCount === value) return colors.primary;
    return dayCount < value ? colors.primaryTint : colors.fill;
  }

  return (
    <Row
      role="radiogroup"
      aria-label={t('weeklyGoal.title')}
      justify="space-between"
      style={isNarrow && styles.narrowOptions}
    >
      {DAY_COUNTS.map((dayCount) => (
        <AppPressable
          key={dayCount}
          role="radio"
          aria-checked={dayCount === value}
          label={t('weeklyGoal.daysPerWeek', { count: dayCount })}
          onPress={() => onChange(dayCount)}
          style={styles.target}
        >
          <View
            style={[styles.circle, { backgroundColor: getFillColor(dayCount) }]}
          >
            <AppText
              weight="semibold"
              color={dayCount === value ? 'onPrimary' : 'text'}
              maxScale={FIXED_AREA_TEXT_SCALE}
            >
              {String(dayCount)}
            </AppText>
          </View>
        </AppPressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps seven targets 44 pt wide on a 320 pt screen.
  narrowOptions: { marginHorizontal: -(spacing.sm + spacing.xxs) },
  target: {
    width: sizes.touchTarget,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
