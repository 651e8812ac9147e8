// The sections that Checkout and the receipt share.
import { formatAllergies, hasAllergies } from '@chef-hire/core/diet/allergen-matches';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { BookingPriceLines } from '@chef-hire/kit/bookings';
import { EngagementPriceLines } from '@chef-hire/kit/engagements';
import { formatDateTime, joinFacts } from '@chef-hire/kit/format';
import { ListGroup, ListRow } from '@chef-hire/kit/ui';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { AddressRow } from './detail-rows';

interface EngagementDetailsProps {
  engagement: Engagement;
  /** Further rows, which come first. */
  children?: ReactNode;
}

export function EngagementDetails({
  engagement: { address, dietary },
  children,
}: EngagementDetailsProps): ReactNode {
  return (
    <ListGroup>
      {children}
      {address && <AddressRow address={address} />}
      {dietary && hasAllergies(dietary) && (
        <ListRow
          icon={dietary.confirmedAt ? ShieldCheck : ShieldAlert}
          title={dietary.confirmedAt ? 'Your allergies, confirmed by the chef' : 'Your allergies'}
          subtitle={joinFacts([
            formatAllergies(dietary),
            dietary.confirmedAt && formatDateTime(dietary.confirmedAt),
          ])}
        />
      )}
      {dietary && dietary.note !== '' && (
        <ListRow icon={NotebookPen} title="Note for the chef" subtitle={dietary.note} />
      )}
    </ListGroup>
  );
}

export function EngagementPrices({ engagement }: { engagement: Engagement }): ReactNode {
  const { booking } = engagement;
  return booking ? (
    <BookingPriceLines booking={booking} />
  ) : (
    <EngagementPriceLines engagement={engagement} />
  );
}
