import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/flex';
import { radii, spacing } from '@/core/theme/tokens';
import { useTheme } from '@/core/theme/use-theme';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

interface CardNotesProps {
  readonly records: readonly SegmentRecord[];
}

/** Each note under its station's name. It renders nothing without notes. */
export function CardNotes({ records }: CardNotesProps): ReactNode {
  const { colors } = useTheme();
  const { getStationName } = useRailNames();
  if (records.every(({ note }) => note === null)) return null;

  return (
    <Column
      gap="sm"
      style={[styles.notes, { backgroundColor: colors.background }]}
    >
      {records.map(
        ({ id, toStationId, note }) =>
          note !== null && (
            <View key={id}>
              <AppText variant="caption" weight="bold">
                {getStationName(toStationId)}
              </AppText>
              <AppText variant="caption" isUserText>
                {note}
              </AppText>
            </View>
          )
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notes: { padding: spacing.md, borderRadius: radii.control },
});
