import { Pool } from "pg";
import { Mailbox } from "../../backend/tests/support/mailbox";
import { makeScratchDatabase } from "../../backend/tests/support/scratchDatabase";
import { SignInFlow } from "../../backend/tests/support/signInFlow";
import { startServerProcess } from "./processes";

/** The production build on a scratch database and a loopback SMTP server. */
export class Stack {
  mailbox = new Mailbox();
  servers = [];
  url = "";
  database;
  private pool: Pool;
  private people = 0;

  async start() {
    this.database = await makeScratchDatabase();
    this.pool = new Pool({ connectionString: this.database.url, max: 1 }).on("error", () => undefined);
    await this.mailbox.start();
    this.url = (await this.addServer()).url;
  }

  /** Starts another server process on the same database. */
  async addServer(env = {}) {
    const server = await startServerProcess({
      DATABASE_URL: this.database.url,
      SMTP_URL: this.mailbox.url,
      ...(this.url && { PUBLIC_URL: this.url }),
      // Lets each test user set its own X-Forwarded-For address.
      TRUST_PROXY: "1",
      ...env,
    });
    this.servers.push(server);
    return server;
  }

  async query(statement: string, values: unknown[] = []) {
    return (await this.pool.query(statement, values)).rows;
  }

  newEmail(name: string) {
    return `${name.toLowerCase().replace(/[^a-z]/g, "")}${++this.people}@example.org`;
  }

  /** Signs someone up by mailed code. Their `api` answers with the body and throws on a refusal. */
  async signUp(name: string, email = this.newEmail(name)) {
    const { token } = await new SignInFlow(this.url).complete(email, this.mailbox);
    const api = async (method: string, route: string, body?: object) => {
      const headers = { Authorization: `Bearer ${token}` };
      const answer = await fetch(`${this.url}/api${route}`, {
        method,
        headers,
        body: body instanceof FormData ? body : JSON.stringify(body),
      });
      const text = await answer.text();
      if (!answer.ok) throw new Error(`${method} ${route}: ${answer.status} ${text}`);
      return text ? JSON.parse(text) : undefined;
    };
    const { user } = await api("PATCH", "/me", { displayName: name });
    return { id: user.id, email, token, user, api };
  }

  /** Maple Street, without approval: the guardian Nora, the babysitters Mia and Theo, and the child Leo. */
  async family() {
    const [nora, mia, theo] = await Promise.all(["Nora", "Mia", "Theo"].map((name) => this.signUp(name)));
    const { group } = await nora.api("POST", "/groups", {
      name: "Maple Street",
      requireApproval: false,
      timeZone: "Europe/Oslo",
    });
    for (const sitter of [mia, theo])
      await sitter.api("POST", "/groups/join", { code: group.inviteCode, role: "babysitter" });
    const { child } = await nora.api("POST", `/groups/${group.id}/children`, { name: "Leo", allergies: "Peanuts" });
    return { group, nora, mia, theo, child };
  }

  async stop() {
    await Promise.all(this.servers.map((server) => server.stop()));
    await Promise.all([this.mailbox.stop(), this.pool.end()]);
    await this.database.drop();
  }
}
