import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { fetchClient, queryClient } from '@chef-hire/kit/data';
import { requestPushPermission, usePushNotifications } from '@chef-hire/kit/device/push';
import { QueryClientProvider } from '@tanstack/react-query';
import * as Notifications from 'expo-notifications';
import { Stack } from 'expo-router';
import { act, renderRouter, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { create } from 'zustand';

const PUSH_TOKEN = 'ExponentPushToken[device]';
const ORDER_ID = '5d1f0c0e-8a53-4c0b-9d53-0b6f1c7a2e11';
const ORDER_DATA = { parentType: 'order', parentId: ORDER_ID, status: 'accepted' };

/** The operating system's record of the last tapped notification. */
const mockUseLastResponse = create<object | null>(() => null);

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  useLastNotificationResponse: () => mockUseLastResponse(),
  clearLastNotificationResponse: () => mockUseLastResponse.setState(null, true),
}));

const notifications = jest.mocked(Notifications);
const sendPut = jest.spyOn(fetchClient, 'PUT').mockResolvedValue({} as never);

function setPermission(granted: boolean, canAskAgain = true) {
  const permission = { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
  notifications.getPermissionsAsync.mockResolvedValue(permission);
  return permission;
}

function tapNotification(data: object) {
  mockUseLastResponse.setState({ notification: { request: { content: { data } } } }, true);
}

function SignedInLayout() {
  usePushNotifications('customer');
  return <Stack />;
}

async function startApp() {
  const app = renderRouter({
    _layout: () => (
      <QueryClientProvider client={queryClient}>
        <SignedInLayout />
      </QueryClientProvider>
    ),
    index: () => null,
    'orders/[id]/index': () => null,
    'orders/[id]/messages': () => null,
  });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return app;
}

beforeEach(() => {
  setPermission(true);
  notifications.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: PUSH_TOKEN });
});
afterEach(() => queryClient.clear());

describe('registration', () => {
  test('a device with permission registers its token at start', async () => {
    await startApp();

    expect(sendPut.mock.calls).toEqual([
      ['/api/me/push-token', { body: { app: 'customer', token: PUSH_TOKEN } }],
    ]);
  });

  test('starting the app never prompts', async () => {
    setPermission(false);

    await startApp();

    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    { answer: 'granted', expectedCount: 1 },
    { answer: 'denied', expectedCount: 0 },
  ])(
    'a prompt that is $answer registers $expectedCount tokens',
    async ({ answer, expectedCount }) => {
      setPermission(false);
      notifications.requestPermissionsAsync.mockImplementation(async () =>
        setPermission(answer === 'granted'),
      );
      await startApp();

      await act(requestPushPermission);

      expect(sendPut).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('a user who has refused is not prompted again', async () => {
    setPermission(false, false);

    await requestPushPermission();

    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('only Android gets a channel, and gets it before the prompt', async () => {
    const permission = setPermission(false);
    let channelCountAtPrompt;
    notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = notifications.setNotificationChannelAsync.mock.calls.length;
      return permission;
    });

    await requestPushPermission();

    expect(channelCountAtPrompt).toBe(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('taps', () => {
  test('the tap that starts the app opens Tracking', async () => {
    tapNotification(ORDER_DATA);

    const app = await startApp();

    expect(app.getPathname()).toBe(`/orders/${ORDER_ID}`);
  });

  test('a tap on a message opens the conversation in a running app', async () => {
    const app = await startApp();

    act(() => tapNotification({ ...ORDER_DATA, screen: 'messages' }));

    expect(app.getPathname()).toBe(`/orders/${ORDER_ID}/messages`);
  });

  test('a tap is not repeated after the next sign-in', async () => {
    tapNotification(ORDER_DATA);
    (await startApp()).unmount();

    const app = await startApp();

    expect(app.getPathname()).toBe('/');
  });

  test('taps work in a build that cannot get a push token', async () => {
    notifications.getExpoPushTokenAsync.mockRejectedValue(new Error('No "projectId" found'));
    const app = await startApp();

    act(() => tapNotification(ORDER_DATA));

    expect(app.getPathname()).toBe(`/orders/${ORDER_ID}`);
  });
});
