import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { systemRefusals } from '@kwian/core/contract/refusals/system';
import {
  MAX_BODY_BYTES,
  MAX_IDEMPOTENCY_KEY_LENGTH,
} from '@kwian/core/contract/services/system';
import type { Request } from 'express';
import getRawBody from 'raw-body';

// Drops a byte-order mark, and refuses Thai in another encoding rather than garbling it.
const utf8 = new TextDecoder('utf-8', { fatal: true });

/** The JSON body; a request without one reads as `{}`. */
export const readJson = (request: Request): Promise<unknown> =>
  new Promise((resolve, reject) => {
    const length = request.headers['content-length'];
    getRawBody(request, { length, limit: MAX_BODY_BYTES }, (error, bytes) => {
      if (error?.type === 'entity.too.large') {
        return reject(systemRefusals.body_too_large());
      }
      if (error) return reject(systemRefusals.malformed_request());
      try {
        resolve(bytes.length === 0 ? {} : JSON.parse(utf8.decode(bytes)));
      } catch {
        reject(systemRefusals.malformed_request());
      }
    });
  });

export function readIdempotencyKey(request: Request): string | undefined {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return undefined;
  if (key.length <= MAX_IDEMPOTENCY_KEY_LENGTH) return key;
  throw commonRefusals.invalid_input({
    'Idempotency-Key': {
      en: `An Idempotency-Key has at most ${MAX_IDEMPOTENCY_KEY_LENGTH} characters`,
      th: `Idempotency-Key ยาวได้ไม่เกิน ${MAX_IDEMPOTENCY_KEY_LENGTH} ตัวอักษร`,
    },
  });
}
