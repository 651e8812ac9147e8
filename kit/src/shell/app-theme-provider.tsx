import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from '../device/color-scheme';
import { HeadingFontContext, IsDarkThemeContext } from '../ui';

const HEADING_FONT_FAMILY = 'Fraunces_600SemiBold';

void SplashScreen.preventAutoHideAsync();

/** Provides the colour scheme and the heading font. It holds the splash screen until the font has loaded or failed. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const isDarkTheme = useColorScheme() === 'dark';
  const [isFontLoaded, fontError] = useFonts({ [HEADING_FONT_FAMILY]: Fraunces_600SemiBold });
  useEffect(() => {
    if (isFontLoaded || fontError) SplashScreen.hide();
  }, [isFontLoaded, fontError]);

  return (
    <IsDarkThemeContext value={isDarkTheme}>
      <HeadingFontContext value={isFontLoaded ? HEADING_FONT_FAMILY : undefined}>
        {children}
      </HeadingFontContext>
    </IsDarkThemeContext>
  );
}
