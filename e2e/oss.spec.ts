import sharp from "sharp";
import { expect, test } from "./support/fixtures";
import { choosePhoto, drawing, picture, queuedPhotoCount } from "./support/photos";
import { insertDailyPosts } from "./support/posts";
import { button, field, goOffline, inspect, press, shown } from "./support/screen";

const postsIn = async (group, person) => (await person.api("GET", `/groups/${group.id}/posts`)).posts;

test("a post with a photo is shared, liked, commented on and deleted, live", async ({ phone, stack }) => {
  const { nora, mia } = await stack.family();
  const [author, guardian] = await Promise.all([phone(mia, "/oss"), phone(nora)]);
  await expect(shown(author, "No posts yet")).toBeVisible();
  await inspect(author, "oss-empty");

  await press(author, "New post");
  await press(author, "Share post");
  await expect(author.getByRole("alert")).toContainText("Write something or add a photo");
  await choosePhoto(author, "Add a photo", Buffer.from("Not a picture"));
  await expect(shown(author, "That file didn’t open")).toBeVisible();
  await press(author, "OK");
  const heldSideways = sharp(await drawing(2400, 1800).png().toBuffer())
    .rotate(270)
    .withMetadata({ orientation: 6 });
  await choosePhoto(author, "Add a photo", heldSideways.jpeg().toBuffer());
  await expect(picture(author, "Your photo")).toHaveJSProperty("naturalWidth", 1600);
  await field(author, "What would you like to share?").fill(
    "Blanket fort built, <script>inspected</script> and slept in.",
  );
  await inspect(author, "oss-new-post");
  await button(author, "Share post").dblclick();

  await expect(picture(guardian, "Photo shared by Mia")).toHaveJSProperty("naturalHeight", 1200);
  await press(guardian, "Like, 0 likes");
  await expect(button(guardian, "Unlike, 1 like")).toBeVisible();
  await inspect(guardian, "oss-on-home");
  await press(guardian, "0 comments");
  await field(guardian, "Write a comment").fill("Thank you, Mia!");
  await press(guardian, "Send comment");
  await expect(field(guardian, "Write a comment")).toHaveValue("");

  await author.getByRole("tab", { name: "Oss" }).click();
  await expect(button(author, "Like, 1 like")).toBeVisible();
  await inspect(author, "oss-feed");
  await press(author, "1 comment");
  await expect(shown(author, "Thank you, Mia!")).toBeVisible();
  await expect(shown(author, "Liked by Nora")).toBeVisible();
  await inspect(author, "oss-post");
  const told = "select read_at is not null as seen from notifications where user_id = $1 and kind = 'commentAdded'";
  await expect.poll(() => stack.query(told, [mia.id])).toEqual([{ seen: true }]);

  await press(guardian, "Delete post");
  await press(guardian.getByRole("dialog"), "Delete post");
  await expect(shown(guardian, "No posts yet")).toBeVisible();
  await expect(shown(author, "This is no longer here")).toBeVisible();
  await press(author, "Back");
  await expect(shown(author, "No posts yet")).toBeVisible();
});

