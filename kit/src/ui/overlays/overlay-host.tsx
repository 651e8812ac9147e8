import { useEffect, useId, type ReactNode } from 'react';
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
