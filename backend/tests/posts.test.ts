import { DAY_MS } from "@lullakin/contract";
import { eventually } from "./support/eventually";
import { uploadPicture } from "./support/pictures";
import { withWorld } from "./support/world";

const world = withWorld();
let group, nora, mia, theo, feed;
beforeEach(async () => {
  ({ group, nora, mia, theo } = await world.family());
  feed = `/groups/${group.id}/posts`;
});

const publish = async (actor, input = { body: "Blanket fort" }) =>
  (await actor.post(feed, input).expect(201)).body.post;
const reread = async (actor, post) => (await actor.get(`/posts/${post.id}`).expect(200)).body.post;
const membershipOf = async (actor) => (await actor.get("/groups")).body.groups[0].membership;
const photosOf = (actor) => world.query("select post_id from photos where owner_id = $1", [actor.id]);
const toldOf = (post) => world.query("select user_id, actor_id, kind from notifications where ref_id = $1", [post.id]);

async function readAllPages(route, name) {
  const pages = [];
  let cursor;
  do {
    const { body } = await nora.get(route).query({ cursor }).expect(200);
    pages.push(body[name]);
    cursor = body.nextCursor;
  } while (cursor);
  return pages;
}

describe("posting", () => {
  it("reaches the group live, with its author and photo", async () => {
    const socket = await nora.connect();
    const photoUrl = await uploadPicture(mia);
    const post = await publish(mia, { body: " Fort built.\r\n<script>Slept in.</script> ", photoUrl });
    expect(post).toMatchObject({
      groupId: group.id,
      authorId: mia.id,
      author: { displayName: "Mia" },
      body: "Fort built.\n<script>Slept in.</script>",
      photoUrl,
      photoSize: { width: 40, height: 30 },
      createdAt: world.at(),
    });
    expect((await nora.get(feed)).body).toEqual({ posts: [post], nextCursor: null });
    await eventually(() => expect(socket.heard).toContainEqual(["changed", { groupId: group.id, topics: ["posts"] }]));
  });

  it("takes 1,000 emoji, or a photo alone, and names what it refuses", async () => {
    await publish(mia, { body: "👩‍👩‍👧".repeat(1000) });
    await publish(mia, { photoUrl: await uploadPicture(mia) });
    for (const [input, cause] of [
      [{ body: "a".repeat(1001) }, "at most 1000 characters"],
      [{ body: " \u200b\n", photoUrl: null }, "cannot be blank"],
      [{}, "cannot be blank"],
      [{ body: "a\0" }, "NUL"],
      [{ body: 7 }, "must be text"],
    ]) {
      expect((await mia.post(feed, input).expect(400)).body.error.message).toContain(cause);
    }
  });

  it("earns a point, up to 3 a day, and nothing for deleting and posting again", async () => {
    await mia.delete(`/posts/${(await publish(mia)).id}`).expect(204);
    await publish(mia);
    expect((await membershipOf(mia)).points).toBe(1);
    await Promise.all([1, 2, 3].map(() => publish(mia)));
    expect((await membershipOf(mia)).points).toBe(3);
  });

  it("makes one post and keeps one photo however often and late it is replayed", async () => {
    const replay = async () => publish(mia, { body: "Once", clientId: "one", photoUrl: await uploadPicture(mia) });
    const [first, ...repeats] = await Promise.all([1, 2, 3, 4].map(replay));
    world.advance(80 * DAY_MS);
    expect([...repeats, await replay()]).toEqual(Array(4).fill(first));
    expect(await publish(mia, { body: "Once", clientId: "one", photoUrl: first.photoUrl })).toEqual(first);
    expect(await photosOf(mia)).toEqual([{ post_id: first.id }]);
    expect((await membershipOf(mia)).points).toBe(1);
    expect((await publish(theo, { body: "Mine", clientId: "one" })).body).toBe("Mine");
  });

  it("pages newest first, without gaps between posts of the same moment", async () => {
    for (let count = 0; count < 53; count++) {
      if (count % 5 === 0) world.advance(1);
      await publish(mia);
    }
    const pages = await readAllPages(feed, "posts");
    expect(pages.map((page) => page.length)).toEqual([50, 3]);
    expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(53);
    const times = pages.flat().map(({ createdAt }) => createdAt);
    expect(times).toEqual(times.toSorted().reverse());
    await nora.get(`${feed}?cursor=nope`).expect(400);
  });
});

