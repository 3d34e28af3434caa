import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { FieldRow } from '@/core/components/field-row';
import { Column } from '@/core/components/flex';
import { FormError } from '@/core/components/form-error';
import { DateTimeField } from '@/core/date-time/date-time-field';
import { AppError } from '@/core/errors/app-error';
import { Sheet } from '@/core/overlays/sheet';
import { getDayStartMs, toDayNumber } from '@/core/time/japan-time';
import { useToday } from '@/core/time/use-today';
import { useSettingsStore } from '@/features/stored-settings/presentation/settings-store';
import { useUpdateSettings } from '@/features/stored-settings/presentation/use-update-settings';

import { getTriggerMs } from '../../domain/plan-notifications';
import { useEnableReminder } from '../use-enable-reminder';
import { WeekdayOptions } from './_weekday-options';

const NO_WEEKDAY_ERROR = new AppError(
  'reminder_weekdays_empty',
  'walkReminderWeekdays is empty'
);

interface WalkReminderSheetProps {
  readonly onClose: () => void;
}

function getMinuteOfDay(epochMs: number): number {
  return differenceInMinutes(epochMs, getDayStartMs(toDayNumber(epochMs)));
}

/** Turns the walk reminder on or off, and sets its weekdays and time. */
export function WalkReminderSheet({
  onClose,
}: WalkReminderSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const settings = useSettingsStore((state) => state.settings);
  const updateSettings = useUpdateSettings();
  const enableReminder = useEnableReminder();
  const [wasEnabled] = useState(settings.isWalkReminderEnabled);
  const [weekdays, setWeekdays] = useState(settings.walkReminderWeekdays);
  const [minuteOfDay, setMinuteOfDay] = useState(
    settings.walkReminderMinuteOfDay
  );
  const hasWeekday = weekdays.length > 0;

  async function handleSave(): Promise<void> {
    const isSaved = await enableReminder({
      isWalkReminderEnabled: true,
      walkReminderWeekdays: weekdays,
      walkReminderMinuteOfDay: minuteOfDay,
    });
    if (isSaved) onClose();
  }

  async function handleTurnOff(): Promise<void> {
    if (await updateSettings({ isWalkReminderEnabled: false })) onClose();
  }

  return (
    <Sheet title={t('reminders.walk.label')} onClose={onClose}>
      <AppText variant="subhead" color="textSecondary">
        {t('reminders.walk.explanation')}
      </AppText>
      <Column gap="xs">
        {/* The sheet grows upward, so an error above the options does not move them. */}
        {!hasWeekday && <FormError error={NO_WEEKDAY_ERROR} />}
        <WeekdayOptions value={weekdays} onChange={setWeekdays} />
      </Column>
      <FieldRow label={t('reminders.walk.time')}>
        <DateTimeField
          label={t('reminders.walk.time')}
          mode="time"
          valueMs={getTriggerMs(today, minuteOfDay)}
          onChange={(valueMs) => setMinuteOfDay(getMinuteOfDay(valueMs))}
        />
      </FieldRow>
      <Column gap="xs">
        <Button
          label={t(wasEnabled ? 'common.save' : 'reminders.walk.turnOn')}
          isDisabled={!hasWeekday}
          onPress={handleSave}
        />
        {wasEnabled && (
          <Button
            label={t('reminders.walk.turnOff')}
            variant="plain"
            size="small"
            onPress={handleTurnOff}
          />
        )}
      </Column>
    </Sheet>
  );
}
