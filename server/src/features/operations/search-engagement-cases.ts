import type { Page } from '@chef-hire/core/common/pagination';
import {
  ENGAGEMENT_SEARCH_HINT,
  type EngagementListing,
  type EngagementSearch,
} from '@chef-hire/core/operations/engagement-cases';
import { parseShortCode } from '@chef-hire/core/operations/parse-short-code';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../platform/context';
import { paginateByTime } from '../../platform/database/paginate-by-time';
import { createPage } from '../../platform/database/pagination';
import { InvalidFieldError } from '../../platform/errors';
import { createContactFilter } from './contact-filter';

const NEWEST_FIRST = { time: sql`paid_at`, id: sql`engagements.id`, direction: 'desc' } as const;

/** Unlike a join, a subquery runs only for the rows of the page. */
const CHEF_NAME = sql<string>`(select display_name from chefs where id = chef_id)`;

function createSearchFilter(text: string, countries: string[]): RawBuilder<boolean> {
  const shortCode = parseShortCode(text);
  if (shortCode) return sql`engagements.short_code = ${shortCode}`;

  const contactFilter = createContactFilter(text, countries);
  if (!contactFilter) throw new InvalidFieldError('q', ENGAGEMENT_SEARCH_HINT);
  return contactFilter;
}

/** Short codes are not unique, so a code can also find several. */
export async function searchEngagementCases(
  { db, settings }: Context,
  search: EngagementSearch,
): Promise<Page<EngagementListing>> {
  const query = db
    .selectFrom('engagements')
    .innerJoin('users', 'users.id', 'engagements.customerId')
    .select(['engagements.id', 'kind', 'shortCode', 'status', 'description', 'total', 'currency'])
    .select(['paidAt', CHEF_NAME.as('chefName'), 'users.name as customerName'])
    .where(createSearchFilter(search.q, settings.countries))
    .where('paidAt', 'is not', null)
    .$narrowType<{ paidAt: Date }>();
  const rows = await paginateByTime(query, NEWEST_FIRST, search.cursor).execute();

  const listings = rows.map((row) => ({ ...row, paidAt: row.paidAt.toISOString() }));
  return createPage(listings, ({ paidAt, id }) => [paidAt, id]);
}
