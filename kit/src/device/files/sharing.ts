import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { showErrorToast } from '../../ui';
import type { Link, TextFile } from './shared-content';

/** Opens the share sheet, where the user saves the file or opens it in another app. */
export async function saveFile({ name, mimeType, content }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Reports its own failure. */
export async function shareLink({ title, url }: Link): Promise<void> {
  // Android ignores `url`.
  const content = Platform.OS === 'ios' ? { title, url } : { title, message: url };
  await Share.share(content).catch(showErrorToast);
}
