import { ALL_TOPICS, MAX_BODY_BYTES } from "@lullakin/contract";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool, PoolClient } from "pg";
import { Server } from "socket.io";
import type { LiveServer, Parts } from "../context";

function isListener(client: PoolClient): boolean {
  return client.listenerCount("notification") > 0;
}

/** Cleans up the adapter's LISTEN connection when it fails, and calls `onListening` after each successful LISTEN. */
function watchListener(pool: Pool, onListening: () => void): void {
  pool.on("connect", (client) => {
    let isListening = false;
    client.on("drain", () => {
      if (isListening || !isListener(client)) return;
      isListening = true;
      onListening();
    });
    client.once("error", (error: Error) => {
      if (!isListener(client) || pool.ending) return;
      // The adapter reconnects both on a failed LISTEN and on "end", which would leave two listeners.
      if (!isListening) client.removeAllListeners("end");
      // The adapter never releases a failed client, which would exhaust the pool.
      client.release(error);
    });
  });
}

/** A Socket.IO server whose events reach the other servers through PostgreSQL. `pool` must have no connections yet. */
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
  await new Promise<void>((resolve) => {
    watchListener(pool, () => {
      // Local sockets stay connected while LISTEN is down, so they cannot detect that they missed events.
      io.local.emit("changed", { groupId: null, topics: ALL_TOPICS });
      resolve();
    });
  });
  return io;
}
