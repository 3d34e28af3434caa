import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Column, Row } from '@/core/components/flex';
import { ProgressBar } from '@/core/components/progress-bar';
import { Dialog } from '@/core/overlays/dialog';
import { useTheme } from '@/core/theme/use-theme';

import type { ProgressTask } from './use-progress-task';

interface ProgressDialogProps {
  readonly title: string;
  readonly task: ProgressTask;
}

/** Renders nothing unless `task` is running. */
export function ProgressDialog({
  title,
  task,
}: ProgressDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (!task.progress) return null;
  const { doneCount, totalCount } = task.progress;
  const isCounted = totalCount > 0;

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
      onDismiss={task.cancelTask}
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
