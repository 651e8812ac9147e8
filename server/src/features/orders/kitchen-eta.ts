import { sql, type Expression, type RawBuilder } from 'kysely';

/** The ETA of an `orders` row whose cooking can start at `now`. */
export function selectKitchenEta(
  now: Expression<Date>,
  prepMinutes: Expression<number> = sql.ref('prepMinutes'),
): RawBuilder<Date> {
  return sql`greatest(window_start_at, ${now}::timestamptz + make_interval(mins => ${prepMinutes} + travel_minutes))`;
}
