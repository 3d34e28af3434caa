import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { ListSheet } from '@/core/overlays/list-sheet';
import { spacing } from '@/core/theme/tokens';
import {
  type Challenge,
  listRemainingLegs,
} from '@/features/challenges/domain/challenge';
import { getStopAfter } from '@/features/rail/domain/route';
import { StopOption } from '@/features/rail/presentation/stop-option';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { useArrivalActions } from '../../use-arrival-actions';

/** One leg is an ordinary arrival. */
export const MIN_FURTHER_LEG_COUNT = 2;

interface FurtherAlongSheetProps {
  readonly challenge: Challenge;
  readonly onClose: () => void;
}

export function FurtherAlongSheet({
  challenge,
  onClose,
}: FurtherAlongSheetProps): ReactNode {
  const { t } = useTranslation();
  const { getStationName } = useRailNames();
  const { handleArrival } = useArrivalActions(challenge);
  const [legCount, setLegCount] = useState(MIN_FURTHER_LEG_COUNT);
  const { station } = getStopAfter(challenge, challenge.legsDone + legCount);
  const options = listRemainingLegs(challenge)
    .map((leg, index) => ({ stop: leg.to, legCount: index + 1 }))
    .filter((option) => option.legCount >= MIN_FURTHER_LEG_COUNT);

  async function handleConfirm(): Promise<void> {
    onClose();
    await handleArrival(legCount);
  }

  return (
    <ListSheet
      title={t('activeWalk.furtherAlongTitle')}
      onClose={onClose}
      ListHeaderComponent={
        <AppText variant="subhead" color="textSecondary" style={styles.hint}>
          {t('activeWalk.furtherAlongHint')}
        </AppText>
      }
      data={options}
      renderItem={({ item }) => (
        <StopOption
          stop={item.stop}
          isSelected={item.legCount === legCount}
          onSelect={() => setLegCount(item.legCount)}
        />
      )}
      footer={
        <Button
          label={t('activeWalk.furtherAlongConfirm', {
            legs: t('units.legs', { count: legCount }),
            station: getStationName(station.id),
          })}
          onPress={handleConfirm}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingBottom: spacing.md },
});
