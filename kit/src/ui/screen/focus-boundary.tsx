import type { ReactNode } from 'react';

/** A phone keeps the layout of a covered screen, so there is nothing to suspend. */
export function FocusBoundary({ children }: { children: ReactNode }): ReactNode {
  return children;
}
