import { HOUR_MS } from "@lullakin/contract";
import { sittingFamily } from "./support/sittings";
import { withWorld } from "./support/world";

const world = withWorld();

/** The new status, or the code of the refusal. */
async function requestTransition(actor, { id }, transition) {
  const { body } = await actor.post(`/assignments/${id}/${transition}`);
  return body.assignment?.status ?? body.error.code;
}

function countOutcomes(outcomes) {
  return Object.fromEntries(outcomes.map((each) => [each, outcomes.filter((other) => other === each).length]));
}

describe("taking", () => {
  it("goes to the first who asks, whose retry succeeds", async () => {
    const { mia, theo, post, told } = await sittingFamily(world);
    const assignment = await post();
    const path = `/assignments/${assignment.id}/take`;
    const firstResponseBody = (await mia.post(path).expect(200)).body;
    expect(firstResponseBody.assignment).toMatchObject({
      status: "taken",
      takenBy: mia.id,
      taker: { displayName: "Mia" },
    });
    expect((await theo.post(path).expect(409)).body.error.message).toBe("Already taken");
    world.advance(HOUR_MS);
    expect((await mia.post(path).expect(200)).body).toEqual(firstResponseBody);
    expect(await told(assignment, "assignmentTaken")).toEqual(["Nora"]);
  });

  it("is refused from the start on, before any job has run", async () => {
    const { mia, nora, post, show } = await sittingFamily(world);
    const [first, second] = [await post(1), await post(1)];
    world.advance(HOUR_MS - 1);
    expect(await requestTransition(nora, first, "take")).toBe("taken");
    world.advance(1);
    expect(await requestTransition(mia, second, "take")).toBe("ASSIGNMENT_EXPIRED");
    expect((await show(second)).status).toBe("expired");
  });

  it("refuses an overlap in another group without naming it, and allows back to back", async () => {
    const [home, cousins] = [await sittingFamily(world), await sittingFamily(world)];
    const { mia } = home;
    await mia.post("/groups/join", { code: cousins.group.inviteCode, role: "babysitter" }).expect(201);
    await home.postFor(mia, 10, 12);

    const refused = await mia.post(`/assignments/${(await cousins.post(11, 13)).id}/take`).expect(409);
    expect(refused.body.error).toEqual({
      code: "OVERLAP",
      message: "This overlaps another assignment that you have taken",
    });
    expect(await requestTransition(mia, await cousins.post(12, 14), "take")).toBe("taken");
  });

  describe("fifty at once, over two servers", () => {
    let urls;
    beforeAll(async () => (urls = [world.url, await world.addServer()]));

    it("gives one assignment to one of fifty people", async () => {
      const { group, post, told } = await sittingFamily(world);
      const sitters = await Promise.all(
        Array.from({ length: 50 }, async (_, index) => {
          const sitter = await world.signUp(`Sitter ${index}`);
          await sitter.post("/groups/join", { code: group.inviteCode, role: "babysitter" }).expect(201);
          return sitter.via(urls[index % 2]);
        }),
      );
      const assignment = await post();
      const outcomes = await Promise.all(sitters.map((sitter) => requestTransition(sitter, assignment, "take")));
      expect(countOutcomes(outcomes)).toEqual({ taken: 1, ALREADY_TAKEN: 49 });
      expect(await told(assignment, "assignmentTaken")).toEqual(["Nora"]);
    });

    it("gives one person one of fifty overlapping assignments", async () => {
      const { mia, post } = await sittingFamily(world);
      const posted = await Promise.all(Array.from({ length: 50 }, (_, index) => post(1 + index / 4, 20)));
      const outcomes = await Promise.all(
        posted.map((each, index) => requestTransition(mia.via(urls[index % 2]), each, "take")),
      );
      expect(countOutcomes(outcomes)).toEqual({ taken: 1, OVERLAP: 49 });
    });
  });
});

