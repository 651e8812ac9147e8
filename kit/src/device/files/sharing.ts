import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Link, ShareOutcome, TextFile } from './shared-content';

/** Opens the share sheet, where the person saves the file or opens it in another app. */
export async function saveFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export async function shareLink({ title, url }: Link): Promise<ShareOutcome> {
  // Android ignores `url`.
  await Share.share(Platform.OS === 'ios' ? { title, url } : { title, message: url });
  return 'presented';
}
