import { formatAllergies, hasAllergies } from '@chef-hire/core/diet/allergen-matches';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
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

/** The address, allergies and note, on Checkout and the receipt. */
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
