import supertest from "supertest";
import { eventually } from "./support/eventually";
import { withWorld } from "./support/world";

const world = withWorld();

describe("bad input", () => {
  it.each([
    ["malformed JSON", '{"displayName":', 400, "not valid JSON"],
    ["a blank name", { displayName: " \u200b " }, 400, "Name cannot be blank"],
    ["a 41-character name", { displayName: "n".repeat(41) }, 400, "at most 40 characters"],
    ["a NUL character", { displayName: "No\0ra" }, 400, "NUL character"],
    ["half an emoji", { displayName: "Nora \ud83d" }, 400, "broken character"],
    ["a number for a name", { displayName: 7 }, 400, "Name must be text"],
    ["an oversized body", { displayName: "n".repeat(200_000) }, 413, "too large"],
  ])("refuses %s, names the cause and changes nothing", async (_title, body, status, cause) => {
    const nora = await world.signUp("Nora");
    const answer = await nora.patch("/me", body).expect(status);
    expect(answer.body.error.message).toContain(cause);
    expect((await nora.get("/me")).body.user.displayName).toBe("Nora");
  });

  it.each(["nope", "%00", "%E0%A4%A"])("refuses the id %s", async (id) => {
    const nora = await world.signUp("Nora");
    expect((await nora.get(`/groups/${id}/children`).expect(400)).body.error.code).toBe("INVALID_INPUT");
  });

  it("tidies a pasted name and counts an emoji as one character", async () => {
    const nora = await world.signUp("  Nora \n Berg\u00a0");
    expect((await nora.get("/me")).body.user.displayName).toBe("Nora Berg");
    await nora.patch("/me", { displayName: "👩‍👩‍👧".repeat(40) }).expect(200);
  });
});

describe("the front door", () => {
  it("answers 401 without a session and 404 for an unknown call", async () => {
    expect((await supertest(world.url).get("/api/me").expect(401)).body.error.code).toBe("SIGNED_OUT");
    expect((await supertest(world.url).get("/api/nothing").expect(404)).body.error.code).toBe("NOT_FOUND");
  });

  it("limits one account's requests and nobody else's", async () => {
    const strict = await world.addServer({ apiRateLimit: 2 });
    const { nora, mia } = await world.family();
    await nora.via(strict).get("/me").expect(200);
    await nora.via(strict).get("/me").expect(200);
    const refused = await nora.via(strict).get("/me").expect(429);
    expect(Number(refused.headers["retry-after"])).toBeGreaterThan(0);
    await mia.via(strict).get("/me").expect(200);
  });

  it("signals a change to members on another server, and not to outsiders", async () => {
    const second = await world.addServer();
    const { group, nora, mia } = await world.family();
    const outsider = await (await world.signUp("Stranger")).via(second).connect();
    const member = await mia.via(second).connect();
    await nora.post(`/groups/${group.id}/children`, { name: "Ella" }).expect(201);
    const signal = ["changed", { groupId: group.id, topics: ["children"] }];
    await eventually(() => expect(member.heard).toContainEqual(signal));
    expect(outsider.heard).not.toContainEqual(signal);
  });
});
