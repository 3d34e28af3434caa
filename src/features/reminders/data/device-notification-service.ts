import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import * as v from 'valibot';

import { logError } from '@/core/errors/log-error';

import {
  type LocalNotification,
  type NotificationService,
  REMINDER_KINDS,
  type ReminderKind,
} from '../domain/notification-service';

const CHANNEL_ID = 'reminders';

const PayloadSchema = v.object({ kind: v.picklist(REMINDER_KINDS) });

/** Creates the Android channel, or renames it. */
async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function scheduleNotification({
  kind,
  triggerAtMs,
  title,
  body,
}: LocalNotification): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true, data: { kind } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAtMs,
      channelId: CHANNEL_ID,
    },
  });
}

function subscribeToTaps(listener: (kind: ReminderKind) => void): () => void {
  let lastRequestId: string | null = null;

  function handleResponse(response: Notifications.NotificationResponse): void {
    const { identifier, content } = response.notification.request;
    Notifications.clearLastNotificationResponse();
    // The tap that launched the app can also arrive as an event.
    if (identifier === lastRequestId) return;

    lastRequestId = identifier;
    if (v.is(PayloadSchema, content.data)) listener(content.data.kind);
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createDeviceNotificationService(): NotificationService {
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      return (await Notifications.getPermissionsAsync()).status;
    },

    async requestPermission(channelName) {
      // Android 13 shows its prompt only after a channel exists.
      await saveChannel(channelName);
      const { status } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return status;
    },

    openSystemSettings: () => Linking.openSettings(),

    async clearNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async scheduleNotifications(notifications, channelName) {
      await saveChannel(channelName);
      for (const notification of notifications) {
        // iOS rejects a date that has just passed. The later ones must still follow.
        await scheduleNotification(notification).catch(logError);
      }
    },

    subscribeToTaps,
  };
}
