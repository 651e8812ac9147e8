import { QueryScreen } from '@chef-hire/kit/data';
import { EmptyState, List, Screen } from '@chef-hire/kit/ui';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { ChefCardSkeletons } from '../discover/chef-card-skeletons';
import { CHEF_COLUMN_COUNT, ChefCardView } from '../discover/chef-card-view';
import { openDiscover } from '../discover/open-discover';
import { useFavourites } from './favourite-queries';

const SCREEN_PROPS = { title: 'Favourites', width: 'wide' } as const;

export function FavouritesScreen(): ReactNode {
  return (
    <QueryScreen query={useFavourites()} skeleton={<ChefCardSkeletons />} {...SCREEN_PROPS}>
      {({ items }) => (
        <Screen isScrollable={false} {...SCREEN_PROPS}>
          <List
            items={items}
            getKey={(chef) => chef.id}
            renderItem={(chef) => (
              <ChefCardView chef={chef} mode={chef.offersDelivery ? 'delivery' : 'booking'} />
            )}
            desktopColumnCount={CHEF_COLUMN_COUNT}
            empty={
              <EmptyState
                icon={Heart}
                title="No favourites yet"
                message="Tap the heart on a chef's page to keep them here."
                action={{ label: 'Find a chef', onPress: openDiscover }}
              />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
