import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { Page } from '@chef-hire/core/common/pagination';
import type { InboxEntry, InboxSection } from '@chef-hire/core/engagements/inbox';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import {
  api,
  ApiError,
  fetchClient,
  invalidatePaths,
  PAGING_OPTIONS,
  queryClient,
  readData,
} from '@chef-hire/kit/data';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

type SectionPages = InfiniteData<Page<Engagement>>;
export type SectionQuery = UseInfiniteQueryResult<SectionPages, ErrorBody>;

const INBOX_PATH = '/api/engagements/inbox';
const meta = { isPersisted: true, liveTopics: ['engagements'] } as const;

/** Covers all of the user's active work, so counts and alerts read this and never a section's pages. */
export function useInboxEntries(): UseQueryResult<InboxEntry[], ErrorBody> {
  return api.useQuery('get', '/api/engagements/inbox/entries', undefined, {
    meta,
    select: ({ items }) => items,
  });
}

export function useInboxSection(section: InboxSection): SectionQuery {
  const params = { query: { section } };
  return api.useInfiniteQuery('get', INBOX_PATH, { params }, { ...PAGING_OPTIONS, meta });
}

/** Refetches the entries and every section. */
export function refetchInbox(): Promise<void> {
  return invalidatePaths(INBOX_PATH);
}

export function listSectionIds(entries: InboxEntry[], section: InboxSection): string[] {
  return entries.filter((entry) => entry.section === section).map(({ id }) => id);
}

export function useUnansweredCount(): number {
  return listSectionIds(useInboxEntries().data ?? [], 'new').length;
}

/** The orders that the user is on the way with. */
export function useCarriedOrderIds(): string[] {
  const { data: entries = [] } = useInboxEntries();
  return entries.filter((entry) => entry.isViewerDelivering).map(({ id }) => id);
}

/** The copies of an engagement in the cached sections. Two can hold it while it moves between them. */
export function listInboxCopies(id: string): Engagement[] {
  return queryClient
    .getQueriesData<SectionPages>({ queryKey: ['get', INBOX_PATH] })
    .flatMap(([, section]) => section?.pages ?? [])
    .flatMap((page) => page.items)
    .filter((engagement) => engagement.id === id);
}

/** Returns undefined if the user can no longer see the engagement. */
export async function findEngagement(id: string): Promise<Engagement | undefined> {
  try {
    return await readData(fetchClient.GET('/api/engagements/{id}', { params: { path: { id } } }));
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return undefined;
    throw error;
  }
}
