import type { SkipRequest } from '@chef-hire/core/bookings/schemas';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { fetchClient, readData } from '../data';
import { saveFile } from '../device/files';
import { cacheEngagement } from '../engagements';

export async function skipVisits(id: string, request: SkipRequest): Promise<void> {
  const engagement = await readData(
    fetchClient.POST('/api/bookings/{id}/skips', { params: { path: { id } }, body: request }),
  );
  await cacheEngagement(engagement);
}

export async function saveCalendarFile({ id, shortCode }: Engagement): Promise<void> {
  const content = await readData(
    fetchClient.GET('/api/bookings/{id}/visits.ics', { params: { path: { id } }, parseAs: 'text' }),
  );
  await saveFile({ name: `booking-${shortCode}.ics`, mimeType: 'text/calendar', content });
}