describe("deleting", () => {
  it("is for the author and guardians", async () => {
    const [first, second] = [await publish(mia), await publish(mia)];
    expect((await theo.delete(`/posts/${first.id}`).expect(403)).body.error.code).toBe("NOT_YOUR_POST");
    await mia.delete(`/posts/${first.id}`).expect(204);
    await nora.delete(`/posts/${second.id}`).expect(204);
    await nora.get(`/posts/${second.id}`).expect(404);
    expect((await nora.get(feed)).body.posts).toEqual([]);
  });

  it("leaves no text, photo, comment or like, even after a late replay", async () => {
    const input = async () => ({ body: "Regretted", clientId: "gone", photoUrl: await uploadPicture(mia) });
    const post = await publish(mia, await input());
    await theo.post(`/posts/${post.id}/comments`, { body: "Oh" }).expect(201);
    await theo.post(`/posts/${post.id}/likes`).expect(201);
    await nora.delete(`/posts/${post.id}`).expect(204);

    expect((await mia.post(feed, await input()).expect(410)).body.error.code).toBe("POST_DELETED");
    expect(await world.query("select from posts where group_id = $1", [group.id])).toEqual([]);
    expect(await world.query("select from comments where post_id = $1", [post.id])).toEqual([]);
    expect(await world.query("select from likes where post_id = $1", [post.id])).toEqual([]);
    expect(await photosOf(mia)).toEqual([]);
  });

  it("holds against a replay, a like and a comment at the same moment", async () => {
    for (let round = 0; round < 8; round++) {
      const input = { body: "Raced", clientId: `race-${round}` };
      const { id } = await publish(mia, input);
      const answers = await Promise.all([
        nora.delete(`/posts/${id}`),
        mia.post(feed, input),
        theo.post(`/posts/${id}/likes`),
        theo.post(`/posts/${id}/comments`, { body: "Wait" }),
      ]);
      expect(answers.filter(({ serverError }) => serverError)).toEqual([]);
    }
    expect((await nora.get(feed)).body.posts).toEqual([]);
  });
});

describe("likes", () => {
  it("count each person once, and can be taken back", async () => {
    const post = await publish(mia);
    const likes = `/posts/${post.id}/likes`;
    await Promise.all([nora, nora, theo, theo].map((actor) => actor.post(likes).expect(201)));
    expect(await reread(nora, post)).toMatchObject({ likeCount: 2, likedByMe: true });
    expect(await reread(mia, post)).toMatchObject({ likeCount: 2, likedByMe: false });

    await Promise.all([nora, nora, mia].map((actor) => actor.delete(likes).expect(200)));
    expect(await reread(nora, post)).toMatchObject({ likeCount: 1, likedByMe: false });
    expect((await mia.get(likes)).body.likes).toMatchObject([
      { postId: post.id, userId: theo.id, user: { displayName: "Theo" } },
    ]);
  });
});

describe("comments", () => {
  it("post once when retried, and tell the post's author", async () => {
    const post = await publish(mia);
    const send = () => theo.post(`/posts/${post.id}/comments`, { body: "Lovely", clientId: "c" }).expect(201);
    const [first, second] = await Promise.all([send(), send()]);
    expect(second.body).toEqual(first.body);
    expect(first.body.comment).toMatchObject({ postId: post.id, body: "Lovely", author: { displayName: "Theo" } });
    expect((await nora.get(`/posts/${post.id}/comments`)).body.comments).toEqual([first.body.comment]);
    expect((await reread(nora, post)).commentCount).toBe(1);
    expect(await toldOf(post)).toEqual([{ user_id: mia.id, actor_id: theo.id, kind: "commentAdded" }]);
  });

  it("tell no author of their own comment, nor one who has left", async () => {
    const post = await publish(mia);
    await mia.post(`/posts/${post.id}/comments`, { body: "Me again" }).expect(201);
    await mia.delete(`/memberships/${(await membershipOf(mia)).id}`);
    await theo.post(`/posts/${post.id}/comments`, { body: "Bye" }).expect(201);
    expect(await toldOf(post)).toEqual([]);
  });

  it("cannot be blank or too long, and page from the newest", async () => {
    const route = `/posts/${(await publish(mia)).id}/comments`;
    for (const body of [" ", "a".repeat(1001)]) await theo.post(route, { body }).expect(400);
    for (let count = 1; count <= 51; count++) {
      world.advance(1);
      await theo.post(route, { body: `No. ${count}` }).expect(201);
    }
    expect((await readAllPages(route, "comments")).map(([{ body }]) => body)).toEqual(["No. 51", "No. 1"]);
  });
});

it("hides Oss from a stranger, someone pending and someone removed", async () => {
  const path = `/posts/${(await publish(theo)).id}`;
  const [stranger, pending] = [await world.signUp("Stranger"), await world.signUp("Ruth")];
  await pending.post("/groups/join", { code: group.inviteCode, role: "guardian" }).expect(201);
  await nora.delete(`/memberships/${(await membershipOf(theo)).id}`);
  for (const outsider of [stranger, pending, theo]) {
    for (const route of [feed, path, `${path}/comments`, `${path}/likes`]) await outsider.get(route).expect(404);
    for (const route of [feed, `${path}/comments`, `${path}/likes`])
      await outsider.post(route, { body: "Hi" }).expect(404);
    for (const route of [path, `${path}/likes`]) await outsider.delete(route).expect(404);
  }
});
