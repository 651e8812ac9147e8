/** Epoch milliseconds. The start is included and the end is not. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export function isOverlapping(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

/** `intervals` must be merged, or a candidate that spans two adjacent ones is missed. */
export function isCoveredBy(candidate: Interval, intervals: readonly Interval[]): boolean {
  return intervals.some(
    ({ startMs, endMs }) => startMs <= candidate.startMs && candidate.endMs <= endMs,
  );
}

/** Sorts the intervals and joins those that overlap or touch. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { startMs, endMs } of [...intervals].sort(
    (first, second) => first.startMs - second.startMs,
  )) {
    const previous = merged.at(-1);
    if (previous && startMs <= previous.endMs) previous.endMs = Math.max(previous.endMs, endMs);
    else merged.push({ startMs, endMs });
  }
  return merged;
}
