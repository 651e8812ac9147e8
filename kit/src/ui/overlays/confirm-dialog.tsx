// Phones use the system's alert. A Modal would not do: iOS cannot dismiss a Sheet while a Modal over
// it is still closing, and the empty Sheet would then block every touch.
import { useEffect, useRef, type ReactNode } from 'react';
import { Alert } from 'react-native';
import type { ConfirmOptions } from './confirm-options';

/** Returns a function that opens a dialog. It resolves to false if the caller unmounts first. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(isMounted.current),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
}

export function ConfirmDialogHost(): ReactNode {
  return null;
}
