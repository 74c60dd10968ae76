import type { OutboxKind, Parcel } from "./kind";
import { careLogKind, type CareLogPayload } from "./kinds/careLog";
import { messageKind, type MessagePayload } from "./kinds/message";
import { postKind, type PostPayload } from "./kinds/post";

export interface Payloads {
  message: MessagePayload;
  post: PostPayload;
  careLog: CareLogPayload;
}

export type KindName = keyof Payloads;

const KINDS: { [Name in KindName]: OutboxKind<Payloads[Name]> } = {
  message: messageKind,
  post: postKind,
  careLog: careLogKind,
};

/** An item as the device stores it. */
export interface OutboxRecord<Name extends KindName = KindName> extends Parcel<Payloads[Name]> {
  kind: Name;
  /** Its place in the queue. Not a time, because a phone's clock can go back. */
  position: number;
  /** Why the server said no. A refused item waits for Retry or Discard. */
  refusal: string | null;
  /** Set once it is delivered or discarded. The record stays until its clean-up has run, also after a restart. */
  completed?: true;
}

/** An item as screens see it. A "stuck" one is still being tried; a "sent" one waits for its list to be read again. */
export interface OutboxItem<Name extends KindName = KindName> extends OutboxRecord<Name> {
  status: "sending" | "stuck" | "refused" | "sent";
}

export function kindOf<Name extends KindName>({ kind }: OutboxRecord<Name>): OutboxKind<Payloads[Name]> {
  return KINDS[kind];
}

export function needsAttention({ status }: OutboxItem): boolean {
  return status === "refused" || status === "stuck";
}
