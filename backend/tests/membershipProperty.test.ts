import { DAY_MS, HOUR_MS, INVITE_LIFETIME_MS, ROLES } from "@lullakin/contract";
import fc from "fast-check";
import { withWorld } from "./support/world";

const world = withWorld();
const NAMES = ["Nora", "Sam", "Mia", "Theo"];
const WEIGHTS = { join: 8, approve: 4, decline: 2, unblock: 1, drop: 3, role: 3, newCode: 2, toggle: 1, wait: 1 };

const step = fc.record({
  kind: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind))),
  // Half of the draws fall past the last person and stand for a guardian, so that many steps are allowed.
  actor: fc.nat(NAMES.length * 2 - 1),
  target: fc.nat(NAMES.length - 1),
  role: fc.constantFrom(...ROLES),
  flag: fc.boolean(),
  codeAge: fc.constantFrom(0, 0, 0, 0, 1),
  waitMs: fc.constantFrom(DAY_MS, 3 * DAY_MS, INVITE_LIFETIME_MS),
});

const isGuardian = ({ status, role }) => status === "active" && role === "guardian";
const pathOf = ({ id = "00000000-0000-4000-8000-000000000000" }) => `/memberships/${id}`;

/** What the rules say of one step: its call, whether that may succeed, and what then changes. */
function plan(home, { kind, actor: drawn, target: index, role, flag, codeAge }) {
  const guardians = home.people.filter(isGuardian);
  const actor = home.people[drawn] ?? guardians[drawn % guardians.length];
  const target = home.people[index];
  const [path, mayDecide, own] = [pathOf(target), isGuardian(actor), actor === target];
  const [pending, active] = [target.status === "pending", target.status === "active"];
  const last = isGuardian(target) && guardians.length === 1;
  const code = home.codes[codeAge] ?? home.codes[0];
  const codeWorks = code === home.codes[0] && world.time < home.codeEnds;
  const waits = home.requireApproval || role === "guardian" || target.turnedAway;
  return {
    join: {
      call: () => target.api.post("/groups/join", { code, role }),
      allowed: codeWorks && !active && !target.blocked,
      changes: pending ? {} : { role, status: waits ? "pending" : "active" },
    },
    approve: {
      call: () => actor.api.post(`${path}/approve`, flag ? { role } : {}),
      allowed: mayDecide && pending,
      changes: { status: "active", role: flag ? role : target.role },
    },
    decline: {
      call: () => actor.api.post(`${path}/decline`, { block: flag }),
      allowed: mayDecide && pending,
      changes: { status: "removed", turnedAway: true, blocked: flag },
      replacesCode: flag,
    },
    unblock: {
      call: () => actor.api.post(`${path}/unblock`),
      allowed: mayDecide && target.id !== undefined,
      changes: { blocked: false },
    },
    drop: {
      call: () => actor.api.delete(path),
      allowed: own ? pending || (active && !last) : mayDecide && active,
      changes: { status: "removed", turnedAway: target.turnedAway || !own },
      replacesCode: !own,
    },
    role: {
      call: () => actor.api.patch(path, { role }),
      allowed: mayDecide && active && !(last && role === "babysitter"),
      changes: { role },
    },
    newCode: { call: () => actor.api.post(`/groups/${home.id}/invite-code`), allowed: mayDecide, replacesCode: true },
    toggle: {
      call: () => actor.api.patch(`/groups/${home.id}`, { requireApproval: flag }),
      allowed: mayDecide,
      settings: { requireApproval: flag },
    },
  }[kind];
}

async function readRows(home) {
  const rows = await world.query("select id, user_id, role, status from memberships where group_id = $1", [home.id]);
  for (const person of home.people) person.id ??= rows.find((row) => row.user_id === person.api.id)?.id;
  return rows;
}

async function checkInvariants(home, codeWasReplaced) {
  const rows = await readRows(home);
  expect(rows.some(isGuardian)).toBe(true);
  const answers = await Promise.all(home.people.map(({ api }) => api.get(`/groups/${home.id}`)));
  if (codeWasReplaced) {
    const { inviteCode } = answers[home.people.findIndex(isGuardian)].body.group;
    expect(home.codes).not.toContain(inviteCode);
    home.codes.unshift(inviteCode);
    home.codeEnds = world.time + INVITE_LIFETIME_MS;
  }
  for (const [index, person] of home.people.entries()) {
    const { api, id, role, status } = person;
    expect(rows.filter((row) => row.user_id === api.id)).toMatchObject(status ? [{ id, role, status }] : []);
    expect(answers[index].status).toBe(status === "active" ? 200 : 404);
    expect(answers[index].body.group?.inviteCode).toBe(isGuardian(person) ? home.codes[0] : undefined);
  }
}

it("keeps a guardian, one membership per person and no access without an active one, whatever happens", async () => {
  const succeeded = new Set();
  const steps = fc.noBias(fc.array(step, { minLength: 10, maxLength: 50, size: "max" }));
  const property = fc.asyncProperty(fc.boolean(), steps, async (requireApproval, story) => {
    const people = await Promise.all(NAMES.map(async (name) => ({ api: await world.signUp(name) })));
    const { id, inviteCode } = (await people[0].api.post("/groups", { name: "Home", requireApproval })).body.group;
    Object.assign(people[0], { status: "active", role: "guardian" });
    const home = { id, people, requireApproval, codes: [inviteCode], codeEnds: world.time + INVITE_LIFETIME_MS };
    await readRows(home);

    for (const next of story) {
      // Eight hours between steps keep every story clear of the limits on tries.
      world.advance(next.kind === "wait" ? next.waitMs : 8 * HOUR_MS);
      if (next.kind === "wait") continue;
      const { call, allowed, changes, settings, replacesCode } = plan(home, next);
      const { status } = await call();
      expect([next, Math.floor(status / 100)]).toEqual([next, allowed ? 2 : 4]);
      if (allowed) {
        Object.assign(people[next.target], changes);
        Object.assign(home, settings);
        succeeded.add(next.kind);
      }
      await checkInvariants(home, allowed && replacesCode);
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 15 });
  expect(succeeded).toEqual(new Set(Object.keys(WEIGHTS).filter((kind) => kind !== "wait")));
}, 180_000);
