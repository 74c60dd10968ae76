import { MINUTE_MS } from "@lullakin/contract";
import { claimMail } from "../src/services/inbox/mailClaims";
import { unlockStaleJobs } from "../src/services/schedule";
import { withWorld } from "./support/world";

const world = withWorld();

/** Returns a guardian with two mails due, one for each babysitter who joined. */
async function createRecipient() {
  const { nora } = await world.family();
  world.advance(2 * MINUTE_MS);
  return nora;
}

function lockAllJobs() {
  return world.query("update graphile_worker._private_jobs set locked_at = $1, locked_by = 'crashed'", [world.at()]);
}

async function countMailsAfter(elapsedMs: number, recipient) {
  world.advance(elapsedMs);
  await unlockStaleJobs(world.context);
  await world.runDueJobs();
  return world.mailbox.sentTo(recipient.email).length;
}

it("keeps a crashed worker's jobs locked for 5 minutes", async () => {
  const recipient = await createRecipient();
  await lockAllJobs();
  expect(await countMailsAfter(5 * MINUTE_MS, recipient)).toBe(0);
});

it("runs a crashed worker's jobs once their lock is older than 5 minutes", async () => {
  const recipient = await createRecipient();
  await lockAllJobs();
  expect(await countMailsAfter(5 * MINUTE_MS + 1, recipient)).toBe(2);
});

it("sends a mail whose claim was never released once the claim expires", async () => {
  const recipient = await createRecipient();
  const [notification] = await world.query("select id from notifications where user_id = $1", [recipient.id]);
  await claimMail(world.context, notification.id);
  expect(await countMailsAfter(0, recipient)).toBe(1);
  expect(await countMailsAfter(10 * MINUTE_MS, recipient)).toBe(2);
});
