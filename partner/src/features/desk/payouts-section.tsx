import type { ChefBalance } from '@chef-hire/core/earnings/earnings';
import { PagedList } from '@chef-hire/kit/data';
import { EmptyState, Heading, Row, TextLink } from '@chef-hire/kit/ui';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { BalanceCard } from './balance-card';
import { useOpenBalances } from './desk-queries';

function renderBalance(balance: ChefBalance): ReactNode {
  const { chefId, displayName } = balance;
  const header = (
    <Row>
      <Heading grow>{displayName}</Heading>
      <TextLink
        label="Details"
        accessibilityLabel={`Details of ${displayName}`}
        href={`/desk/chefs/${chefId}`}
      />
    </Row>
  );
  return <BalanceCard key={chefId} balance={balance} header={header} />;
}

export function PayoutsSection(): ReactNode {
  return (
    <PagedList
      query={useOpenBalances()}
      desktopColumnCount={2}
      getKey={({ chefId }) => chefId}
      renderItem={renderBalance}
      empty={
        <EmptyState
          icon={Banknote}
          title="Everyone is paid"
          message="A chef appears here once they have earned more than they were paid."
        />
      }
    />
  );
}
