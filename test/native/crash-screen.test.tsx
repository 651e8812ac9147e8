import { Text } from '@chef-hire/kit/ui';
import { describe, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { renderRoutes } from './support/render-routes';

// React logs each error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation(() => undefined);

/** Renders the app's root layout around a screen that throws until `isBroken` is cleared. */
async function renderCrashedApp(app: string) {
  const fault = { isBroken: true };
  function FaultyScreen() {
    if (fault.isBroken) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  const routes = {
    './_layout.tsx': jest.requireActual(`../../${app}/src/app/_layout.tsx`),
    './index.tsx': { default: FaultyScreen },
  };
  renderRoutes(Object.keys(routes), (routeFile) => routes[routeFile]);
  await screen.findByText('Something went wrong');
  return fault;
}

describe.each(['customer', 'partner'])('after a crash in the %s app', (app) => {
  test('"Try again" renders the screen again', async () => {
    const fault = await renderCrashedApp(app);
    fault.isBroken = false;

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Recovered')).toBeTruthy();
  });

  test('"Back to the start" reloads the app', async () => {
    await renderCrashedApp(app);

    fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});
