import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { formatClockTime } from '@/core/format/dates';
import { formatDuration } from '@/core/format/durations';
import { formatInteger, formatKm } from '@/core/format/numbers';
import { applyOpacity } from '@/core/theme/colors';
import { opacities, radii, spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { NoteText } from '@/features/attachments/presentation/note-text';
import type { SegmentRecord } from '@/features/challenges/domain/segment-record';
import { TimeMark } from '@/features/corrections/presentation/time-mark';
import { getLine } from '@/features/rail/domain/line';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import { LegColumns } from './_leg-columns';
import { useLegLabel } from './_use-leg-label';

interface LegRowProps {
  readonly record: SegmentRecord;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function LegRow({
  record,
  isSelected,
  onPress,
}: LegRowProps): ReactNode {
  const { t } = useTranslation();
  const { getLegName, getStationName } = useRailNames();
  const { isWide } = useScreenSize();
  const label = useLegLabel(record);
  const { note } = record;
  const highlightColor = applyOpacity(
    getLine(record.lineId).colorHex,
    opacities.tint
  );

  return (
    <AppPressable
      label={note === null ? label : `${label}, ${note}`}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: highlightColor }]}
    >
      <LegColumns
        values={[
          formatDuration(record.elapsedSec, t),
          formatKm(record.distanceKm),
          formatInteger(record.kcal),
          formatClockTime(record.arrivedAt),
        ]}
      >
        {isWide && (
          <AppText
            variant="caption"
            color="textSecondary"
          >{`${getStationName(record.fromStationId)} →`}</AppText>
        )}
        <AppText variant="subhead" weight="semibold">
          {isWide ? getStationName(record.toStationId) : getLegName(record)}
        </AppText>
      </LegColumns>
      <TimeMark record={record} />
      {note !== null && <NoteText note={note} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
});
