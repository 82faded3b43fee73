import { finished } from 'node:stream';
import { systemRefusals } from '@kwian/core/contract/refusals/system';
import { uploadRefusals } from '@kwian/core/contract/refusals/uploads';
import { MAX_UPLOAD_BYTES } from '@kwian/core/contract/services/uploads';
import type { Request, Response } from 'express';
import multer from 'multer';

/** Uploads are buffered in the memory of the process that also accepts bids. */
export const MAX_IN_FLIGHT_BYTES = 200_000_000;

let inFlightBytes = 0;

const multipartMiddleware = multer({
  limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 5, fieldSize: 1000 },
}).single('file');

const parseMultipart = (
  request: Request,
  response: Response,
): Promise<Buffer> =>
  new Promise((resolve, reject) => {
    multipartMiddleware(request, response, (error: unknown) => {
      if (!error && request.file) return resolve(request.file.buffer);
      const isTooLarge =
        error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
      reject(
        isTooLarge
          ? systemRefusals.file_too_large()
          : systemRefusals.file_missing(),
      );
    });
  });

/** Counts the request's size against the limit until its body ends or is aborted. */
function reserveMemory(request: Request): void {
  const contentLength = Number(request.headers['content-length'] ?? Infinity);
  const reservedBytes = Math.min(contentLength, MAX_UPLOAD_BYTES);
  if (inFlightBytes + reservedBytes > MAX_IN_FLIGHT_BYTES) {
    throw uploadRefusals.uploads_busy();
  }
  inFlightBytes += reservedBytes;
  finished(request, () => (inFlightBytes -= reservedBytes));
}

/** Returns the bytes of the multipart field `file`. */
export function readFile(
  request: Request,
  response: Response,
): Promise<Buffer> {
  reserveMemory(request);
  return parseMultipart(request, response);
}
