/**
 * @param permission - the current permission. Tests may reassign the field.
 * @param promptResponse - what an undetermined permission becomes on request.
 * @param launchTapKind - the kind of the reminder whose tap launched the app.
 */
export function createFakeNotificationService({
  permission = 'granted',
  promptResponse = 'granted',
  launchTapKind = null,
} = {}) {
  const tapListeners = new Set();
  const service = {
    permission,
    scheduled: [],
    emitTap: (kind) => tapListeners.forEach((listener) => listener(kind)),

    getPermission: async () => service.permission,
    requestPermission: jest.fn(async () => {
      if (service.permission === 'undetermined') {
        service.permission = await promptResponse;
      }
      return service.permission;
    }),
    openSystemSettings: jest.fn(async () => {}),
    clearNotifications: jest.fn(async () => {
      service.scheduled = [];
    }),
    scheduleNotifications: jest.fn(async (notifications) => {
      service.scheduled.push(...notifications);
    }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (launchTapKind) listener(launchTapKind);
      return () => tapListeners.delete(listener);
    },
  };
  return service;
}
