/**
 * The stamp book: the latest stamps, a seal for each line that opens the line's
 * page, and the final seal.
 */
import StampIcon from 'lucide-static/icons/stamp.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/core/components/screen';
import { ScreenHeader } from '@/core/components/screen-header';
import { SheetPage } from '@/core/components/sheet-page';
import { StatusMessage } from '@/core/components/status-message';
import { joinPhrases } from '@/core/format/join-phrases';
import { navigateHome } from '@/core/navigation/navigate';
import { useDeferredItems } from '@/core/state/use-deferred-items';
import { findSealVisit } from '@/features/challenges/domain/earned-stamps';
import {
  countWalkedStops,
  isLineComplete,
  listLineTotals,
} from '@/features/challenges/domain/line-totals';
import { useDeferredHistory } from '@/features/challenges/presentation/use-deferred-history';
import { TOTAL_STOP_COUNT } from '@/features/rail/domain/line';

import { FinalSealRow } from './_final-seal-row';
import { LatestStamps } from './_latest-stamps';
import { SealGrid } from './_seal-grid';

/** The seals of the first frame. The others follow while the screen slides in. */
const INITIAL_SEAL_COUNT = 6;

export function StampsScreen(): ReactNode {
  const { t } = useTranslation();
  const lineTotals = listLineTotals(useDeferredHistory().walks);
  const stampCount = countWalkedStops(lineTotals);
  const finalSealVisit = findSealVisit(lineTotals);
  const deferredTotals = useDeferredItems(lineTotals, INITIAL_SEAL_COUNT);
  const isGridComplete = deferredTotals.length === lineTotals.length;

  const subtitle = joinPhrases([
    t('stamps.progress', { earned: stampCount, total: TOTAL_STOP_COUNT }),
    t('stamps.sealProgress', {
      earned: lineTotals.filter(isLineComplete).length,
      total: lineTotals.length,
    }),
  ]);
  const hero =
    stampCount > 0 ? (
      <LatestStamps lineTotals={lineTotals} />
    ) : (
      <StatusMessage
        icon={StampIcon}
        title={t('stamps.emptyTitle')}
        message={t('stamps.emptyMessage')}
        action={{ label: t('stamps.emptyAction'), onPress: navigateHome }}
      />
    );

  return (
    <Screen>
      <ScreenHeader title={t('stamps.title')} subtitle={subtitle} />
      <SheetPage hero={hero}>
        {finalSealVisit && <FinalSealRow sealVisit={finalSealVisit} />}
        <SealGrid lineTotals={deferredTotals} />
        {!finalSealVisit && isGridComplete && <FinalSealRow />}
      </SheetPage>
    </Screen>
  );
}
