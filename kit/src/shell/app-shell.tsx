import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { DataProvider, useIsSignedIn } from '../data';
import { KeyboardProvider } from '../device/keyboard';
import {
  clearAnnouncement,
  HeadingFontContext,
  OverlayHost,
  useColors,
  useIsDarkTheme,
} from '../ui';
import { OfflineBannerFrame } from './offline-banner-frame';
import { ScreenStack } from './screen-stack';

const HEADING_FONT_FAMILY = 'Fraunces_600SemiBold';

void SplashScreen.preventAutoHideAsync();

function useNavigationTheme(): Theme {
  const { background, brand, divider, surface, text } = useColors();
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  return {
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
}

/** Holds the splash screen until the font has loaded or failed. Returns whether it loaded. */
function useHeadingFont(): boolean {
  const [isLoaded, error] = useFonts({ [HEADING_FONT_FAMILY]: Fraunces_600SemiBold });
  useEffect(() => {
    if (isLoaded || error) SplashScreen.hide();
  }, [isLoaded, error]);
  return isLoaded;
}

/** The root layout. It mounts the navigator at once, so that a notification can open a screen on a cold start. */
export function AppShell(): ReactNode {
  const navigationTheme = useNavigationTheme();
  const isFontLoaded = useHeadingFont();
  const isSignedIn = useIsSignedIn();

  // An announcement can hold a message or an order of the previous account.
  useEffect(() => {
    if (!isSignedIn) clearAnnouncement();
  }, [isSignedIn]);
  return (
    <ThemeProvider value={navigationTheme}>
      <HeadingFontContext value={isFontLoaded ? HEADING_FONT_FAMILY : undefined}>
        <KeyboardProvider>
          <DataProvider>
            <StatusBar style="auto" />
            <OfflineBannerFrame>
              <ScreenStack />
            </OfflineBannerFrame>
            <OverlayHost />
          </DataProvider>
        </KeyboardProvider>
      </HeadingFontContext>
    </ThemeProvider>
  );
}
