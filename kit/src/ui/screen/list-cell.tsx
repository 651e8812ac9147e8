import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Drops a layout event that arrives after its cell was removed, and gives any other to the cell's
 * current handler. FlashList throws on the index of a removed item (Shopify/flash-list#2291).
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => currentHandler.current?.(event)} />;
}
