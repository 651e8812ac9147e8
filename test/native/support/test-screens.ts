import type { AppName } from '@chef-hire/core/notifications/schemas';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { listRouteFiles, startApp, waitForText, type TestUser } from './app-test';

interface ScreenCase {
  /** The route file's path without its groups, such as `/orders/[id]`. */
  route: string;
  /** Fills the route's dynamic segment. */
  id?: string;
  query?: string;
  /** Replaces the app's default user. */
  user?: TestUser;
  /** Shown only once the screen has its data. */
  expectedText: string;
}

function listRoutes(app: AppName) {
  return listRouteFiles(app)
    .filter((file) => !file.endsWith('/_layout.tsx'))
    .map((file) => file.replace(/^\.|\/\([^)]+\)|(\/index)?\.tsx$/g, '') || '/');
}

/** A browser shows such text, but a phone throws. */
function findStringsOutsideText(nodes = [screen.toJSON()].flat()): string[] {
  return nodes.flatMap((node) => {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : findStringsOutsideText(node.children ?? []);
  });
}

export function testScreens(app: AppName, defaultUser: TestUser, screenCases: ScreenCase[]) {
  test('every route file has a case', () => {
    expect(new Set(screenCases.map(({ route }) => route))).toEqual(new Set(listRoutes(app)));
  });

  test.each(screenCases)(
    '$route shows "$expectedText"',
    async ({ route, id = '', query = '', user = defaultUser, expectedText }) => {
      startApp(app, user, route.replace(/\[\w+\]/, id) + query);
      await waitForText(expectedText);

      expect(findStringsOutsideText()).toEqual([]);
    },
  );
}
