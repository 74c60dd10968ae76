import type { ClientEvents, ServerEvents } from "@lullakin/contract";
import type { Pool } from "pg";
import type { Logger } from "pino";
import type { RateLimiterMemory } from "rate-limiter-flexible";
import type { DefaultEventsMap, Server, Socket } from "socket.io";
import type { Settings } from "./config/settings";
import type { Database } from "./database/connection";
import type { Mailer } from "./mail/mailer";

export interface Clock {
  now(): Date;
}

/** What an entry point hands in. */
export interface Parts {
  settings: Settings;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
}

interface SocketIdentity {
  token: string;
  userId: string;
  sessionId: string;
}

export type LiveServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketIdentity>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketIdentity>;

/** Everything a service may reach. */
export interface Context extends Parts {
  pool: Pool;
  db: Database;
  io: LiveServer;
  /** One allowance per account, shared by HTTP calls and socket events. */
  accountLimiter: RateLimiterMemory;
}
