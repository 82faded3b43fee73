import { SECOND_MS } from '@kwian/core/limits';
import { Unreachable } from '../../domain/api';
import { abortWith } from './abortWith';

/** A request that hangs on a dead connection holds back less urgent ones for no longer than this. */
export const MAX_DEFERRAL_MS = 3 * SECOND_MS;

const MAX_TRANSFER_COUNTS = { upload: 1, download: 2 };

type Direction = keyof typeof MAX_TRANSFER_COUNTS;
type RequestKind = 'bid' | 'data' | Direction;

/** Shares a weak link by priority: bids, then commands and reads, then photos and files. */
export class RequestScheduler {
  private readonly counts = { bid: 0, data: 0, upload: 0, download: 0 };
  private readonly waiters: (() => void)[] = [];
  private readonly transfers = new Set<AbortController>();

  /** Sends at once, and interrupts the transfers under way. */
  sendBid<Body>(send: () => Promise<Body>): Promise<Body> {
    this.transfers.forEach(transfer => transfer.abort());
    return this.countWhile('bid', send);
  }

  sendCommand<Body>(send: () => Promise<Body>): Promise<Body> {
    return this.countWhile('data', send);
  }

  sendRead<Body>(send: () => Promise<Body>): Promise<Body> {
    return this.countWhile('data', async () => {
      await this.deferTo('bid');
      return send();
    });
  }

  /** Starts when the link is otherwise idle, and starts again after a bid has interrupted it. */
  async sendTransfer<Body>(
    direction: Direction,
    send: (signal: AbortSignal) => Promise<Body>,
    signal?: AbortSignal,
  ): Promise<Body> {
    while (this.counts[direction] >= MAX_TRANSFER_COUNTS[direction])
      await this.waitForCompletion();

    return this.countWhile(direction, async () => {
      while (!signal?.aborted) {
        await this.deferTo('data');
        while (this.counts.bid > 0) await this.waitForCompletion();
        const transfer = new AbortController();
        const unlink = abortWith(transfer, signal);
        this.transfers.add(transfer);
        try {
          return await send(transfer.signal);
        } catch (error) {
          if (!transfer.signal.aborted) throw error;
        } finally {
          unlink();
          this.transfers.delete(transfer);
        }
      }
      throw new Unreachable(`The ${direction} was cancelled by its signal`);
    });
  }

  private async countWhile<Body>(
    kind: RequestKind,
    send: () => Promise<Body>,
  ): Promise<Body> {
    this.counts[kind]++;
    try {
      return await send();
    } finally {
      this.counts[kind]--;
      this.waiters.splice(0).forEach(resolve => resolve());
    }
  }

  private waitForCompletion(): Promise<void> {
    return new Promise(resolve => this.waiters.push(resolve));
  }

  /** Resolves when no request of `kind` is in flight, or after MAX_DEFERRAL_MS. */
  private deferTo(kind: RequestKind): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(resolve, MAX_DEFERRAL_MS);
      const resolveIfIdle = (): void => {
        if (this.counts[kind] > 0) return void this.waiters.push(resolveIfIdle);
        clearTimeout(timer);
        resolve();
      };
      resolveIfIdle();
    });
  }
}
