import { DAY_MS, FORMER_MEMBER, HOUR_MS } from "@lullakin/contract";
import { eventually } from "./support/eventually";
import { openPhoto, uploadPicture } from "./support/pictures";
import { SignInFlow } from "./support/signInFlow";
import { sittingFamily } from "./support/sittings";
import { tablesHolding } from "./support/wholeDatabase";
import { withWorld } from "./support/world";

const world = withWorld();

async function found(guardian, name, requireApproval = true) {
  return (await guardian.post("/groups", { name, requireApproval }).expect(201)).body.group;
}

async function join(person, group, fields = {}) {
  const request = { code: group.inviteCode, role: "babysitter", ...fields };
  return (await person.post("/groups/join", request).expect(201)).body.membership;
}

/** A family with one more babysitter, who has used every feature. */
async function busyFamily(name: string, email?: string) {
  const family = await sittingFamily(world);
  const { group, nora, child, postFor } = family;
  const sitter = await world.signUp(name, email);
  const portrait = await uploadPicture(sitter);
  await sitter.patch("/me", { photoUrl: portrait, pushToken: `phone of ${name}` }).expect(200);
  await uploadPicture(sitter);
  await join(sitter, group, { note: `It’s ${name}` });

  const [past, coming] = [await postFor(sitter, 1), await postFor(sitter, 48)];
  world.advance(4 * HOUR_MS);
  await sitter.post(`/assignments/${past.id}/care-logs`, { childId: child.id, type: "sleep" }).expect(201);
  await sitter.post(`/assignments/${past.id}/done`).expect(200);
  await sitter.post(`/assignments/${coming.id}/change-requests`, { newNote: "At mine?" }).expect(201);

  const posts = `/groups/${group.id}/posts`;
  const { post } = (await sitter.post(posts, { body: "Fort!", photoUrl: await uploadPicture(sitter) }).expect(201))
    .body;
  const noraPost = (await nora.post(posts, { body: "First tooth" }).expect(201)).body.post;
  await sitter.post(`/posts/${noraPost.id}/comments`, { body: "Hooray" }).expect(201);
  expect((await sitter.post(`/posts/${noraPost.id}/likes`)).ok).toBe(true);

  const socket = await sitter.connect();
  socket.emit("message:send", { clientId: "long", threadId: group.id, body: "🌙".repeat(2000) });
  await eventually(() => expect(socket.heard.map(([event]) => event)).toContain("message:ack"));
  return { ...family, sitter, socket, portrait, past, coming, post, noraPost };
}

describe("deleting a busy account", () => {
  const [name, email] = ["Zebedee Quill", "zq.private@example.org"];
  let family, watcher, elsewhere;

  beforeAll(async () => {
    family = await busyFamily(name, email);
    const { sitter, mia, theo } = family;
    await eventually(async () => expect(await tablesHolding(world, name)).toContain("public.socket_io_attachments"));
    elsewhere = await found(theo, "Elsewhere");
    await join(sitter, elsewhere, { note: `${name}, ${email}` });
    const unwelcome = await join(sitter, await found(mia, "Closed"), { note: name });
    await mia.post(`/memberships/${unwelcome.id}/decline`, { block: true }).expect(200);
    await world.runDueJobs();
    await new SignInFlow(world.url).sendEmail(email);
    expect(await tablesHolding(world, name)).toContain("public.memberships");
    expect(await tablesHolding(world, email)).toContain("public.sign_in_requests");

    watcher = await family.nora.connect();
    await sitter.delete("/me").expect(204);
  });

  it("leaves its email and name in no table", async () => {
    expect(await tablesHolding(world, name)).toEqual([]);
    expect(await tablesHolding(world, email)).toEqual([]);
  });

  it("ends its sessions and sockets, and erases its inbox", async () => {
    const { sitter, socket } = family;
    await sitter.get("/me").expect(401);
    await eventually(() => expect(socket.connected).toBe(false));
    expect(await world.query("select from notifications where user_id = $1", [sitter.id])).toEqual([]);
  });

  it("erases its profile photo and unused uploads, and leaves a post its photo", async () => {
    const { nora, sitter, portrait, post } = family;
    await openPhoto(nora, portrait).expect(404);
    await openPhoto(nora, post.photoUrl).expect(200);
    expect(await world.query("select from photos where owner_id = $1", [sitter.id])).toHaveLength(1);
  });

  it.each([
    ["messages", ({ group }) => `/threads/${group.id}/messages`],
    ["posts", ({ group }) => `/groups/${group.id}/posts`],
    ["comments", ({ noraPost }) => `/posts/${noraPost.id}/comments`],
    ["care logs", ({ past }) => `/assignments/${past.id}/care-logs`],
    ["past assignments", ({ past }) => `/assignments/${past.id}`],
    ["other people's inboxes", () => "/notifications"],
  ])("reads Former member in %s", async (_place, routeIn) => {
    expect((await family.nora.get(routeIn(family)).expect(200)).text).toContain(FORMER_MEMBER);
  });

  it("has other phones read everything that named it again", async () => {
    const topics = expect.arrayContaining(["members", "assignments", "careLogs", "chat", "posts", "inbox"]);
    await eventually(() => expect(watcher.heard).toContainEqual(["changed", { groupId: null, topics }]));
  });

  it("reopens what it held, tells the poster, and ends its pending requests", async () => {
    const { coming, show, told, theo, sitter } = family;
    expect(await show(coming)).toMatchObject({ status: "open", takenBy: null });
    expect(await told(coming, "assignmentReleased")).toEqual(["Nora"]);
    const changes = await world.query("select status from change_requests where requested_by = $1", [sitter.id]);
    expect(changes).toEqual([{ status: "closed" }]);
    expect((await theo.get(`/groups/${elsewhere.id}/members`)).body.members).toHaveLength(1);
  });

  it("lets the same email start afresh", async () => {
    const { user } = await new SignInFlow(world.url).complete(email, world.mailbox);
    expect(user).toMatchObject({ authSubject: email, displayName: "", photoUrl: null });
    expect(user.id).not.toBe(family.sitter.id);
  });
});

