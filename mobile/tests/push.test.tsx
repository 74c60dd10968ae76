import { DAY_MS, HOUR_MS } from "@lullakin/contract";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { rootNavigation } from "../src/navigation/routes";
import { dropSession } from "../src/stores/session";
import { myGroup, NORA, openApp, press } from "./support/app";

const MIA = { id: "user-mia", displayName: "Mia", photoUrl: null };
const START = Date.now() + DAY_MS;
const soon = (check) => waitFor(check, { timeout: 15_000 });

let entries = 0;
function entry(fields) {
  const createdAt = new Date(START - 2 * DAY_MS + ++entries).toISOString();
  const about = { refId: "item-1", groupId: "group-1", groupName: "Maple Street", startAt: null, gone: false };
  return { id: `entry-${entries}`, userId: NORA.id, actor: MIA, readAt: null, createdAt, ...about, ...fields };
}

function sitting(id, start, status = "taken") {
  const times = { startAt: new Date(start).toISOString(), endAt: new Date(start + HOUR_MS).toISOString() };
  const people = { takenBy: NORA.id, taker: NORA, postedBy: MIA.id, poster: MIA, childIds: [], children: [] };
  return { id, groupId: "group-1", status, note: "", location: null, pendingChange: null, ...times, ...people };
}

/** Opens the app with a push service that records, over a server whose state `change` alters. */
async function openWithPush({ token = "device-token", link = null, ...initial } = {}) {
  const state = { user: NORA, groups: [myGroup()], held: [], unread: [], ...initial };
  let listener;
  const push = {
    register: jest.fn(async () => token),
    onReceive: (heard) => ((listener = heard), () => undefined),
    scheduleLocal: jest.fn(async () => undefined),
    showLocal: jest.fn(async () => undefined),
    unregister: jest.fn(async () => undefined),
  };
  const answers = {
    "GET /me": () => ({ user: state.user }),
    "PATCH /me": ({ body }) => ({ user: (state.user = { ...state.user, ...body }) }),
    "GET /groups": () => ({ groups: state.groups }),
    "GET /groups/group-1/members": { members: [] },
    "GET /me/assignments": () => ({ assignments: state.held }),
    "GET /notifications": () => ({ notifications: state.unread, unreadCount: state.unread.length, nextCursor: null }),
    "GET /notifications/tapped": { notification: entry({ id: "tapped", kind: "memberJoined" }) },
    "POST /notifications/read": ({ body }) => {
      state.unread = state.unread.filter(({ id }) => !body.ids.includes(id));
      return {};
    },
  };
  const { sent } = await openApp({ user: state.user, link, answers, parts: { push } });
  await soon(() => expect(push.scheduleLocal).toHaveBeenCalled());
  const receive = (target, tapped) => act(async () => listener({ target, tapped }));
  return {
    push,
    tap: (target) => receive(target, true),
    change: (changes) => (Object.assign(state, changes), receive({ entryId: "any" }, false)),
    bodiesOf: (call) => sent.filter((request) => request.call === call).map(({ body }) => body),
    scheduled: () => push.scheduleLocal.mock.lastCall[0].map(({ id, at }) => [id, at]),
  };
}

test("permission is asked after the first group, and the token goes to the server once", async () => {
  const { push, change, bodiesOf } = await openWithPush({ groups: [] });
  expect(push.register).not.toHaveBeenCalled();
  await change({ groups: [myGroup()] });
  await soon(() => expect(bodiesOf("PATCH /me")).toEqual([{ pushToken: "device-token" }]));
  expect(push.register).toHaveBeenCalledTimes(1);
});

test("with permission denied, the inbox still fills and no token is sent", async () => {
  const { push, change, bodiesOf } = await openWithPush({ token: null, link: "lullakin://home/inbox" });
  const joined = entry({ kind: "memberJoined" });
  await change({ unread: [joined] });
  await press("Mark read: Mia joined Maple Street.");
  await soon(() => expect(bodiesOf("POST /notifications/read")).toEqual([{ ids: [joined.id] }]));
  expect(push.register).toHaveBeenCalled();
  expect(bodiesOf("PATCH /me")).toEqual([]);
});

