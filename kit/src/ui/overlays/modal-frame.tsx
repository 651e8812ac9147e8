import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useColors } from '../theme';

interface ModalFrameProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal over a scrim. A tap on the scrim, Escape and Android's Back all call `onClose`. */
export function ModalFrame({ label, onClose, children }: ModalFrameProps): ReactNode {
  const colors = useColors();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      // On the web a modal has no role and traps no focus until its animation ends.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* A modal covers the tab bar and the offline banner, so it measures its own insets. */}
      <SafeAreaProvider>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </SafeAreaProvider>
    </Modal>
  );
}
