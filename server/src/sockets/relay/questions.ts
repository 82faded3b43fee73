import type { Refusal } from '@kwian/core/contract/common/refusal';
import type { Actor } from '../../platform/actor';

export const QUESTIONS_CHANNEL = 'kwian:questions';

/** What a gateway, which has no database and no key, asks the book. */
export type Question =
  | { readonly kind: 'heartbeat' }
  | { readonly kind: 'identify'; readonly token: string }
  | {
      readonly kind: 'watch';
      readonly actor: Actor;
      readonly auctionId: string;
    };

export interface Asking {
  readonly id: number;
  readonly replyTo: string;
  readonly question: Question;
}

export interface Reply {
  readonly id: number;
  /** Changes whenever events may have been lost: the book restarted, or lost Redis. */
  readonly epoch: string;
  readonly answer?: unknown;
  readonly refusal?: Pick<Refusal, 'code' | 'reason'>;
}
