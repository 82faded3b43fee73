import {
  destination,
  pino,
  stdTimeFunctions,
  type DestinationStream,
  type Logger,
} from 'pino';
import type { Settings } from '../settings';

const SECRET_FIELDS = [
  'password',
  'currentPassword',
  'newPassword',
  'token',
  'accessToken',
  'refreshToken',
  'authorization',
  'invitationCode',
  'taxId',
];

// Libraries hang the failed request or command on their errors, secrets included.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, code } = error as NodeJS.ErrnoException;
  return { type: name, code, message, stack };
}

/** One JSON object a line, to standard output unless told otherwise. */
export const createLog = (
  level: Settings['LOG_LEVEL'],
  // Written at once: a buffer would lose the lines that explain a crash, and reorder the last.
  stream: DestinationStream = destination({ sync: true }),
): Logger =>
  pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      serializers: { err: describeError },
      redact: SECRET_FIELDS.flatMap(field => [field, `*.${field}`]),
    },
    stream,
  );
