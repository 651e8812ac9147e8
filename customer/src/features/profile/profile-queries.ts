import type { ProfileInput } from '@chef-hire/core/accounts/profile';
import { api, fetchClient, queryClient, readData } from '@chef-hire/kit/data';

export async function saveProfile(body: ProfileInput): Promise<void> {
  const profile = await readData(fetchClient.PATCH('/api/me', { body }));
  queryClient.setQueryData(api.queryOptions('get', '/api/me').queryKey, profile);
  // Diet and allergies change what the server returns for chefs, quotes and drafts.
  void queryClient.invalidateQueries();
}
