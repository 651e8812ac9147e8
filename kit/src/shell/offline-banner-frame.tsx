import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../data';
import { Icon, LiveRegion, Row, Stack, Text, useColors } from '../ui';

const OFFLINE_MESSAGE = "You're offline. Showing what was saved.";

/** While offline, shows a banner that takes over the top safe area from `children`. */
export function OfflineBannerFrame({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return (
    <Stack gap={0} grow style={{ backgroundColor: colors.background }}>
      {!isOnline && (
        <LiveRegion
          role="alert"
          message={OFFLINE_MESSAGE}
          style={{ paddingTop: insets.top, backgroundColor: colors.cautionFill }}
        >
          <Row justify="center" padding={8}>
            <Icon icon={WifiOff} size={16} color="caution" />
            <Text size="small" color="caution">
              {OFFLINE_MESSAGE}
            </Text>
          </Row>
        </LiveRegion>
      )}
      <SafeAreaInsetsContext value={isOnline ? insets : { ...insets, top: 0 }}>
        {children}
      </SafeAreaInsetsContext>
    </Stack>
  );
}
