import { MINUTE_MS } from '@chef-hire/core/common/durations';
import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../../ui';
import type { Link, TextFile } from './shared-content';

export function saveFile({ name, mimeType, content }: TextFile): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  anchor.download = name;
  anchor.click();
  // Safari reads the URL only after the person confirms the download.
  setTimeout(() => URL.revokeObjectURL(anchor.href), MINUTE_MS);
  return Promise.resolve();
}

async function copyLink(url: string): Promise<void> {
  const isCopied = await setStringAsync(url).catch(() => false);
  if (isCopied) showToast('Link copied');
  else showToast(`We couldn't copy the link. It is ${url}`, { isError: true });
}

/** Copies the link in a browser that has no share sheet. */
export async function shareLink(link: Link): Promise<void> {
  try {
    await navigator.share(link);
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) await copyLink(link.url);
  }
}