test("a photo post written offline survives a reload and a lost answer, and arrives once", async ({ phone, stack }) => {
  const { group, mia } = await stack.family();
  const page = await phone(mia, "/oss");
  await expect(shown(page, "No posts yet")).toBeVisible();
  await goOffline(page);
  await press(page, "New post");
  await choosePhoto(page, "Add a photo", drawing(900, 600, "none").png().toBuffer(), "image/png");
  await expect(picture(page, "Your photo")).toBeVisible();
  await press(page, "Share post");
  await expect(shown(page, "Sending…")).toBeVisible();

  // The page itself can load again, but the API stays out of reach.
  await page.route(/\/api\/|\/health/, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expect(shown(page, "Sending…")).toBeVisible();
  await expect(picture(page, "Your photo")).toHaveJSProperty("naturalWidth", 900);
  await inspect(page, "oss-unsent");

  await page.route("**/api/photos", (route) => route.continue());
  await page.route("**/posts", (route) => route.fetch().then(() => route.abort()));
  await page.reload();
  await expect.poll(() => postsIn(group, mia)).toHaveLength(1);
  expect(await queuedPhotoCount(page)).toBe(1);

  // The app is closed first, so that the next start is the one that delivers the post.
  await page.goto("about:blank");
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.goto("/oss");
  await expect.poll(() => queuedPhotoCount(page)).toBe(0);
  await expect(picture(page, "Photo shared by Mia")).toHaveJSProperty("naturalWidth", 900);
  expect(await postsIn(group, mia)).toHaveLength(1);
  const photos = await stack.query("select jpeg from photos where owner_id = $1 and post_id is not null", [mia.id]);
  expect(photos).toHaveLength(1);
  expect([...(await sharp(photos[0].jpeg).raw().toBuffer()).subarray(0, 3)]).toEqual([255, 255, 255]);
});

test("likes and comments say when they need a connection, and a retried comment posts once", async ({
  phone,
  stack,
}) => {
  const { group, mia, theo } = await stack.family();
  await theo.api("PATCH", "/me", { displayName: "Theodor Maximilian Featherstonehaugh-Lie" });
  const { post } = await theo.api("POST", `/groups/${group.id}/posts`, {
    body: "W".repeat(60).padEnd(1000, " long day"),
  });
  const page = await phone(mia, "/oss");

  let answerLike;
  const held = new Promise((resolve) => (answerLike = resolve));
  await page.route("**/likes", (route) => held.then(() => route.continue()), { times: 1 });
  for (const label of ["Like, 0 likes", "Unlike, 1 like", "Like, 0 likes"]) await press(page, label);
  const secondLike = page.waitForResponse((answer) => answer.request().method() === "DELETE");
  answerLike();
  await secondLike;
  await expect.poll(() => postsIn(group, mia)).toMatchObject([{ likeCount: 1, likedByMe: true }]);
  await expect(button(page, "Delete post")).toHaveCount(0);
  await inspect(page, "oss-feed-long");

  await goOffline(page);
  await press(page, /^Post by Theodor/);
  await press(page, "Unlike, 1 like");
  await expect(page.getByRole("dialog")).toContainText("This needs a connection");
  await press(page, "OK");
  await expect(button(page, "Unlike, 1 like")).toBeVisible();
  await field(page, "Write a comment").fill("Sleep well");
  await press(page, "Send comment");
  await expect(shown(page, "This needs a connection")).toBeVisible();
  await expect(field(page, "Write a comment")).toHaveValue("Sleep well");
  await inspect(page, "oss-post-offline");

  let answersToLose = 1;
  await page.route("**/comments", async (route) => {
    if (route.request().method() !== "POST" || answersToLose-- <= 0) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await page.context().setOffline(false);
  await Promise.all([
    page.waitForEvent("requestfailed", (sent) => sent.method() === "POST"),
    press(page, "Send comment"),
  ]);
  await press(page, "Send comment");
  await expect(field(page, "Write a comment")).toHaveValue("");
  await expect(shown(page, "Sleep well")).toBeInViewport();
  expect((await mia.api("GET", `/posts/${post.id}/comments`)).comments).toHaveLength(1);
});

test("a link to a post in another of my groups switches to that group", async ({ phone, stack }) => {
  const { mia } = await stack.family();
  const { group } = await mia.api("POST", "/groups", { name: "Cabin" });
  const { post } = await mia.api("POST", `/groups/${group.id}/posts`, { body: "Snow!" });
  const page = await phone(mia, `/oss/${post.id}`);
  await expect(shown(page, "No comments yet")).toBeVisible();
  await press(page, "Back");
  await expect(button(page, /^Post by Mia.*Snow!/)).toBeVisible();
});

test("a profile photo is added in onboarding and removed in the profile", async ({ phone, stack }) => {
  const ruth = await stack.signUp("Ruth");
  await stack.query("update users set display_name = '' where id = $1", [ruth.id]);
  const page = await phone({ ...ruth, user: { ...ruth.user, displayName: "" } });
  const stored = () => stack.query("select width, height from photos where owner_id = $1", [ruth.id]);
  await field(page, /name/i).fill("Ruth");
  await inspect(page, "profile-photo-none");
  await choosePhoto(page, "Add a photo (optional)", drawing(1200, 1600).jpeg().toBuffer());
  await expect(picture(page, "")).toHaveJSProperty("naturalHeight", 512);
  expect(await stored()).toEqual([{ width: 384, height: 512 }]);
  await press(page, "Join with code");
  await expect(field(page, "Invite code")).toBeVisible();

  await page.goto("/settings/profile");
  await expect(picture(page, "")).toHaveJSProperty("naturalHeight", 512);
  await inspect(page, "profile-photo");
  await press(page, "Remove photo");
  await press(page.getByRole("dialog"), "Remove photo");
  await expect(button(page, "Add a photo (optional)")).toBeVisible();
  expect(await stored()).toEqual([]);
});

test("a long feed keeps its place and loads no more pages while a post covers it", async ({ phone, stack }) => {
  const { group, mia } = await stack.family();
  await insertDailyPosts(stack, group.id, mia.id, 200);
  const page = await phone(mia, "/oss");
  const laterPages = [];
  page.on("request", (sent) => sent.url().includes("cursor=") && laterPages.push(sent.url()));
  for (let day = 1; day <= 12; day++) await button(page, new RegExp(`Day ${day}$`)).scrollIntoViewIfNeeded();
  await press(page, /Day 12$/);
  await expect(shown(page, "No comments yet")).toBeVisible();
  await press(page, "Back");
  await expect(button(page, /Day 12$/)).toBeInViewport();

  await press(page, "New post");
  await field(page, "What would you like to share?").fill("Just in");
  await press(page, "Share post");
  await expect(button(page, /Just in$/)).toBeInViewport();
  expect(laterPages).toEqual([]);
});

test("a post refused after removal from the group keeps its photo until it is discarded", async ({ phone, stack }) => {
  const { nora, mia } = await stack.family();
  const page = await phone(mia, "/new-post");
  await choosePhoto(page, "Add a photo", drawing(900, 600).jpeg().toBuffer());
  await expect(picture(page, "Your photo")).toBeVisible();
  await goOffline(page);
  await press(page, "Share post");
  await press(page, /1 post will send/);
  const [{ membership }] = (await mia.api("GET", "/groups")).groups;
  await nora.api("DELETE", `/memberships/${membership.id}`);

  await page.context().setOffline(false);
  await press(page, "OK");
  await expect(shown(page, "You’re no longer in this group")).toBeVisible();
  await expect(picture(page, "Your photo")).toHaveJSProperty("naturalWidth", 900);
  await inspect(page, "unsent-photo");
  await press(page, "Discard");
  await press(page.getByRole("dialog"), "Discard");
  await expect.poll(() => queuedPhotoCount(page)).toBe(0);
});

test("a photo whose download failed is downloaded again", async ({ phone, stack }) => {
  const { group, nora, mia } = await stack.family();
  const form = new FormData();
  form.append("photo", new Blob([await drawing(900, 600).jpeg().toBuffer()]));
  const { photoUrl } = await nora.api("POST", "/photos", form);
  const page = await phone(mia, "/health");
  await page.clock.install();
  await page.route(`**${photoUrl}`, (route) => route.abort());
  await nora.api("POST", `/groups/${group.id}/posts`, { photoUrl });
  await page.goto("/oss");
  await expect(shown(page, "This photo didn’t load")).toBeVisible();

  await page.unrouteAll();
  await page.clock.fastForward(20_000);
  await expect(picture(page, "Photo shared by Nora")).toHaveJSProperty("naturalWidth", 900);
});
