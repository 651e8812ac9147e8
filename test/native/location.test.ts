import { beforeEach, expect, jest, test } from '@jest/globals';
import { getCurrentPosition, watchPosition } from '@chef-hire/kit/device/location';
import * as Location from 'expo-location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual<typeof Location>('expo-location').Accuracy,
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const POINT = { lat: 41.9088, lng: -87.6775 };
const POSITION = {
  coords: { latitude: POINT.lat, longitude: POINT.lng },
} as Location.LocationObject;

const location = jest.mocked(Location);
const listener = { onPosition: jest.fn(), onUnavailable: jest.fn() };
const removeSubscription = jest.fn();

function setPermission(granted: boolean) {
  location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted,
  } as Location.LocationPermissionResponse);
}

beforeEach(() => {
  setPermission(true);
  location.getCurrentPositionAsync.mockResolvedValue(POSITION);
  location.watchPositionAsync.mockImplementation(async (_options, onPosition) => {
    onPosition(POSITION);
    return { remove: removeSubscription };
  });
});

test('the current position is returned as a point', async () => {
  expect(await getCurrentPosition()).toEqual(POINT);
});

test('there is no position when permission is denied', async () => {
  setPermission(false);

  expect(await getCurrentPosition()).toBeNull();
});

test('there is no position when location services are off', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await getCurrentPosition()).toBeNull();
});

test('waiting for a position times out', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const pendingPosition = getCurrentPosition();
  await jest.runAllTimersAsync();

  expect(await pendingPosition).toBeNull();
});

test('a watch reports each position', async () => {
  watchPosition(listener);
  await jest.runAllTimersAsync();

  expect(listener.onPosition).toHaveBeenCalledWith(POINT);
});

test('a watch reports a denied permission', async () => {
  setPermission(false);

  watchPosition(listener);
  await jest.runAllTimersAsync();

  expect(listener.onUnavailable).toHaveBeenCalledTimes(1);
  expect(listener.onPosition).not.toHaveBeenCalled();
});

test('a watch that is stopped during the permission prompt does not keep running', async () => {
  const stopWatching = watchPosition(listener);

  stopWatching();
  await jest.runAllTimersAsync();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
