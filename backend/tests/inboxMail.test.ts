import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@lullakin/contract";
import { mailUnread } from "../src/services/inbox/unreadMail";
import { inboxOf, quietFamily, wait } from "./support/inbox";
import { withWorld } from "./support/world";

const world = withWorld();
const mailTo = (person) => world.mailbox.sentTo(person.email);
const subjectsFor = (person) => mailTo(person).map(({ subject }) => subject);

test("what is unread after two minutes is mailed once, in the group's time and with nothing private", async () => {
  const { nora, mia, theo, postAssignment } = await quietFamily(world);
  await postAssignment(Date.parse("2030-07-06T16:30:00Z") - world.time);
  await theo.post("/notifications/read-all").expect(204);
  await wait(world, 2 * MINUTE_MS - SECOND_MS);
  expect(mailTo(mia)).toEqual([]);
  await wait(world, SECOND_MS);
  expect(mailTo(mia)).toHaveLength(1);
  await wait(world, HOUR_MS);

  expect(subjectsFor(mia)).toEqual(["Home: Nora posted an assignment on Sat 6 Jul, 18:30."]);
  expect([...mailTo(theo), ...mailTo(nora)]).toEqual([]);
  const [[{ text, html }], [entry]] = [mailTo(mia), await inboxOf(mia)];
  expect(entry.readAt).toBeNull();
  expect(text).toContain(`https://lullakin.example/notifications/${entry.id}`);
  expect(text).toContain("Europe/Oslo");
  expect(text + html).not.toMatch(/Leo|Peanuts|under the mat/);
});

test("a join request and its answers are mailed, with names as plain text", async () => {
  const { nora, askToJoin } = await quietFamily(world, { name: "<b>Home</b>" });
  const [ruth, sam] = [await world.signUp("<script>Ruth</script>"), await world.signUp("Sam")];
  const ruthsRequest = await askToJoin(ruth);
  await nora.post(`/memberships/${(await askToJoin(sam)).id}/decline`).expect(200);
  await wait(world);
  await nora.post(`/memberships/${ruthsRequest.id}/approve`).expect(200);
  await wait(world);

  expect(subjectsFor(nora)).toEqual(["<script>Ruth</script> asked to join <b>Home</b>."]);
  expect(mailTo(nora)[0].html).toContain("&lt;script&gt;Ruth");
  expect(mailTo(nora)[0].html).not.toMatch(/<script>|<b>/);
  expect(subjectsFor(ruth)).toEqual(["Your request to join <b>Home</b> was approved. Welcome!"]);
  expect(subjectsFor(sam)).toEqual(["Your request to join <b>Home</b> was not approved this time."]);
});

test("a reminder is mailed at once", async () => {
  const { mia, postAssignment } = await quietFamily(world);
  await mia.post(`/assignments/${(await postAssignment()).id}/take`).expect(200);
  await mia.post("/notifications/read-all").expect(204);
  await wait(world, DAY_MS - HOUR_MS);
  expect(subjectsFor(mia)).toEqual([expect.stringContaining("Reminder: you have an assignment on")]);
});

test("chat and comments are mailed only once chosen, and a thread only once while unread", async () => {
  const { group, nora, mia, theo, say } = await quietFamily(world);
  await theo.patch("/me", { notificationToggles: { messages: true } }).expect(200);
  await nora.patch("/me", { notificationToggles: { messages: null } }).expect(200);
  const { post } = (await nora.post(`/groups/${group.id}/posts`, { body: "First steps" }).expect(201)).body;
  await mia.post(`/posts/${post.id}/comments`, { body: "Hooray" }).expect(201);
  for (let minute = 0; minute < 6; minute++) {
    await say(mia);
    await wait(world, MINUTE_MS);
  }
  expect(mailTo(nora)).toEqual([]);
  expect(subjectsFor(theo)).toEqual(["Home: Mia wrote in the group chat."]);
  expect(JSON.stringify(mailTo(theo))).not.toContain("private word");

  await theo.post("/notifications/read-all").expect(204);
  await say(mia);
  await wait(world);
  expect(mailTo(theo)).toHaveLength(2);
});

