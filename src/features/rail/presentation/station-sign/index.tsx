import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Row } from '@/core/components/flex';
import { durationsMs, spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useScreenSize } from '@/core/theme/use-screen-size';

import { getStopAfter, type Route } from '../../domain/route';
import { useRailNames } from '../use-rail-names';
import { SignBand } from './_sign-band';
import { SignName } from './_sign-name';

const BAND_HEIGHT = 16;
const SHORT_SCREEN_BAND_HEIGHT = 10;

interface StationSignProps {
  readonly route: Route;
  /** The sign shows the stop after this many legs; 0 is the start station. */
  readonly legCount: number;
}

export function StationSign({ route, legCount }: StationSignProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const { isShort } = useScreenSize();
  const getNameAfter = (count: number): string =>
    getStationName(getStopAfter(route, count).station.id);

  const stop = getStopAfter(route, legCount);
  const caption = t(legCount === 0 ? 'rail.goTo' : 'rail.nextStation');
  const previousText =
    legCount > 0 ? t('rail.from', { station: getNameAfter(legCount - 1) }) : '';
  const nextText =
    legCount < route.legsTotal
      ? t('rail.then', { station: getNameAfter(legCount + 1) })
      : t('rail.lastStop');
  const sentences = [
    `${caption} ${getNameAfter(legCount)}`,
    previousText,
    nextText,
  ];
  const neighborVariant = isShort ? 'footnote' : 'subhead';

  return (
    <Card
      accessible
      role="group"
      aria-label={sentences.filter(Boolean).join('. ')}
      style={[styles.sign, isShort && styles.shortSign]}
    >
      {(!isShort || legCount === 0) && (
        <AppText
          variant="footnote"
          weight="semibold"
          color="textSecondary"
          align="center"
          maxScale={FIXED_AREA_TEXT_SCALE}
        >
          {caption}
        </AppText>
      )}

      <Animated.View
        key={legCount}
        entering={FadeInRight.duration(durationsMs.standard)}
      >
        <SignName stop={stop} />
      </Animated.View>

      <SignBand
        color={stop.line.colorHex}
        height={isShort ? SHORT_SCREEN_BAND_HEIGHT : BAND_HEIGHT}
      />
      <Row style={styles.neighbors}>
        <AppText
          variant={neighborVariant}
          weight="semibold"
          style={styles.neighbor}
        >
          {previousText}
        </AppText>
        <AppText
          variant={neighborVariant}
          color="textSecondary"
          align="right"
          style={styles.neighbor}
        >
          {nextText}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  sign: { gap: spacing.sm, paddingHorizontal: 0 },
  shortSign: { gap: spacing.xxs, paddingVertical: spacing.sm },
  neighbors: {
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  neighbor: { flexGrow: 1, flexShrink: 1 },
});
