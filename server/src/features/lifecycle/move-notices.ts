import { isolateText } from '@chef-hire/core/common/isolate-text';
import type { Action } from '@chef-hire/core/engagements/move-tables';
import { isEarlyEnd } from '@chef-hire/core/engagements/moves';
import type { Actor } from '@chef-hire/core/engagements/statuses';
import { formatMoney } from '@chef-hire/core/money/format-money';
import type { Transaction } from '../../platform/database/transaction';
import { notifyParty, type EngagementRecord, type PartyNotice } from '../engagements';

function getCustomerNotice(engagement: EngagementRecord, action: Action): PartyNotice | null {
  const { kind, status } = engagement;
  const chefName = isolateText(engagement.chefName);
  if (isEarlyEnd(action) && status === 'completed') {
    return {
      title: 'Your remaining visits were cancelled',
      body: `You pay only for the visits that ${chefName} has made.`,
      isImportant: true,
    };
  }
  switch (action) {
    case 'accept':
      return kind === 'order'
        ? { title: 'Order accepted', body: `${chefName} has accepted your order.` }
        : {
            title: 'Booking confirmed',
            body: `${chefName} has confirmed your booking.`,
            isImportant: true,
          };
    case 'prepare':
      return { title: 'Preparing', body: `${chefName} has started cooking.` };
    case 'pick_up':
      return { title: 'Out for delivery', body: `Your order from ${chefName} is on its way.` };
    case 'deliver':
      return { title: 'Delivered', body: `Enjoy your meal from ${chefName}.` };
    case 'set_out':
      return { title: 'Chef on the way', body: `${chefName} has set out.` };
    case 'start_visit':
      return { title: 'Cooking at your place', body: `${chefName} has started cooking.` };
    case 'finish_visit':
      return { title: 'Visit finished', body: `We hope you enjoyed the food from ${chefName}.` };
    case 'decline':
      return {
        title: `Your ${kind} was declined`,
        body: `${chefName} can't take it. You pay nothing for what wasn't served.`,
        isImportant: true,
      };
    case 'cancel':
      return {
        title: `Your ${kind} was cancelled`,
        body: `You pay nothing for what ${chefName} hasn't served.`,
        isImportant: true,
      };
    case 'pay':
    case 'abort_visit':
      return null;
  }
}

function getPartnerNotice(
  { kind, shortCode, total, currency }: EngagementRecord,
  action: Action,
): PartyNotice | null {
  if (action === 'pay') {
    return {
      title: `New ${kind} ${shortCode}`,
      body: `A request for ${formatMoney(total, currency)} is waiting for your answer.`,
      isImportant: true,
    };
  }
  if (!isEarlyEnd(action)) return null;
  const outcome = action === 'cancel' ? 'cancelled' : 'declined';
  return {
    title: `${shortCode} was ${outcome}`,
    body: `There is nothing more to do for this ${kind}.`,
    isImportant: true,
  };
}

/** Tells every party except the one who made the move. */
export function notifyOfMove(
  tx: Transaction,
  engagement: EngagementRecord,
  action: Action,
  actor: Actor,
): void {
  const recipients = [
    {
      role: 'customer',
      userId: engagement.customerId,
      notice: getCustomerNotice(engagement, action),
    },
    { role: 'chef', userId: engagement.chefUserId, notice: getPartnerNotice(engagement, action) },
    {
      role: 'courier',
      userId: engagement.courierUserId,
      notice: getPartnerNotice(engagement, action),
    },
  ];
  for (const { role, userId, notice } of recipients) {
    if (role !== actor && userId && notice) notifyParty(tx, engagement, userId, notice);
  }
}
