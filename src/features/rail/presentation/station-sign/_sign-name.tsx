import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { FittedText } from '@/core/components/fitted-text';
import { Column, Row } from '@/core/components/flex';
import { joinPhrases } from '@/core/format/join-phrases';
import { useLanguage } from '@/core/i18n/use-language';
import { spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useScreenSize } from '@/core/theme/use-screen-size';

import type { Stop } from '../../domain/line';
import { StopBadge } from '../line-badge';
import { useRailNames } from '../use-rail-names';

interface SignNameProps {
  readonly stop: Stop;
}

export function SignName({ stop }: SignNameProps): ReactNode {
  const { isShort } = useScreenSize();
  const isJapanese = useLanguage() === 'ja';
  const { id, nameJa, nameKana, nameEn } = stop.station;
  const name = useRailNames().getStationName(id);

  return (
    <Column gap="xxs" style={styles.container}>
      <Row gap="md" justify="center">
        <StopBadge stop={stop} size={isShort ? 'sm' : 'lg'} />
        <FittedText maxVariant={isShort ? 'title' : 'station'}>
          {name}
        </FittedText>
      </Row>
      <AppText
        variant={isShort ? 'footnote' : 'subhead'}
        color="textSecondary"
        align="center"
        maxScale={FIXED_AREA_TEXT_SCALE}
      >
        {joinPhrases(isJapanese ? [nameKana, nameEn] : [nameJa, nameKana])}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md },
});
