import type { Acknowledgement } from '@kwian/core/contract/events';
import type { Unsubscribe } from '../../domain/device';
import { retryDelayMs, type MarketSocket } from './marketSocket';

export interface Door {
  join(): Promise<Acknowledgement>;
  leave(): Promise<Acknowledgement>;
}

interface Room {
  door: Door;
  members: Set<{ onJoined: () => void }>;
  isJoined: boolean;
  retry?: ReturnType<typeof setTimeout>;
}

const FINAL_REFUSALS = ['not_found', 'forbidden'];

/** Joins a room once however many screens want it, and again on every connection. */
export class Rooms {
  private readonly rooms = new Map<string, Room>();

  constructor(private readonly socket: MarketSocket) {
    socket.on('connect', () => {
      this.rooms.forEach(room => void this.knock(room));
    });
    socket.on('disconnect', () => {
      for (const room of this.rooms.values()) {
        room.isJoined = false;
        clearTimeout(room.retry);
      }
    });
  }

  join(name: string, door: Door, onJoined: () => void): Unsubscribe {
    const member = { onJoined };
    const known = this.rooms.get(name);
    const room = known ?? { door, members: new Set(), isJoined: false };
    room.members.add(member);
    this.rooms.set(name, room);
    if (!known) void this.knock(room);
    else if (room.isJoined) onJoined();

    return () => {
      if (!room.members.delete(member) || room.members.size > 0) return;
      this.rooms.delete(name);
      clearTimeout(room.retry);
      if (this.socket.connected) room.door.leave().catch(() => null);
    };
  }

  private async knock(room: Room, failures = 0): Promise<void> {
    // The library would buffer an emit made while disconnected, and replay it.
    const isWanted = (): boolean =>
      this.socket.connected && room.members.size > 0;
    if (!isWanted()) return;
    const answer = await room.door.join().catch(() => null);
    if (!isWanted()) return;

    if (answer?.ok) {
      room.isJoined = true;
      room.members.forEach(member => member.onJoined());
    } else if (!answer || !FINAL_REFUSALS.includes(answer.code)) {
      room.retry = setTimeout(
        () => void this.knock(room, failures + 1),
        retryDelayMs(failures),
      );
    }
  }
}
