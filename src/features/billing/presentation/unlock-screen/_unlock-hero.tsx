import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { sumKm } from '@/features/rail/domain/estimates';
import { LINES, TOTAL_STOP_COUNT } from '@/features/rail/domain/line';
import { LineBadge } from '@/features/rail/presentation/line-badge';

const BADGE_ROWS = [LINES.slice(0, 6), LINES.slice(6)];

export function UnlockHero(): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();

  return (
    <Column gap="xl" align="center">
      {!isShort && (
        <Column gap="sm">
          {BADGE_ROWS.map((lines, rowIndex) => (
            <Row key={rowIndex} gap="sm">
              {lines.map((line) => (
                <LineBadge key={line.id} line={line} size="md" />
              ))}
            </Row>
          ))}
        </Column>
      )}
      <Column gap="xs">
        <AppText
          role="heading"
          variant={isShort ? 'heading' : 'title'}
          align="center"
        >
          {t('unlock.title')}
        </AppText>
        <AppText variant="subhead" color="textSecondary" align="center">
          {t('unlock.subtitle', {
            stations: TOTAL_STOP_COUNT,
            km: sumKm(LINES.map((line) => line.totalKm)),
          })}
        </AppText>
      </Column>
    </Column>
  );
}
