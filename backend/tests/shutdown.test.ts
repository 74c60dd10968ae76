import { once } from "node:events";
import { connect } from "node:net";
import { withWorld } from "./support/world";

const world = withWorld();

it("stops although a client holds a connection open without completing a request", async () => {
  const url = await world.addServer();
  const server = world.servers.pop();
  const stalledSocket = connect(server.port, "127.0.0.1").resume();
  const closed = once(stalledSocket, "close");
  // Connections are accepted in order, so this response proves that the server has the stalled one.
  await fetch(`${url}/health`);

  await server.stop();
  await closed;
  expect(stalledSocket.destroyed).toBe(true);
});
