import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";

/** Starts a TCP proxy in front of the scratch database, so that a test can drop the servers' connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const openSockets = new Set<Socket>();
  let isEnabled = true;

  function forwardData(source: Socket, destination: Socket) {
    openSockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on("error", () => destination.destroy());
    source.on("close", () => openSockets.delete(source));
  }

  const proxy = createServer((incoming) => {
    if (!isEnabled) return incoming.destroy();
    const outgoing = connect(Number(target.port || 5432), target.hostname);
    forwardData(incoming, outgoing);
    forwardData(outgoing, incoming);
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: proxyUrl.href,
    disableConnections() {
      isEnabled = false;
      for (const socket of openSockets) socket.destroy();
    },
    enableConnections() {
      isEnabled = true;
    },
    stop: () => proxy.close(),
  };
}
