import StampIcon from 'lucide-static/icons/stamp.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/core/components/flex';
import { StatusMessage } from '@/core/components/status-message';
import { TextSection } from '@/core/components/text-section';
import { navigateHome } from '@/core/navigation/navigate';
import { spacing } from '@/core/theme/tokens';
import { findSealVisit } from '@/features/challenges/domain/earned-stamps';
import {
  countWalkedStops,
  isLineComplete,
  type LineTotals,
} from '@/features/challenges/domain/line-totals';

import { SealSlot } from './_seal-slot';

interface StampsOverviewProps {
  readonly lineTotals: readonly LineTotals[];
}

export function StampsOverview({ lineTotals }: StampsOverviewProps): ReactNode {
  const { t } = useTranslation();

  if (countWalkedStops(lineTotals) === 0) {
    return (
      <StatusMessage
        icon={StampIcon}
        title={t('stamps.emptyTitle')}
        message={t('stamps.emptyMessage')}
        action={{ label: t('home.pickTitle'), onPress: navigateHome }}
      />
    );
  }

  const sealVisit = findSealVisit(lineTotals);
  return (
    <Row gap="lg" style={styles.overview}>
      <SealSlot line={null} sealVisit={sealVisit} size={sealVisit ? 128 : 88} />
      <Column flex={1}>
        <TextSection
          title={t('stamps.sealsTitle', {
            earned: lineTotals.filter(isLineComplete).length,
            total: lineTotals.length,
          })}
          body={t(sealVisit ? 'stamps.completeMessage' : 'stamps.sealsMessage')}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: spacing.xl, paddingHorizontal: spacing.lg },
});
