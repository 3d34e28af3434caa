import { router } from 'expo-router';
import StampIcon from 'lucide-static/icons/stamp.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { Notice } from '@/core/components/notice';
import { joinPhrases } from '@/core/format/join-phrases';
import { ListSheet } from '@/core/overlays/list-sheet';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import { getLineTotals } from '@/features/challenges/domain/line-totals';
import { useChallengeStore } from '@/features/challenges/presentation/challenge-store';
import { listStopsAtStation, type Stop } from '@/features/rail/domain/line';
import { StopBadge } from '@/features/rail/presentation/line-badge';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { listStationVisits } from '../../domain/station-visits';
import { StampSlot } from '../stamp-slot';
import { VisitRow } from './_visit-row';

interface StationSheetProps {
  readonly stop: Stop;
  readonly onClose: () => void;
}

export function StationSheet({ stop, onClose }: StationSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getLineName, getShortLineName, getStationName, getSecondaryName } =
    useRailNames();
  const walks = useChallengeStore((state) => state.history.walks);
  const { id, nameKana } = stop.station;
  const firstVisit = getLineTotals(walks, stop.line.id).firstVisits.get(id);

  function renderLineLink(lineStop: Stop): ReactNode {
    return (
      <AppPressable
        key={lineStop.code}
        label={getLineName(lineStop.line)}
        onPress={() => {
          onClose();
          router.navigate(`/lines/${lineStop.line.id}`);
        }}
        style={[styles.lineLink, { backgroundColor: colors.fill }]}
      >
        <StopBadge stop={lineStop} size="sm" />
        <AppText variant="subhead" weight="semibold">
          {getShortLineName(lineStop.line)}
        </AppText>
      </AppPressable>
    );
  }

  const header = (
    <Column gap="md" style={styles.header}>
      <Column gap="sm" align="center">
        <StampSlot stop={stop} firstVisit={firstVisit} size={168} />
        <AppText variant="subhead" color="textSecondary" align="center">
          {joinPhrases([getSecondaryName(id), nameKana])}
        </AppText>
      </Column>
      <AppText role="heading" weight="semibold">
        {t('stamps.lines')}
      </AppText>
      <Row gap="sm" style={styles.lines}>
        {listStopsAtStation(id).map(renderLineLink)}
      </Row>
      <AppText role="heading" weight="semibold">
        {t('stamps.visits')}
      </AppText>
    </Column>
  );

  return (
    <ListSheet
      title={getStationName(id)}
      onClose={onClose}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Notice icon={StampIcon} message={t('stamps.noVisits')} />
      }
      data={listStationVisits(walks, id)}
      renderItem={({ item }) => <VisitRow visit={item} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  lines: { flexWrap: 'wrap' },
  lineLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.control,
  },
});
