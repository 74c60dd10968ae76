import { transact } from "../src/database/transaction";
import { notify, settleNotifications } from "../src/services/inbox/notify";
import { withWorld } from "./support/world";
const world = withWorld();
test("many messages in one thread make one unread entry, until it is settled", async () => {
  const { group, nora, mia, theo } = await world.family();
  const thread = { kind: "messageSent", groupId: group.id, refId: group.id };
  for (const { id } of [mia, theo])
    await transact(world.context, (tx) => notify(tx, [nora.id], { ...thread, actorId: id }));
  const unread = async () => (await nora.get("/notifications?unread=true").expect(200)).body.notifications;
  expect(await unread()).toHaveLength(3);
  await transact(world.context, (tx) => settleNotifications(tx, thread));
  expect(await unread()).toHaveLength(2);
  world.advance(120_000);
  await world.runDueJobs();
  expect(world.mailbox.sentTo(nora.email)).toHaveLength(2);
  await nora.post("/notifications/read-all").expect(204);
  expect(await unread()).toEqual([]);
});
