import { Refusal } from '@kwian/core/contract/common/refusal';
import { systemRefusals } from '@kwian/core/contract/refusals/system';
import type { Logger } from 'pino';

const STORAGE_FAULT = /^(SQLITE_(FULL|IOERR|BUSY|READONLY)|ENOSPC)/;
// These can occur after the commit record is written, so crash recovery may still apply it.
const AMBIGUOUS_COMMIT_FAULT = /^SQLITE_IOERR_(FSYNC|DIR_FSYNC|SHM)/;

const hasCode = (error: unknown, pattern: RegExp): boolean =>
  error instanceof Error && 'code' in error && pattern.test(String(error.code));

export const isStorageFault = (error: unknown): boolean =>
  hasCode(error, STORAGE_FAULT);

/** Whether the transaction that threw `error` may have committed nevertheless. */
export const isAmbiguousCommit = (error: unknown): boolean =>
  hasCode(error, AMBIGUOUS_COMMIT_FAULT);

/** What to tell a caller about `error`. Anything unexpected is logged, never shown. */
export function asRefusal(
  error: unknown,
  log: Logger,
  during: string,
): Refusal {
  if (error instanceof Refusal) return error;
  // Express's router throws this for a path that is not valid percent-encoding.
  if (error instanceof URIError) return systemRefusals.malformed_request();
  log.error({ err: error, during }, 'request failed');
  // A 503 promises that nothing was saved, and a 500 promises nothing.
  return isStorageFault(error) && !isAmbiguousCommit(error)
    ? systemRefusals.unavailable()
    : systemRefusals.server_error();
}
