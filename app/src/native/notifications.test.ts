import * as expoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { requestNotifications } from 'react-native-permissions';
import { createNotifications } from './notifications';

jest.mock('react-native-permissions', () => ({ requestNotifications: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(expoNotifications);
const data = { targetType: 'alert', targetId: 'alert-1' };

function createResponse(date: number) {
  const notification = { date, request: { identifier: 'n1', content: { data } } };
  return { notification } as unknown as expoNotifications.NotificationResponse;
}

function emitResponse(date: number) {
  library.addNotificationResponseReceivedListener.mock.lastCall![0](createResponse(date));
}

function subscribeToTaps() {
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);
  return listener;
}

test('a notification is shown immediately with its payload', async () => {
  await createNotifications().showNotification({ id: 'n1', title: 'Low disk', body: 'FS-01', data });
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'n1',
    content: { title: 'Low disk', body: 'FS-01', data, sound: true },
    trigger: Platform.select({ ios: null, android: { channelId: 'workspace' } }),
  });
});

if (Platform.OS === 'android') {
  test('a notification uses a high-importance channel', async () => {
    await createNotifications().showNotification({ id: 'n1', title: 'Low disk', body: 'FS-01', data });
    expect(library.setNotificationChannelAsync.mock.lastCall).toMatchObject([
      'workspace',
      { importance: 'high' },
    ]);
  });
}

test('a banner is shown while the app is in the foreground', async () => {
  createNotifications();
  const handler = library.setNotificationHandler.mock.lastCall![0]!;
  const behavior = await handler.handleNotification(createResponse(1).notification);
  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test('the tap that launched the app is reported once', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(createResponse(1));
  const listener = subscribeToTaps();
  expect(listener).toHaveBeenCalledWith({ id: 'n1', data });
  emitResponse(1);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a notification that is shown again can be tapped again', () => {
  const listener = subscribeToTaps();
  emitResponse(1);
  emitResponse(2);
  expect(listener).toHaveBeenCalledTimes(2);
});

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
] as const)('a permission request that is %s resolves with %s', async (status, expected) => {
  jest.mocked(requestNotifications).mockResolvedValueOnce({ status, settings: {} });
  expect(await createNotifications().requestPermission()).toBe(expected);
});
