import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { Row } from '@/core/components/flex';
import { TextScaleContext } from '@/core/theme/text-scale';
import { spacing } from '@/core/theme/tokens';
import type { TextVariant } from '@/core/theme/typography';
import type { Challenge } from '@/features/challenges/domain/challenge';

import { useBreakText } from './_use-leg-texts';

interface PauseStatusProps {
  readonly challenge: Challenge;
  readonly variant: TextVariant;
  readonly justify?: 'flex-end';
}

/** "Paused", with the length of the break. */
export function PauseStatus({
  challenge,
  variant,
  justify,
}: PauseStatusProps): ReactNode {
  const { t } = useTranslation();
  const breakText = useBreakText(challenge);
  const columnGap = spacing.xs * use(TextScaleContext);

  return (
    <Row justify={justify} style={{ flexWrap: 'wrap', columnGap }}>
      <AppText variant={variant} weight="bold">
        {t('challenge.status.paused')}
      </AppText>
      {breakText !== null && <AppText variant={variant}>{breakText}</AppText>}
    </Row>
  );
}
