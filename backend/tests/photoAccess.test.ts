import supertest from "supertest";
import { openPhoto, uploadPicture } from "./support/pictures";
import { withWorld } from "./support/world";

const world = withWorld();

async function givePhoto(actor) {
  return (await actor.patch("/me", { photoUrl: await uploadPicture(actor) }).expect(200)).body.user.photoUrl;
}

async function postPhoto(actor, group) {
  return (await actor.post(`/groups/${group.id}/posts`, { photoUrl: await uploadPicture(actor) }).expect(201)).body
    .post;
}

async function leave(actor) {
  const [{ membership }] = (await actor.get("/groups")).body.groups;
  expect((await actor.delete(`/memberships/${membership.id}`)).ok).toBe(true);
}

/** The family, with someone who asks to join as a guardian and the guardian of another group. */
async function everyone() {
  const { group, nora, mia, theo } = await world.family();
  const [pending, stranger] = [await world.signUp("Ruth"), await world.signUp("Stranger")];
  await pending.post("/groups/join", { code: group.inviteCode, role: "guardian" }).expect(201);
  await stranger.post("/groups", { name: "Elsewhere" }).expect(201);
  const people = { nora, mia, theo, pending, stranger };
  async function whoSees(photoUrl) {
    const names = [];
    for (const [name, actor] of Object.entries(people)) {
      const { status } = await openPhoto(actor, photoUrl);
      if (status === 200) names.push(name);
      else expect(status).toBe(404);
    }
    return names;
  }
  return { group, whoSees, ...people };
}

const photosOf = (actor) => world.query("select post_id from photos where owner_id = $1", [actor.id]);

describe("who may see a photo", () => {
  it("shows an unused upload to its owner alone", async () => {
    const { mia, whoSees } = await everyone();
    expect(await whoSees(await uploadPicture(mia))).toEqual(["mia"]);
  });

  it("shows a post's photo to active members, which its author may cease to be", async () => {
    const { group, mia, whoSees } = await everyone();
    const { photoUrl } = await postPhoto(mia, group);
    expect(await whoSees(photoUrl)).toEqual(["nora", "mia", "theo"]);
    await leave(mia);
    expect(await whoSees(photoUrl)).toEqual(["nora", "theo"]);
  });

  it("shows a profile photo to fellow members until its owner leaves", async () => {
    const { mia, whoSees } = await everyone();
    const photoUrl = await givePhoto(mia);
    expect(await whoSees(photoUrl)).toEqual(["nora", "mia", "theo"]);
    await leave(mia);
    expect(await whoSees(photoUrl)).toEqual(["mia"]);
  });

  it("shows the photo of someone who asks to join to the guardians, and not theirs in return", async () => {
    const { nora, pending, whoSees } = await everyone();
    expect(await whoSees(await givePhoto(pending))).toEqual(["nora", "pending"]);
    expect(await whoSees(await givePhoto(nora))).toEqual(["nora", "mia", "theo"]);
  });

  it("needs a session, and lets no cache hand it to another one", async () => {
    const nora = await world.signUp("Nora");
    const photoUrl = await givePhoto(nora);
    await supertest(world.url).get(photoUrl).expect(401);
    await openPhoto(nora, photoUrl)
      .expect(200)
      .expect("Cache-Control", /^private/)
      .expect("Vary", "Authorization");
  });
});

describe("a photo's life", () => {
  it("can be claimed once, by its owner", async () => {
    const { group, nora, mia } = await world.family();
    const taken = [await uploadPicture(nora), await givePhoto(nora), (await postPhoto(mia, group)).photoUrl];
    for (const photoUrl of [...taken, "https://example.org/photo.jpg"]) {
      await mia.patch("/me", { photoUrl }).expect(400);
      await mia.post(`/groups/${group.id}/posts`, { body: "Look", photoUrl }).expect(400);
    }
    await mia.post(`/groups/${group.id}/posts`, { photoUrl: await givePhoto(mia) }).expect(400);
    expect((await mia.get(`/groups/${group.id}/posts`)).body.posts).toHaveLength(1);
  });

  it("ends when a profile photo is replaced or removed, but not when it is saved twice", async () => {
    const nora = await world.signUp("Nora");
    const [first, second] = [await givePhoto(nora), await givePhoto(nora)];
    await nora.patch("/me", { photoUrl: second }).expect(200);
    await openPhoto(nora, first).expect(404);
    await openPhoto(nora, second).expect(200);
    expect((await nora.patch("/me", { photoUrl: null })).body.user.photoUrl).toBeNull();
    expect(await photosOf(nora)).toEqual([]);
  });

  it("ends with the account, unless it belongs to a post", async () => {
    const { group, nora, mia } = await world.family();
    const post = await postPhoto(mia, group);
    await givePhoto(mia);
    await uploadPicture(mia);
    await mia.delete("/me").expect(204);
    expect(await photosOf(mia)).toEqual([{ post_id: post.id }]);
    expect((await nora.get(`/posts/${post.id}`)).body.post).toMatchObject({
      author: { displayName: "Former member", photoUrl: null },
      photoUrl: post.photoUrl,
    });
  });

  it("ends with the group", async () => {
    const nora = await world.signUp("Nora");
    const { group } = (await nora.post("/groups", { name: "Home" })).body;
    const post = await postPhoto(nora, group);
    await nora.post(`/posts/${post.id}/comments`, { body: "Nice" }).expect(201);
    await nora.post(`/posts/${post.id}/likes`).expect(201);
    await nora.delete(`/groups/${group.id}`).expect(204);
    expect(await photosOf(nora)).toEqual([]);
  });
});
