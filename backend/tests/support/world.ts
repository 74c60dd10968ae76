import path from "node:path";
import { runOnce } from "graphile-worker";
import { io, type Socket } from "socket.io-client";
import supertest from "supertest";
import { buildLogger } from "../../src/config/logger";
import type { Settings } from "../../src/config/settings";
import { transact } from "../../src/database/transaction";
import { jobRunnerOptions } from "../../src/jobs/runner";
import { launchServer, type RunningServer } from "../../src/launch";
import { smtpMailer } from "../../src/mail/smtpMailer";
import { openSession } from "../../src/services/signIn/sessions";
import { Mailbox } from "./mailbox";
import { executeSql, makeScratchDatabase } from "./scratchDatabase";

const ALL_BUT_DATE = [
  "hrtime",
  "nextTick",
  "performance",
  "queueMicrotask",
  "setImmediate",
  "clearImmediate",
  "setInterval",
  "clearInterval",
  "setTimeout",
  "clearTimeout",
] as const;

/** A signed-in person, as one server sees them. */
export class Actor {
  constructor(
    private readonly world: World,
    readonly url: string,
    readonly id: string,
    readonly email: string,
    readonly token: string,
  ) {}

  call(method: "get" | "post" | "put" | "patch" | "delete", route: string, body?: object | string) {
    return supertest(this.url)[method](`/api${route}`).auth(this.token, { type: "bearer" }).send(body);
  }

  get = (route: string) => this.call("get", route);
  post = (route: string, body?: object | string) => this.call("post", route, body);
  put = (route: string, body?: object) => this.call("put", route, body);
  patch = (route: string, body?: object) => this.call("patch", route, body);
  delete = (route: string, body?: object) => this.call("delete", route, body);

  /** The same person, talking to another server. */
  via(url: string) {
    return new Actor(this.world, url, this.id, this.email, this.token);
  }

  /** Opens a socket; `heard` gathers every [event, payload] that reaches it. */
  async connect() {
    const socket = io(this.url, {
      auth: { token: this.token },
      transports: ["websocket"],
      reconnection: false,
      forceNew: true,
    });
    this.world.sockets.push(socket);
    const heard = [];
    socket.onAny((event, payload) => heard.push([event, payload]));
    await new Promise((resolve, reject) => socket.on("connect", resolve).on("connect_error", reject));
    return Object.assign(socket, { heard });
  }
}

/** Real servers on a scratch database and a loopback SMTP server, under a clock that moves only when told to. */
export class World {
  time = Date.parse("2030-03-04T12:00:00Z");
  logs: string[] = [];
  sockets: Socket[] = [];
  servers: RunningServer[] = [];
  mailbox = new Mailbox();
  url = "";
  database: Awaited<ReturnType<typeof makeScratchDatabase>>;
  private people = 0;

  get context() {
    return this.servers[0].context;
  }

  /** The ISO instant this long after the clock's present. */
  at = (offsetMs = 0) => new Date(this.time + offsetMs).toISOString();

  advance(ms: number) {
    this.time += ms;
  }

  async start(settings: Partial<Settings>, initialSql?: string) {
    this.database = await makeScratchDatabase();
    if (initialSql) await executeSql(this.database.url, initialSql);
    await this.mailbox.start();
    this.url = await this.addServer(settings);
  }

  async addServer(settings: Partial<Settings> = {}) {
    const server = await launchServer({
      settings: {
        databaseUrl: this.database.url,
        migrationsFolder: path.join(__dirname, "../../migrations"),
        publicUrl: "https://lullakin.example",
        host: "127.0.0.1",
        port: 0,
        trustedProxyHops: 0,
        apiRateLimit: 100_000,
        redirectUris: ["lullakin://auth", "https://lullakin.example/auth"],
        appOrigins: [],
        ...settings,
      },
      mailer: smtpMailer(this.mailbox.url, "Lullakin <hello@lullakin.example>"),
      clock: { now: () => new Date(this.time) },
      logger: buildLogger("info", { write: (line) => this.logs.push(line) }),
    });
    this.servers.push(server);
    return `http://127.0.0.1:${server.port}`;
  }

  async signUp(displayName: string, email = `person${++this.people}@example.org`) {
    const { token, user } = await transact(this.context, (tx) => openSession(tx, email));
    const actor = new Actor(this, this.url, user.id, email, token);
    await actor.patch("/me", { displayName }).expect(200);
    return actor;
  }

  /** A group without approval: the guardian Nora, the babysitters Mia and Theo, and the child Leo. */
  async family(options = {}) {
    const [nora, mia, theo] = [await this.signUp("Nora"), await this.signUp("Mia"), await this.signUp("Theo")];
    const { group } = (await nora.post("/groups", { name: "Home", requireApproval: false, ...options }).expect(201))
      .body;
    for (const sitter of [mia, theo]) {
      await sitter.post("/groups/join", { code: group.inviteCode, role: "babysitter" }).expect(201);
    }
    const { child } = (
      await nora.post(`/groups/${group.id}/children`, { name: "Leo", allergies: "Peanuts" }).expect(201)
    ).body;
    return { group, nora, mia, theo, child };
  }

  async query(statement: string, values: unknown[] = []) {
    return (await this.context.pool.query(statement, values)).rows;
  }

  /** Runs every job that is due by the moved clock. The queue reads `Date`, so that follows for the while. */
  async runDueJobs() {
    jest.useFakeTimers({ now: this.time, doNotFake: [...ALL_BUT_DATE] });
    try {
      // With the local queue, runOnce would skip the jobs that other jobs add.
      const preset = { worker: { useNodeTime: true } };
      await runOnce({ ...jobRunnerOptions(this.context, this.context.pool), preset });
    } finally {
      jest.useRealTimers();
    }
  }

  async stop() {
    for (const socket of this.sockets) socket.close();
    await Promise.all(this.servers.map((server) => server.stop()));
    await this.mailbox.stop();
    await this.database?.drop();
  }
}

/** Starts one World for the enclosing file or describe block. `initialSql` runs before the migrations. */
export function withWorld(settings: Partial<Settings> = {}, initialSql?: string) {
  const world = new World();
  beforeAll(() => world.start(settings, initialSql));
  afterAll(() => world.stop());
  return world;
}
