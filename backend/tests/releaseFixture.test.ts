import { readFileSync } from "node:fs";
import path from "node:path";
import { DAY_MS } from "@lullakin/contract";
import { digest } from "../src/utils/secrets";
import expected from "./fixtures/release-1.0.0/expected.json";
import { openPhoto } from "./support/pictures";
import { Actor, withWorld } from "./support/world";

describe("a database dump of release 1.0.0, after all migrations", () => {
  const world = withWorld({}, readFileSync(path.join(__dirname, "fixtures/release-1.0.0/database.sql"), "utf8"));
  const getActor = (role) => new Actor(world, world.url, "", "", expected.tokens[role]);
  beforeEach(() => {
    world.time = Date.parse(expected.dumpedAt);
  });

  it.each(expected.responses)("returns the recorded $path to the $role", async ({ role, path, body }) => {
    expect((await getActor(role).get(path).expect(200)).body).toMatchObject(body);
  });

  it("returns a photo byte for byte", async () => {
    const { body } = await openPhoto(getActor("guardian"), expected.photo.url).expect(200);
    expect(digest(body.toString("hex"))).toBe(expected.photo.digest);
  });

  it("accepts the current invite code", async () => {
    const { body } = await getActor("outsider").post("/groups/join/preview", { code: expected.inviteCode });
    expect(body.preview.groupName).toBe("Home");
  });

  it("runs the queued expiry job", async () => {
    world.advance(DAY_MS);
    await world.runDueJobs();
    const { notifications } = (await getActor("guardian").get("/notifications")).body;
    expect(notifications.map(({ kind }) => kind)).toContain("assignmentExpired");
  });
});
