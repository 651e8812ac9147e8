import { createHmac } from 'node:crypto';
import type { Settings } from '../../platform/settings';

/** Without the server's key, a copy of the database cannot be searched for a code or a contact. */
export function computeKeyedHash({ secretKey }: Settings, ...parts: string[]): Buffer {
  return createHmac('sha256', secretKey).update(parts.join(' ')).digest();
}
