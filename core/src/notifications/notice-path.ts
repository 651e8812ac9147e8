import type { NoticeData } from './schemas';

/** The route that a notice opens. Both apps use the same paths. */
export function getNoticePath(data: NoticeData | undefined): string {
  if (!data) return '/';
  return data.screen ? `/orders/${data.parentId}/${data.screen}` : `/orders/${data.parentId}`;
}
