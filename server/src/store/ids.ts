import { randomUUID } from 'node:crypto';
import { systemClock } from '../clock';

/** A version 7 UUID. It starts with the time, so new rows share the last pages of an index. */
export function newId(): string {
  const time = systemClock.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8, 12)}-7${randomUUID().slice(15)}`;
}
