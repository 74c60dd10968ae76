import { MINUTE_MS } from "@lullakin/contract";
import { mailUnread } from "../src/services/inbox/unreadMail";
import { unlockStaleJobs } from "../src/services/schedule";
import { withWorld } from "./support/world";

const world = withWorld();

/** Leaves the state of a worker that crashed during a send: a locked job and a claimed notification. */
async function simulateCrashDuringSend(userId: string) {
  const ids = (await world.query("select id from notifications where user_id = $1", [userId])).map(({ id }) => id);
  await world.query("update graphile_worker._private_jobs set locked_at = $1, locked_by = 'crashed'", [world.at()]);
  await new Promise((onSendStarted) => {
    jest.spyOn(world.context.mailer, "send").mockImplementationOnce(() => {
      onSendStarted();
      return new Promise(() => undefined);
    });
    void mailUnread(world.context, { ids });
  });
}

/** Creates a family, which queues two mails to its guardian, and counts those sent `elapsedMs` after a crash. */
async function countMailsAfterCrash(elapsedMs: number) {
  const { nora } = await world.family();
  world.advance(2 * MINUTE_MS);
  await simulateCrashDuringSend(nora.id);
  world.advance(elapsedMs);
  await unlockStaleJobs(world.context);
  await world.runDueJobs();
  return world.mailbox.sentTo(nora.email).length;
}

it("keeps a crashed worker's job locked for 15 minutes", async () => {
  expect(await countMailsAfterCrash(15 * MINUTE_MS)).toBe(0);
});

it("sends a crashed worker's mail once the job lock is older than 15 minutes", async () => {
  expect(await countMailsAfterCrash(15 * MINUTE_MS + 1)).toBe(2);
});
