import { once } from "node:events";
import { ALL_TOPICS, MAX_BODY_BYTES } from "@lullakin/contract";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool, PoolClient } from "pg";
import { Server } from "socket.io";
import type { LiveServer, Parts } from "../context";

function isListener(client: PoolClient): boolean {
  return client.listenerCount("notification") > 0;
}

/** Calls back when the adapter listens again after losing its connection. */
function watchListener(pool: Pool, onListeningAgain: () => void): void {
  function awaitListen(client: PoolClient): void {
    client.once("drain", () => {
      if (!isListener(client)) return;
      pool.off("acquire", awaitListen);
      onListeningAgain();
    });
  }
  pool.on("connect", (client) =>
    client.once("error", (fault: Error) => {
      if (!isListener(client) || pool.ending) return;
      // The adapter never gives its broken connection back, which would use up the pool.
      client.release(fault);
      pool.off("acquire", awaitListen).on("acquire", awaitListen);
    }),
  );
}

/** A Socket.IO server whose events reach the other servers through PostgreSQL. */
export async function openRelay({ settings, logger }: Parts, pool: Pool): Promise<LiveServer> {
  const io: LiveServer = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_BODY_BYTES,
    cors: { origin: settings.appOrigins },
    adapter: createAdapter(pool, {
      // NOTIFY refuses exactly 8,000 bytes, which the default threshold lets through.
      payloadThreshold: 7900,
      errorHandler: (fault) => logger.warn({ fault }, "socket relay fault"),
    }),
  });
  // This server's sockets stayed up while it heard nothing from the others, so they cannot know of the gap.
  watchListener(pool, () => io.local.emit("changed", { groupId: null, topics: ALL_TOPICS }));
  // The adapter connects by itself, and would keep a connection that arrived after it was closed.
  await once(pool, "acquire");
  return io;
}
