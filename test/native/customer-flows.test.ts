import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { DeviceEventEmitter, Platform } from 'react-native';
import { seed, startApp, waitForText } from './support/app-test';

jest.mock('expo-location');

const location = jest.mocked(Location);

test('with location allowed, Discover lists the chefs nearby', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 41.91, longitude: -87.68 },
  });
  startApp('customer', seed.userWithoutAddress);

  await waitForText('Test Kitchen');
});

test('with location denied, choosing a region lists its chefs', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  startApp('customer', seed.userWithoutAddress);
  fireEvent.press(await screen.findByText('Illinois'));

  await waitForText('Test Kitchen');
});

test('a profile that opens on the booking tab shows its meals only under Menu', async () => {
  startApp('customer', seed.customer, `/chefs/${seed.kitchen.id}?tab=book`);
  await waitForText('Free cancellation');
  await screen.findByText('Mapo tofu', { includeHiddenElements: true });
  expect(screen.queryByText('Mapo tofu')).toBeNull();

  fireEvent.press(screen.getByText('Menu'));

  await waitForText('Mapo tofu');
});

test('Tracking keeps its timeline when the map cannot load', async () => {
  startApp('customer', seed.customer, `/orders/${seed.delivery.id}`);
  fireEvent(await screen.findByLabelText('Delivery map'), 'didFailLoadingMap');

  expect(screen.queryByLabelText('Delivery map')).toBeNull();
  expect(screen.queryByLabelText('Timeline')).not.toBeNull();
});

if (Platform.OS === 'android') {
  test('Back returns from the code to the contact that was typed', async () => {
    startApp('customer', null);
    fireEvent.changeText(await screen.findByLabelText(/e-mail/i), 'new@test.example');
    fireEvent.press(screen.getByText('Send code'));
    await waitForText('Check your e-mail');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.queryByDisplayValue('new@test.example')).not.toBeNull();
  });
}
