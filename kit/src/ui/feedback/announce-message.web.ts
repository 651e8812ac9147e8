import { SECOND_MS } from '@chef-hire/core/common/durations';

const MESSAGE_LIFETIME_MS = 3 * SECOND_MS;

// Screen readers only announce changes to a region that is already in the document.
const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

let clearTimer: ReturnType<typeof setTimeout> | undefined;

export function clearAnnouncement(): void {
  region.replaceChildren();
}

export function announceMessage(message: string): void {
  region.textContent = message;
  clearTimeout(clearTimer);
  clearTimer = setTimeout(clearAnnouncement, MESSAGE_LIFETIME_MS);
}
