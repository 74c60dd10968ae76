import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@lullakin/contract";
import { withWorld } from "./support/world";

const world = withWorld();
const WRONG = "ZZZZZZ";
const preview = (person, code) => person.post("/groups/join/preview", { code });
const join = (person, code) => person.post("/groups/join", { code, role: "babysitter" });
let good, ruth;

beforeEach(async () => {
  world.advance(HOUR_MS);
  good = (await world.family()).group.inviteCode;
  ruth = await world.signUp("Ruth");
});

async function fail(person, times, from = "192.0.2.1") {
  for (let tries = 0; tries < times; tries++) await preview(person, WRONG).set("X-Forwarded-For", from).expect(404);
}

describe("the join lockout", () => {
  it("locks for ten minutes to the second from the fifth failure, and adds no time for tries while locked", async () => {
    await fail(ruth, 2);
    expect((await join(ruth, WRONG).expect(404)).body.error).toMatchObject({
      message: "Code not found",
      details: { triesLeft: 2 },
    });
    await preview(ruth, good).expect(200);
    await fail(ruth, 1);
    world.advance(10 * MINUTE_MS - SECOND_MS);
    const lockedUntil = world.at(10 * MINUTE_MS);
    expect((await join(ruth, WRONG).expect(404)).body.error.details).toEqual({
      triesLeft: 0,
      lockedUntil,
      retryAfterSeconds: 600,
    });

    await join(ruth, good).expect(429).expect("Retry-After", "600");
    world.advance(10 * MINUTE_MS - SECOND_MS);
    await preview(ruth, WRONG).expect(429).expect("Retry-After", "1");
    world.advance(SECOND_MS);
    expect((await preview(ruth, WRONG).expect(404)).body.error.details).toEqual({ triesLeft: 4 });
    await join(ruth, good).expect(201);
  });

  it("forgets a failure that is ten minutes old, but counts any ten minutes", async () => {
    await fail(ruth, 1);
    world.advance(9 * MINUTE_MS);
    await fail(ruth, 3);
    world.advance(MINUTE_MS);
    await fail(ruth, 1);
    await preview(ruth, good).expect(200);
    await fail(ruth, 1);
    await preview(ruth, good).expect(429);
  });

  it("charges nothing for what cannot be a code", async () => {
    for (const slip of ["K7MO4X", "K7M", "K7MQ4XX", "", "K1MQ4X", "hello there, Ruth"])
      await join(ruth, slip).expect(400);
    expect((await join(ruth, WRONG)).body.error.details.triesLeft).toBe(4);
  });

  it("holds on a server that started later, and stops nobody else on the network", async () => {
    await fail(ruth, 5);
    await join(ruth.via(await world.addServer()), good).expect(429);
    await join(await world.signUp("Sam"), good).expect(201);
  });

  it("caps an account at 20 failures in 24 hours", async () => {
    const lockedUntil = world.at(DAY_MS);
    for (let round = 0; round < 5; round++) {
      await fail(ruth, 4);
      world.advance(HOUR_MS);
    }
    world.advance(19 * HOUR_MS - SECOND_MS);
    expect((await join(ruth, good).expect(429)).body.error.details).toEqual({ lockedUntil, retryAfterSeconds: 1 });
    world.advance(SECOND_MS);
    await join(ruth, good).expect(201);
  });

  it("counts triesLeft down to the 24-hour limit when that is the nearest", async () => {
    for (let round = 0; round < 6; round++) {
      await fail(ruth, 3);
      world.advance(HOUR_MS);
    }
    expect((await preview(ruth, WRONG).expect(404)).body.error.details).toEqual({ triesLeft: 1 });
  });

  it("counts triesLeft down to the network limit when that is the nearest", async () => {
    for (let guessers = 0; guessers < 24; guessers++) await fail(await world.signUp("Guesser"), 4);
    expect((await preview(ruth, WRONG).expect(404)).body.error.details).toEqual({ triesLeft: 3 });
  });

  it.each([
    ["behind a trusted proxy, another address is let in", 1, 201],
    ["with no trusted proxy, a forged header changes nothing", 0, 429],
  ])("caps a network at 100 failures in an hour: %s", async (_title, trustedProxyHops, status) => {
    const url = await world.addServer({ trustedProxyHops });
    for (let guessers = 0; guessers < 20; guessers++) await fail((await world.signUp("Guesser")).via(url), 5);
    await join(ruth.via(url), good).set("X-Forwarded-For", "192.0.2.1").expect(429).expect("Retry-After", "3600");
    await join(ruth.via(url), good).set("X-Forwarded-For", "192.0.2.2").expect(status);
  });
});
