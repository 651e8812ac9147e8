import { MINUTE_MS } from '@chef-hire/core/common/durations';
import { setStringAsync } from 'expo-clipboard';
import type { Link, ShareOutcome, TextFile } from './shared-content';

export function saveFile({ name, mimeType, content }: TextFile): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  anchor.download = name;
  anchor.click();
  // Safari reads the URL only after the person confirms the download.
  setTimeout(() => URL.revokeObjectURL(anchor.href), MINUTE_MS);
  return Promise.resolve();
}

export async function shareLink(link: Link): Promise<ShareOutcome> {
  try {
    await navigator.share(link);
    return 'presented';
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (isCancelled) return 'presented';
    await setStringAsync(link.url);
    return 'copied';
  }
}
