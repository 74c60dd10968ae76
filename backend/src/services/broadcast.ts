import type { ServerEvents, Topic } from "@lullakin/contract";
import type { Transaction } from "../database/transaction";
import { everyoneIn, type Roster } from "./access";

export function userRoom(userId: string): string {
  return `user:${userId}`;
}

export function sessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

/** Sends an event to every device of these people, on any server, once the transaction has committed. */
export function emitTo<Event extends keyof ServerEvents>(
  tx: Transaction,
  userIds: string[],
  event: Event,
  ...payload: Parameters<ServerEvents[Event]>
): void {
  // Socket.IO reads an empty list of rooms as "everybody".
  if (userIds.length === 0) return;
  const audience: { emit(name: Event, ...values: unknown[]): boolean } = tx.context.io.to(userIds.map(userRoom));
  tx.afterCommit(() => audience.emit(event, ...payload));
}

export function signalPeople(tx: Transaction, userIds: string[], groupId: string | null, topics: Topic[]): void {
  emitTo(tx, userIds, "changed", { groupId, topics });
}

/** Tells a group's open apps what to read again. */
export function signalGroup(tx: Transaction, roster: Roster, topics: Topic[]): void {
  signalPeople(tx, everyoneIn(roster), roster.groupId, topics);
}
