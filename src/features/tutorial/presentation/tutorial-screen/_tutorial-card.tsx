import InfoIcon from 'lucide-static/icons/info.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { getItem } from '@/core/collections/get-item';
import { AppText } from '@/core/components/app-text';
import { ContentSheet } from '@/core/components/content-sheet';
import { Column } from '@/core/components/flex';
import { Notice } from '@/core/components/notice';
import { TextScaleLimit } from '@/core/theme/text-scale';
import { durationsMs, spacing } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';

import {
  ArrivalIllustration,
  LineIllustration,
  StartIllustration,
  WalkIllustration,
} from './_tutorial-illustration';

export const TUTORIAL_STEPS = [
  { name: 'line', Illustration: LineIllustration },
  { name: 'start', Illustration: StartIllustration },
  { name: 'walk', Illustration: WalkIllustration },
  { name: 'arrive', Illustration: ArrivalIllustration },
] as const;

/** Keeps the heading at the same position on steps with less text. */
const MIN_TEXT_HEIGHT = 180;

interface TutorialCardProps {
  readonly stepIndex: number;
}

export function TutorialCard({ stepIndex }: TutorialCardProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();
  const { name, Illustration } = getItem(TUTORIAL_STEPS, stepIndex);

  return (
    <>
      <Animated.View
        aria-hidden
        entering={FadeIn.duration(durationsMs.standard)}
        style={styles.illustration}
      >
        <TextScaleLimit max={1}>
          <Illustration />
        </TextScaleLimit>
      </Animated.View>
      <ContentSheet style={[styles.text, !isShort && styles.tallText]}>
        <Column>
          <AppText variant="footnote" weight="bold" color="accent">
            {t('tutorial.step', { number: stepIndex + 1 })}
          </AppText>
          <AppText role="heading" variant={isShort ? 'heading' : 'title'}>
            {t(`tutorial.${name}.title`)}
          </AppText>
        </Column>
        <AppText variant={isShort ? 'subhead' : 'body'} color="textSecondary">
          {t(`tutorial.${name}.body`)}
        </AppText>
        {name === 'arrive' && (
          <Notice icon={InfoIcon} message={t('tutorial.estimatesNote')} />
        )}
      </ContentSheet>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.lg,
  },
  text: { gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  tallText: { minHeight: MIN_TEXT_HEIGHT },
});
