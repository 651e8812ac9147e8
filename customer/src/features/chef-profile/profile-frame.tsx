import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import {
  Columns,
  createOptions,
  SCREEN_PADDING,
  Section,
  Stack,
  TabPanel,
  Tabs,
  useIsDesktop,
} from '@chef-hire/kit/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookingTab } from '../booking/booking-tab';
import { ChefDetails } from './chef-details';
import { ChefHero } from './chef-hero';
import { ChefSummary } from './chef-summary';
import { LatestReviews } from './latest-reviews';
import { BookingTerms } from './service-terms';

const TAB_OPTIONS = createOptions(['menu', 'book'], { menu: 'Menu', book: 'Book this chef' });

interface ChefProps {
  chef: ChefProfile;
}

export function useProfileTab({ offersBooking, offersDelivery }: ChefProfile): 'menu' | 'book' {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return offersBooking && (tab === 'book' || !offersDelivery) ? 'book' : 'menu';
}

const BookingOffer = memo(function BookingOffer({ chef }: ChefProps): ReactNode {
  return (
    <Stack paddingHorizontal={SCREEN_PADDING} paddingVertical={8} style={styles.bookingOffer}>
      <BookingTerms chef={chef} />
      <BookingTab chef={chef} />
    </Stack>
  );
});

const ProfileFooter = memo(function ProfileFooter({ chef }: ChefProps): ReactNode {
  return (
    <Stack padding={SCREEN_PADDING}>
      <Columns
        left={
          <Section title="About the chef">
            <ChefDetails chef={chef} />
          </Section>
        }
        right={<LatestReviews chefId={chef.id} />}
      />
    </Stack>
  );
});

/** Everything that scrolls with the menu. It reads the tab itself, so that a switch renders no row. */
export function ProfileFrame({ chef, menu }: ChefProps & { menu: ReactNode }): ReactNode {
  const tab = useProfileTab(chef);
  const isDesktop = useIsDesktop();
  return (
    <>
      <ChefHero chef={chef} />
      <Stack style={styles.summary}>
        <ChefSummary chef={chef} />
        {chef.offersDelivery && chef.offersBooking && (
          <View style={isDesktop && styles.desktopTabs}>
            <Tabs
              label="Service"
              options={TAB_OPTIONS}
              value={tab}
              onChange={(nextTab) => router.setParams({ tab: nextTab })}
            />
          </View>
        )}
      </Stack>
      <View>
        <TabPanel isSelected={tab === 'menu'} isEager>
          {menu}
        </TabPanel>
        {chef.offersBooking && (
          <TabPanel isSelected={tab === 'book'}>
            <BookingOffer chef={chef} />
          </TabPanel>
        )}
      </View>
      <ProfileFooter chef={chef} />
    </>
  );
}

const styles = StyleSheet.create({
  bookingOffer: { maxWidth: 640 },
  desktopTabs: { width: 360 },
  summary: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 4 },
});
