import { HOUR_MS } from "@lullakin/contract";
import { withWorld } from "./support/world";

const world = withWorld();
const SUBJECT = "A group that you asked to join has been deleted";
let guardian, group;

beforeEach(async () => {
  world.mailbox.received = [];
  guardian = await world.signUp("Nora");
  ({ group } = (await guardian.post("/groups", { name: "Home", requireApproval: true }).expect(201)).body);
});

async function addApplicant(name) {
  const applicant = await world.signUp(name);
  const response = await applicant.post("/groups/join", { code: group.inviteCode, role: "babysitter" }).expect(201);
  return Object.assign(applicant, { membershipId: response.body.membership.id });
}

async function deleteGroup() {
  await guardian.delete(`/groups/${group.id}`).expect(204);
}

async function runJobsAndListRecipients() {
  await world.runDueJobs();
  return world.mailbox.received.filter(({ subject }) => subject === SUBJECT).map(({ to }) => to);
}

describe("the mail about a deleted group", () => {
  it("goes once to each pending applicant", async () => {
    const applicants = [await addApplicant("Ruth"), await addApplicant("Sam")];
    await deleteGroup();
    expect((await runJobsAndListRecipients()).toSorted()).toEqual(applicants.map(({ email }) => email).toSorted());
  });

  it("skips an applicant who has withdrawn", async () => {
    const ruth = await addApplicant("Ruth");
    await ruth.delete(`/memberships/${ruth.membershipId}`).expect(200);
    await deleteGroup();
    expect(await runJobsAndListRecipients()).toEqual([]);
  });

  it("skips an applicant who has turned off mail about members", async () => {
    const ruth = await addApplicant("Ruth");
    await ruth.patch("/me", { notificationToggles: { members: false } }).expect(200);
    await deleteGroup();
    expect(await runJobsAndListRecipients()).toEqual([]);
  });

  it("skips an applicant whose account was deleted before the job ran", async () => {
    const ruth = await addApplicant("Ruth");
    await deleteGroup();
    await ruth.delete("/me").expect(204);
    expect(await runJobsAndListRecipients()).toEqual([]);
  });

  it("is retried after an SMTP outage", async () => {
    const ruth = await addApplicant("Ruth");
    await deleteGroup();
    await world.mailbox.stop();
    await world.runDueJobs();
    await world.mailbox.start();
    world.advance(HOUR_MS);
    expect(await runJobsAndListRecipients()).toEqual([ruth.email]);
  });
});
