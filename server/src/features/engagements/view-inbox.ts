import { memoize } from '@chef-hire/core/common/memoize';
import type { Page } from '@chef-hire/core/common/pagination';
import { idSchema, instantSchema } from '@chef-hire/core/common/scalars';
import {
  INBOX_PAGE_SIZE,
  type InboxEntry,
  type InboxSection,
  type InboxSectionQuery,
} from '@chef-hire/core/engagements/inbox';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import { createPage, decodeCursor } from '../../platform/database/pagination';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import type { Viewer } from '../../platform/viewer';
import { selectEngagementDetails } from './detail-query';
import { selectChefInbox, selectCourierInbox, type InboxOwner, type InboxRow } from './inbox-query';
import { presentEngagement } from './present-engagement';

const sortKeySchema = z.tuple([z.boolean(), instantSchema, idSchema]);
const FIRST_PAGE_SORT_KEY = [false, '-infinity', '00000000-0000-0000-0000-000000000000'] as const;

interface PageParameters extends InboxOwner {
  isWithCourier: boolean;
  dueAt: string;
  id: string;
}

const selectEntries = precompileQuery(
  (_db, owner: Placeholders<InboxOwner>) => sql<InboxEntry>`
    select id, short_code, section, is_viewer_delivering
    from (${selectChefInbox(owner)} union all ${selectCourierInbox(owner)}) as inbox
    order by due_at, id
  `,
);

const getPageQuery = memoize((section: InboxSection) =>
  precompileQuery((db, { isWithCourier, dueAt, id, ...owner }: Placeholders<PageParameters>) => {
    const inbox = section === 'deliveries' ? selectCourierInbox(owner) : selectChefInbox(owner);
    const page = sql<Pick<InboxRow, 'isWithCourier' | 'dueAt' | 'id'>>`(
      select is_with_courier, due_at, id from ${inbox} as inbox
      where section = ${sql.lit(section)}
        and (is_with_courier, due_at, id) > (${isWithCourier}, ${dueAt}, ${id})
      order by is_with_courier, due_at, id
      limit ${sql.lit(INBOX_PAGE_SIZE + 1)}
    )`;
    return selectEngagementDetails(db)
      .innerJoin(page.as('page'), 'page.id', 'engagements.id')
      .select(['page.isWithCourier', 'page.dueAt'])
      .orderBy('page.isWithCourier')
      .orderBy('page.dueAt')
      .orderBy('page.id');
  }),
);

/** One small entry for each active engagement. Not paged, so that counts and alerts cover all of them. */
export function listInboxEntries(
  { db, clock }: Context,
  { userId }: Viewer,
): Promise<InboxEntry[]> {
  return selectEntries(db, { userId, now: clock.now() });
}

export async function listInboxSection(
  { db, clock }: Context,
  { userId }: Viewer,
  { section, cursor }: InboxSectionQuery,
): Promise<Page<Engagement>> {
  const now = clock.now();
  const [isWithCourier, dueAt, id] =
    cursor === undefined ? FIRST_PAGE_SORT_KEY : decodeCursor(cursor, sortKeySchema);
  const rows = await getPageQuery(section)(db, { userId, now, isWithCourier, dueAt, id });

  const page = createPage(rows, (row) => [row.isWithCourier, row.dueAt, row.id], INBOX_PAGE_SIZE);
  const role = section === 'deliveries' ? 'courier' : 'chef';
  return { ...page, items: page.items.map((row) => presentEngagement(row, role, now)) };
}
