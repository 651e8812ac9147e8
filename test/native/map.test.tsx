import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { queryClient } from '@chef-hire/kit/data';
import { CourierMap, PinMap } from '@chef-hire/kit/device/map';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import type { ReactElement } from 'react';
import { IsDarkThemeContext } from '../../kit/src/ui/theme';

const HOME = { lat: 41.9088, lng: -87.6775 };
const COURIER_POSITION = { lat: 41.9105, lng: -87.665 };
const DARK_STYLE_URL = 'https://server.invalid/dark-style.json';

function renderMap(map: ReactElement) {
  render(<QueryClientProvider client={queryClient}>{map}</QueryClientProvider>);
}

async function moveAddressMap(userInteraction: boolean) {
  const nativeEvent = { center: [-87.68, 41.91], userInteraction };
  fireEvent(await screen.findByLabelText('Address map'), 'regionDidChange', { nativeEvent });
}

beforeEach(() => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
  queryClient.setQueryData(['get', '/api/config'], {
    mapStyleUrl: 'https://server.invalid/style.json',
    mapDarkStyleUrl: DARK_STYLE_URL,
  });
});
afterEach(() => queryClient.clear());

test("the courier's marker is placed longitude first", async () => {
  renderMap(
    <CourierMap destination={HOME} courierPosition={COURIER_POSITION} onLoadError={jest.fn()} />,
  );

  await screen.findByRole('img', { name: 'Courier' });

  expect(screen.UNSAFE_getByProps({ id: 'courier' }).props.lngLat).toEqual([-87.665, 41.9105]);
});

test('without a position the map shows only the destination', async () => {
  renderMap(<CourierMap destination={HOME} courierPosition={null} onLoadError={jest.fn()} />);

  await screen.findByRole('img', { name: 'Your address' });

  expect(screen.queryByRole('img', { name: 'Courier' })).toBeNull();
});

test('dragging the map moves the pin', async () => {
  const onChange = jest.fn();
  renderMap(<PinMap point={HOME} onChange={onChange} />);

  await moveAddressMap(true);

  expect(onChange).toHaveBeenCalledWith({ lat: 41.91, lng: -87.68 });
});

test("the camera's own animation does not move the pin", async () => {
  const onChange = jest.fn();
  renderMap(<PinMap point={HOME} onChange={onChange} />);

  await moveAddressMap(false);

  expect(onChange).not.toHaveBeenCalled();
});

test('the map takes the dark style in the dark theme', async () => {
  renderMap(
    <IsDarkThemeContext value>
      <PinMap point={HOME} onChange={jest.fn()} />
    </IsDarkThemeContext>,
  );

  expect((await screen.findByLabelText('Address map')).props.mapStyle).toBe(DARK_STYLE_URL);
});

test('the map is hidden when its style fails to load', async () => {
  renderMap(<PinMap point={HOME} onChange={jest.fn()} />);

  fireEvent(await screen.findByLabelText('Address map'), 'didFailLoadingMap');

  expect(screen.toJSON()).toBeNull();
});

test('the map is hidden in Expo Go', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);

  renderMap(<PinMap point={HOME} onChange={jest.fn()} />);

  await waitFor(() => expect(screen.toJSON()).toBeNull());
});
