import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { use, useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DataProvider, useIsSignedIn } from '../data';
import { KeyboardProvider } from '../device/keyboard';
import {
  clearAnnouncement,
  HeadingFontContext,
  IsDarkThemeContext,
  OverlayHost,
  useColors,
} from '../ui';
import { OfflineBannerFrame } from './offline-banner-frame';
import { ScreenStack } from './screen-stack';

const HEADING_FONT_FAMILY = 'Fraunces_600SemiBold';

void SplashScreen.preventAutoHideAsync();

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
  const isDarkTheme = useColorScheme() === 'dark';
  const isFontLoaded = useHeadingFont();
  const isSignedIn = useIsSignedIn();

  // An announcement can hold a message or an order of the previous account.
  useEffect(() => {
    if (!isSignedIn) clearAnnouncement();
  }, [isSignedIn]);
  return (
    <IsDarkThemeContext value={isDarkTheme}>
      <HeadingFontContext value={isFontLoaded ? HEADING_FONT_FAMILY : undefined}>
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
      </HeadingFontContext>
    </IsDarkThemeContext>
  );
}
