// Tutorial: four cards, one for each step of a walk, with Skip and Next.
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/core/components/button';
import { Screen, ScreenFooter } from '@/core/components/screen';
import { announceText } from '@/core/device/announce-text';
import { useAndroidBack } from '@/core/device/use-android-back';
import { navigateBack } from '@/core/navigation/navigate';
import { TextScaleLimit } from '@/core/theme/text-scale';
import { spacing } from '@/core/theme/tokens';
import { FIXED_AREA_TEXT_SCALE } from '@/core/theme/typography';
import { useTheme } from '@/core/theme/use-theme';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';
import { useUpdateSettings } from '@/features/stored-settings/presentation/use-update-settings';

import { PageDots } from './_page-dots';
import { TUTORIAL_STEPS, TutorialCard } from './_tutorial-card';

const SWIPE_ACTIVATION_DISTANCE = 15;
const MIN_SWIPE_DISTANCE = 40;

export function TutorialScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isReplay = useSettingsStore((state) => state.settings.tutorialDone);
  const updateSettings = useUpdateSettings();
  const [stepIndex, setStepIndex] = useState(0);
  const isLastStep = stepIndex === TUTORIAL_STEPS.length - 1;

  /** @returns whether a step exists at `index`. */
  function showStep(index: number): boolean {
    const step = TUTORIAL_STEPS[index];
    if (!step) return false;
    setStepIndex(index);
    announceText(t(`tutorial.${step.name}.title`));
    return true;
  }

  async function finishTutorial(): Promise<void> {
    if (isReplay) navigateBack();
    else if (await updateSettings({ tutorialDone: true })) router.replace('/');
  }

  useAndroidBack(() => showStep(stepIndex - 1));

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        showStep(stepIndex - Math.sign(translationX));
    });

  return (
    <Screen tintColor={colors.primary}>
      <TextScaleLimit max={FIXED_AREA_TEXT_SCALE}>
        <Button
          label={t('tutorial.skip')}
          variant="secondary"
          size="small"
          onPress={finishTutorial}
          style={styles.skip}
        />
      </TextScaleLimit>
      {/* The key starts each step at the top. */}
      <ScrollView
        key={stepIndex}
        bounces={false}
        contentContainerStyle={styles.fill}
      >
        <GestureDetector gesture={swipeGesture}>
          <View collapsable={false} style={styles.fill}>
            <TutorialCard stepIndex={stepIndex} />
          </View>
        </GestureDetector>
      </ScrollView>
      <ScreenFooter style={{ backgroundColor: colors.surface }}>
        <PageDots pageCount={TUTORIAL_STEPS.length} currentIndex={stepIndex} />
        <Button
          label={t(isLastStep ? 'tutorial.finish' : 'tutorial.next')}
          onPress={isLastStep ? finishTutorial : () => showStep(stepIndex + 1)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skip: {
    alignSelf: 'flex-end',
    marginTop: spacing.xs,
    marginRight: spacing.lg,
  },
  fill: { flexGrow: 1 },
});
