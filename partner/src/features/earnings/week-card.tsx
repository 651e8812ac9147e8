import { formatCount } from '@chef-hire/core/common/text';
import type { EarningsWeek } from '@chef-hire/core/earnings/earnings';
import { addDays } from '@chef-hire/core/hours/calendar-dates';
import { useMoneyFormatter } from '@chef-hire/kit/data';
import { formatCalendarDate } from '@chef-hire/kit/format';
import { Card, Heading, Notice, PriceLines } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';

function formatWeek(startDate: string): string {
  const endDate = addDays(startDate, 6);
  return `${formatCalendarDate(startDate, 'monthAndDay')} – ${formatCalendarDate(endDate, 'dateWithYear')}`;
}

function formatSalesLabel({ orderCount, visitCount }: EarningsWeek): string {
  if (visitCount === 0) return formatCount(orderCount, 'order');
  if (orderCount === 0) return formatCount(visitCount, 'visit');
  return `${formatCount(orderCount, 'order')} and ${formatCount(visitCount, 'visit')}`;
}

export function WeekCard({ week }: { week: EarningsWeek }): ReactNode {
  const formatAmount = useMoneyFormatter();
  const lines = [
    { label: formatSalesLabel(week), amount: week.sales },
    { label: 'Delivery fees', amount: week.deliveryFees },
    { label: 'Tips', amount: week.tips },
    { label: 'Refunds', amount: -week.refunds },
  ]
    .filter(({ amount }) => amount !== 0)
    .map(({ label, amount }) => ({ label, value: formatAmount(amount) }));

  return (
    <Card>
      <Heading>{formatWeek(week.startDate)}</Heading>
      <PriceLines lines={lines} total={{ label: 'Earned', value: formatAmount(week.earned) }} />
      {week.payouts.map((payout) => (
        <Notice
          key={payout.id}
          tone="good"
          title={`${formatAmount(payout.amount)} paid on ${formatCalendarDate(payout.date)}`}
          message={payout.reference}
        />
      ))}
    </Card>
  );
}
