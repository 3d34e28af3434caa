import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/flex';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { type Line, LINES } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

const PAID_LINES = LINES.filter((line) => !line.freeTier);
const PAID_STAMP_COUNT = PAID_LINES.flatMap((line) => line.stationIds).length;

interface UnlockHeroProps {
  /** The locked line that the user tapped, if any. */
  readonly line: Line | undefined;
}

/** On a short screen, the screen's header shows the title instead. */
export function UnlockHero({ line }: UnlockHeroProps): ReactNode {
  const { t } = useTranslation();
  const { isShort, isNarrow } = useScreenSize();
  const { getShortLineName } = useRailNames();
  const subtitle = line
    ? t('unlock.lineSubtitle', {
        line: getShortLineName(line),
        stamps: line.stationIds.length,
      })
    : t('unlock.subtitle', { stamps: PAID_STAMP_COUNT });

  return (
    <Column gap="xs">
      {!isShort && (
        <AppText role="heading" variant="title" align="center">
          {t('unlock.title')}
        </AppText>
      )}
      <AppText
        variant={isShort || isNarrow ? 'footnote' : 'subhead'}
        color="textSecondary"
        align="center"
      >
        {subtitle}
      </AppText>
    </Column>
  );
}
