import BellOffIcon from 'lucide-static/icons/bell-off.svg';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/core/components/button';
import { Column } from '@/core/components/flex';
import { Notice } from '@/core/components/notice';
import { useReportResult } from '@/core/toast/use-report-result';

import { useReminderStore } from './reminder-store';

/** Shows how to allow notifications, or nothing while they are allowed. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const reportResult = useReportResult();
  const { permission, requestPermission, openSystemSettings } =
    useReminderStore((state) => state);
  if (permission === null || permission === 'granted') return null;

  // iOS lists notifications in its settings only after a first request, which a
  // phone restored from another phone's backup has not made.
  async function handlePress(): Promise<void> {
    reportResult(
      permission === 'denied'
        ? await openSystemSettings()
        : await requestPermission(t('reminders.title'))
    );
  }

  return (
    <Column gap="xs" aria-live="polite">
      <Notice icon={BellOffIcon} message={t('reminders.permissionMissing')} />
      <Button
        label={t(`reminders.permissionAction.${permission}`)}
        variant="plain"
        size="small"
        onPress={handlePress}
      />
    </Column>
  );
}
