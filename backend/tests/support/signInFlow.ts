import { createHash, randomBytes } from "node:crypto";
import type { Mailbox } from "./mailbox";

/** One person's trip through the sign-in pages, as a browser without scripts makes it. */
export class SignInFlow {
  verifier = randomBytes(32).toString("base64url");
  redirectUri = "lullakin://auth";
  codePath = "";

  constructor(
    private readonly serverUrl: string,
    private readonly forwardedFor = `2001:db8:${randomBytes(2).toString("hex")}:${randomBytes(2).toString("hex")}::1`,
  ) {}

  authorizePath(overrides = {}) {
    return `/api/auth/authorize?${new URLSearchParams({
      client_id: "lullakin",
      response_type: "code",
      redirect_uri: this.redirectUri,
      code_challenge: createHash("sha256").update(this.verifier).digest("base64url"),
      code_challenge_method: "S256",
      state: "a-state",
      ...overrides,
    })}`;
  }

  async visit(path: string, body?: URLSearchParams | string) {
    const headers = { "X-Forwarded-For": this.forwardedFor };
    const answer = await fetch(this.serverUrl + path, {
      method: body ? "POST" : "GET",
      body,
      headers,
      redirect: "manual",
    });
    return { status: answer.status, location: answer.headers.get("location"), text: await answer.text() };
  }

  async sendEmail(email: string) {
    const answer = await this.visit(this.authorizePath(), new URLSearchParams({ email }));
    this.codePath = answer.location!;
    return answer;
  }

  sendCode(code: string) {
    return this.visit(this.codePath, new URLSearchParams({ code }));
  }

  resend() {
    return this.visit(this.codePath.replace("/code", "/resend"), new URLSearchParams());
  }

  async exchange(returnedTo: string, overrides = {}) {
    const code = new URL(returnedTo).searchParams.get("code");
    const body = JSON.stringify({ code, codeVerifier: this.verifier, redirectUri: this.redirectUri, ...overrides });
    const { status, text } = await this.visit("/api/auth/session", body);
    return { status, ...JSON.parse(text) };
  }

  async complete(email: string, mailbox: Mailbox) {
    await this.sendEmail(email);
    return this.exchange((await this.sendCode(mailbox.latestCode(email)!)).location!);
  }
}
