import { SECOND_MS } from '@chef-hire/core/common/durations';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { getErrorMessage } from '../../format';
import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { LiveRegion } from '../feedback/live-region';
import { Row, Stack } from '../layout';
import { Text } from '../text';
import {
  createThemedStyles,
  HEADER_HEIGHT,
  MAX_WIDTHS,
  MIN_TOUCH_SIZE,
  RADII,
  SCREEN_PADDING,
} from '../theme';

const SHORT_DURATION_MS = 4 * SECOND_MS;
const LONG_DURATION_MS = 8 * SECOND_MS;

interface ToastOptions {
  title?: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface Toast extends ToastOptions {
  message: string;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, options?: ToastOptions): void {
  useToastStore.setState({ toast: { message, ...options } });
}

/** Fits a mutation's `onError`. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { isError: true });
}

function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

function ToastCard({ title, message, isError, action }: Toast): ReactNode {
  const styles = useStyles();

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <Row gap={4} style={[styles.toast, isError && styles.error]}>
      <Stack gap={0} grow paddingVertical={12} style={styles.text}>
        {title ? (
          <Text bold color="background">
            {title}
          </Text>
        ) : null}
        <Text size="small" color="background">
          {message}
        </Text>
      </Stack>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text size="small" bold color="background" decoration="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon={X}
        iconSize={18}
        color="background"
        label="Dismiss"
        onPress={dismissToast}
      />
    </Row>
  );
}

/** Sits under the header, where neither the keyboard nor the main action is in the way. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <LiveRegion
      role="status"
      message={toast?.message}
      style={[styles.host, { top: insets.top + HEADER_HEIGHT }]}
    >
      {toast && <ToastCard {...toast} />}
    </LiveRegion>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: MAX_WIDTHS.sheet,
    paddingStart: 16,
    borderRadius: RADII.control,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  error: { backgroundColor: colors.danger },
  text: { pointerEvents: 'none' },
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
}));
