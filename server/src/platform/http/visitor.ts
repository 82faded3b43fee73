import { DAY_MS } from '@kwian/core/limits';
import type { CookieOptions, Response } from 'express';

const COOKIE = 'device';
const COOKIE_VALUE = new RegExp(`(?:^|;\\s*)${COOKIE}=([\\w-]+)`);
const COOKIE_OPTIONS: CookieOptions = {
  path: '/auth',
  maxAge: 365 * DAY_MS,
  httpOnly: true,
  secure: true,
  sameSite: 'strict',
};

/** A caller who is not signed in. */
export interface Visitor {
  readonly address: string;
  /** What `markDevice` last left on this phone. */
  readonly deviceMark: string | undefined;
  markDevice(mark: string): void;
}

export const visitorAt = (address: string, response: Response): Visitor => ({
  address,
  deviceMark: response.req.headers.cookie?.match(COOKIE_VALUE)?.[1],
  markDevice: mark => void response.cookie(COOKIE, mark, COOKIE_OPTIONS),
});
