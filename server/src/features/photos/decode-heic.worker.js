// Plain JavaScript, because a worker thread has no TypeScript loader.
import decode from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

/** Returns `{ width, height, data }` with upright RGBA pixels, which are transferred instead of copied. */
export default async function decodeHeic(buffer) {
  const bitmap = await decode({ buffer });
  return move({ [transferableSymbol]: [bitmap.data.buffer], [valueSymbol]: bitmap });
}
