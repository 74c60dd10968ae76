import { once } from "node:events";
import { MAX_BODY_BYTES } from "@lullakin/contract";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Pool } from "pg";
import { Server } from "socket.io";
import type { LiveServer, Parts } from "../context";

/** A Socket.IO server whose events reach the other servers through PostgreSQL. */
export async function openRelay({ settings, logger }: Parts, pool: Pool): Promise<LiveServer> {
  pool.on("connect", (client) =>
    client.once("error", (fault: Error) => {
      // The adapter never gives its broken listening connection back, which would use up the pool.
      if (client.listenerCount("notification") > 0 && !pool.ending) client.release(fault);
    }),
  );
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
  // The adapter connects by itself, and would keep a connection that arrived after it was closed.
  await once(pool, "acquire");
  return io;
}
