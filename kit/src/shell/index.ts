export { AppShell } from './app-shell';
export { CrashScreen } from './crash-screen';
export { NotFoundScreen } from './not-found-screen';
export { ScreenStack } from './screen-stack';
export { getSignInHref, RedirectAndReturn, useReturnHref } from './return-href';
export { SignInGate } from './sign-in-gate';
export { TabLayout } from './tab-layout';
export { TabBar, type TabDefinition } from './tab-bar';
