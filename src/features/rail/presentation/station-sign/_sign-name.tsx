import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { joinPhrases } from '@/core/format/join-phrases';
import { useLanguage } from '@/core/i18n/use-language';
import { estimateTextWidth } from '@/core/theme/text-width';
import { spacing } from '@/core/theme/tokens';
import { textVariants } from '@/core/theme/typography';
import { useScreenSize } from '@/core/theme/use-screen-size';

import type { Stop } from '../../domain/line';
import { StopBadge } from '../line-badge';
import { useRailNames } from '../use-rail-names';

/** The width that the margins, the padding and the badge take from the name. */
const NAME_INSET = 116;
const NAME_VARIANTS = ['station', 'title', 'heading', 'body'] as const;

interface SignNameProps {
  readonly stop: Stop;
}

export function SignName({ stop }: SignNameProps): ReactNode {
  const { width } = useWindowDimensions();
  const { isShort } = useScreenSize();
  const isJapanese = useLanguage() === 'ja';
  const { id, nameJa, nameKana, nameEn } = stop.station;
  const name = useRailNames().getStationName(id);
  const fittingVariant = NAME_VARIANTS.slice(isShort ? 1 : 0).find(
    (variant) =>
      estimateTextWidth(name, textVariants[variant].fontSize) <=
      width - NAME_INSET
  );

  return (
    <Column gap="xxs" style={styles.container}>
      <Row gap="md" justify="center">
        <StopBadge stop={stop} size={isShort ? 'sm' : 'lg'} />
        <AppText
          variant={fittingVariant}
          maxScale={1}
          weight="bold"
          style={styles.name}
        >
          {name}
        </AppText>
      </Row>
      <AppText
        variant={isShort ? 'footnote' : 'subhead'}
        color="textSecondary"
        align="center"
      >
        {joinPhrases(isJapanese ? [nameKana, nameEn] : [nameJa, nameKana])}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md },
  name: { flexShrink: 1 },
});
