import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { QueryScreen } from '@chef-hire/kit/data';
import { Screen } from '@chef-hire/kit/ui';
import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useAddresses } from '../addresses/address-queries';
import { BookingBar } from '../booking/booking-tab';
import { CartBar } from '../cart/cart-bar';
import { FavouriteButton } from '../favourites/favourite-button';
import { useChef, useMenu } from './chef-queries';
import { ProfileList } from './profile-list';
import { useProfileTab } from './profile-frame';
import { ProfileSkeleton } from './profile-skeleton';
import { ShareButton } from './share-button';

function MainAction({ chef }: { chef: ChefProfile }): ReactNode {
  return useProfileTab(chef) === 'book' ? (
    <BookingBar chef={chef} />
  ) : (
    <CartBar openChefId={chef.id} />
  );
}

const LoadedProfile = memo(function LoadedProfile({ chef }: { chef: ChefProfile }): ReactNode {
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
      <ProfileList chef={chef} />
      <MainAction chef={chef} />
    </Screen>
  );
});

export function ChefProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const chefQuery = useChef(id);
  // These load in parallel with the chef. The delivery fee and the favourites need the addresses.
  useMenu(id);
  useAddresses();

  if (chefQuery.isPending && !chefQuery.isPaused) return <ProfileSkeleton />;
  return (
    <QueryScreen query={chefQuery} title="Chef" width="wide">
      {(chef) => <LoadedProfile chef={chef} />}
    </QueryScreen>
  );
}