test("a toggle turned off stops mail, even mail that waits, and the inbox still fills", async () => {
  const { mia, theo, postAssignment } = await quietFamily(world);
  const off = { notificationToggles: { assignments: false } };
  await mia.patch("/me", off).expect(200);
  await postAssignment();
  await theo.patch("/me", off).expect(200);
  await wait(world);
  for (const sitter of [mia, theo]) {
    expect(mailTo(sitter)).toEqual([]);
    expect(await inboxOf(sitter)).toHaveLength(1);
  }
});

test("the last mail tells how things stand, however often a sitter changes their mind", async () => {
  const { nora, mia, postAssignment } = await quietFamily(world);
  const { id } = await postAssignment();
  for (const step of ["take", "release", "take", "release"]) {
    await mia.post(`/assignments/${id}/${step}`).expect(200);
    await wait(world);
  }
  for (const step of ["take", "release", "take", "release", "take"]) {
    await mia.post(`/assignments/${id}/${step}`).expect(200);
    await wait(world, 20 * SECOND_MS);
  }
  for (let step = 0; step < 6; step++) await wait(world, 20 * SECOND_MS);
  const verbs = subjectsFor(nora).map((subject) => subject.match(/took|no longer has/)[0]);
  expect(verbs).toEqual(["took", "no longer has", "took", "no longer has", "no longer has", "took"]);
});

test("a proposed change is mailed only while it is pending", async () => {
  const { nora, mia, theo, postAssignment } = await quietFamily(world);
  async function proposeChange(sitter) {
    const path = `/assignments/${(await postAssignment()).id}`;
    await sitter.post(`${path}/take`).expect(200);
    await sitter.post(`${path}/change-requests`, { newNote: "I will bring dinner" }).expect(201);
    return path;
  }
  await proposeChange(theo);
  await mia.post(`${await proposeChange(mia)}/release`).expect(200);
  await wait(world);
  const proposals = subjectsFor(nora).filter((subject) => subject.includes("proposed"));
  expect(proposals).toEqual([expect.stringContaining("Theo proposed")]);
});

test("someone removed is mailed only that, and a deleted account nothing", async () => {
  const { mia, theo, postAssignment, remove } = await quietFamily(world);
  await postAssignment();
  await remove(mia);
  await theo.delete("/me").expect(204);
  await wait(world);
  expect(subjectsFor(mia)).toEqual(["A guardian removed you from Home."]);
  expect(mailTo(theo)).toEqual([]);
});

test("an outage only delays mail, and a reminder overtaken by a cancellation is dropped", async () => {
  const { nora, mia, theo, postAssignment } = await quietFamily(world);
  await world.mailbox.stop();
  const { id } = await postAssignment(HOUR_MS + MINUTE_MS);
  await mia.post(`/assignments/${id}/take`).expect(200);
  await mia.post("/notifications/read-all").expect(204);
  await wait(world);
  expect(await inboxOf(mia, "?unread=true")).toMatchObject([{ kind: "assignmentReminder" }]);
  await nora.post(`/assignments/${id}/cancel`).expect(200);
  await world.mailbox.start();
  await wait(world);
  expect(subjectsFor(theo)).toEqual([expect.stringContaining("Nora posted")]);
  expect(subjectsFor(mia)).toEqual([expect.stringContaining("Nora cancelled")]);
});

test("a refused recipient holds up nobody, and retries repeat nobody's mail", async () => {
  const { mia, theo, postAssignment } = await quietFamily(world);
  const { mailer } = world.context;
  const send = mailer.send;
  let refused;
  const refusal = jest.spyOn(mailer, "send").mockImplementation((mail) => {
    refused ??= mail.to;
    return mail.to === refused ? Promise.reject(new Error(`550 No mailbox for ${mail.to}`)) : send(mail);
  });
  await postAssignment();
  await wait(world);
  await wait(world);
  expect([...mailTo(mia), ...mailTo(theo)]).toHaveLength(1);
  expect(world.logs.join()).not.toContain(refused);
  refusal.mockRestore();
  await wait(world);
  expect([mailTo(mia).length, mailTo(theo).length]).toEqual([1, 1]);
});

test("one job run on two servers at once mails once", async () => {
  const { mia, postAssignment } = await quietFamily(world);
  await world.addServer();
  await postAssignment();
  const [{ id }] = await inboxOf(mia);
  world.advance(2 * MINUTE_MS);
  await Promise.all(world.servers.map(({ context }) => mailUnread(context, { ids: [id] })));
  await world.runDueJobs();
  expect(mailTo(mia)).toHaveLength(1);
});
