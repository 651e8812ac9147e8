import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, Heading, Icon, Stack, Text, useColors } from '../ui';
import { AppThemeProvider } from './app-theme-provider';

function restartApp(): void {
  if (Platform.OS === 'web') window.location.assign(`${process.env.EXPO_BASE_URL ?? ''}/`);
  else void reloadAppAsync();
}

function CrashMessage({ retry }: ErrorBoundaryProps): ReactNode {
  const colors = useColors();
  return (
    <Stack
      role="main"
      grow
      gap={16}
      padding={24}
      align="center"
      justify="center"
      style={{ backgroundColor: colors.background }}
    >
      <Icon icon={CookingPot} size={48} color="brand" />
      <Heading level={1} size="medium" align="center">
        Something went wrong
      </Heading>
      <Text color="muted" align="center">
        This screen stopped working. Your orders and bookings are safe.
      </Text>
      <Stack gap={8}>
        <Button label="Try again" onPress={() => void retry()} />
        <Button label="Back to the start" variant="secondary" onPress={restartApp} />
      </Stack>
    </Stack>
  );
}

/** Replaces the root layout after a render error, so it has none of its providers and no navigator. */
export function CrashScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <AppThemeProvider>
      <CrashMessage {...props} />
    </AppThemeProvider>
  );
}
