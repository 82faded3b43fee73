import type { Logger } from 'pino';
import { newId } from '../../platform/database/ids';
import { asRefusal } from '../../platform/http/asRefusal';
import type { Outlet, Sockets } from '../../platform/realtime/sockets';
import type { Admission } from '../admission';
import {
  QUESTIONS_CHANNEL,
  type Asking,
  type Question,
  type Reply,
} from './questions';
import { linkToRedis, type RedisLink } from './redis';

/**
 * The book's side of the gateways. It is an outlet of its own, so that neither bids nor
 * the book's own sockets ever wait for Redis.
 */
export class Relay implements Outlet {
  readonly sockets: Sockets;
  private readonly link: RedisLink;
  private epoch = newId();

  constructor(
    redisUrl: string,
    private readonly log: Logger,
  ) {
    this.link = linkToRedis(redisUrl, log);
    this.sockets = this.link.sockets;
    this.link.redis.on('close', () => (this.epoch = newId()));
  }

  /** Who is in a gateway's rooms is not known here. */
  reaches(): boolean {
    return this.link.redis.status === 'ready';
  }

  /** A gateway has no bids to hold up, so a burst crosses Redis once. */
  partsOf(room: string): string[] {
    return [room];
  }

  answerGateways(admission: Admission): void {
    this.link.hear(QUESTIONS_CHANNEL, ({ id, replyTo, question }: Asking) => {
      const reply = (outcome: Pick<Reply, 'answer' | 'refusal'>): void =>
        this.link.tell(replyTo, { id, epoch: this.epoch, ...outcome });
      this.answer(question, admission).then(
        answer => reply({ answer }),
        (error: unknown) => {
          const { code, reason } = asRefusal(error, this.log, 'gateway');
          reply({ refusal: { code, reason } });
        },
      );
    });
  }

  async close(): Promise<void> {
    await this.sockets.sockets.adapter.close();
    this.link.close();
  }

  private async answer(
    question: Question,
    admission: Admission,
  ): Promise<unknown> {
    switch (question.kind) {
      case 'identify':
        return admission.identify(question.token);
      case 'watch':
        return admission.allowWatching(question.actor, question.auctionId);
      case 'heartbeat':
        // Until it has read one entry, a gateway has no place in the stream to resume from.
        return this.sockets.to('nobody').emit('data:changed', { areas: [] });
    }
  }
}
