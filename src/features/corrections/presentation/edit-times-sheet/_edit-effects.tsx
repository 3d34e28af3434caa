import EffectIcon from 'lucide-static/icons/arrow-left-right.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { applyOpacity } from '@/core/theme/colors';
import { opacities, radii, spacing } from '@/core/theme/tokens';
import type { Line } from '@/features/rail/domain/line';

import type { EditEffect } from './_use-edit-effects';

interface EditEffectsProps {
  readonly effects: readonly EditEffect[];
  readonly line: Line;
}

export function EditEffects({ effects, line }: EditEffectsProps): ReactNode {
  const backgroundColor = applyOpacity(line.colorHex, opacities.tint);

  return effects.map(({ title, changes }) => (
    <Row
      key={title}
      gap="md"
      align="flex-start"
      style={[styles.card, { backgroundColor }]}
    >
      <Icon source={EffectIcon} />
      <Column flex={1}>
        <AppText variant="subhead" weight="semibold">
          {title}
        </AppText>
        {changes.map(({ label, before, after }) => (
          <Row
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${before} → ${after}`}
            style={styles.change}
          >
            <AppText
              variant="subhead"
              color="textSecondary"
            >{`${label} ${before}`}</AppText>
            <AppText variant="subhead" weight="semibold">
              {`→ ${after}`}
            </AppText>
          </Row>
        ))}
      </Column>
    </Row>
  ));
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.button },
  change: { flexWrap: 'wrap', columnGap: spacing.xs },
});
