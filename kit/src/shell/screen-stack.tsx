import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Each Screen draws its own header. */
export function ScreenStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
