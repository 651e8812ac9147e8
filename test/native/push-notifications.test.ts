import { fetchClient } from '@chef-hire/kit/data';
import { requestPushPermission } from '@chef-hire/kit/device/push';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { seed, startApp, waitForText } from './support/app-test';
import {
  getExpoPushTokenAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  tapNotification,
  useNotificationSystem,
} from './support/fake-notifications';

const DELIVERY_NOTICE = { parentType: 'order', parentId: seed.delivery.id };
const TRACKING_TEXT = 'On its way from Test Kitchen';

const sendPut = jest.spyOn(fetchClient, 'PUT');

function setPermission(granted: boolean) {
  useNotificationSystem.setState({ permission: { granted, canAskAgain: false } });
}

async function openDiscover() {
  startApp('customer', seed.customer);
  await waitForText('Verified only');
}

beforeEach(() => useNotificationSystem.setState(useNotificationSystem.getInitialState()));

describe('registration', () => {
  test('a device with permission registers its token at start', async () => {
    setPermission(true);
    await openDiscover();

    await waitFor(() => expect(sendPut).toHaveBeenCalled());
    expect(sendPut.mock.calls).toEqual([
      ['/api/me/push-token', { body: { app: 'customer', token: 'ExponentPushToken[device]' } }],
    ]);
    await expect(sendPut.mock.results[0].value).resolves.toBeDefined();
  });

  test('starting the customer app never prompts', async () => {
    await openDiscover();
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    { answer: 'accepted', expectedCount: 1 },
    { answer: 'denied', expectedCount: 0 },
  ])(
    'a prompt that is $answer registers $expectedCount tokens',
    async ({ answer, expectedCount }) => {
      useNotificationSystem.setState({ isPromptAccepted: answer === 'accepted' });
      await openDiscover();
      await requestPushPermission();

      expect(sendPut).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('a user who has refused is not prompted again', async () => {
    setPermission(false);
    await requestPushPermission();
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('only Android gets a channel, and gets it before the prompt', async () => {
    await requestPushPermission();

    const [promptOrder] = requestPermissionsAsync.mock.invocationCallOrder;
    const earlierChannels = setNotificationChannelAsync.mock.invocationCallOrder.filter(
      (order) => order < promptOrder,
    );
    expect(earlierChannels).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('taps', () => {
  test('the tap that starts the customer app opens Tracking', async () => {
    tapNotification(DELIVERY_NOTICE);
    startApp('customer', seed.customer);
    await waitForText(TRACKING_TEXT);
  });

  test('the tap that starts the partner tool opens the ticket, above the inbox', async () => {
    tapNotification(DELIVERY_NOTICE);
    startApp('partner', seed.chef);
    await waitForText('Message the customer');

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await waitForText('to answer');
  });

  test('a tap on a message opens the conversation in a running app', async () => {
    await openDiscover();
    act(() => tapNotification({ ...DELIVERY_NOTICE, screen: 'messages' }));
    await waitForText('It is on its way.');
  });

  test('an open sheet does not cover the screen that a tap opens', async () => {
    await openDiscover();
    fireEvent.press(screen.getByRole('button', { name: 'Diet' }));
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);

    act(() => tapNotification(DELIVERY_NOTICE));
    await waitForText(TRACKING_TEXT);
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  });

  test('a handled tap is cleared, so that the next sign-in does not repeat it', async () => {
    tapNotification(DELIVERY_NOTICE);
    startApp('customer', seed.customer);
    await waitForText(TRACKING_TEXT);

    expect(useNotificationSystem.getState().lastResponse).toBeNull();
  });

  test('taps work in a build that cannot get a push token', async () => {
    setPermission(true);
    getExpoPushTokenAsync.mockRejectedValueOnce(new Error('No "projectId" found'));
    await openDiscover();

    act(() => tapNotification(DELIVERY_NOTICE));
    await waitForText(TRACKING_TEXT);
  });
});
