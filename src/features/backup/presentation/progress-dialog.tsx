import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/flex';
import { ProgressBar } from '@/core/components/progress-bar';
import { useAndroidBack } from '@/core/device/use-android-back';
import { logError } from '@/core/errors/log-error';
import { Dialog } from '@/core/overlays/dialog';
import { useTheme } from '@/core/theme/use-theme';

import type { Progress } from '../domain/progress';
import type { ProgressTask } from './use-progress-task';

const KEEP_AWAKE_TAG = 'backup';

interface ProgressDialogProps {
  readonly title: string;
  readonly task: ProgressTask;
}

interface RunningDialogProps extends ProgressDialogProps {
  readonly progress: Progress;
}

function RunningDialog({
  title,
  task,
  progress: { doneCount, totalCount },
}: RunningDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCounted = totalCount > 0;

  useEffect(() => {
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(logError);
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(logError);
  }, []);

  useAndroidBack(() => {
    task.cancelTask();
    return true;
  });

  return (
    <Dialog
      title={title}
      message={t('backup.keepOpen')}
      details={
        <>
          <Row gap="sm">
            <Column flex={1}>
              <AppText variant="subhead" weight="semibold" isTabular>
                {isCounted
                  ? t('backup.photoProgress', { doneCount, totalCount })
                  : t('backup.working')}
              </AppText>
            </Column>
            <ActivityIndicator aria-hidden color={colors.accent} />
          </Row>
          <ProgressBar
            fraction={isCounted ? doneCount / totalCount : 0}
            color={colors.accent}
          />
        </>
      }
      // A backdrop press must not cancel a long-running task.
      onDismiss={() => undefined}
    >
      <Button
        label={t('common.cancel')}
        variant="secondary"
        size="regular"
        isBusy={task.isCancelling}
        onPress={task.cancelTask}
      />
    </Dialog>
  );
}

/** Renders nothing unless `task` is running. */
export function ProgressDialog(props: ProgressDialogProps): ReactNode {
  const { progress } = props.task;
  return progress && <RunningDialog {...props} progress={progress} />;
}
