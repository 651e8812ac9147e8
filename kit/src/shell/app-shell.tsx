import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use, useEffect, type ReactNode } from 'react';
import { DataProvider, useIsSignedIn } from '../data';
import { KeyboardProvider } from '../device/keyboard';
import { clearAnnouncement, IsDarkThemeContext, OverlayHost, useColors } from '../ui';
import { AppThemeProvider } from './app-theme-provider';
import { OfflineBannerFrame } from './offline-banner-frame';
import { ScreenStack } from './screen-stack';

function NavigationThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { background, brand, divider, surface, text } = useColors();
  const baseTheme = use(IsDarkThemeContext) ? DarkTheme : DefaultTheme;
  const theme: Theme = {
    ...baseTheme,
    colors: {
      background,
      text,
      primary: brand,
      notification: brand,
      card: surface,
      border: divider,
    },
  };
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}

/** The root layout. It mounts the navigator at once, so that a notification can open a screen on a cold start. */
export function AppShell(): ReactNode {
  const isSignedIn = useIsSignedIn();

  // An announcement can hold a message or an order of the previous account.
  useEffect(() => {
    if (!isSignedIn) clearAnnouncement();
  }, [isSignedIn]);
  return (
    <AppThemeProvider>
      <KeyboardProvider>
        <DataProvider>
          <StatusBar style="auto" />
          <OfflineBannerFrame>
            <NavigationThemeProvider>
              <ScreenStack />
            </NavigationThemeProvider>
          </OfflineBannerFrame>
          <OverlayHost />
        </DataProvider>
      </KeyboardProvider>
    </AppThemeProvider>
  );
}
