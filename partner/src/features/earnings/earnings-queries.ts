import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { Earnings } from '@chef-hire/core/earnings/earnings';
import { api, fetchClient, PAGING_OPTIONS, readData } from '@chef-hire/kit/data';
import { saveFile } from '@chef-hire/kit/device/files';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

export function useEarnings(): UseInfiniteQueryResult<InfiniteData<Earnings>, ErrorBody> {
  return api.useInfiniteQuery(
    'get',
    '/api/kitchen/earnings',
    {},
    { ...PAGING_OPTIONS, meta: { isPersisted: true, liveTopics: ['engagements', 'account'] } },
  );
}

export async function saveEarningsCsv(): Promise<void> {
  const bytes = await readData(
    fetchClient.GET('/api/kitchen/earnings.csv', { parseAs: 'arrayBuffer' }),
  );
  // Response.text() would drop the byte order mark that Excel needs.
  const content = new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
  await saveFile({ name: 'earnings.csv', mimeType: 'text/csv', content });
}
