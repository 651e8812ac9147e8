import { QueryScreen } from '@chef-hire/kit/data';
import { Screen, Skeleton, SkeletonCards } from '@chef-hire/kit/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAddresses } from '../addresses/address-queries';
import { BookingBar } from '../booking/booking-tab';
import { CartBar } from '../cart/cart-bar';
import { FavouriteButton } from '../favourites/favourite-button';
import { useChef, useMenu } from './chef-queries';
import { ProfileList } from './profile-list';
import { ShareButton } from './share-button';

function ProfileSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={140} />
      <Skeleton width="60%" height={32} />
      <SkeletonCards />
    </>
  );
}

export function ChefProfileScreen(): ReactNode {
  const { id, tab: requestedTab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const chefQuery = useChef(id);
  const menuQuery = useMenu(id);
  // The delivery fee and the favourites need the addresses, so they load in parallel with the chef.
  useAddresses();

  return (
    <QueryScreen query={chefQuery} title="Chef" width="wide" skeleton={<ProfileSkeleton />}>
      {(chef) => {
        const isBooking = chef.offersBooking && (requestedTab === 'book' || !chef.offersDelivery);
        return (
          <Screen
            title={chef.displayName}
            header="floating"
            width="wide"
            isScrollable={false}
            headerAction={
              <>
                <ShareButton chef={chef} />
                <FavouriteButton chefId={chef.id} />
              </>
            }
          >
            <ProfileList chef={chef} menuQuery={menuQuery} tab={isBooking ? 'book' : 'menu'} />
            {isBooking ? <BookingBar chef={chef} /> : <CartBar />}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
