import { endSession, fetchClient, readData } from '../data';
import { saveFile } from '../device/files';

export async function downloadAccountData(): Promise<void> {
  const data = await readData(fetchClient.GET('/api/me/data'));
  await saveFile({
    name: 'chef-hire-data.json',
    mimeType: 'application/json',
    content: JSON.stringify(data, null, 2),
  });
}

export async function deleteAccount(): Promise<void> {
  await fetchClient.DELETE('/api/me');
  await endSession();
}
