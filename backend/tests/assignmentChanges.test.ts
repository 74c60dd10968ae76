import { HOUR_MS } from "@lullakin/contract";
import { sittingFamily } from "./support/sittings";
import { withWorld } from "./support/world";

const world = withWorld();
const getTimeInHours = (hours) => world.at(hours * HOUR_MS);
const postChangeRequest = (sitter, { id }, proposal) => sitter.post(`/assignments/${id}/change-requests`, proposal);
const createChangeRequest = async (sitter, assignment, proposal) =>
  (await postChangeRequest(sitter, assignment, proposal).expect(201)).body.changeRequest;
const answerChangeRequest = (actor, { id }, status) => actor.patch(`/change-requests/${id}`, { status });

describe("a change request", () => {
  it("moves the end with the start, changes nothing until accepted, and tells both people", async () => {
    const { nora, mia, postFor, show, told } = await sittingFamily(world);
    const assignment = await postFor(mia, 10, 12, { note: "Bath" });
    const request = await createChangeRequest(mia, assignment, { newStartAt: getTimeInHours(11) });
    expect(request).toMatchObject({
      newStartAt: getTimeInHours(11),
      newEndAt: getTimeInHours(13),
      newNote: null,
      status: "pending",
    });
    expect(await show(assignment)).toEqual({ ...assignment, pendingChange: request });
    expect(await told(assignment, "changeRequested")).toEqual(["Nora"]);

    expect((await answerChangeRequest(nora, request, "accepted").expect(200)).body.changeRequest.status).toBe(
      "accepted",
    );
    expect(await show(assignment)).toMatchObject({
      startAt: getTimeInHours(11),
      endAt: getTimeInHours(13),
      note: "Bath",
      pendingChange: null,
    });
    expect(await told(assignment, "changeAccepted")).toEqual(["Mia", "Nora"]);
  });

  it("keeps an end that the sitter sets, and can empty the note", async () => {
    const { nora, mia, postFor, show } = await sittingFamily(world);
    const assignment = await postFor(mia, 10, 12, { note: "Bath" });
    const request = await createChangeRequest(mia, assignment, {
      newStartAt: getTimeInHours(11),
      newEndAt: getTimeInHours(12),
      newNote: "",
    });
    await answerChangeRequest(nora, request, "accepted").expect(200);
    expect(await show(assignment)).toMatchObject({ startAt: getTimeInHours(11), endAt: getTimeInHours(12), note: "" });
  });

  it("must come from the taker, change something and have sound times, one at a time", async () => {
    const { nora, mia, theo, post, postFor } = await sittingFamily(world);
    const assignment = await postFor(mia, 10, 12);
    const proposal = { newNote: "I bring a puzzle" };
    for (const other of [nora, theo]) await postChangeRequest(other, assignment, proposal).expect(403);
    await postChangeRequest(mia, await post(), proposal).expect(403);
    for (const [body, message] of [
      [{ newStartAt: getTimeInHours(10), newNote: " " }, "Change the start, the end or the note"],
      [{ newStartAt: getTimeInHours(-1) }, "Start cannot be in the past"],
      [{ newEndAt: getTimeInHours(9) }, "End must be after start"],
      [{ newEndAt: getTimeInHours(35) }, "An assignment can last at most 24 hours"],
    ]) {
      expect((await postChangeRequest(mia, assignment, body).expect(400)).body.error.message).toBe(message);
    }
    const responses = await Promise.all([
      postChangeRequest(mia, assignment, proposal),
      postChangeRequest(mia, assignment, proposal),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it("is answered by the poster or withdrawn by the sitter, once", async () => {
    const { nora, mia, theo, postFor, show, told } = await sittingFamily(world);
    const assignment = await postFor(mia, 10, 12);
    const first = await createChangeRequest(mia, assignment, { newEndAt: getTimeInHours(13) });
    for (const sitter of [mia, theo]) await answerChangeRequest(sitter, first, "accepted").expect(403);
    await answerChangeRequest(nora, first, "withdrawn").expect(403);
    await answerChangeRequest(nora, first, "pending").expect(400);
    await answerChangeRequest(mia, first, "withdrawn").expect(200);

    const second = await createChangeRequest(mia, assignment, { newEndAt: getTimeInHours(14) });
    await answerChangeRequest(nora, first, "accepted").expect(409);
    await answerChangeRequest(nora, second, "rejected").expect(200);
    await answerChangeRequest(nora, second, "accepted").expect(409);
    expect(await show(assignment)).toEqual(assignment);
    expect(await told(assignment, "changeRejected")).toEqual(["Mia", "Nora"]);
  });

  it("cannot be accepted once its new start has passed, but can extend a running sitting", async () => {
    const { nora, mia, postFor, show } = await sittingFamily(world);
    const assignment = await postFor(mia, 1, 5);
    const later = await createChangeRequest(mia, assignment, { newStartAt: getTimeInHours(2) });
    world.advance(3 * HOUR_MS);
    expect((await answerChangeRequest(nora, later, "accepted").expect(400)).body.error.message).toBe(
      "Start cannot be in the past",
    );
    await answerChangeRequest(nora, later, "rejected").expect(200);

    const longer = await createChangeRequest(mia, assignment, {
      newStartAt: assignment.startAt,
      newEndAt: getTimeInHours(4),
    });
    await answerChangeRequest(nora, longer, "accepted").expect(200);
    expect(await show(assignment)).toMatchObject({ startAt: assignment.startAt, endAt: getTimeInHours(4) });
  });

  it("cannot be accepted onto hours that the sitter has taken since", async () => {
    const { nora, mia, postFor, show } = await sittingFamily(world);
    const assignment = await postFor(mia, 10, 12);
    const request = await createChangeRequest(mia, assignment, { newEndAt: getTimeInHours(13) });
    await postFor(mia, 12, 14);
    expect((await answerChangeRequest(nora, request, "accepted").expect(409)).body.error.code).toBe("CHANGE_OVERLAPS");
    expect(await show(assignment)).toEqual({ ...assignment, pendingChange: request });
  });

  it("races a take of the same hours to one winner", async () => {
    const { nora, mia, post, postFor } = await sittingFamily(world);
    const rounds = [10, 20, 30, 40, 50, 60].map(async (start) => {
      const request = await createChangeRequest(mia, await postFor(mia, start), {
        newEndAt: getTimeInHours(start + 3),
      });
      const next = await post(start + 2);
      const answers = await Promise.all([
        answerChangeRequest(nora, request, "accepted"),
        mia.post(`/assignments/${next.id}/take`),
      ]);
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    });
    await Promise.all(rounds);
  });

  it.each(["release", "cancel", "done"])("is closed by %s", async (transition) => {
    const { nora, mia, postFor } = await sittingFamily(world);
    const assignment = await postFor(mia, 1, 2);
    const request = await createChangeRequest(mia, assignment, { newEndAt: getTimeInHours(5) });
    if (transition === "done") world.advance(2 * HOUR_MS);
    const ended = await (transition === "cancel" ? nora : mia)
      .post(`/assignments/${assignment.id}/${transition}`)
      .expect(200);
    expect(ended.body.assignment.pendingChange).toBeNull();
    expect((await answerChangeRequest(nora, request, "accepted").expect(409)).body.error.code).toBe("CHANGE_CLOSED");
  });

  it("does not sign the guardian out when the sitter's account is gone", async () => {
    const { nora, mia, postFor } = await sittingFamily(world);
    const request = await createChangeRequest(mia, await postFor(mia), { newNote: "I bring a puzzle" });
    expect((await mia.delete("/me")).ok).toBe(true);
    expect((await answerChangeRequest(nora, request, "accepted").expect(409)).body.error.code).toBe("CHANGE_CLOSED");
  });
});
