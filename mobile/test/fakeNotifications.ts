/** `tapNotification(target)` plays a tap. `launchTarget` is the tap that started the app. */
export function createFakeNotifications({ permission = 'undetermined', launchTarget } = {}) {
  const tapListeners = new Set();
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => 'granted'),
    scheduleNotification: jest.fn(async () => {}),
    cancelNotification: jest.fn(async () => {}),
    clearNotifications: jest.fn(async () => {}),
    addTapListener(onTap) {
      if (launchTarget) onTap(launchTarget);
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
    tapNotification: (target) => tapListeners.forEach((onTap) => onTap(target)),
  };
}
