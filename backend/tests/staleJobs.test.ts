import { MINUTE_MS } from "@lullakin/contract";
import { unlockStaleJobs } from "../src/services/schedule";
import { withWorld } from "./support/world";

const world = withWorld();

/** Queues two mail jobs, locks them as a crashed worker would, and counts the mails sent `elapsedMs` later. */
async function countMailsAfterWorkerCrash(elapsedMs: number) {
  const { nora } = await world.family();
  await world.query("update graphile_worker._private_jobs set locked_at = $1, locked_by = 'crashed'", [world.at()]);
  world.advance(elapsedMs);
  await unlockStaleJobs(world.context);
  await world.runDueJobs();
  return world.mailbox.sentTo(nora.email).length;
}

it("keeps a job locked for 5 minutes", async () => {
  expect(await countMailsAfterWorkerCrash(5 * MINUTE_MS)).toBe(0);
});

it("runs a job again once its lock is older than 5 minutes", async () => {
  expect(await countMailsAfterWorkerCrash(5 * MINUTE_MS + 1)).toBe(2);
});
