import type { Instant } from "@lullakin/contract";
import type { QueryClient } from "@tanstack/react-query";
import type { request } from "../../api/http";
import type { AppSocket } from "../../api/socket";

/** Something that a person wrote and the server does not have yet. The payload must survive JSON. */
export interface Parcel<Payload> {
  clientId: string;
  groupId: string;
  writtenAt: Instant;
  payload: Payload;
}

/** One session's ways to the server. */
export interface Courier {
  userId: string;
  /** Deliver only through this one: it refuses once another account has signed in. */
  request: typeof request;
  socket: AppSocket;
  client: QueryClient;
}

export interface OutboxKind<Payload> {
  /** May run many times for one item. A RequestFailure is judged by its status; any other fault refuses the item. */
  deliver(parcel: Parcel<Payload>, courier: Courier): Promise<unknown>;
  /** Resolves once the open lists hold the delivered record. The item stays on screen until then. */
  relist(parcel: Parcel<Payload>, courier: Courier): Promise<void>;
  /** Frees what the item kept outside its record, after it is delivered or discarded. */
  cleanUp?(parcel: Parcel<Payload>, userId: string): Promise<void>;
  /** What the list of unsent items shows. */
  summarize(payload: Payload): string;
}
