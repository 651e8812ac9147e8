import { SET_OUT_LEAD_HOURS } from '../bookings/time-limits';
import { HOUR_MS, MINUTE_MS } from '../common/durations';
import type { Engagement } from '../engagements/schemas';
import { getCookingStart } from '../orders/delivery-windows';

/** How long before its cooking must start an order placed ahead joins the chef's current work. */
const COOKING_NOTICE_MS = 30 * MINUTE_MS;

export const INBOX_SECTIONS = ['new', 'cooking', 'later'] as const;
export type InboxSection = (typeof INBOX_SECTIONS)[number];

/** An order's ETA, or the start of a booking's next visit. */
export function getDueAt({ order, booking }: Engagement): string | undefined {
  return order?.etaAt ?? booking?.visits.find((visit) => visit.status === 'planned')?.startAt;
}

function isDueLater(engagement: Engagement, now: Date): boolean {
  const { status, order } = engagement;
  if (status === 'accepted' && order?.windowStartAt) {
    const cookingStart = getCookingStart(order, new Date(order.windowStartAt), now);
    return cookingStart.getTime() - now.getTime() > COOKING_NOTICE_MS;
  }
  const dueAt = getDueAt(engagement);
  if (status !== 'confirmed' || !dueAt) return false;
  return Date.parse(dueAt) - now.getTime() > SET_OUT_LEAD_HOURS * HOUR_MS;
}

export function isUnanswered({ deadlineAt }: Engagement): boolean {
  return deadlineAt !== null;
}

function getInboxSection(engagement: Engagement, now: Date): InboxSection {
  if (isUnanswered(engagement)) return 'new';
  return isDueLater(engagement, now) ? 'later' : 'cooking';
}

function getUrgencyKey(engagement: Engagement): string {
  return engagement.deadlineAt ?? getDueAt(engagement) ?? '';
}

/** By answer deadline, or else by due time. */
export function sortByUrgency(engagements: readonly Engagement[]): Engagement[] {
  return [...engagements].sort((first, second) =>
    getUrgencyKey(first).localeCompare(getUrgencyKey(second)),
  );
}

/** Each section has its most urgent engagement first. */
export function groupInbox(
  engagements: readonly Engagement[],
  now: Date,
): Record<InboxSection, Engagement[]> {
  const sections: Record<InboxSection, Engagement[]> = { new: [], cooking: [], later: [] };
  for (const engagement of sortByUrgency(engagements)) {
    sections[getInboxSection(engagement, now)].push(engagement);
  }
  return sections;
}
