import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { assembleApp, type Extension } from "./app";
import type { Context, LiveServer, Parts } from "./context";
import { openPool, openRequestPool, wrapConnection } from "./database/connection";
import { migrateDatabase } from "./database/migrate";
import { createHttpServer } from "./httpServer";
import { acceptConnections } from "./realtime/connections";
import { openRelay } from "./realtime/relay";

export interface RunningServer {
  context: Context;
  port: number;
  /** Completes in-flight requests, then closes every connection. */
  stop(): Promise<void>;
}

const DRAIN_TIMEOUT_MS = 5000;

/** Stops listening, and gives in-flight requests DRAIN_TIMEOUT_MS to complete. */
async function drainConnections(listener: Server, io: LiveServer): Promise<void> {
  // Existing connections must neither be reused nor upgraded to a WebSocket.
  listener.prependListener("request", (_req, res) => res.setHeader("Connection", "close"));
  listener.removeAllListeners("upgrade");
  // close() disables Node's request timeouts, so a stalled client would block it indefinitely.
  const timer = setTimeout(() => listener.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await io.close();
  clearTimeout(timer);
}

/** Migrates the database, then serves HTTP and sockets. */
export async function launchServer(parts: Parts, extend?: Extension): Promise<RunningServer> {
  const { settings, logger } = parts;
  const migrationPool = openPool({ connectionString: settings.databaseUrl }, logger);
  await migrateDatabase(migrationPool, settings.migrationsFolder).finally(() => migrationPool.end());

  const pool = openRequestPool(settings.databaseUrl, logger);
  const context: Context = {
    ...parts,
    pool,
    db: wrapConnection(pool),
    // Sharing the pool makes new requests queue behind unsent events, which bounds the backlog under load.
    io: await openRelay(parts, pool),
    accountLimiter: new RateLimiterMemory({ points: settings.apiRateLimit, duration: 60 }),
  };
  const listener = createHttpServer(assembleApp(context, extend));
  context.io.attach(listener);
  acceptConnections(context);
  await once(listener.listen(settings.port, settings.host), "listening");

  return {
    context,
    port: (listener.address() as AddressInfo).port,
    async stop() {
      await drainConnections(listener, context.io);
      // An adapter that is closed while it reconnects never releases that connection.
      await Promise.race([pool.end(), sleep(DRAIN_TIMEOUT_MS, undefined, { ref: false })]);
    },
  };
}
