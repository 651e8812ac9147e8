import { isolateText } from '@chef-hire/core/common/isolate-text';
import {
  formatAllergenDeclaration,
  formatAllergies,
  hasAllergies,
} from '@chef-hire/core/diet/allergen-matches';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { formatMoney } from '@chef-hire/core/money/format-money';
import type { Context } from '../../platform/context';
import { viewEngagementAs } from '../engagements';
import type { EngagementJobPayload } from './jobs';

function listItemLines({ order, currency }: Engagement, description: string): string[] {
  if (!order) return [description];
  return order.lines.flatMap((line) => [
    `${line.quantity} × ${isolateText(line.name)}: ${formatMoney(line.unitPrice * line.quantity, currency)}`,
    `    ${formatAllergenDeclaration(line)}`,
  ]);
}

function listAllergyLines({ dietary }: Engagement): string[] {
  if (!dietary || !hasAllergies(dietary)) return [];
  return [
    `Your allergies${dietary.confirmedAt ? ', confirmed by the chef' : ''}: ${formatAllergies(dietary)}`,
  ];
}

function listMoneyLines({ priceLines, total, refunds, currency }: Engagement): string[] {
  return [
    ...priceLines,
    { label: 'Total', amount: total },
    ...refunds.map(({ reason, amount }) => ({
      label: `Refund (${isolateText(reason)})`,
      amount: -amount,
    })),
  ].map(({ label, amount }) => `${label}: ${formatMoney(amount, currency)}`);
}

function listCardLines({ payment, total, refundTotal, currency }: Engagement): string[] {
  if (!payment) return [];
  const card = `${payment.cardBrand} ending in ${payment.cardLastDigits}`;
  if (payment.state === 'released') {
    return [`The hold on your ${card} was released. No money was taken.`];
  }
  return [
    `Charged to your ${card}${refundTotal > 0 ? ', after refunds' : ''}: ${formatMoney(total - refundTotal, currency)}`,
  ];
}

/** Sent whenever the provider has taken or returned money. An account without an e-mail address has the receipt in the app. */
export async function sendReceipt(
  context: Context,
  { engagementId }: EngagementJobPayload,
): Promise<void> {
  const { email, description } = await context.db
    .selectFrom('engagements')
    .innerJoin('users', 'users.id', 'engagements.customerId')
    .select(['users.email', 'engagements.description'])
    .where('engagements.id', '=', engagementId)
    .executeTakeFirstOrThrow();
  if (!email) return;

  const engagement = await viewEngagementAs(context, 'customer', engagementId);
  const subject = `${engagement.refundTotal > 0 ? 'Refund' : 'Receipt'} for ${engagement.kind} ${engagement.shortCode} from ${engagement.chef.displayName}`;
  const paragraphs = [
    [subject],
    listItemLines(engagement, description),
    listAllergyLines(engagement),
    listMoneyLines(engagement),
    listCardLines(engagement),
    [`${context.settings.publicUrl}/orders/${engagementId}/receipt`],
  ];
  const text = paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
  await context.mail.sendMail({ to: email, subject, text });
}
