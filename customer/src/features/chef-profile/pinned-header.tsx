import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { createThemedStyles, Heading, MIN_TOUCH_SIZE, SCREEN_PADDING } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfileTab } from './profile-frame';

export const TITLE_BAR_HEIGHT = 64;
const BUTTON_SLOT_WIDTH = MIN_TOUCH_SIZE + 8;

interface PinnedHeaderProps {
  chef: ChefProfile;
  categoryChips: ReactNode;
}

/** Lies under the screen's floating buttons once the cover photo has scrolled away. */
export function PinnedHeader({ chef, categoryChips }: PinnedHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tab = useProfileTab(chef);
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.titleBar}>
        <Heading aria-hidden numberOfLines={1}>
          {chef.displayName}
        </Heading>
      </View>
      {tab === 'menu' && categoryChips}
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
