import type { Balance } from '@chef-hire/core/earnings/earnings';
import { PagedList, useMoneyFormatter, useOfflineReason } from '@chef-hire/kit/data';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  Heading,
  PriceLines,
  Screen,
  showErrorToast,
  Stack,
  Text,
} from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { saveEarningsCsv, useEarnings } from './earnings-queries';
import { WeekCard } from './week-card';

function OwedCard({ balance }: { balance: Balance }): ReactNode {
  const formatAmount = useMoneyFormatter();
  return (
    <Card>
      <Stack gap={2}>
        <Text color="muted">
          {balance.owed < 0 ? 'To be taken from your next earnings' : 'Owed to you'}
        </Text>
        <Heading size="large">{formatAmount(Math.abs(balance.owed))}</Heading>
      </Stack>
      <Divider />
      <PriceLines
        lines={[
          { label: 'Earned in total', value: formatAmount(balance.earned) },
          { label: 'Paid to you', value: formatAmount(balance.paid) },
        ]}
      />
    </Card>
  );
}

function ExportButton(): ReactNode {
  const offlineReason = useOfflineReason();
  const csvExport = useMutation({
    mutationFn: saveEarningsCsv,
    onError: showErrorToast,
  });
  return (
    <Button
      icon={Download}
      label="Export CSV"
      isPending={csvExport.isPending}
      disabledReason={offlineReason}
      onPress={() => csvExport.mutate()}
    />
  );
}

export function EarningsScreen(): ReactNode {
  const earningsQuery = useEarnings();
  const firstPage = earningsQuery.data?.pages[0];
  const hasEarnings = firstPage !== undefined && firstPage.items.length > 0;
  return (
    <Screen
      title="Earnings"
      backHref="/kitchen"
      isScrollable={false}
      footer={hasEarnings && <ExportButton />}
    >
      <PagedList
        query={earningsQuery}
        getKey={(week) => week.startDate}
        renderItem={(week) => <WeekCard week={week} />}
        header={hasEarnings && <OwedCard balance={firstPage.balance} />}
        empty={
          <EmptyState
            icon={Wallet}
            title="No earnings yet"
            message="Deliver an order or finish a visit, and its price, delivery fee and tip show up here."
          />
        }
      />
    </Screen>
  );
}
