import { sectionRoom, SECTIONS } from '../platform/realtime/rooms';
import type { Watcher } from '../platform/realtime/sockets';

const SOCKETS_PER_SECTION = 64;

/** Sections fill one after another, so an event for a small room is encoded only once. */
export async function joinWithSection(
  socket: Watcher,
  room: string,
): Promise<void> {
  if (socket.rooms.has(room)) return;
  const socketCount = socket.nsp.adapter.rooms.get(room)?.size ?? 0;
  const section = Math.floor(socketCount / SOCKETS_PER_SECTION) % SECTIONS;
  await socket.join([room, sectionRoom(room, section)]);
}

export async function leaveWithSection(
  socket: Watcher,
  room: string,
): Promise<void> {
  for (const joined of [...socket.rooms]) {
    if (joined === room || joined.startsWith(`${room}:`))
      await socket.leave(joined);
  }
}
