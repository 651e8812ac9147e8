import type { AgendaEntry } from '@chef-hire/core/bookings/agenda';
import type { ErrorBody } from '@chef-hire/core/common/errors';
import { api } from '@chef-hire/kit/data';
import type { UseQueryResult } from '@tanstack/react-query';

/** The work of `month`, with any unfinished work before it and the next work after it. */
export function useAgenda(month: string): UseQueryResult<{ items: AgendaEntry[] }, ErrorBody> {
  return api.useQuery(
    'get',
    '/api/engagements/agenda',
    { params: { query: { month } } },
    { meta: { isPersisted: true, liveTopics: ['engagements'] } },
  );
}
