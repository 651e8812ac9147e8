import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

/** expo-router's own renderRouter stops the clock, under which a request to a real server times out. */
export function renderRoutes(
  routeFiles: string[],
  loadRoute: (routeFile: string) => unknown,
  url = '/',
) {
  const context = Object.assign(loadRoute, {
    keys: () => routeFiles,
    resolve: String,
    id: 'routes',
  });
  return render(<ExpoRoot context={context} location={url} />);
}

/** For a component that needs a navigator. */
export function renderAsScreen(element: ReactNode) {
  return renderRoutes(['./index.tsx'], () => ({ default: () => element }));
}
