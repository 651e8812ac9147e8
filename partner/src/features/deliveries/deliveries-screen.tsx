import { sortByUrgency } from '@chef-hire/core/tracking/schedule';
import { QueryScreen } from '@chef-hire/kit/data';
import { useInbox } from '@chef-hire/kit/engagements';
import { EmptyState, List, Screen } from '@chef-hire/kit/ui';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactNode } from 'react';
import { DeliveryCard } from './delivery-card';

const SCREEN_PROPS = { title: 'Deliveries', header: 'large', width: 'wide' } as const;

export function DeliveriesScreen(): ReactNode {
  return (
    <QueryScreen query={useInbox('courier')} {...SCREEN_PROPS}>
      {(deliveries) => (
        <Screen {...SCREEN_PROPS} isScrollable={false}>
          <List
            items={sortByUrgency(deliveries)}
            getKey={(delivery) => delivery.id}
            renderItem={(delivery) => <DeliveryCard key={delivery.id} engagement={delivery} />}
            desktopColumnCount={2}
            empty={
              <EmptyState
                icon={Bike}
                title="No deliveries right now"
                message="An order shows here as soon as a chef assigns it to you."
              />
            }
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
