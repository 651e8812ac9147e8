import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { Page } from '@chef-hire/core/common/pagination';
import type { Block } from '@chef-hire/core/messages/schemas';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { api, fetchClient, invalidatePaths, PAGING_OPTIONS } from '../data';

function invalidateBlocks(): Promise<void> {
  return invalidatePaths('/api/me/blocks', '/api/engagements/{id}/messages');
}

export function useBlocks(): UseInfiniteQueryResult<InfiniteData<Page<Block>>, ErrorBody> {
  return api.useInfiniteQuery('get', '/api/me/blocks', {}, PAGING_OPTIONS);
}

export async function blockOtherParty(engagementId: string): Promise<void> {
  await fetchClient.PUT('/api/engagements/{id}/block', { params: { path: { id: engagementId } } });
  await invalidateBlocks();
}

export async function deleteBlock(blockId: string): Promise<void> {
  await fetchClient.DELETE('/api/me/blocks/{id}', { params: { path: { id: blockId } } });
  await invalidateBlocks();
}
