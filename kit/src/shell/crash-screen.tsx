import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, Heading, Stack, Text, useColors } from '../ui';

function restartApp(): void {
  if (Platform.OS === 'web') window.location.assign(`${process.env.EXPO_BASE_URL ?? ''}/`);
  else void reloadAppAsync();
}

/** Replaces the root layout after a render error, so it can use neither a provider nor the navigator. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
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
