import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextScaleLimit } from '../theme/text-scale';
import { FIXED_AREA_TEXT_SCALE } from '../theme/typography';
import { AppText } from './app-text';
import { Row } from './flex';

interface FieldRowProps {
  readonly label: string;
  /** Controls with their own accessibility labels. They wrap below a long `label`. */
  readonly children: ReactNode;
}

export function FieldRow({ label, children }: FieldRowProps): ReactNode {
  return (
    <Row gap="sm" justify="space-between" style={styles.wrap}>
      <AppText aria-hidden>{label}</AppText>
      <TextScaleLimit max={FIXED_AREA_TEXT_SCALE}>
        <Row gap="sm">{children}</Row>
      </TextScaleLimit>
    </Row>
  );
}

const styles = StyleSheet.create({
  wrap: { flexWrap: 'wrap' },
});
