import type { Acknowledgement } from '@kwian/core/contract/events';
import { getRetryDelayMs } from '@kwian/core/rules/common/reconnection';
import type { Unsubscribe } from '../../domain/device';
import type { MarketSocket } from './marketSocket';

export interface RoomRequests {
  join(): Promise<Acknowledgement>;
  leave(): Promise<Acknowledgement>;
}

interface Room {
  requests: RoomRequests;
  members: Set<{ onJoined: (seq?: number) => void }>;
  isJoined: boolean;
  retry?: ReturnType<typeof setTimeout>;
}

const FINAL_REFUSALS = ['not_found', 'forbidden'];

/** Joins a room once however many screens want it, and again on every connection. */
export class Rooms {
  private readonly rooms = new Map<string, Room>();

  constructor(private readonly socket: MarketSocket) {
    socket.on('connect', () => {
      this.rooms.forEach(room => void this.joinWithRetry(room));
    });
    socket.on('disconnect', () => {
      for (const room of this.rooms.values()) {
        room.isJoined = false;
        clearTimeout(room.retry);
      }
    });
  }

  join(
    name: string,
    requests: RoomRequests,
    onJoined: (seq?: number) => void,
  ): Unsubscribe {
    const member = { onJoined };
    const known = this.rooms.get(name);
    const room = known ?? { requests, members: new Set(), isJoined: false };
    room.members.add(member);
    this.rooms.set(name, room);
    if (!known) void this.joinWithRetry(room);
    else if (room.isJoined) onJoined();

    return () => {
      if (!room.members.delete(member) || room.members.size > 0) return;
      this.rooms.delete(name);
      clearTimeout(room.retry);
      if (this.socket.connected) room.requests.leave().catch(() => null);
    };
  }

  private async joinWithRetry(room: Room, failureCount = 0): Promise<void> {
    // The library would buffer an emit made while disconnected, and replay it.
    const isNeeded = (): boolean =>
      this.socket.connected && room.members.size > 0;
    if (!isNeeded()) return;
    const answer = await room.requests.join().catch(() => null);
    if (!isNeeded()) return;

    if (answer?.ok) {
      room.isJoined = true;
      room.members.forEach(member => member.onJoined(answer.seq));
    } else if (!answer || !FINAL_REFUSALS.includes(answer.code)) {
      room.retry = setTimeout(
        () => void this.joinWithRetry(room, failureCount + 1),
        getRetryDelayMs(failureCount),
      );
    }
  }
}
