import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { ChevronRow } from '@/core/components/chevron-row';
import { radii, sizes, spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { useTheme } from '@/core/theme/use-theme';
import { useRailNames } from '@/features/rail/presentation/use-rail-names';

import type { WalkSeal } from '../../../domain/walk-seal';
import { AnimatedSeal } from '../_animated-seal';
import type { OverlayHandler } from '../_walk-overlay';

const SEAL_SIZE = 60;

interface SealRowProps {
  readonly seal: WalkSeal;
  readonly onOpen: OverlayHandler;
}

/** A seal earned before the challenge ends. It opens the certificate. */
export function SealRow({ seal, onOpen }: SealRowProps): ReactNode {
  const { t } = useTranslation();
  const { isShort, isNarrow } = useScreenSize();
  const isCompact = isShort || isNarrow;
  const line = useRailNames().getLineName(seal.line);
  const title = t(`activeWalk.sealTitle.${seal.kind}`, { line });
  const sealSize = isShort ? sizes.touchTarget : SEAL_SIZE;
  const backgroundColor = useTheme().colors.surface;

  return (
    <ChevronRow
      label={`${title} ${t('activeWalk.viewCertificate')}`}
      onPress={() => onOpen({ name: 'share' })}
      leading={<AnimatedSeal seal={seal} size={sealSize} />}
      style={[styles.row, { backgroundColor, borderColor: seal.line.colorHex }]}
    >
      <AppText variant={isCompact ? 'footnote' : 'body'} weight="bold">
        {title}
      </AppText>
      <AppText
        variant={isCompact ? 'footnote' : 'subhead'}
        weight="semibold"
        color="accent"
      >
        {t('activeWalk.viewCertificate')}
      </AppText>
    </ChevronRow>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: spacing.xxs,
  },
});
