import type {
  Acknowledgement,
  ServerEvents,
} from '@kwian/core/contract/events';
import { io, type Socket } from 'socket.io-client';
import type { Client } from './client';

type EventName = keyof ServerEvents;

/** A socket that records all it hears, and never reconnects by itself. */
export class Listener {
  readonly heard: { name: EventName; payload: unknown }[] = [];
  /** Settles with Socket.IO's reason once the socket is disconnected. */
  readonly disconnected: Promise<string>;

  private constructor(readonly socket: Socket) {
    socket.onAny((name: EventName, payload: unknown) =>
      this.heard.push({ name, payload }),
    );
    this.disconnected = new Promise(resolve =>
      socket.on('disconnect', resolve),
    );
  }

  /** Rejects with the refusal's code as its message. */
  static withToken(url: string, token: unknown): Promise<Listener> {
    const socket = io(url, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    const listener = new Listener(socket);
    return new Promise((resolve, reject) => {
      socket.on('connect', () => resolve(listener));
      socket.on('connect_error', reject);
    });
  }

  static async of(client: Client, url = client.server.url): Promise<Listener> {
    try {
      return await Listener.withToken(url, client.session.accessToken);
    } catch (error) {
      if (!(await client.renew())) throw error;
      return Listener.withToken(url, client.session.accessToken);
    }
  }

  ask(name: string, ...payload: unknown[]): Promise<Acknowledgement> {
    return this.socket.emitWithAck(
      name,
      ...payload,
    ) as Promise<Acknowledgement>;
  }

  join(auctionId: string, batched?: boolean): Promise<Acknowledgement> {
    return this.ask('auction:join', { auctionId, batched });
  }

  leave(auctionId: string): Promise<Acknowledgement> {
    return this.ask('auction:leave', { auctionId });
  }

  /** The payloads heard so far under `name`. */
  all<Name extends EventName>(name: Name): ServerEvents[Name][] {
    return this.heard
      .filter(event => event.name === name)
      .map(event => event.payload as ServerEvents[Name]);
  }

  /** The first matching payload, whether it has come already or is still to come. */
  async waitFor<Name extends EventName>(
    name: Name,
    matches: (payload: ServerEvents[Name]) => boolean = () => true,
  ): Promise<ServerEvents[Name]> {
    for (;;) {
      const found = this.all(name).find(matches);
      if (found) return found;
      await new Promise(heard => this.socket.once(name as string, heard));
    }
  }

  /** A round trip: afterwards, whatever the server had already sent has been heard. */
  async settle(): Promise<void> {
    await this.leave('none');
  }

  close(): void {
    this.socket.close();
  }
}