describe("a sole guardian", () => {
  it("is blocked, told which groups, and loses nothing", async () => {
    const { group, nora, mia } = await world.family();
    const cabin = await found(nora, "Cabin");
    await join(nora, await found(mia, "Mia’s", false));

    const { error } = (await nora.delete("/me").expect(409)).body;
    expect(error.code).toBe("SOLE_GUARDIAN");
    expect(error.details.groups).toEqual([
      { id: cabin.id, name: "Cabin", otherMembers: 0 },
      { id: group.id, name: "Home", otherMembers: 2 },
    ]);
    const { groups } = (await nora.get("/groups").expect(200)).body;
    expect(groups.map(({ membership }) => membership.status)).toEqual(["active", "active", "active"]);
  });

  it("is not freed by a guardian who is still waiting, but is once they are approved", async () => {
    const [nora, sam] = [await world.signUp("Nora"), await world.signUp("Sam")];
    const request = await join(sam, await found(nora, "Home"), { role: "guardian" });
    await nora.delete("/me").expect(409);
    await nora.post(`/memberships/${request.id}/approve`).expect(200);
    await nora.delete("/me").expect(204);
  });

  it("remains when the two guardians of several groups delete their accounts at once", async () => {
    for (let round = 0; round < 5; round++) {
      const [nora, sam] = [await world.signUp("Nora"), await world.signUp("Sam")];
      for (const [founder, other] of [
        [nora, sam],
        [sam, nora],
      ]) {
        const request = await join(other, await found(founder, "Home"), { role: "guardian" });
        await founder.post(`/memberships/${request.id}/approve`).expect(200);
      }
      const answers = await Promise.all([nora.delete("/me"), sam.delete("/me")]);
      expect(answers.map(({ status }) => status).toSorted()).toEqual([204, 409]);
    }
  });
});

describe("writes that cross a deletion", () => {
  it("leave the account no name, membership or assignment", async () => {
    for (let round = 0; round < 5; round++) {
      const { mia, post, show } = await sittingFamily(world);
      const assignment = await post();
      const [deletion, ...writes] = await Promise.all([
        mia.delete("/me"),
        mia.patch("/me", { displayName: "Still here" }),
        mia.post(`/assignments/${assignment.id}/take`),
      ]);
      expect(deletion.status).toBe(204);
      for (const { status } of writes) expect([200, 401, 404]).toContain(status);
      expect(await show(assignment)).toMatchObject({ status: "open", takenBy: null });
    }
    expect(await tablesHolding(world, "Still here")).toEqual([]);
  });
});

describe("deleting a group", () => {
  it("is refused to an outsider, a babysitter, and a guardian who is not alone", async () => {
    const { group, nora, mia } = await world.family();
    await (await world.signUp("Stranger")).delete(`/groups/${group.id}`).expect(404);
    await mia.delete(`/groups/${group.id}`).expect(403);
    expect((await nora.delete(`/groups/${group.id}`).expect(409)).body.error.code).toBe("GROUP_HAS_MEMBERS");
  });

  it("erases all that it holds, ends its code and its requests, and frees its guardian", async () => {
    const { group, nora, mia, theo, sitter, child, post } = await busyFamily("Ada");
    for (const member of [mia, theo, sitter]) await member.delete("/me").expect(204);
    const applicant = await world.signUp("Ruth");
    await join(applicant, group, { role: "guardian" });
    const waiting = await applicant.connect();

    await nora.delete(`/groups/${group.id}`).expect(204);
    await eventually(() => expect(waiting.heard.flatMap(([, { topics }]) => topics)).toContain("groups"));
    expect((await applicant.get("/groups")).body.groups).toEqual([]);
    await applicant.post("/groups/join", { code: group.inviteCode, role: "babysitter" }).expect(410);
    // Its waiting jobs find nothing to do, and finish.
    world.advance(3 * DAY_MS);
    await world.runDueJobs();
    for (const { id } of [group, child, post]) expect(await tablesHolding(world, id)).toEqual([]);
    await nora.delete("/me").expect(204);
  });
});
