import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column } from '@/core/components/flex';

import { listTickMinutes } from '../../../domain/chart-axis';
import { PLOT_HEIGHT, PLOT_INSET } from './_chart-sizes';

interface MinutesAxisProps {
  readonly axisMaxMinutes: number;
}

/** The labels of the grid lines. The column is as wide as its longest label. */
export function MinutesAxis({ axisMaxMinutes }: MinutesAxisProps): ReactNode {
  return (
    <Column aria-hidden justify="space-between" style={styles.axis}>
      {listTickMinutes(axisMaxMinutes).map((minutes) => (
        <Column key={minutes} justify="center" style={styles.label}>
          <AppText variant="caption" color="textSecondary" align="right">
            {String(minutes)}
          </AppText>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  axis: { height: PLOT_HEIGHT },
  label: { height: 2 * PLOT_INSET },
});
