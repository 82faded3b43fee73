import { resolve } from 'node:path';
import { phone } from '@kwian/core/contract/common/identity';
import { z } from 'zod';

const port = z.coerce.number().int().min(0).max(65_535);

export const isLoopback = (host: string): boolean =>
  /^(localhost|::1|127(\.\d{1,3}){3})$/.test(host);

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: port.default(3000),
    DATA_DIR: z
      .string()
      .default('data')
      .transform(path => resolve(path)),
    TRUST_PROXY: z
      .union(
        [
          z.coerce.number().int().min(0).max(10),
          z.stringbool().transform(Number),
        ],
        'give the number of HTTPS proxies in front of the server',
      )
      .default(0),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    SIGNING_KEY: z.string().min(32).optional(),
    RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    MARKET_PHONE: phone.optional(),
    REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
    METRICS_PORT: port.optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error', 'silent'])
      .default('info'),
  })
  .refine(given => !given.TLS_CERT_FILE === !given.TLS_KEY_FILE, {
    error: 'set TLS_CERT_FILE and TLS_KEY_FILE together',
  })
  .refine(given => !given.SMTP_URL || given.MAIL_FROM, {
    error: 'SMTP_URL needs MAIL_FROM, the address that mail is sent from',
  })
  .refine(
    given => isLoopback(given.HOST) || given.TLS_CERT_FILE || given.TRUST_PROXY,
    {
      error:
        'plain HTTP is served on loopback only: set TLS_CERT_FILE and TLS_KEY_FILE, or declare an HTTPS proxy with TRUST_PROXY',
      path: ['HOST'],
    },
  );

export type Settings = Readonly<z.output<typeof settingsSchema>>;

export type Environment = Record<string, string | undefined>;

/** A fault in how the server was started, which its operator can put right. */
export class SetupError extends Error {}

export function readSettings(environment: Environment): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new SetupError(`Check the settings:\n${z.prettifyError(result.error)}`);
}
