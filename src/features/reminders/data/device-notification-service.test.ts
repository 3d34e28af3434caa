import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createDeviceNotificationService } from './device-notification-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({
    remove: jest.fn(),
  })),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => {}),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(async () => 'request-1'),
  setNotificationChannelAsync: jest.fn(async () => null),
  setNotificationHandler: jest.fn(),
}));

const notification = {
  kind: 'timer',
  triggerAtMs: 1_799_466_601_000,
  title: 'Title',
  body: 'Body',
};

function buildResponse(identifier, data) {
  return { notification: { request: { identifier, content: { data } } } };
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](
    response
  );
}

let service;

beforeEach(() => {
  service = createDeviceNotificationService();
});

describe('the permission', () => {
  it('is denied if Android 13 grants it but disables notifications', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({
      status: 'denied',
      granted: true,
    });

    expect(await service.getPermission()).toBe('denied');
  });

  it('is requested for alerts and sounds, without badges', async () => {
    await service.requestPermission('Reminders');

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('is requested after the channel is created, which only Android has', async () => {
    let channelCalls;
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelCalls = [...Notifications.setNotificationChannelAsync.mock.calls];
      return { status: 'granted' };
    });

    await service.requestPermission('リマインダー');

    expect(channelCalls).toEqual(
      Platform.select({
        android: [['reminders', { name: 'リマインダー', importance: 6 }]],
        ios: [],
      })
    );
  });

  it('is changed in the app’s page of the system settings', async () => {
    await service.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('scheduling', () => {
  it('passes the content and a date trigger', async () => {
    await service.scheduleNotifications([notification], 'Reminders');

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: {
        title: 'Title',
        body: 'Body',
        sound: true,
        data: { kind: 'timer' },
      },
      trigger: {
        type: 'date',
        date: 1_799_466_601_000,
        channelId: 'reminders',
      },
    });
  });

  it('continues after a rejected request', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(
      new Error('time interval must be greater than 0')
    );

    await service.scheduleNotifications(
      [notification, notification],
      'Reminders'
    );

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it('clears pending and delivered notifications', async () => {
    await service.clearNotifications();

    expect(
      Notifications.cancelAllScheduledNotificationsAsync
    ).toHaveBeenCalledTimes(1);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('shows a banner in the foreground', async () => {
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
    });
  });
});

describe('taps', () => {
  const response = buildResponse('request-1', { kind: 'timer' });
  const listener = jest.fn();

  it('reports the kind of each tapped notification', () => {
    service.subscribeToTaps(listener);

    emitResponse(response);
    emitResponse(buildResponse('request-2', { kind: 'walk' }));

    expect(listener.mock.calls).toEqual([['timer'], ['walk']]);
  });

  it.each([undefined, { kind: 'other' }])('ignores the payload %j', (data) => {
    service.subscribeToTaps(listener);

    emitResponse(buildResponse('request-1', data));

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes its listener on unsubscribe', () => {
    const unsubscribe = service.subscribeToTaps(listener);

    unsubscribe();

    const [{ value: subscription }] =
      Notifications.addNotificationResponseReceivedListener.mock.results;
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  describe('the response that launched the app', () => {
    beforeEach(() => {
      Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
      service.subscribeToTaps(listener);
    });

    it('is reported on subscription', () => {
      expect(listener.mock.calls).toEqual([['timer']]);
    });

    it('is not reported again as an event', () => {
      emitResponse(response);

      expect(listener).toHaveBeenCalledTimes(1);
    });

    it('is cleared for later subscriptions', () => {
      expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(
        1
      );
    });
  });
});
