import { DAY_MS, HOUR_MS, SECOND_MS } from "@lullakin/contract";
import fc from "fast-check";
import { DateTime } from "luxon";
import { miaSitting, progressOf } from "./support/care";
import { sittingFamily } from "./support/sittings";
import { withWorld } from "./support/world";

const world = withWorld();

const times = (length, act) => Promise.all(Array.from({ length }, (_, index) => act(index)));
const earned = ({ trophies }) => trophies.filter(({ earnedAt }) => earnedAt).map(({ code }) => code);

async function share(author, group) {
  return (await author.post(`/groups/${group.id}/posts`, { body: "Hello" }).expect(201)).body.post;
}

test("acceptance 9: done gives the taker 10 points and the first sitting, once, whoever marks it", async () => {
  const { group, nora, mia, path } = await miaSitting(world, 2);
  await times(6, (index) => (index < 4 ? nora : mia).post(`${path}/done`));
  const progress = await progressOf(mia, group);
  expect(progress).toMatchObject({ points: 10, level: 1, counts: { assignmentsDone: 1 } });
  expect(earned(progress)).toEqual(["firstSitting"]);
  expect(await progressOf(nora, group)).toMatchObject({ points: 0, level: 1, counts: { assignmentsDone: 0 } });
});

test("ten sittings finished at once reach level 3 and their trophy, in that group only", async () => {
  const { group, mia, postFor } = await sittingFamily(world);
  const other = (await mia.post("/groups", { name: "Mia's" })).body.group;
  const sittings = await times(10, (index) => postFor(mia, index + 1, index + 2));
  world.advance(DAY_MS);
  await times(10, (index) => mia.post(`/assignments/${sittings[index].id}/done`).expect(200));
  const progress = await progressOf(mia, group);
  expect(progress).toMatchObject({ points: 100, level: 3 });
  expect(earned(progress)).toEqual(["firstSitting", "tenSittings"]);
  const elsewhere = await progressOf(mia, other);
  expect([elsewhere.points, earned(elsewhere)]).toEqual([0, []]);
});

test("a trophy is new until it has been seen, and cannot be seen in advance", async () => {
  const { group, mia, log } = await miaSitting(world);
  const see = (code) => mia.post(`/groups/${group.id}/trophies/seen`, { code });
  const fresh = async () =>
    (await progressOf(mia, group)).trophies.filter(({ isNew }) => isNew).map(({ code }) => code);
  await see("firstLog").expect(204);
  await Promise.all([log(), share(mia, group)]);
  expect(await fresh()).toEqual(["firstLog", "firstPost"]);
  await see("firstLog").expect(204);
  expect(await fresh()).toEqual(["firstPost"]);
  await see("gold").expect(400);
});

describe("care log entries", () => {
  test("30 at once over two servers earn exactly 10 points, and all count toward trophies", async () => {
    const { group, mia, log } = await miaSitting(world);
    const phones = [mia, mia.via(await world.addServer())];
    await times(30, (index) => log({}, phones[index % 2]).expect(201));
    const progress = await progressOf(mia, group);
    expect(progress).toMatchObject({ points: 10, counts: { logsAdded: 30 } });
    expect(earned(progress)).toEqual(["firstLog", "twentyFiveLogs"]);
  });

  test("two takers share an assignment's cap", async () => {
    const { group, mia, theo, path, log } = await miaSitting(world, 1);
    await times(4, () => log().expect(201));
    await mia.post(`${path}/release`).expect(200);
    await theo.post(`${path}/take`).expect(200);
    await times(3, () => log({}, theo).expect(201));
    expect(await progressOf(theo, group)).toMatchObject({ points: 2, counts: { logsAdded: 3 } });
  });

  test("deleting and re-adding earns nothing, and the entry after that earns again", async () => {
    const { group, mia, log } = await miaSitting(world);
    for (let round = 0; round < 3; round++) await mia.delete(`/care-logs/${(await log()).body.careLog.id}`).expect(204);
    await log();
    expect(await progressOf(mia, group)).toMatchObject({ points: 2, counts: { logsAdded: 1 } });
    await log();
    expect(await progressOf(mia, group)).toMatchObject({ points: 4, counts: { logsAdded: 2 } });
  });
});

describe("posts", () => {
  test("three points a day, and the day ends at the group's midnight", async () => {
    const zone = "America/New_York";
    const { group, mia } = await world.family({ timeZone: zone });
    const midnight = DateTime.fromMillis(world.time, { zone }).plus({ days: 2 }).startOf("day").toMillis();
    world.time = midnight - 12 * HOUR_MS;
    await times(8, () => share(mia, group));
    world.time = midnight - SECOND_MS;
    await share(mia, group);
    expect((await progressOf(mia, group)).points).toBe(3);
    world.time = midnight;
    await share(mia, group);
    const progress = await progressOf(mia, group);
    expect([progress.points, earned(progress)]).toEqual([4, ["firstPost", "tenPosts"]]);
  });

  test("deleting and re-adding earns nothing, whoever deletes", async () => {
    const { group, nora, mia } = await world.family();
    for (const deleter of [mia, nora]) await deleter.delete(`/posts/${(await share(mia, group)).id}`);
    await share(mia, group);
    await share(nora, group);
    for (const author of [mia, nora]) {
      expect(await progressOf(author, group)).toMatchObject({ points: 1, counts: { postsMade: 1 } });
    }
  });
});

test("after any run of sittings, entries, posts and deletions, points and trophies follow the rules", async () => {
  const step = fc.constantFrom("log", "log", "log", "log", "unlog", "post", "post", "post", "unpost", "done");
  const days = fc.array(fc.array(step, { maxLength: 22, size: "max" }), { minLength: 1, maxLength: 3 });

  const property = fc.asyncProperty(days, async (plan) => {
    const { group, nora, mia, child, postFor } = await sittingFamily(world);
    const counts = { assignmentsDone: 0, logsAdded: 0, postsMade: 0 };
    const posts = [];
    let points = 0;

    for (const steps of plan) {
      world.advance(DAY_MS - (world.time % DAY_MS));
      const path = `/assignments/${(await postFor(mia, 1, 2)).id}`;
      world.advance(3 * HOUR_MS);
      const logs = [];
      const acts = {
        log: async () =>
          logs.push((await mia.post(`${path}/care-logs`, { childId: child.id, type: "wake" })).body.careLog),
        unlog: () => logs.length > 0 && mia.delete(`/care-logs/${logs.shift().id}`),
        post: async () => posts.push(await share(mia, group)),
        unpost: () => posts.length > 0 && mia.delete(`/posts/${posts.pop().id}`),
        done: () => nora.post(`${path}/done`),
      };
      // Only the most that ever stood at once counts.
      let [mostLogs, mostPosts] = [0, counts.postsMade];
      for (const name of steps) {
        await acts[name]();
        [mostLogs, mostPosts] = [Math.max(mostLogs, logs.length), Math.max(mostPosts, posts.length)];
      }
      const done = Number(steps.includes("done"));
      points += 10 * done + Math.min(10, 2 * mostLogs) + Math.min(3, mostPosts - counts.postsMade);
      counts.assignmentsDone += done;
      counts.logsAdded += mostLogs;
      counts.postsMade = mostPosts;

      const progress = await progressOf(mia, group);
      expect(progress).toMatchObject({ points, counts, level: Math.floor(points / 50) + 1 });
      for (const { metric, threshold, earnedAt } of progress.trophies) {
        expect(earnedAt !== null).toBe(counts[metric] >= threshold);
      }
    }
  });
  await fc.assert(property, { seed: 16, numRuns: 12 });
});
