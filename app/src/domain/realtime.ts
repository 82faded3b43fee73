import type { ServerEvents } from '@kwian/core/contract/events';
import type { Unsubscribe } from './device';
import type { Observable } from './observable';

/** "connecting" is the first attempt only; after any failure it is "reconnecting". */
export type Connection = 'connecting' | 'live' | 'reconnecting';

/** A batch reaches listeners as its single events. */
export type LiveEvents = Omit<ServerEvents, 'auction:batch'>;

export interface Realtime {
  connection: Observable<Connection>;
  on<Name extends keyof LiveEvents>(
    name: Name,
    listener: (payload: LiveEvents[Name]) => void,
  ): Unsubscribe;
  /**
   * Stays in the room across reconnections. `onJoined` runs each time the server has
   * confirmed it: whatever is fetched from then on misses no event, nor does a copy
   * that has reached `seq`.
   */
  joinAuction(auctionId: string, onJoined: (seq?: number) => void): Unsubscribe;
  joinMarket(onJoined: () => void): Unsubscribe;
}
