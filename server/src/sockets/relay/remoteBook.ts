import { Refusal } from '@kwian/core/contract/common/refusal';
import { systemRefusals } from '@kwian/core/contract/refusals/system';
import { SECOND_MS } from '@kwian/core/limits';
import type { Actor } from '../../platform/actor';
import { newId } from '../../platform/database/ids';
import type { Admission } from '../admission';
import {
  QUESTIONS_CHANNEL,
  type Asking,
  type Question,
  type Reply,
} from './questions';
import type { RedisLink } from './redis';

const HEARTBEAT_INTERVAL_MS = 500;
const REPLY_TIMEOUT_MS = 3 * SECOND_MS;

/** The book as a gateway sees it. Calls `onGap` whenever events may have been missed. */
export class RemoteBook implements Admission {
  private readonly replyTo = `kwian:replies:${newId()}`;
  private readonly waiting = new Map<number, (reply: Reply) => void>();
  private readonly heartbeatTimer: NodeJS.Timeout;
  private readonly timeoutTimer: NodeJS.Timeout;
  private asked = 0;
  private epoch: string | undefined;

  constructor(
    private readonly link: RedisLink,
    private readonly onGap: () => void,
  ) {
    this.heartbeatTimer = setInterval(
      () => this.send({ kind: 'heartbeat' }),
      HEARTBEAT_INTERVAL_MS,
    );
    this.timeoutTimer = setTimeout(
      () => this.enter(undefined),
      REPLY_TIMEOUT_MS,
    );
    link.redis.on('close', () => this.enter(undefined));
    link.hear(this.replyTo, (reply: Reply) => {
      this.timeoutTimer.refresh();
      this.enter(reply.epoch);
      this.waiting.get(reply.id)?.(reply);
    });
  }

  get isConnected(): boolean {
    return this.epoch !== undefined;
  }

  async identify(token: string): Promise<Actor> {
    return (await this.ask({ kind: 'identify', token })) as Actor;
  }

  async allowWatching(actor: Actor, auctionId: string): Promise<number> {
    return (await this.ask({ kind: 'watch', actor, auctionId })) as number;
  }

  close(): void {
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.timeoutTimer);
    this.epoch = undefined;
    this.link.close();
  }

  private enter(epoch: string | undefined): void {
    if (this.isConnected && epoch !== this.epoch) this.onGap();
    this.epoch = epoch;
  }

  private send(question: Question): number {
    const asking: Asking = {
      id: ++this.asked,
      replyTo: this.replyTo,
      question,
    };
    this.link.tell(QUESTIONS_CHANNEL, asking);
    return asking.id;
  }

  private async ask(question: Question): Promise<unknown> {
    if (!this.isConnected) throw systemRefusals.unavailable();
    const id = this.send(question);
    let deadline: NodeJS.Timeout | undefined;
    const reply = await new Promise<Reply | undefined>(resolve => {
      this.waiting.set(id, resolve);
      deadline = setTimeout(() => resolve(undefined), REPLY_TIMEOUT_MS);
    });
    clearTimeout(deadline);
    this.waiting.delete(id);
    if (!reply) throw systemRefusals.unavailable();
    const { answer, refusal } = reply;
    if (refusal) throw new Refusal(refusal.code, refusal.reason);
    return answer;
  }
}
