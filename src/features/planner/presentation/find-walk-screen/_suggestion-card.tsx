import { LinearGradient } from 'expo-linear-gradient';
import ChevronIcon from 'lucide-static/icons/chevron-right.svg';
import LockIcon from 'lucide-static/icons/lock.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppPressable,
  type PressHandler,
} from '@/core/components/app-pressable';
import { AppText } from '@/core/components/app-text';
import { Card } from '@/core/components/card';
import { Column, Row } from '@/core/components/flex';
import { Icon } from '@/core/components/icon';
import { applyOpacity } from '@/core/theme/colors';
import { opacities, radii, spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useScreenSize } from '@/core/theme/use-screen-size';
import { useTheme } from '@/core/theme/use-theme';
import { getLine } from '@/features/rail/domain/line';
import { SectionDiagram } from '@/features/rail/presentation/diagram/section-diagram';
import { LineBadge } from '@/features/rail/presentation/line-badge';

import type { Suggestion } from '../../domain/suggestions/suggest-routes';
import { useSuggestionTexts } from './_use-suggestion-texts';

const DIAGRAM_SIZE = 76;
const NARROW_DIAGRAM_SIZE = 52;

interface SuggestionCardProps {
  readonly suggestion: Suggestion;
  readonly onPress: PressHandler;
}

export function SuggestionCard({
  suggestion,
  onPress,
}: SuggestionCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow, isLargeText } = useScreenSize();
  const texts = useSuggestionTexts(suggestion);
  const { route, isLocked, challengeId } = suggestion;
  const line = getLine(route.lineId);

  return (
    <AppPressable label={texts.label} onPress={onPress}>
      <Card style={styles.card}>
        <LinearGradient
          colors={[
            applyOpacity(line.colorHex, opacities.tint),
            applyOpacity(line.colorHex, 0),
          ]}
          start={[0, 0]}
          end={[0.6, 0.6]}
          style={[StyleSheet.absoluteFill, styles.tint]}
        />
        <Row gap="sm">
          <Column flex={1} gap="xs">
            <Row gap="sm">
              <LineBadge line={line} size="sm" />
              <Column flex={1}>
                <AppText variant="footnote" weight="semibold">
                  {texts.reason}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                  {texts.lineName}
                </AppText>
              </Column>
            </Row>
            <Row style={styles.names}>
              <AppText weight="bold">{texts.from}</AppText>
              <AppText weight="bold">→</AppText>
              <AppText weight="bold">{texts.to}</AppText>
            </Row>
            <Row style={styles.figures}>
              <AppText variant="footnote">{texts.figures}</AppText>
              {texts.stamps !== null && (
                <AppText variant="footnote" weight="semibold" color="accent">
                  {texts.stamps}
                </AppText>
              )}
            </Row>
          </Column>
          {!isLargeText && (
            <SectionDiagram
              route={route}
              size={isNarrow ? NARROW_DIAGRAM_SIZE : DIAGRAM_SIZE}
            />
          )}
        </Row>
        <Row
          gap="sm"
          justify="flex-end"
          style={[styles.footer, { borderColor: colors.fill }]}
        >
          <Icon source={texts.sightIcon} size="sm" color="textSecondary" />
          <AppText
            variant="footnote"
            color="textSecondary"
            style={[styles.sights, isLargeText && styles.wideSights]}
          >
            {texts.sights}
          </AppText>
          {(isLocked || challengeId !== null) && (
            <AppText
              variant="footnote"
              weight="semibold"
              maxScale={FIXED_AREA_TEXT_SCALE}
            >
              {t(isLocked ? 'challenge.unlock' : 'challenge.resume')}
            </AppText>
          )}
          <Icon source={isLocked ? LockIcon : ChevronIcon} size="sm" />
        </Row>
      </Card>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  tint: { borderRadius: radii.card },
  sights: { flex: 1 },
  // Wraps the Resume or Unlock label to a second row.
  wideSights: { minWidth: '75%' },
  names: { flexWrap: 'wrap', columnGap: spacing.xs, paddingTop: spacing.xs },
  figures: { flexWrap: 'wrap', columnGap: spacing.sm },
  footer: { flexWrap: 'wrap', paddingTop: spacing.sm, borderTopWidth: 1 },
});
