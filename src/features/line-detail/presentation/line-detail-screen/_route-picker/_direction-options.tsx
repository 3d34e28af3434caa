import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { OptionCard } from '@/core/components/option-card';
import { sizes, spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { getLine } from '@/features/rail/domain/line';
import {
  countLegsToEnd,
  type Direction,
  DIRECTIONS,
  getStopAfter,
  type Route,
} from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { changeDirection } from '../../../domain/change-route';

interface DirectionOptionsProps {
  readonly route: Route;
  readonly onChange: (route: Route) => void;
}

export function DirectionOptions({
  route,
  onChange,
}: DirectionOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { getDirectionName, getStationName } = useRailNames();
  const { isShort } = useScreenSize();

  function renderNames(option: Route): ReactNode {
    const { isLoop } = getLine(option.lineId);
    const { station } = getStopAfter(
      option,
      isLoop ? 1 : countLegsToEnd(option)
    );
    const stationName = getStationName(station.id);

    return (
      <>
        <AppText
          variant={isShort ? 'caption' : 'footnote'}
          color="textSecondary"
        >
          {isLoop
            ? t('rail.toward', { station: stationName })
            : t('lineDetail.toward')}
        </AppText>
        <AppText variant={isShort ? 'footnote' : 'subhead'} weight="semibold">
          {isLoop
            ? getDirectionName(option)
            : t('lineDetail.terminus', { station: stationName })}
        </AppText>
      </>
    );
  }

  function renderOption(direction: Direction): ReactNode {
    const isSelected = direction === route.direction;
    const option = isSelected ? route : changeDirection(route, direction);

    return (
      <OptionCard
        key={direction}
        label={getDirectionName(option)}
        isSelected={isSelected}
        onSelect={() => onChange(option)}
        style={[styles.option, isShort && styles.shortOption]}
      >
        {renderNames(option)}
      </OptionCard>
    );
  }

  return (
    <Row
      gap="sm"
      align="stretch"
      role="radiogroup"
      aria-label={t('lineDetail.direction')}
    >
      {DIRECTIONS.map(renderOption)}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  shortOption: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
});
