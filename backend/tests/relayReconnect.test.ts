import { createServer } from "node:http";
import { openRequestPool } from "../src/database/connection";
import { openRelay } from "../src/realtime/relay";
import { eventually } from "./support/eventually";
import { withWorld } from "./support/world";

const world = withWorld();

it("keeps one LISTEN connection when a reconnect fails during LISTEN", async () => {
  // Gives every reconnect the same delay, so that a duplicate would start together with the first.
  jest.spyOn(Math, "random").mockReturnValue(0.001);
  const databaseUrl = new URL(world.database.url);
  databaseUrl.searchParams.set("application_name", "relay");
  const pool = openRequestPool(databaseUrl.href, world.context.logger);
  const io = (await openRelay(world.context, pool)).attach(createServer());
  const findListeners = () =>
    world.query(
      "select pid from pg_stat_activity where datname = current_database() and application_name = 'relay' and query like 'LISTEN%'",
    );

  const [{ pid }] = await findListeners();
  await world.query("select pg_terminate_backend($1)", [pid]);
  await new Promise((resolve) => pool.once("acquire", (client) => resolve(client.connection.stream.destroy())));
  await eventually(async () => expect(await findListeners()).not.toHaveLength(0));

  expect(pool.totalCount - pool.idleCount).toBe(1);
  await io.close();
  await pool.end();
});
