import { HOUR_MS, SECOND_MS } from "@lullakin/contract";
import { expireIfUntaken, remindIfDue } from "../src/services/assignments/timers";
import { sittingFamily } from "./support/sittings";
import { withWorld } from "./support/world";

const world = withWorld();
beforeAll(() => world.addServer());

async function advanceClockAndRunJobs(ms) {
  world.advance(ms);
  await world.runDueJobs();
}

/** Runs a job again on both servers. The inbox is read first, since it would fold a repeat into an unread entry. */
async function rerunJob(job, assignment) {
  await world.query("update notifications set read_at = created_at where ref_id = $1", [assignment.id]);
  await Promise.all(world.servers.map(({ context }) => job(context, assignment)));
}

async function moveStart({ nora, mia }, { id }, hours) {
  const response = await mia.post(`/assignments/${id}/change-requests`, { newStartAt: world.at(hours * HOUR_MS) });
  await nora.patch(`/change-requests/${response.body.changeRequest.id}`, { status: "accepted" }).expect(200);
}

describe("expiry", () => {
  it("comes at the edited start, and tells the poster once", async () => {
    const { nora, post, told } = await sittingFamily(world);
    const assignment = await post(1, 5);
    await nora.patch(`/assignments/${assignment.id}`, { startAt: world.at(2 * HOUR_MS) }).expect(200);
    await advanceClockAndRunJobs(2 * HOUR_MS - SECOND_MS);
    await rerunJob(expireIfUntaken, assignment);
    expect(await told(assignment, "assignmentExpired")).toEqual([]);

    await advanceClockAndRunJobs(SECOND_MS);
    expect(await world.query("select status from assignments where id = $1", [assignment.id])).toEqual([
      { status: "expired" },
    ]);
    await rerunJob(expireIfUntaken, assignment);
    expect(await told(assignment, "assignmentExpired")).toEqual(["Nora"]);
  });

  it("spares a taken assignment, and waits for the end of one reopened after its start", async () => {
    const { mia, postFor, show, told } = await sittingFamily(world);
    const assignment = await postFor(mia, 1, 3);
    await advanceClockAndRunJobs(2 * HOUR_MS);
    await mia.post(`/assignments/${assignment.id}/release`).expect(200);
    await advanceClockAndRunJobs(HOUR_MS - SECOND_MS);
    await rerunJob(expireIfUntaken, assignment);
    expect((await show(assignment)).status).toBe("open");
    await advanceClockAndRunJobs(SECOND_MS);
    expect(await told(assignment, "assignmentExpired")).toEqual(["Nora"]);
  });

  it("comes for everything that a leaver held, at the start last agreed", async () => {
    const { nora, mia, postFor, membershipPath, told } = await sittingFamily(world);
    const held = [await postFor(mia, 3, 4), await postFor(mia, 5, 6), await postFor(mia, 1, 2)];
    await moveStart({ nora, mia }, held[2], 7);
    await advanceClockAndRunJobs(2 * HOUR_MS);
    await mia.delete(await membershipPath(mia)).expect(200);
    await advanceClockAndRunJobs(5 * HOUR_MS);
    for (const assignment of held) {
      expect(await told(assignment, "assignmentReleased")).toEqual(["Nora"]);
      expect(await told(assignment, "assignmentExpired")).toEqual(["Nora"]);
    }
  });
});

describe("the reminder", () => {
  it("reaches whoever holds the assignment an hour before its start, once", async () => {
    const { mia, theo, postFor, told } = await sittingFamily(world);
    const assignment = await postFor(mia, 3);
    await mia.post(`/assignments/${assignment.id}/release`).expect(200);
    await theo.post(`/assignments/${assignment.id}/take`).expect(200);
    await advanceClockAndRunJobs(2 * HOUR_MS - SECOND_MS);
    expect(await told(assignment, "assignmentReminder")).toEqual([]);
    await advanceClockAndRunJobs(SECOND_MS);
    expect(await told(assignment, "assignmentReminder")).toEqual(["Theo"]);
    await rerunJob(remindIfDue, assignment);
    expect(await told(assignment, "assignmentReminder")).toEqual(["Theo"]);

    await theo.post(`/assignments/${assignment.id}/release`).expect(200);
    await mia.post(`/assignments/${assignment.id}/take`).expect(200);
    await advanceClockAndRunJobs(SECOND_MS);
    expect(await told(assignment, "assignmentReminder")).toEqual(["Mia", "Theo"]);
  });

  it("follows an accepted change of start", async () => {
    const { nora, mia, postFor, told } = await sittingFamily(world);
    const assignment = await postFor(mia, 2);
    await moveStart({ nora, mia }, assignment, 5);
    await advanceClockAndRunJobs(HOUR_MS);
    expect(await told(assignment, "assignmentReminder")).toEqual([]);
    await advanceClockAndRunJobs(3 * HOUR_MS);
    expect(await told(assignment, "assignmentReminder")).toEqual(["Mia"]);
  });

  it.each(["release", "cancel"])("does not come after a %s", async (transition) => {
    const { nora, mia, postFor, told } = await sittingFamily(world);
    const assignment = await postFor(mia, 2);
    await (transition === "cancel" ? nora : mia).post(`/assignments/${assignment.id}/${transition}`).expect(200);
    await advanceClockAndRunJobs(HOUR_MS);
    expect(await told(assignment, "assignmentReminder")).toEqual([]);
  });
});
