import { SignInScreen } from '@chef-hire/kit/sign-in';
import type { ReactNode } from 'react';

export function CustomerSignInScreen(): ReactNode {
  return (
    <SignInScreen
      headline="Home cooking, from chefs near you"
      tagline="Order dinner to your door, or book a private chef for your own table."
    />
  );
}
