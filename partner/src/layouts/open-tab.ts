import { router, type Href } from 'expo-router';

/** `navigate` alone would push a second tab navigator, and `dismissTo` alone cannot switch tabs. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
