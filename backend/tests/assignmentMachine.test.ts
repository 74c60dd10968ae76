import { HOUR_MS, REFUSALS, allowedActions } from "@lullakin/contract";
import fc from "fast-check";
import { sittingFamily } from "./support/sittings";
import { withWorld } from "./support/world";

const world = withWorld();

// The rules once more, on whole hours. Nora posts everything; the first two sittings overlap, the last two touch.
const HOURS = [
  [2, 5],
  [4, 7],
  [7, 9],
];

function isAllowedByModel(action, sitting, who, hour) {
  const { status, taker, start, end } = sitting;
  return {
    take: status === "open",
    release: status === "taken" && taker === who && hour < end,
    cancel: (status === "open" || status === "taken") && who === "nora",
    done: status === "taken" && (taker === who || who === "nora") && hour >= end,
    addLog: (status === "taken" || status === "done") && taker === who && hour >= start && hour <= end + 12,
  }[action];
}

/** Applies a step to the model and says whether the server should accept it. */
function applyStep({ sittings, points, hour }, { action, index, who }) {
  const sitting = sittings[index];
  if (action === "take") {
    const held = sittings.filter(({ status, taker }) => status === "taken" && taker === who);
    if (held.includes(sitting)) return true;
    if (held.some(({ start, end }) => start < sitting.end && sitting.start < end)) return false;
  }
  if (!isAllowedByModel(action, sitting, who, hour)) return false;
  if (action === "done") points[sitting.taker] += 10;
  if (action === "addLog" && sitting.logs++ < 5) points[who] += 2;
  const results = {
    take: { status: "taken", taker: who },
    release: { status: "open", taker: null, deadline: hour >= sitting.start ? sitting.end : sitting.start },
    cancel: { status: "cancelled" },
    done: { status: "done" },
  };
  Object.assign(sitting, results[action]);
  return true;
}

const buildWeightedArbitrary = (weights) =>
  fc.oneof(...Object.entries<number>(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })));

const step = fc.record({
  action: buildWeightedArbitrary({ take: 7, wait: 5, addLog: 8, done: 4, release: 3, cancel: 1 }),
  who: fc.constantFrom("mia", "mia", "theo", "nora"),
  index: fc.constantFrom(0, 1, 2),
  hours: fc.constantFrom(1, 1, 1, 2, 6),
});

test("any run of actions and waits keeps statuses, takers and points as the rules say", async () => {
  const coveredOutcomes = new Set();

  async function checkSteps(steps) {
    const family = await sittingFamily(world);
    const { nora, child, route, post, pointsOf } = family;
    const listAssignments = async () => (await nora.get(route)).body.assignments;
    let assignments = await Promise.all(HOURS.map(([start, end]) => post(start, end)));
    const model = {
      // Steps fall just after the hour, a millisecond apart. Other tests hold the exact edges.
      hour: 0.01,
      points: { nora: 0, mia: 0, theo: 0 },
      sittings: HOURS.map(([start, end]) => ({ start, end, deadline: start, status: "open", taker: null, logs: 0 })),
    };

    for (const { action, who, index, hours } of steps) {
      world.advance(1);
      const before = assignments;
      let accepted = true;
      if (action === "wait") {
        world.advance(hours * HOUR_MS);
        model.hour += hours;
        for (const sitting of model.sittings) {
          if (sitting.status === "open" && model.hour >= sitting.deadline) sitting.status = "expired";
        }
      } else {
        const actor = family[who];
        const viewer = { userId: actor.id, role: who === "nora" ? "guardian" : "babysitter" } as const;
        const isOffered = allowedActions(assignments[index], viewer, world.time).includes(action);
        expect(isOffered).toBe(isAllowedByModel(action, model.sittings[index], who, model.hour));

        accepted = applyStep(model, { action, index, who });
        const path = `/assignments/${assignments[index].id}`;
        const answer = await (action === "addLog"
          ? actor.post(`${path}/care-logs`, { childId: child.id, type: "sleep" })
          : actor.post(`${path}/${action}`));
        expect(Math.floor(answer.status / 100)).toBe(accepted ? 2 : 4);
        if (!accepted) {
          const { code, message } = answer.body.error;
          expect([403, 409]).toContain(answer.status);
          expect([answer.status, message]).toEqual(REFUSALS[code]);
        }
        coveredOutcomes.add(`${action} ${accepted ? "accepted" : "refused"}`);
      }

      assignments = await listAssignments();
      if (!accepted) expect(assignments).toEqual(before);
      expect(assignments).toMatchObject(
        model.sittings.map(({ status, taker }) => ({ status, takenBy: family[taker]?.id ?? null })),
      );
    }
    for (const [who, points] of Object.entries(model.points)) expect(await pointsOf(family[who])).toBe(points);
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 45, maxLength: 45 }), checkSteps), {
    seed: 20270109,
    numRuns: 15,
    endOnFailure: true,
  });
  // Each of the five actions was both accepted and refused along the way.
  expect(coveredOutcomes.size).toBe(10);
});
