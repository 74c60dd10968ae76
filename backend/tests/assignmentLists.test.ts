import { DAY_MS, HOUR_MS } from "@lullakin/contract";
import { sittingFamily } from "./support/sittings";
import { withWorld } from "./support/world";

const world = withWorld();
const ids = (...assignments) => assignments.map(({ id }) => id);

describe("assignment lists", () => {
  it("sorts assignments into open, mine and past by the clock", async () => {
    const { nora, mia, theo, post, postFor, listIds } = await sittingFamily(world);
    const lapsed = await post(1, 9);
    const unmarked = await postFor(mia, 2, 3);
    const abandoned = await postFor(theo, 3, 8);
    const cancelled = await post(10);
    const held = await postFor(mia, 20);
    const open = await post(30);
    await nora.post(`/assignments/${cancelled.id}/cancel`).expect(200);
    world.advance(4 * HOUR_MS);
    await theo.post(`/assignments/${abandoned.id}/release`).expect(200);

    expect(await listIds(theo)).toEqual(ids(lapsed, unmarked, abandoned, cancelled, held, open));
    expect(await listIds(theo, "view=open")).toEqual(ids(abandoned, open));
    expect(await listIds(theo, "view=past")).toEqual(ids(cancelled, unmarked, lapsed));
    expect(await listIds(theo, "view=mine")).toEqual([]);
    expect(await listIds(mia, "view=mine")).toEqual(ids(unmarked, held));
    expect(await listIds(nora, "view=mine")).toEqual(ids(unmarked, abandoned, held, open));

    world.advance(7 * DAY_MS);
    expect(await listIds(mia, "view=mine")).toEqual(ids(held));
  });

  it("filters by child, and by overlap with a range", async () => {
    const { group, nora, child, route, post, listIds } = await sittingFamily(world);
    const ella = (await nora.post(`/groups/${group.id}/children`, { name: "Ella" })).body.child;
    await post(22, 24);
    const overnight = await post(1, 25, { childIds: [child.id, ella.id] });
    const within = await post(30);
    await post(48);

    expect(await listIds(nora, `childId=${ella.id}`)).toEqual(ids(overnight));
    expect(await listIds(nora, `from=${world.at(DAY_MS)}&to=${world.at(2 * DAY_MS)}`)).toEqual(ids(overnight, within));
    for (const query of ["view=soon", "childId=leo", "from=today", "cursor=2"]) {
      await nora.get(`${route}?${query}`).expect(400);
    }
  });

  it("pages in both directions without losing one among equal starts", async () => {
    const { nora, route, post } = await sittingFamily(world);
    const posted = ids(...(await Promise.all(Array.from({ length: 53 }, () => post(1))))).sort();
    async function walk(view) {
      const first = (await nora.get(`${route}?view=${view}`)).body;
      const second = (await nora.get(`${route}?view=${view}&cursor=${first.nextCursor}`)).body;
      expect([first.assignments.length, second.nextCursor]).toEqual([50, null]);
      return ids(...first.assignments, ...second.assignments);
    }
    expect(await walk("open")).toEqual(posted);
    world.advance(HOUR_MS);
    expect(await walk("past")).toEqual(posted.toReversed());
  });

  it("lists what I hold in all my groups for as long as I can act on it", async () => {
    const [home, cousins] = [await sittingFamily(world), await sittingFamily(world)];
    const { mia, theo } = home;
    await mia.post("/groups/join", { code: cousins.group.inviteCode, role: "babysitter" }).expect(201);
    const later = await cousins.postFor(mia, 30);
    const sooner = await home.postFor(mia, 1, 2);
    await home.postFor(theo, 5);
    const held = async () => (await mia.get("/me/assignments").expect(200)).body.assignments;
    expect(await held()).toEqual([sooner, later]);

    world.advance(14 * HOUR_MS);
    await mia.post(`/assignments/${sooner.id}/done`).expect(200);
    expect(ids(...(await held()))).toEqual(ids(sooner, later));
    world.advance(1);
    expect(ids(...(await held()))).toEqual(ids(later));
  });
});
