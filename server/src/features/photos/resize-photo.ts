import { MINUTE_MS, SECOND_MS } from '@chef-hire/core/common/durations';
import { MAX_PHOTO_MEGAPIXELS } from '@chef-hire/core/photos/photo-limits';
import { Tinypool } from 'tinypool';
import { InvalidFieldError, RateLimitError } from '../../platform/errors';
import type { PhotoFile, RefusalCode } from './resize-photo.worker';

export const PHOTO_CONTENT_TYPE = 'image/webp';

/** Includes the wait for a free worker. */
const RESIZE_TIMEOUT_MS = 2 * MINUTE_MS;

/** Each queued upload holds up to 20 MB of the server's memory. */
const MAX_QUEUE_SIZE = 20;

const REFUSAL_MESSAGES: Record<RefusalCode, string> = {
  unreadable_photo:
    "We couldn't read this file as a photo. Choose a JPEG, PNG, WebP or HEIC image.",
  too_many_pixels: `This photo is over ${MAX_PHOTO_MEGAPIXELS} megapixels. Choose a smaller one.`,
};

/**
 * Decoding takes hundreds of megabytes, which the allocator does not give back after a thread ends.
 * A process that exits when idle does, and a decoder's crash cannot end the server.
 */
const workerPool = new Tinypool({
  filename: new URL('resize-photo.worker.ts', import.meta.url).href,
  runtime: 'child_process',
  execArgv: ['--import', 'tsx'],
  serialization: 'advanced',
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 10 * SECOND_MS,
});
// An idle worker that a signal ends has lost no work, but its error would end the server.
workerPool.on('error', () => undefined);

async function runWorker(bytes: Uint8Array): Promise<PhotoFile[] | RefusalCode> {
  // Tinypool kills the worker on abort even after the task has ended, so the timer must be cleared.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), RESIZE_TIMEOUT_MS);
  try {
    return (await workerPool.run(bytes, { signal: controller.signal })) as
      PhotoFile[] | RefusalCode;
  } finally {
    clearTimeout(timer);
  }
}

/** Returns every size of the photo, upright and without metadata. */
export async function resizePhoto(bytes: Uint8Array): Promise<PhotoFile[]> {
  if (workerPool.queueSize >= MAX_QUEUE_SIZE) {
    throw new RateLimitError("We're handling a lot of photos. Try again in a minute.", MINUTE_MS);
  }
  const result = await runWorker(bytes);
  if (typeof result === 'string') {
    throw new InvalidFieldError('file', REFUSAL_MESSAGES[result], result);
  }
  return result;
}
