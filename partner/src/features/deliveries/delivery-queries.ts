import type { CourierNoticeInput } from '@chef-hire/core/messages/schemas';
import type { Point } from '@chef-hire/core/places/geometry';
import { fetchClient } from '@chef-hire/kit/data';

export async function sendPosition(id: string, position: Point): Promise<void> {
  await fetchClient.PUT('/api/orders/{id}/position', { params: { path: { id } }, body: position });
}

export async function sendCourierNotice(id: string, notice: CourierNoticeInput): Promise<void> {
  await fetchClient.POST('/api/orders/{id}/notices', { params: { path: { id } }, body: notice });
}
