import { PagedList } from '@chef-hire/kit/data';
import { EmptyState, Screen } from '@chef-hire/kit/ui';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactNode } from 'react';
import { useInboxSection } from '../inbox/inbox-queries';
import { DeliveryCard } from './delivery-card';

export function DeliveriesScreen(): ReactNode {
  return (
    <Screen title="Deliveries" header="large" width="wide" isScrollable={false}>
      <PagedList
        query={useInboxSection('deliveries')}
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
  );
}
