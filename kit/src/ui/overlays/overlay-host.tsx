import { useEffect, useId, useState, type ReactNode } from 'react';
import { create } from 'zustand';
import { ConfirmDialogHost } from './confirm-dialog';
import { ToastHost } from './toast';

const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * Renders toasts and confirm dialogs. The app's root and each open Sheet mount a host, and only the
 * newest one renders, because a modal covers what is behind it.
 */
export function OverlayHost(): ReactNode {
  const hostId = useId();
  const isNewest = useHostStore((state) => state.hostIds.at(-1) === hostId);

  useEffect(() => {
    useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => {
      useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
    };
  }, [hostId]);

  if (!isNewest) return null;
  return (
    <>
      <ToastHost />
      <ConfirmDialogHost />
    </>
  );
}

/** Follows `value` only while no Sheet is open. For a value whose change would unmount that Sheet. */
export function useFrozenWhileSheetOpen<Value extends string | number | boolean>(
  value: Value,
): Value {
  const [previousValue, setPreviousValue] = useState(value);
  const currentValue = useHostStore((state) => (state.hostIds.length > 1 ? previousValue : value));
  if (currentValue !== previousValue) setPreviousValue(currentValue);
  return currentValue;
}
