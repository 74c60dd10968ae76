import { HOUR_MS } from "@lullakin/contract";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { NORA, myGroup, openApp, press } from "./support/app";

const leo = { id: "0b0e7d52-5f0c-4c4e-9d53-3a1f6c1f2a10", name: "Leo", birthDate: null, allergies: "Peanuts" };

function buildAssignment(fields = {}) {
  return {
    id: "assignment-1",
    groupId: "group-1",
    postedBy: "user-sam",
    poster: { id: "user-sam", displayName: "Sam", photoUrl: null },
    posterIsGuardian: true,
    takenBy: null,
    taker: null,
    childIds: [leo.id],
    children: [leo],
    startAt: new Date(Date.now() + 48 * HOUR_MS).toISOString(),
    endAt: new Date(Date.now() + 51 * HOUR_MS).toISOString(),
    note: "",
    location: null,
    status: "open",
    reopenedLate: false,
    pendingChange: null,
    ...fields,
  };
}

const buildPage = (...assignments) => ({ assignments, nextCursor: null });
const family = { "GET /groups/group-1/children": { children: [leo] }, "GET /me/assignments": buildPage() };

function openHomeWithTakenAssignment(fields = {}) {
  const assignment = buildAssignment({ status: "taken", takenBy: NORA.id, taker: NORA, ...fields });
  return openApp({
    answers: {
      ...family,
      "GET /groups/group-1/assignments": buildPage(),
      "GET /me/assignments": buildPage(assignment),
      "GET /assignments/assignment-1": { assignment },
      "GET /assignments/assignment-1/care-logs": () => new Promise(() => {}),
    },
  });
}

describe("assignments on a phone", () => {
  it("suggests the wanted evening, keeps the form through a failed post and retries under the same clientId", async () => {
    const post = jest
      .fn(({ body }) => ({ assignment: buildAssignment(body) }))
      .mockReturnValueOnce({ status: 500, error: { code: "SERVER_FAULT", message: "Something broke" } });
    const answers = {
      ...family,
      "GET /groups/group-1/assignments": buildPage(),
      "POST /groups/group-1/assignments": post,
    };
    await openApp({ answers, link: "lullakin://assignment-form?day=2150-06-01" });
    const note = await screen.findByLabelText("Note (optional)", {}, { timeout: 15_000 });
    await act(async () => fireEvent.changeText(note, " Bed at eight "));
    await press("Save");
    expect(await screen.findByText("Something broke")).toBeVisible();
    await press("Save");

    expect(await screen.findByText("Posted to the group")).toBeVisible();
    const [first, second] = post.mock.calls.map(([{ body }]) => body);
    expect(first).toMatchObject({ childIds: [leo.id], note: "Bed at eight", clientId: expect.any(String) });
    expect(new Date(first.startAt)).toEqual(new Date(2150, 5, 1, 18));
    expect(second).toEqual(first);
  });

  it("opens the detail from the list's copy while its own read fails, and shows a lost take", async () => {
    const answers = {
      ...family,
      "GET /groups": { groups: [myGroup({ role: "babysitter" })] },
      "GET /groups/group-1/assignments": ({ query }) =>
        query.view === "open" ? buildPage(buildAssignment()) : buildPage(),
      "GET /assignments/assignment-1": { status: 500, error: { code: "SERVER_FAULT", message: "Something broke" } },
      "POST /assignments/assignment-1/take": {
        status: 409,
        error: { code: "ALREADY_TAKEN", message: "Already taken" },
      },
    };
    await openApp({ answers });
    await press(/Leo.*Open$/);
    expect(screen.getByText("Allergy: Peanuts")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Cancel assignment" })).toBeNull();
    await press("Take");
    expect(await screen.findByText("Already taken")).toBeVisible();
  });

  it("labels a running assignment 'now', whichever day it started", async () => {
    const startAt = new Date(Date.now() - 23 * HOUR_MS).toISOString();
    const endAt = new Date(Date.now() + HOUR_MS).toISOString();
    await openHomeWithTakenAssignment({ startAt, endAt });
    expect(await screen.findByText("Leo · now")).toBeVisible();
  });

  it("shows no loading state for the care log of an assignment that has not started", async () => {
    await openHomeWithTakenAssignment();
    await press(/Leo.*Yours$/);
    expect(screen.getByText("Diapers and sleep show here once the assignment starts.")).toBeVisible();
    expect(screen.queryByLabelText("Loading")).toBeNull();
  });

  it("offers Withdraw and Accept, but not Reject, on a poster's own proposal", async () => {
    const pendingChange = { id: "change-1", newStartAt: null, newEndAt: null, newNote: "Bath first" };
    await openHomeWithTakenAssignment({ postedBy: NORA.id, poster: NORA, pendingChange });
    await press(/Leo.*Yours$/);
    expect(screen.getByRole("button", { name: "Withdraw proposal" })).toBeVisible();
    expect(screen.getByRole("button", { name: "Accept" })).toBeVisible();
    expect(screen.queryByRole("button", { name: "Reject" })).toBeNull();
  });
});
