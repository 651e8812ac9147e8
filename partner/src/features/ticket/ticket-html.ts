import { describeOccasion } from '@chef-hire/core/bookings/descriptions';
import {
  formatAllergenDeclaration,
  formatAllergies,
  hasAllergies,
} from '@chef-hire/core/diet/allergen-matches';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { formatAddress } from '@chef-hire/core/places/format-address';
import { getDueAt } from '@chef-hire/core/tracking/schedule';
import { formatEngagementTitle } from '@chef-hire/kit/engagements';
import { formatDateTime } from '@chef-hire/kit/format';
import { formatLine, listMatchWarnings } from './ticket-texts';

/** Black on white and of any width, so that it also suits a receipt printer. */
const STYLE_SHEET = `
  body { font: 12pt sans-serif; overflow-wrap: anywhere; }
  h2 { margin: 12pt 0 0; font-size: 14pt; }
  p { margin: 3pt 0; white-space: pre-wrap; }
  aside { margin-top: 8pt; padding: 6pt; border: 2pt solid; font-weight: bold; }
`;

/** All text enters the page through this function, which escapes it. Empty text gives no element. */
function renderElement(tagName: 'h1' | 'h2' | 'p' | 'aside', text: string | undefined): string {
  if (!text) return '';
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  return `<${tagName} dir="auto">${escapedText}</${tagName}>`;
}

function renderDietaryNeeds(engagement: Engagement): string[] {
  const { dietary } = engagement;
  if (!dietary) return [];
  const warnings = hasAllergies(dietary)
    ? [`ALLERGY: ${formatAllergies(dietary)}`, ...listMatchWarnings(engagement)]
    : [];
  return [
    ...warnings.map((warning) => renderElement('aside', warning)),
    renderElement('p', dietary.note),
  ];
}

function renderFood({ order, booking }: Engagement): string[] {
  if (booking) {
    return [renderElement('h2', describeOccasion(booking)), renderElement('p', booking.menuWish)];
  }
  return (order?.lines ?? []).flatMap((line) => [
    renderElement('h2', formatLine(line)),
    renderElement('p', line.note),
    renderElement('p', formatAllergenDeclaration(line)),
  ]);
}

export function renderTicketHtml(engagement: Engagement): string {
  const { chef, customer, address } = engagement;
  const dueAt = getDueAt(engagement);
  return [
    `<!doctype html><meta charset="utf-8"><style>${STYLE_SHEET}</style>`,
    renderElement('h1', formatEngagementTitle(engagement)),
    renderElement('p', chef.displayName),
    renderElement('p', dueAt && `Due ${formatDateTime(dueAt, address?.timeZone)}`),
    ...renderDietaryNeeds(engagement),
    ...renderFood(engagement),
    renderElement('h2', `For ${customer.firstName}`),
    renderElement('p', address ? formatAddress(address) : customer.area),
    renderElement('p', address?.instructions),
  ].join('');
}
