import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IsLaidOutContext, useIsLaidOut } from './use-is-laid-out';

/** Lets the selected panel paint first. */
const PRELOAD_DELAY_MS = 300;

interface TabPanelProps {
  isSelected: boolean;
  /** Mounts at once. The rows in a List's frame need this, because the List measures them on mount. */
  isEager?: boolean;
  /** Fills its parent, rather than taking the height of its content. */
  grow?: boolean;
  children: ReactNode;
}

/**
 * The content of a tab. While unselected it renders in the background and keeps its layout and
 * scroll position, so that selecting it costs one paint. Sibling panels need a parent of their own.
 */
export function TabPanel({
  isSelected,
  isEager = false,
  grow = false,
  children,
}: TabPanelProps): ReactNode {
  const isParentLaidOut = useIsLaidOut();
  const [isPreloaded, setIsPreloaded] = useState(false);
  useEffect(() => {
    if (!isParentLaidOut) return;
    const timer = setTimeout(() => startTransition(() => setIsPreloaded(true)), PRELOAD_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsPreloaded(false);
    };
  }, [isParentLaidOut]);

  const isLaidOut = isParentLaidOut && (isSelected || isPreloaded);
  const [isMounted, setIsMounted] = useState(isSelected || isEager);
  if (isLaidOut && !isMounted) setIsMounted(true);

  return (
    <View
      aria-hidden={!isSelected}
      collapsable={false}
      style={[(grow || !isSelected) && styles.fill, !isSelected && styles.hidden]}
    >
      <IsLaidOutContext value={isLaidOut}>{isMounted && children}</IsLaidOutContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, overflow: 'hidden' },
  // Only the web has `visibility`, which also takes the controls out of the Tab key's reach.
  hidden: Platform.OS === 'web' ? { visibility: 'hidden' } : { opacity: 0, pointerEvents: 'none' },
});
