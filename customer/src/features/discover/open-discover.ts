import { router } from 'expo-router';

/** Closes the screens above the tabs. A link to `/` would stack a second set of tabs on them. */
export function openDiscover(): void {
  router.dismissTo('/');
}
