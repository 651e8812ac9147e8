import { useEffect, useId, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { create } from 'zustand';
import { Button } from '../controls/button';
import { Stack } from '../layout';
import { Heading, Text } from '../text';
import { createThemedStyles, MAX_WIDTHS, RADII } from '../theme';
import type { ConfirmOptions } from './confirm-options';
import { ModalFrame } from './modal-frame';

interface ConfirmRequest extends ConfirmOptions {
  ownerId: string;
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmStore = create<{ request: ConfirmRequest | null }>(() => ({ request: null }));

function resolveRequest(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

/** Returns a function that opens a dialog. It resolves to false if the caller unmounts first. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const ownerId = useId();
  useEffect(
    () => () => {
      if (useConfirmStore.getState().request?.ownerId === ownerId) resolveRequest(false);
    },
    [ownerId],
  );

  return (options) => {
    resolveRequest(false);
    return new Promise((resolve) => {
      useConfirmStore.setState({ request: { ...options, ownerId, resolve } });
    });
  };
}

export function ConfirmDialogHost(): ReactNode {
  const styles = useStyles();
  const request = useConfirmStore((state) => state.request);
  if (!request) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = request;
  return (
    <ModalFrame label={title} onClose={() => resolveRequest(false)}>
      <View style={styles.container}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Stack gap={8}>
            <Heading size="medium">{title}</Heading>
            {message ? <Text color="muted">{message}</Text> : null}
          </Stack>
          <View style={styles.buttons}>
            <Button
              grow
              variant="secondary"
              label={cancelLabel}
              onPress={() => resolveRequest(false)}
            />
            <Button
              grow
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => resolveRequest(true)}
            />
          </View>
        </ScrollView>
      </View>
    </ModalFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: MAX_WIDTHS.dialog,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: 20, padding: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 8 },
}));
