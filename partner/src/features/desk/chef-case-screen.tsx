import { listChefDecisions, type ChefCase } from '@chef-hire/core/operations/chef-cases';
import { formatAddress } from '@chef-hire/core/places/format-address';
import { QueryScreen } from '@chef-hire/kit/data';
import { formatDateWithYear } from '@chef-hire/kit/format';
import { Columns, Notice, Screen, Section } from '@chef-hire/kit/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionHistory } from './action-log';
import { BalanceCard } from './balance-card';
import { ChefDecisions } from './chef-decisions';
import { useChefCase } from './desk-queries';
import { FactList } from './fact-list';
import { IdentityPhotos } from './identity-photos';

const SCREEN_PROPS = { width: 'wide', backHref: '/desk?section=chefs' } as const;

function ChefFacts({ chef }: { chef: ChefCase }): ReactNode {
  return (
    <Section title="Details">
      <FactList
        facts={{
          'Name on the account': chef.ownerName,
          'Permit number': chef.permitNumber,
          Contact: chef.contact,
          'Kitchen address': chef.kitchenAddress && formatAddress(chef.kitchenAddress),
          Regions: chef.regionNames.join(', '),
          Specialties: chef.specialties.join(', '),
          Bio: chef.bio,
          'Verified on': chef.verifiedAt && formatDateWithYear(chef.verifiedAt),
          'Active orders and bookings': String(chef.activeEngagementCount),
        }}
      />
    </Section>
  );
}

function ChefCaseView({ chef }: { chef: ChefCase }): ReactNode {
  const hasDecisions = listChefDecisions(chef).length > 0;
  return (
    <Screen
      {...SCREEN_PROPS}
      title={chef.displayName}
      footer={hasDecisions && <ChefDecisions chef={chef} />}
    >
      {chef.suspensionReason !== null && (
        <Notice tone="danger" title="Why it was suspended" message={chef.suspensionReason} />
      )}
      {chef.rejectionReason !== null && (
        <Notice tone="caution" title="Why it was rejected" message={chef.rejectionReason} />
      )}
      <IdentityPhotos chef={chef} />
      <Columns
        left={<ChefFacts chef={chef} />}
        right={
          <>
            <Section title="Balance">
              <BalanceCard balance={chef.balance} />
            </Section>
            <ActionHistory chefId={chef.id} />
          </>
        }
      />
    </Screen>
  );
}

export function ChefCaseScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen {...SCREEN_PROPS} query={useChefCase(id)} title="Chef">
      {(chef) => <ChefCaseView chef={chef} />}
    </QueryScreen>
  );
}
