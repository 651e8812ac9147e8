import { timeSortKeySchema } from '@chef-hire/core/common/pagination';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { decodeCursor, PAGE_QUERY_LIMIT } from './pagination';

interface TimeOrder {
  time: RawBuilder<unknown>;
  /** Breaks ties. */
  id: RawBuilder<unknown>;
  direction: 'asc' | 'desc';
}

/** Sorts `query` and limits it to the page after `cursor`. Give `createPage` the sort key `[time, id]`. */
export function paginateByTime<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { time, id, direction }: TimeOrder,
  cursor: string | undefined,
): SelectQueryBuilder<Tables, Table, Row> {
  const pageQuery = query
    .orderBy(time, direction)
    .orderBy(id, direction)
    .limit(sql.lit(PAGE_QUERY_LIMIT));
  if (!cursor) return pageQuery;

  const sortKey = sql.join(decodeCursor(cursor, timeSortKeySchema));
  return pageQuery.where(sql`(${time}, ${id})`, direction === 'asc' ? '>' : '<', sql`(${sortKey})`);
}
