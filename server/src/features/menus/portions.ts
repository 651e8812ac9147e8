/** Null means no limit. `reservedCount` exceeds `dailyPortions` if the chef lowered the limit after selling. */
export function computePortionsLeft(
  dailyPortions: number | null,
  reservedCount: number,
): number | null {
  return dailyPortions === null ? null : Math.max(0, dailyPortions - reservedCount);
}
