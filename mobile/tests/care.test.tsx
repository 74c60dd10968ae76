import { HOUR_MS, TROPHIES } from "@lullakin/contract";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { usePrompts } from "../src/stores/prompts";
import { NORA, openApp, press } from "./support/app";

const hoursFromNow = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();
const POST = "POST /assignments/sitting/care-logs";

function openSitting(path, answers = {}) {
  const assignment = {
    id: "sitting",
    groupId: "group-1",
    status: "taken",
    postedBy: NORA.id,
    poster: NORA,
    takenBy: NORA.id,
    taker: NORA,
    childIds: ["leo"],
    children: [{ id: "leo", name: "Leo", birthDate: null, allergies: null }],
    startAt: hoursFromNow(-1),
    endAt: hoursFromNow(1),
    pendingChange: null,
  };
  return openApp({
    link: `lullakin://assignments/sitting${path}`,
    answers: {
      "GET /assignments/sitting": { assignment },
      "GET /assignments/sitting/care-logs": { careLogs: [] },
      [POST]: {},
      ...answers,
    },
  });
}

beforeEach(() => usePrompts.setState({ toast: null }));

test("the form asks what kind of diaper it was, and drops the kind when the type changes", async () => {
  const { sent } = await openSitting("/log");
  await press("Save");
  expect(screen.getByText("Say whether the diaper was wet, dirty or both")).toBeOnTheScreen();
  await press("Wet", "radio");
  await press("Sleep", "radio");
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), " Two books ");
  await press("Save");
  await waitFor(() =>
    expect(sent.filter(({ call }) => call === POST)).toMatchObject([
      { body: { childId: "leo", type: "sleep", diaperKind: null, note: "Two books" } },
    ]),
  );
});

test("a refused sleep stays with its reason, and does not pair with the wake after it", async () => {
  await openSitting("", {
    [POST]: ({ body }) =>
      body.type === "sleep"
        ? { status: 409, error: { code: "CARE_LOG_NOT_OPEN", message: "Too early" } }
        : new Promise(() => {}),
  });
  for (const name of ["Sleep", "Fell asleep now", "Wake", "Woke up now"]) await press(name);
  expect(await screen.findByText(/Too early/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Discard" })).toBeOnTheScreen();
  expect(screen.getByText("No sleep logged")).toBeOnTheScreen();
});

test("a trophy's moment ends by itself, even if the server cannot be told", async () => {
  const trophies = TROPHIES.map((trophy) => {
    const isNew = trophy.code === "firstSitting";
    return { ...trophy, isNew, earnedAt: isNew ? hoursFromNow(0) : null };
  });
  const progress = { points: 60, level: 2, counts: { assignmentsDone: 6, logsAdded: 0, postsMade: 0 }, trophies };
  await openApp({ link: "lullakin://family/trophies", answers: { "GET /groups/group-1/progress": { progress } } });
  await screen.findByText("60 points", {}, { timeout: 30_000 });
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("New trophy: First sitting"),
  );
  await waitFor(() => expect(screen.queryAllByText("New trophy").length).toBe(0), { timeout: 30_000 });
  expect(screen.getByRole("progressbar", { name: "Level 2" })).toHaveAccessibilityValue({ now: 10, max: 50 });
  expect(screen.getByText("6 of 10")).toBeOnTheScreen();
});
