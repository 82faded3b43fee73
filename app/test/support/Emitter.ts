import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../src/domain/device';
import type {
  Connection,
  LiveEvents,
  Realtime,
} from '../../src/domain/realtime';
import { checked } from './contractCheck';
import { eventSchemas } from './eventSchemas';

function enlist<Entry>(set: Set<Entry>, entry: Entry): Unsubscribe {
  set.add(entry);
  return () => void set.delete(entry);
}

function roomOf(payload: LiveEvents[keyof LiveEvents]): string | undefined {
  return 'auctionId' in payload ? `auction:${payload.auctionId}` : undefined;
}

/** The socket, in process. As on the server, an event reaches only a connected member of its room. */
export class Emitter implements Realtime {
  readonly connection = createStore<Connection>(() => 'live');
  private readonly members = new Set<{ room: string; onJoined: () => void }>();
  private readonly listeners = new Set<{
    name: string;
    listener: (payload: never) => void;
  }>();

  get rooms(): string[] {
    return [...this.members].map(member => member.room);
  }

  emit<Name extends keyof LiveEvents>(
    name: Name,
    payload: LiveEvents[Name],
  ): void {
    const json = checked(name, eventSchemas[name], payload);
    const room = roomOf(payload);
    if (!this.isLive || (room && !this.rooms.includes(room))) return;
    for (const entry of [...this.listeners]) {
      if (entry.name === name) entry.listener(json as never);
    }
  }

  setConnection(connection: Connection): void {
    this.connection.setState(connection);
    if (this.isLive) this.members.forEach(member => member.onJoined());
  }

  on<Name extends keyof LiveEvents>(
    name: Name,
    listener: (payload: LiveEvents[Name]) => void,
  ): Unsubscribe {
    return enlist(this.listeners, { name, listener });
  }

  joinAuction(auctionId: string, onJoined: () => void): Unsubscribe {
    return this.join(`auction:${auctionId}`, onJoined);
  }

  joinMarket(onJoined: () => void): Unsubscribe {
    return this.join('market', onJoined);
  }

  private get isLive(): boolean {
    return this.connection.getState() === 'live';
  }

  private join(room: string, onJoined: () => void): Unsubscribe {
    if (this.isLive) onJoined();
    return enlist(this.members, { room, onJoined });
  }
}
