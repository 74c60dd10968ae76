import { DAY_MS, MINUTE_MS, SECOND_MS } from "@lullakin/contract";
import { eventually } from "./support/eventually";
import { SignInFlow } from "./support/signInFlow";
import { withWorld } from "./support/world";

const world = withWorld({ trustedProxyHops: 1 });
let mailboxes = 0;

async function begin() {
  const email = `reader${++mailboxes}@example.org`;
  const flow = new SignInFlow(world.url);
  await flow.sendEmail(email);
  const code = world.mailbox.latestCode(email);
  return { flow, email, code, wrong: code === "000000" ? "000001" : "000000" };
}

describe("the sign-in pages", () => {
  it.each([
    " Nora@Example.org ",
    "Nora Berg <nora@example.org>",
    "mailto:nora@example.org",
    "ｎｏｒａ＠example.org\u200b",
  ])("reads %j as the same account", async (typed) => {
    world.advance(10 * MINUTE_MS);
    const first = await new SignInFlow(world.url).complete("nora@example.org", world.mailbox);
    const flow = new SignInFlow(world.url);
    await flow.sendEmail(typed);
    const code = world.mailbox.latestCode("nora@example.org");
    const { location } = await flow.sendCode(` ${code.slice(0, 3)} ${code.slice(3)} `);
    expect(location).toMatch(/^lullakin:\/\/auth\?code=.+&state=a-state$/);
    expect((await flow.exchange(location)).user).toMatchObject({ id: first.user.id, authSubject: "nora@example.org" });
  });

  it.each([
    { redirect_uri: "https://elsewhere.example/auth" },
    { client_id: "another" },
    { code_challenge_method: "plain" },
    { code_challenge: "" },
    { state: "\0" },
  ])("refuses a link with %j and redirects nowhere", async (override) => {
    const flow = new SignInFlow(world.url);
    const answer = await flow.visit(flow.authorizePath(override));
    expect(answer).toMatchObject({ status: 400, location: null });
    expect(answer.text).toContain(Object.keys(override)[0]);
  });

  it("keeps a mistyped address in the form, as text", async () => {
    const answer = await new SignInFlow(world.url).sendEmail('"><script>nora');
    expect(answer.status).toBe(400);
    expect(answer.text).toContain('value="&quot;&gt;&lt;script&gt;nora"');
  });

  it("takes a code once, and its grant once, with the right verifier only", async () => {
    const { flow, code } = await begin();
    const { location } = await flow.sendCode(code);
    expect((await flow.sendCode(code)).status).toBe(400);
    expect((await flow.exchange(location, { codeVerifier: "x".repeat(43) })).status).toBe(400);
    expect((await flow.exchange(location, { redirectUri: "https://lullakin.example/auth" })).status).toBe(400);
    expect((await flow.exchange(location)).status).toBe(200);
    expect((await flow.exchange(location)).error.code).toBe("SIGN_IN_FAILED");
  });

  it("accepts a code for ten minutes to the second", async () => {
    const [early, late] = [await begin(), await begin()];
    world.advance(10 * MINUTE_MS - SECOND_MS);
    expect((await early.flow.sendCode(early.code)).status).toBe(303);
    world.advance(SECOND_MS);
    expect((await late.flow.sendCode(late.code)).text).toContain("has expired");
  });

  it("gives no fresh tries for a resend, and says when they come back", async () => {
    const { flow, email, wrong } = await begin();
    for (let tries = 0; tries < 3; tries++) await flow.sendCode(wrong);
    expect((await flow.sendCode("K7MQ4X")).text).toContain("Type the 6 digits");
    await flow.resend();
    expect((await flow.sendCode(wrong)).text).toContain("1 try left");
    expect((await flow.sendCode(wrong)).text).toContain("in 10 minutes");
    world.advance(7 * MINUTE_MS);
    expect((await flow.sendCode(world.mailbox.latestCode(email))).text).toContain("in 3 minutes");
    world.advance(3 * MINUTE_MS);
    await flow.resend();
    expect((await flow.sendCode(world.mailbox.latestCode(email))).status).toBe(303);
  });

  it("judges five of thirty parallel guesses", async () => {
    const { flow, wrong } = await begin();
    const before = await world.query("select * from attempts");
    await Promise.all(Array.from({ length: 30 }, () => flow.sendCode(wrong)));
    expect(await world.query("select * from attempts")).toHaveLength(before.length + 5);
  });

  it("limits sends per mailbox", async () => {
    const { email } = await begin();
    for (let sends = 1; sends < 5; sends++) await new SignInFlow(world.url).sendEmail(email);
    expect((await new SignInFlow(world.url).sendEmail(email)).status).toBe(429);
    expect(world.mailbox.sentTo(email)).toHaveLength(5);
  });

  it("limits sends per network, counting one IPv6 subscriber once", async () => {
    const send = (host) => new SignInFlow(world.url, `2001:db8::${host}`).sendEmail(`crowd${host}@example.org`);
    const answers = await Promise.all(Array.from({ length: 102 }, (_, host) => send(host)));
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  it("says so when mail is down, and does not count those sends", async () => {
    await world.mailbox.stop();
    const flow = new SignInFlow(world.url);
    for (let sends = 0; sends < 6; sends++) expect((await flow.sendEmail("patient@example.org")).status).toBe(503);
    await world.mailbox.start();
    expect((await flow.complete("patient@example.org", world.mailbox)).status).toBe(200);
  });

  it("stores and logs neither code nor token", async () => {
    const { flow, code, email } = await begin();
    const requests = JSON.stringify(await world.query("select * from sign_in_requests where email = $1", [email]));
    const { token } = await flow.exchange((await flow.sendCode(code)).location);
    expect(requests).not.toContain(code);
    expect(JSON.stringify(await world.query("select * from sessions"))).not.toContain(token);
    expect(world.logs.join()).not.toMatch(new RegExp(`${token}|@example.org|ticket=`));
  });
});

describe("a session", () => {
  it("lasts while it is used and ends after 90 idle days", async () => {
    const nora = await world.signUp("Nora");
    for (let visits = 0; visits < 2; visits++) {
      world.advance(90 * DAY_MS - SECOND_MS);
      await nora.get("/me").expect(200);
    }
    world.advance(90 * DAY_MS);
    await nora.get("/me").expect(401);
  });

  it("ends at sign-out, with its socket on another server, and leaves other devices alone", async () => {
    const phone = await world.signUp("Nora", "two-devices@example.org");
    const tablet = await world.signUp("Nora", "two-devices@example.org");
    const socket = await phone.via(await world.addServer()).connect();
    await phone.delete("/auth/session").expect(204);
    await phone.get("/me").expect(401);
    await eventually(() => expect(socket.connected).toBe(false));
    await expect(phone.connect()).rejects.toThrow("Sign in");
    await tablet.get("/me").expect(200);
  });
});
