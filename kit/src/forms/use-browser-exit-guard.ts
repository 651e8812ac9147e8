type DiscardGuard = (discard: () => void) => void;

/** On a phone, every way of closing a screen passes through the navigator. */
export const useBrowserExitGuard: (isEnabled: boolean, guardDiscard: DiscardGuard) => void = () =>
  undefined;
