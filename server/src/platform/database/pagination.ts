import { PAGE_SIZE, type Page } from '@chef-hire/core/common/pagination';
import type * as z from 'zod';
import { InvalidFieldError } from '../errors';

/** The `limit` of a paged query. The extra row shows whether another page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

/** `getSortKey` returns what the next query needs in order to continue after a row. */
export function createPage<Row>(
  rows: Row[],
  getSortKey: (row: Row) => unknown,
  pageSize = PAGE_SIZE,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastItem = items.at(-1);
  if (rows.length <= pageSize || lastItem === undefined) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}

export function decodeCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new InvalidFieldError('cursor', 'This page is no longer available. Reload the list.');
  }
}
