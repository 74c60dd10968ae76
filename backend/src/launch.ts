import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { run } from "graphile-worker";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { assembleApp, type Extension } from "./app";
import type { Context, LiveServer, Parts } from "./context";
import { openPool, wrapConnection } from "./database/connection";
import { migrateDatabase } from "./database/migrate";
import { jobRunnerOptions } from "./jobs/runner";
import { acceptConnections } from "./realtime/connections";
import { openRelay } from "./realtime/relay";

export interface Stoppable {
  /** Finishes the work in hand, then lets go of every connection. */
  stop(): Promise<void>;
}

export interface RunningServer extends Stoppable {
  context: Context;
  port: number;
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
  const pool = openPool(settings.databaseUrl, 10, logger);
  await migrateDatabase(pool, settings.migrationsFolder);

  const relayPool = openPool(settings.databaseUrl, 3, logger);
  const context: Context = {
    ...parts,
    pool,
    db: wrapConnection(pool),
    io: await openRelay(parts, relayPool),
    accountLimiter: new RateLimiterMemory({ points: settings.apiRateLimit, duration: 60 }),
  };
  const listener = createServer(assembleApp(context, extend));
  context.io.attach(listener);
  acceptConnections(context);
  await once(listener.listen(settings.port, settings.host), "listening");

  return {
    context,
    port: (listener.address() as AddressInfo).port,
    async stop() {
      await drainConnections(listener, context.io);
      await Promise.all([pool.end(), relayPool.end()]);
    },
  };
}

/** Works through the durable job queue: reminders, expiry, mail and sweeps. */
export async function launchJobs(context: Context): Promise<Stoppable> {
  const pool = openPool(context.settings.databaseUrl, 4, context.logger);
  const runner = await run(jobRunnerOptions(context, pool));
  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}
