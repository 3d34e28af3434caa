import MoonIcon from 'lucide-static/icons/moon.svg';
import PauseIcon from 'lucide-static/icons/pause.svg';
import PlayIcon from 'lucide-static/icons/play.svg';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PressHandler } from '@/core/components/app-pressable';
import { Button } from '@/core/components/button';
import { Row } from '@/core/components/flex';
import { playImpactHaptic } from '@/core/device/haptics';
import { TextScaleContext } from '@/core/theme/text-scale';
import { sizes } from '@/core/theme/tokens';
import { useScreenSize } from '@/core/theme/use-screen-size';
import type { Challenge } from '@/features/challenges/domain/challenge';
import { pauseChallenge } from '@/features/challenges/domain/commands/timer-commands';
import { ChallengeActivator } from '@/features/challenges/presentation/challenge-activator';
import { useRunCommand } from '@/features/challenges/presentation/use-run-command';
import { getLine } from '@/features/rail/domain/line';

interface PauseControlsProps {
  readonly challenge: Challenge;
  readonly onStopForToday: PressHandler;
}

export function PauseControls({
  challenge,
  onStopForToday,
}: PauseControlsProps): ReactNode {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const { isShort, isNarrow } = useScreenSize();
  const textScale = use(TextScaleContext);
  const isLabelOnly = isNarrow && textScale > 1;
  const minHeight = isShort ? sizes.touchTarget : sizes.button;
  const isPaused = challenge.status === 'paused';
  const toggleIcon = isPaused ? PlayIcon : PauseIcon;

  async function handlePause(): Promise<void> {
    if (await runCommand(pauseChallenge(challenge.id))) playImpactHaptic();
  }

  return (
    <Row gap="sm" align="stretch">
      <ChallengeActivator line={getLine(challenge.lineId)}>
        {({ requestResume }) => (
          <Button
            label={t(isPaused ? 'challenge.resume' : 'activeWalk.pause')}
            icon={isLabelOnly ? undefined : toggleIcon}
            variant={isPaused ? 'primary' : 'secondary'}
            size="regular"
            onPress={isPaused ? () => requestResume(challenge.id) : handlePause}
            style={[styles.pause, { minHeight }]}
          />
        )}
      </ChallengeActivator>
      <Button
        label={t('activeWalk.stopForToday')}
        icon={isLabelOnly ? undefined : MoonIcon}
        variant="secondary"
        size="regular"
        onPress={onStopForToday}
        style={[styles.stop, { minHeight }]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  pause: { flex: 4 },
  stop: { flex: 5 },
});