describe("releasing", () => {
  it("reopens it for the others and tells the poster", async () => {
    const { nora, mia, theo, postFor, promote, told } = await sittingFamily(world);
    await promote(theo);
    const assignment = await postFor(mia);
    expect(await requestTransition(nora, assignment, "release")).toBe("TAKER_ONLY");
    expect(await requestTransition(mia, assignment, "release")).toBe("open");
    expect(await told(assignment, "assignmentReleased")).toEqual(["Nora"]);
    expect(await requestTransition(theo, assignment, "take")).toBe("taken");
  });

  it("after the start alerts every guardian and lets someone step in; after the end it is refused", async () => {
    const { mia, theo, postFor, promote, told } = await sittingFamily(world);
    await promote(theo);
    const assignment = await postFor(mia, 1, 4);
    world.advance(2 * HOUR_MS);
    expect(await requestTransition(mia, assignment, "release")).toBe("open");
    expect(await told(assignment, "assignmentReleasedLate")).toEqual(["Nora", "Theo"]);
    expect(await requestTransition(theo, assignment, "take")).toBe("taken");
    world.advance(2 * HOUR_MS);
    expect(await requestTransition(theo, assignment, "release")).toBe("ASSIGNMENT_ENDED");
  });
});

describe("cancelling and finishing", () => {
  it("lets only the poster cancel, which tells the taker and frees their hours", async () => {
    const { nora, mia, theo, post, postFor, promote, told } = await sittingFamily(world);
    await promote(theo);
    const assignment = await postFor(mia);
    for (const other of [mia, theo]) expect(await requestTransition(other, assignment, "cancel")).toBe("POSTER_ONLY");
    expect(await requestTransition(nora, assignment, "cancel")).toBe("cancelled");
    expect(await told(assignment, "assignmentCancelled")).toEqual(["Mia"]);
    expect(await requestTransition(mia, assignment, "take")).toBe("ASSIGNMENT_CANCELLED");
    expect(await requestTransition(mia, await post(), "take")).toBe("taken");
  });

  it("is done only from its end on, and the taker earns 10 points once when both mark it together", async () => {
    const { nora, mia, theo, postFor, pointsOf } = await sittingFamily(world);
    const assignment = await postFor(mia, 1, 2);
    world.advance(2 * HOUR_MS - 1);
    expect(await requestTransition(mia, assignment, "done")).toBe("ASSIGNMENT_NOT_ENDED");
    world.advance(1);
    expect(await requestTransition(theo, assignment, "done")).toBe("TAKER_OR_POSTER_ONLY");
    const outcomes = await Promise.all(
      [nora, mia, nora, mia].map((actor) => requestTransition(actor, assignment, "done")),
    );
    expect(countOutcomes(outcomes)).toEqual({ done: 1, ASSIGNMENT_DONE: 3 });
    expect([await pointsOf(mia), await pointsOf(nora)]).toEqual([10, 0]);
  });
});

describe("when people go", () => {
  it.each([
    ["is made a babysitter", (nora, path) => nora.patch(path, { role: "babysitter" }), "POSTER_ONLY"],
    ["leaves", (nora, path) => nora.delete(path), "NOT_FOUND"],
  ])("any guardian has the poster's powers and news once the poster %s", async (_title, stepDown, refusal) => {
    const { nora, mia, theo, post, promote, membershipPath, told } = await sittingFamily(world);
    const assignment = await post();
    await promote(theo);
    await stepDown(nora, await membershipPath(nora)).expect(200);

    expect(await requestTransition(mia, assignment, "take")).toBe("taken");
    expect(await told(assignment, "assignmentTaken")).toEqual(["Theo"]);
    expect(await requestTransition(nora, assignment, "cancel")).toBe(refusal);
    expect(await requestTransition(theo, assignment, "cancel")).toBe("cancelled");
  });

  it("reopens what a removed sitter held, except what has ended, and closes their requests", async () => {
    const { nora, mia, postFor, show, membershipPath } = await sittingFamily(world);
    const held = [await postFor(mia, 1, 2), await postFor(mia, 2, 6), await postFor(mia, 24)];
    await mia.post(`/assignments/${held[0].id}/change-requests`, { newNote: "Longer?" }).expect(201);
    world.advance(3 * HOUR_MS);
    await nora.delete(await membershipPath(mia)).expect(200);

    expect(await Promise.all(held.map(show))).toMatchObject([
      { status: "taken", takenBy: mia.id, pendingChange: null },
      { status: "open", takenBy: null, reopenedLate: true },
      { status: "open", takenBy: null, reopenedLate: false },
    ]);
    expect((await mia.get("/me/assignments").expect(200)).body.assignments).toEqual([]);
    await mia.get(`/assignments/${held[0].id}`).expect(404);
  });
});
