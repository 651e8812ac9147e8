import { describe, expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { seed, startApp } from './support/app-test';

describe.each([
  { app: 'customer', user: seed.customer, settingsUrl: '/profile' },
  { app: 'partner', user: seed.chef, settingsUrl: '/account' },
] as const)("the $app app's settings", ({ app, user, settingsUrl }) => {
  test.each([
    ['Help and contact', seed.supportUrl],
    ['Terms of service', seed.termsUrl],
    ['Privacy policy', seed.privacyUrl],
  ])('"%s" opens %s', async (label, url) => {
    startApp(app, user, settingsUrl);

    fireEvent.press(await screen.findByText(label));

    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });
});
