import { createThemedStyles, MIN_TOUCH_SIZE, SCREEN_PADDING, Text } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TITLE_BAR_HEIGHT = 64;
const BUTTON_SLOT_WIDTH = MIN_TOUCH_SIZE + 8;

interface PinnedHeaderProps {
  title: string;
  children: ReactNode;
}

/** Lies under the screen's floating buttons once the cover photo has scrolled away. */
export function PinnedHeader({ title, children }: PinnedHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.titleBar}>
        <Text bold size="large" numberOfLines={1}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    position: 'absolute',
    top: 0,
    width: '100%',
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  titleBar: {
    height: TITLE_BAR_HEIGHT,
    justifyContent: 'center',
    paddingTop: 4,
    paddingStart: BUTTON_SLOT_WIDTH + 4,
    paddingEnd: 2 * BUTTON_SLOT_WIDTH,
  },
}));