test("no reminder outlives a move, a release, a cancellation or its toggle", async () => {
  const [moved, released, cancelled] = ["moved", "released", "cancelled"].map((id) => sitting(id, START));
  const imminent = sitting("imminent", Date.now() + HOUR_MS / 2);
  const { change, scheduled } = await openWithPush({ held: [imminent, moved, released, cancelled] });
  expect(scheduled()).toEqual([moved, released, cancelled].map(({ id }) => [id, START - HOUR_MS]));

  await change({ held: [sitting("moved", START + 3 * HOUR_MS), { ...cancelled, status: "cancelled" }] });
  await soon(() => expect(scheduled()).toEqual([["moved", START + 2 * HOUR_MS]]));
  await change({ user: { ...NORA, notificationToggles: { reminders: false } } });
  await soon(() => expect(scheduled()).toEqual([]));
});

test("reminders survive closing the app, and go at sign-out", async () => {
  const closed = await openWithPush();
  screen.unmount();
  expect(closed.push.unregister).not.toHaveBeenCalled();
  const { push } = await openWithPush();
  await act(() => dropSession(null));
  expect(push.unregister).toHaveBeenCalledTimes(1);
});

test("news is shown once, but not the backlog, my own action, a reminder or what is turned off", async () => {
  const backlog = entry({ kind: "memberLeft" });
  const user = { ...NORA, notificationToggles: { comments: false } };
  const { push, change } = await openWithPush({ user, unread: [backlog] });
  const shown = () => push.showLocal.mock.calls.map(([{ title, body }]) => `${title}: ${body}`);
  const unread = [
    ...["commentAdded", "assignmentReminder", "messageSent"].map((kind) => entry({ kind })),
    entry({ kind: "changeAccepted", actor: NORA }),
    backlog,
  ];
  await change({ unread });
  await soon(() => expect(shown()).toEqual(["Maple Street: Mia wrote in the group chat."]));
  await change({ unread: [entry({ kind: "memberJoined" }), ...unread] });
  await soon(() => expect(shown().slice(1)).toEqual(["Maple Street: Mia joined Maple Street."]));
});

test("a tapped push opens its item and marks it read, and a tapped reminder its assignment", async () => {
  const { tap, bodiesOf } = await openWithPush();
  await tap({ entryId: "tapped" });
  await soon(() => expect(rootNavigation.getCurrentRoute().name).toBe("Members"));
  await soon(() => expect(bodiesOf("POST /notifications/read")).toEqual([{ ids: ["tapped"] }]));
  await tap({ groupId: "group-1", assignmentId: "sitting-1" });
  expect(rootNavigation.getCurrentRoute()).toMatchObject({ name: "Assignment", params: { id: "sitting-1" } });
});

test("an open screen marks its own news read, and no other", async () => {
  const mine = entry({ kind: "memberJoined" });
  const unread = [mine, entry({ kind: "memberJoined", groupId: "group-2" }), entry({ kind: "messageSent" })];
  const { bodiesOf } = await openWithPush({ unread, link: "lullakin://family/members" });
  await soon(() => expect(bodiesOf("POST /notifications/read")).toEqual([{ ids: [mine.id] }]));
});

test("with push, chat alerts start on and their mail off, and each can be changed back", async () => {
  const { bodiesOf } = await openWithPush({ token: null, link: "lullakin://settings/notifications" });
  // iOS and Android name the native switch's state differently.
  const isOn = ({ props }) => props.value ?? props.on;
  const steps = [
    ["Also email me messages", true],
    ["Also email me messages", false],
    ["Messages", false],
    ["Messages", true],
  ];
  for (const [name, on] of steps) {
    await soon(() => expect(isOn(screen.getByLabelText(name))).toBe(!on));
    await act(async () => fireEvent(screen.getByLabelText(name), "valueChange", on));
  }
  const saved = () => bodiesOf("PATCH /me").map(({ notificationToggles }) => notificationToggles.messages);
  await soon(() => expect(saved()).toEqual([true, null, false, null]));
});
