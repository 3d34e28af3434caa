import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { OptionCard } from '@/core/components/option-card';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { getLine } from '@/features/rail/domain/line';
import {
  DIRECTIONS,
  getStopAfter,
  type Route,
} from '@/features/rail/domain/route';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { changeDirection } from '../../domain/change-direction';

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
  const { isLargeText } = useScreenSize();
  const Layout = isLargeText ? Column : Row;

  function getHint(option: Route): string {
    const { isLoop } = getLine(option.lineId);
    const { station } = getStopAfter(option, isLoop ? 1 : 0);
    return t(isLoop ? 'rail.toward' : 'rail.from', {
      station: getStationName(station.id),
    });
  }

  return (
    <Layout
      gap="sm"
      align="stretch"
      role="radiogroup"
      aria-label={t('lineDetail.direction')}
    >
      {DIRECTIONS.map((direction) => changeDirection(route, direction)).map(
        (option) => (
          <OptionCard
            key={option.direction}
            label={`${getDirectionName(option)}, ${getHint(option)}`}
            isSelected={option.direction === route.direction}
            onSelect={() => onChange(option)}
            style={!isLargeText && styles.option}
          >
            <AppText variant="subhead" weight="semibold">
              {getDirectionName(option)}
            </AppText>
            <AppText variant="footnote" color="textSecondary">
              {getHint(option)}
            </AppText>
          </OptionCard>
        )
      )}
    </Layout>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1 },
});
