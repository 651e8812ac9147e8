import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { QueryScreen } from '@chef-hire/kit/data';
import { useEngagement } from '@chef-hire/kit/engagements';
import { Screen } from '@chef-hire/kit/ui';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DeliveryCard } from '../deliveries/delivery-card';
import { listInboxCopies } from '../inbox/inbox-queries';
import { ChefTicket } from './chef-ticket';

function renderForRole(engagement: Engagement): ReactNode {
  switch (engagement.viewerRole) {
    case 'chef':
      // The key keeps one ticket's allergy confirmation from carrying over to another.
      return <ChefTicket key={engagement.id} engagement={engagement} />;
    case 'courier':
      return (
        <Screen title="Delivery" backHref="/deliveries">
          <DeliveryCard engagement={engagement} />
        </Screen>
      );
    case 'customer':
    case 'operator':
      return <Redirect href="/" />;
  }
}

/** The inbox's copy lets a ticket open at once, and offline, where its own cached copy may be older. */
function selectNewestCopy(id: string, ownCopy: Engagement | undefined): Engagement | undefined {
  const copies = [ownCopy, ...listInboxCopies(id)].filter((copy) => copy !== undefined);
  return copies.sort((first, second) => second.sequence - first.sequence)[0];
}

export function TicketScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEngagement(id);
  return (
    <QueryScreen
      query={{ ...query, data: selectNewestCopy(id, query.data) }}
      title="Ticket"
      width="wide"
    >
      {renderForRole}
    </QueryScreen>
  );
}
