import { MINUTE_MS } from '@chef-hire/core/common/durations';
import type { DraftProblem } from '@chef-hire/core/engagements/draft';
import type { OrderDraft, OrderQuote } from '@chef-hire/core/orders/schemas';
import { fetchClient, invalidatePaths, readData } from '@chef-hire/kit/data';
import { cacheEngagement } from '@chef-hire/kit/engagements';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

export interface CartQuote extends OrderQuote {
  /** The server names a line by its index, which is out of date as soon as a line is removed. */
  problemsByMealId: Partial<Record<string, DraftProblem>>;
}

export function findProblem(
  quote: OrderQuote | undefined,
  field: string,
): DraftProblem | undefined {
  return quote?.problems.find((problem) => problem.field === field);
}

async function fetchQuote(draft: OrderDraft, signal: AbortSignal): Promise<CartQuote> {
  const quote = await readData(fetchClient.POST('/api/orders/quote', { body: draft, signal }));
  const problemsByMealId = Object.fromEntries(
    draft.lines.map(({ mealId }, index) => [mealId, findProblem(quote, `lines.${index}`)]),
  );
  return { ...quote, problemsByMealId };
}

/** Notes do not affect a quote, so typing one must not request another. */
function removeNotes(draft: OrderDraft): OrderDraft {
  const lines = draft.lines.map(({ mealId, quantity }) => ({ mealId, quantity, note: '' }));
  return { ...draft, lines, dietaryNote: '' };
}

/** Keeps the previous quote, as placeholder data, while the next one loads. */
export function useOrderQuote(draft: OrderDraft | undefined): UseQueryResult<CartQuote> {
  const body = draft && removeNotes(draft);
  return useQuery({
    queryKey: ['post', '/api/orders/quote', body],
    queryFn: body ? ({ signal }) => fetchQuote(body, signal) : skipToken,
    placeholderData: keepPreviousData,
    // Windows pass and portions sell while the screen is open.
    refetchInterval: MINUTE_MS,
    gcTime: 0,
  });
}

export function refetchQuoteAndMenu(): Promise<void> {
  return invalidatePaths('/api/orders/quote', '/api/chefs/{id}/menu');
}

export async function saveOrderDraft(id: string, draft: OrderDraft): Promise<void> {
  const lines = draft.lines.map(({ mealId, quantity, note }) => ({ mealId, quantity, note }));
  const engagement = await readData(
    fetchClient.PUT('/api/orders/{id}', { params: { path: { id } }, body: { ...draft, lines } }),
  );
  // No list shows a draft, so there is no reason to wait for the lists to refetch.
  void cacheEngagement(engagement);
}
