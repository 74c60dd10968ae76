import { MINUTE_MS, type Instant, type Message, type Person } from "@lullakin/contract";
import type { OutboxItem } from "../../offline/outbox/items";

/** One person's messages this close together share a name and a time. */
const RUN_GAP_MS = 5 * MINUTE_MS;

interface Said {
  author: Person;
  body: string;
  sentAt: Instant;
  clientId: string;
  unsent?: OutboxItem;
}

export interface Line extends Said {
  /** Stays the same when an unsent message turns into a sent one. */
  key: string;
  mine: boolean;
  startsDay: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

function sameDay(earlier: Said | undefined, later: Said): boolean {
  return earlier !== undefined && new Date(earlier.sentAt).toDateString() === new Date(later.sentAt).toDateString();
}

function sameRun(earlier: Said | undefined, later: Said | undefined): boolean {
  if (!earlier || earlier.author.id !== later?.author.id) return false;
  return sameDay(earlier, later) && Date.parse(later.sentAt) - Date.parse(earlier.sentAt) < RUN_GAP_MS;
}

/** The thread as it is drawn: the server's messages in its order, then mine that it does not have yet. */
export function arrangeLines(messages: Message[], unsent: OutboxItem<"message">[], me: Person): Line[] {
  const all: Said[] = [
    ...messages,
    ...unsent.map((item) => ({
      author: me,
      body: item.payload.body,
      sentAt: item.writtenAt,
      clientId: item.clientId,
      unsent: item,
    })),
  ];
  return all.map((said, index) => ({
    ...said,
    key: `${said.author.id}/${said.clientId}`,
    mine: said.author.id === me.id,
    startsDay: !sameDay(all[index - 1], said),
    startsRun: !sameRun(all[index - 1], said),
    endsRun: !sameRun(said, all[index + 1]),
  }));
}
