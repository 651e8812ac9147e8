import { useIsFocused } from 'expo-router';
import { createContext, use } from 'react';

/** Set within tabs, whose screens keep their layout while another tab has the focus. */
export const IsLaidOutContext = createContext<boolean | null>(null);

/** False while a screen of the stack covers the caller. */
export function useIsLaidOut(): boolean {
  const isFocused = useIsFocused();
  return use(IsLaidOutContext) ?? isFocused;
}
