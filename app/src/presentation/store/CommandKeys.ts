import {
  fillPath,
  IDEMPOTENCY_KEY_LIFETIME_MS,
  type Route,
} from '@kwian/core/contract/common/route';
import { MINUTE_MS } from '@kwian/core/limits';
import type { StoreApi } from 'zustand';
import type { ServerClock } from '../../domain/serverClock';
import { newIdempotencyKey } from '../hooks/api/newIdempotencyKey';

/** A later tap on a button such as Pause is a new command, not a retry. */
const BODILESS_KEY_LIFETIME_MS = 10 * MINUTE_MS;

export interface OpenKey {
  readonly routeName: string;
  readonly key: string;
  readonly expiresAtMs: number;
}

type Params = Record<string, string> | undefined;

/**
 * Commands that change one resource share a slot, so that Resume ends the retries of Pause.
 * One that creates something has its own, because a retry under a new key would duplicate it.
 */
const getSlot = (route: Route, params: Params): string =>
  route.creates || !params
    ? fillPath(route, params)
    : [route.area, ...Object.values(params)].join('/');

/** The store's entry for the keys of one draft's commands or, without `draftKey`, of all others. */
export const getKeysEntryName = (draftKey?: string): string =>
  draftKey ? `commandKeys:${draftKey}` : 'commandKeys';

/** The Idempotency-Keys of commands that have not succeeded yet, stored beside the drafts. */
export class CommandKeys {
  constructor(
    private readonly store: StoreApi<Record<string, unknown>>,
    private readonly clock: ServerClock,
    private readonly draftKey?: string,
  ) {}

  /** Resolves to the key of the command's earlier attempt, or to a new one once it is stored. */
  async acquire(route: Route, params: Params): Promise<string> {
    const openKeys = this.readKeys();
    const slot = getSlot(route, params);
    const earlier = openKeys.get(slot);
    if (earlier?.routeName === route.name) return earlier.key;

    const key = newIdempotencyKey();
    const lifetimeMs = route.body
      ? IDEMPOTENCY_KEY_LIFETIME_MS
      : BODILESS_KEY_LIFETIME_MS;
    openKeys.set(slot, {
      routeName: route.name,
      key,
      expiresAtMs: this.clock.now() + lifetimeMs,
    });
    await this.writeKeys(openKeys);
    return key;
  }

  release(route: Route, params: Params): void {
    const openKeys = this.readKeys();
    openKeys.delete(getSlot(route, params));
    void this.writeKeys(openKeys);
  }

  private readKeys(): Map<string, OpenKey> {
    const commandKeys =
      this.store.getState()[getKeysEntryName(this.draftKey)] ?? {};
    return new Map(
      Object.entries(commandKeys as Record<string, OpenKey>).filter(
        ([, { expiresAtMs }]) => expiresAtMs > this.clock.now(),
      ),
    );
  }

  /** A phone whose storage is full can still send commands, with the keys in memory. */
  private async writeKeys(openKeys: Map<string, OpenKey>): Promise<void> {
    const stored: unknown = this.store.setState({
      [getKeysEntryName(this.draftKey)]: Object.fromEntries(openKeys),
    });
    await Promise.allSettled([stored]);
  }
}
