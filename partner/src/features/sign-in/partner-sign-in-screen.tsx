import { SignInScreen } from '@chef-hire/kit/sign-in';
import type { ReactNode } from 'react';

export function PartnerSignInScreen(): ReactNode {
  return (
    <SignInScreen
      headline="Your kitchen, your menu, your hours"
      tagline="Sign in to cook for people near you, or to deliver for a chef who invited you."
    />
  );
}
