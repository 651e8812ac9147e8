import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';

/**
 * Suspends the effects of `children` while their screen is covered. A covered screen has
 * `display: none`, where FlashList would measure each row as zero and so mount every row.
 */
export function FocusBoundary({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <Activity mode={isFocused ? 'visible' : 'hidden'}>{children}</Activity>;
}
