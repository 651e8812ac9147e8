import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView, ShrinkingScrollView } from '../../device/keyboard';
import { IconButton } from '../controls/icon-button';
import { Row, Stack } from '../layout';
import { Heading } from '../text';
import { createThemedStyles, MAX_WIDTHS, RADII, SCREEN_PADDING, useIsDesktop } from '../theme';
import { ModalFrame } from './modal-frame';
import { OverlayHost } from './overlay-host';

/** A longer title, such as a meal's name, takes the smaller heading. */
const MAX_LARGE_TITLE_LENGTH = 40;

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetPanel({ title, onClose, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  return (
    <View
      style={[styles.container, isDesktop && styles.desktopContainer, { marginTop: insets.top }]}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.panel, isDesktop && styles.desktopPanel, { paddingBottom: insets.bottom }]}
      >
        <Row align="flex-start" style={styles.header}>
          <Heading
            size={title.length > MAX_LARGE_TITLE_LENGTH ? 'small' : 'medium'}
            grow
            style={styles.title}
          >
            {title}
          </Heading>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </Row>
        <ShrinkingScrollView>
          <View style={styles.content}>{children}</View>
        </ShrinkingScrollView>
        {footer ? (
          <Stack gap={8} style={styles.footer}>
            {footer}
          </Stack>
        ) : null}
      </View>
    </View>
  );
}

/** A bottom sheet on a phone, and a centred dialog on a desktop. Its content mounts when it opens. */
export function Sheet(props: SheetProps): ReactNode {
  const styles = useStyles();
  // A modal would otherwise stay above a screen that a link or a notification opens.
  const isScreenFocused = useIsFocused();
  if (!props.isOpen || !isScreenFocused) return null;
  return (
    <ModalFrame label={props.title} onClose={props.onClose}>
      <KeyboardAvoidingView style={styles.keyboardArea}>
        <SheetPanel {...props} />
      </KeyboardAvoidingView>
      <OverlayHost />
    </ModalFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keyboardArea: { flex: 1, pointerEvents: 'box-none' },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: 32,
    pointerEvents: 'box-none',
  },
  desktopContainer: { justifyContent: 'center', paddingBottom: 32 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTHS.sheet,
    // In the dark theme the scrim alone does not show where the panel ends.
    boxShadow: `0 0 0 1px ${colors.divider}`,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  desktopPanel: { borderRadius: RADII.sheet },
  header: { paddingTop: 12, paddingStart: SCREEN_PADDING, paddingEnd: 8 },
  title: { paddingVertical: 8 },
  content: { gap: 16, padding: SCREEN_PADDING, paddingTop: 8 },
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
