import { readEnvironment } from "../src/config/environment";

const required = {
  DATABASE_URL: "postgres://db.example/lullakin",
  SMTP_URL: "smtp://mail.example",
  MAIL_FROM: "hello@lullakin.example",
  PUBLIC_URL: " https://Lullakin.example/ ",
};

describe("the server's settings", () => {
  it("names every missing one", () => {
    expect(readEnvironment({ SMTP_URL: "" }).problems).toEqual(
      Object.keys(required).map((name) => expect.stringContaining(`${name} is missing`)),
    );
  });

  it.each([
    ["PUBLIC_URL", "lullakin.example"],
    ["PUBLIC_URL", "https://example.org/lullakin"],
    ["DATABASE_URL", "mysql://db.example"],
    ["TRUST_PROXY", "true"],
    ["PORT", "70000"],
    ["SENTRY_DSN", "sentry.example"],
    ["SENTRY_DSN", "https://sentry.example/7"],
    ["SENTRY_DSN", "https://key:secret@sentry.example/7"],
  ])("refuses %s=%s", (name, value) => {
    expect(readEnvironment({ ...required, [name]: value }).problems).toEqual([expect.stringContaining(`${name} must`)]);
  });

  it("trusts no proxy, and lets sign-in return to the app and the site only", () => {
    expect(readEnvironment(required).settings).toMatchObject({
      trustedProxyHops: 0,
      redirectUris: ["lullakin://auth", "https://lullakin.example/auth"],
    });
  });
});
