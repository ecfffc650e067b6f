import { randomUUID } from 'node:crypto';
import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { createFakeServices, createTokenStorage } from '../../../test/fakeServices';
import { notificationService } from './notificationAdapter';
import { definePushCollectionTask } from './pushCollectionTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const api = new MockAdapter(axios);
const AFTERNOON = new Date(2027, 4, 11, 15);
const message = {
  id: 'push-1',
  channel: 'frost',
  title: 'Frost on Tuesday night',
  body: 'Cover your basil.',
  deliverAt: null,
  target: { alertId: randomUUID() },
};
const reminder = { ...message, id: 'reminder-1', deliverAt: AFTERNOON.toISOString() };

/** Returns the function that the operating system runs. */
function defineBackgroundTask(overrides) {
  definePushCollectionTask(createFakeServices({ notifications: notificationService, ...overrides }));
  return defineTask.mock.lastCall[1];
}

/** Each call stands for a new process on the same phone. */
function collectMessages(messages, overrides) {
  api.onGet('/pushes').reply(200, messages);
  return defineBackgroundTask(overrides)();
}

beforeEach(() => {
  jest.clearAllMocks();
  api.reset();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
});

describe('the background task', () => {
  it('asks to run every 15 minutes', () => {
    defineBackgroundTask();

    expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 15 });
  });

  it('shows a message at once on the channel of its type', async () => {
    await collectMessages([message]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: message.id,
      content: { title: message.title, body: message.body, data: message.target, sound: true },
      trigger: { channelId: 'frost' },
    });
  });

  it('shows a message once across restarts', async () => {
    await collectMessages([message]);
    await collectMessages([message]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('tries again after the system refuses a notification', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Refused'));
    await collectMessages([message]);

    await collectMessages([message]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it('schedules a message for its deliverAt', async () => {
    await collectMessages([reminder]);

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
      type: 'date',
      date: AFTERNOON,
      channelId: 'frost',
    });
  });

  it('does not repeat a scheduled message after its time', async () => {
    await collectMessages([reminder]);

    await collectMessages([reminder], { clock: { getNow: () => AFTERNOON } });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  it('cancels a scheduled message that the backend has withdrawn', async () => {
    await collectMessages([reminder]);

    await collectMessages([]);

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(reminder.id);
  });

  it('shows nothing without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    await collectMessages([message]);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('makes no request while signed out', async () => {
    await collectMessages([message], { tokenStorage: createTokenStorage(null) });

    expect(api.history.get).toEqual([]);
  });

  it('fails offline and keeps what is scheduled', async () => {
    api.onGet('/pushes').networkError();

    expect(await defineBackgroundTask()()).toBe(BackgroundTaskResult.Failed);
    expect(Notifications.cancelAllScheduledNotificationsAsync).not.toHaveBeenCalled();
  });

  it('cancels everything when the session has ended', async () => {
    api.onAny().reply(401);

    await defineBackgroundTask()();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  });
});

describe('the notification adapter', () => {
  it.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('reads a denial with canAskAgain %s as %s', async (canAskAgain, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain });

    expect(await notificationService.getPermission()).toBe(expectedPermission);
  });

  it('creates a channel for each type before it asks, on Android only', async () => {
    let channelIds;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
      return { granted: true };
    });

    await notificationService.requestPermission();

    expect(channelIds).toEqual(
      Platform.select({
        ios: [],
        android: ['frost', 'drought', 'harvest', 'pest', 'fertiliser', 'anomaly', 'support'],
      }),
    );
  });

  it('reports and clears the tap that started the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce({
      notification: { request: { content: { data: message.target } } },
    });
    const onTap = jest.fn();

    notificationService.addTapListener(onTap);

    expect(onTap.mock.calls).toEqual([[message.target]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
