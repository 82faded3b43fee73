import { Refusal } from '@kwian/core/contract/common/refusal';
import { systemRefusals } from '@kwian/core/contract/refusals/system';
import type { Logger } from 'pino';

const STORAGE_FAULT = /^(SQLITE_(FULL|IOERR|BUSY|READONLY)|ENOSPC)/;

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
  const isStorageFault =
    error instanceof Error &&
    'code' in error &&
    STORAGE_FAULT.test(String(error.code));
  return isStorageFault
    ? systemRefusals.unavailable()
    : systemRefusals.server_error();
}
