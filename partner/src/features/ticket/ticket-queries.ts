import { fetchClient, readData } from '@chef-hire/kit/data';
import { cacheEngagement } from '@chef-hire/kit/engagements';

export async function reportDelay(id: string, delayMinutes: number): Promise<void> {
  const request = fetchClient.PUT('/api/orders/{id}/delay', {
    params: { path: { id } },
    body: { delayMinutes },
  });
  await cacheEngagement(await readData(request));
}

/** A null `courierId` means that the chef delivers in person. */
export async function assignCourier(id: string, courierId: string | null): Promise<void> {
  const request = fetchClient.PUT('/api/orders/{id}/courier', {
    params: { path: { id } },
    body: { courierId },
  });
  await cacheEngagement(await readData(request));
}
