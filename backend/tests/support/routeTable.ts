import { HOUR_MS } from "@lullakin/contract";
import type { Actor } from "./world";

const newAssignment = ({ ids, at }) => ({
  childIds: [ids.child],
  startAt: at(40 * HOUR_MS),
  endAt: at(41 * HOUR_MS),
  note: "Snack",
  location: "Ours",
  clientId: "a",
});
const newChild = { name: "Ella", birthDate: "2028-04-04", allergies: "Egg", notes: "Naps at one", clientId: "a" };
const newEntry = ({ ids, at }) => ({
  childId: ids.child,
  type: "diaper",
  diaperKind: "wet",
  at: at(),
  writtenAt: at(),
  note: "Fine",
  clientId: "a",
});
const proposal = ({ at }) => ({ newStartAt: at(18 * HOUR_MS), newEndAt: at(19 * HOUR_MS), newNote: "Traffic" });

/**
 * Every route that names a record: the record of `fullScene` to call it on, what a babysitter and then a guardian
 * get, and a sound body. The guardian posted the assignments, and the babysitter holds all but the open one.
 */
export const RECORD_ROUTES = [
  ["get /groups/:id", "group", 200, 200],
  ["patch /groups/:id", "group", 403, 200, { requireApproval: false }],
  ["delete /groups/:id", "group", 403, 409],
  ["post /groups/:id/invite-code", "group", 403, 200],
  ["get /groups/:id/members", "group", 200, 200],
  ["post /memberships/:id/approve", "request", 403, 200, { role: "guardian" }],
  ["post /memberships/:id/decline", "request", 403, 200, { block: true }],
  ["post /memberships/:id/unblock", "request", 403, 200],
  ["post /memberships/:id/dismiss", "member", 404, 404],
  ["patch /memberships/:id", "member", 403, 200, { role: "babysitter" }],
  ["delete /memberships/:id", "member", 403, 200],
  ["get /groups/:id/children", "group", 200, 200],
  ["post /groups/:id/children", "group", 403, 201, newChild],
  ["patch /children/:id", "child", 403, 200, newChild],
  ["delete /children/:id", "child", 403, 204],
  ["get /groups/:id/assignments", "group", 200, 200],
  ["post /groups/:id/assignments", "group", 403, 201, newAssignment],
  ["get /assignments/:id", "open", 200, 200],
  ["patch /assignments/:id", "open", 403, 200, newAssignment],
  ["post /assignments/:id/take", "open", 200, 409],
  ["post /assignments/:id/release", "held", 200, 403],
  ["post /assignments/:id/done", "ended", 200, 409],
  ["post /assignments/:id/cancel", "held", 403, 200],
  ["post /assignments/:id/change-requests", "held", 201, 403, proposal],
  ["patch /change-requests/:id", "change", 403, 200, { status: "accepted" }],
  ["get /assignments/:id/care-logs", "ended", 200, 200],
  ["post /assignments/:id/care-logs", "ended", 201, 403, newEntry],
  ["delete /care-logs/:id", "careLog", 204, 403],
  ["get /groups/:id/calendar", "group", 403, 200],
  ["get /groups/:id/calendar.ics", "group", 403, 200],
  ["get /groups/:id/progress", "group", 200, 200],
  ["post /groups/:id/trophies/seen", "group", 204, 204, { code: "firstPost" }],
  ["get /groups/:id/threads", "group", 200, 200],
  ["get /threads/:id/messages", "open", 200, 200],
  ["get /groups/:id/posts", "group", 200, 200],
  ["post /groups/:id/posts", "group", 201, 201, { body: "Hello", photoUrl: null, clientId: "a" }],
  ["get /posts/:id", "post", 200, 200],
  ["delete /posts/:id", "post", 403, 204],
  ["get /posts/:id/comments", "post", 200, 200],
  ["post /posts/:id/comments", "post", 201, 201, { body: "Lovely", clientId: "a" }],
  ["get /posts/:id/likes", "post", 200, 200],
  ["post /posts/:id/likes", "post", 201, 201],
  ["delete /posts/:id/likes", "post", 200, 200],
  ["get /photos/:id", "photo", 200, 200],
  ["get /notifications/:id", "guardiansEntry", 404, 200],
].map(([route, record, babysitter, guardian, body]) => ({ route, record, babysitter, guardian, body }));

/** The routes that concern only whoever calls them. */
export const OWN_ROUTES = [
  ["get /me"],
  ["patch /me", { displayName: "Nora", pushToken: "a", themeId: "default", photoUrl: null, notificationToggles: {} }],
  ["get /me/assignments"],
  ["get /me/removals"],
  ["get /groups"],
  ["post /groups", { name: "Cabin", requireApproval: true, timeZone: "Europe/Oslo" }],
  ["post /groups/join/preview", ({ code }) => ({ code })],
  ["post /groups/join", ({ code }) => ({ code, role: "babysitter", note: "Hello" })],
  ["get /notifications"],
  ["post /notifications/read", ({ ids }) => ({ ids: [ids.guardiansEntry] })],
  ["post /notifications/read-all"],
  ["post /photos"],
  ["delete /me"],
  ["delete /auth/session"],
].map(([route, body]) => ({ route, body }));

export function soundBody({ body }, scene) {
  return typeof body === "function" ? body(scene) : body;
}

export function callRoute(
  person: Actor,
  row,
  scene,
  { id = scene.ids[row.record], body = soundBody(row, scene) } = {},
) {
  const [method, path] = row.route.split(" ");
  return person.call(method, path.replace(":id", id), body);
}
