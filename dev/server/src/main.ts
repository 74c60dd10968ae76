import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { createServer } from "node:net";
import path from "node:path";
import { buildLogger } from "@lullakin/backend/src/config/logger";
import { runJobs } from "@lullakin/backend/src/jobs/supervisor";
import { launchServer } from "@lullakin/backend/src/launch";
import { APP_SCHEME } from "@lullakin/contract";
import { DEFAULT_DATABASE_URL, ensureDatabase } from "./database";
import { DevMailbox } from "./mailbox";
import { devRoutes } from "./routes";
import { addSampleFamily } from "./sampleFamily";

const { DATABASE_URL = DEFAULT_DATABASE_URL, HOST = "localhost", PORT = "4000", APP_PORT = "8081" } = process.env;
const root = path.join(import.meta.dirname, "../../..");
const serverUrl = `http://${HOST}:${PORT}`;
const appUrl = `http://${HOST}:${APP_PORT}`;

function giveUp(advice: string): never {
  console.error(advice);
  process.exit(1);
}

for (const [setting, port] of Object.entries({ PORT, APP_PORT })) {
  const probe = createServer().listen(Number(port), HOST);
  await once(probe, "listening").catch(({ code }: NodeJS.ErrnoException) =>
    giveUp(
      code === "EADDRINUSE"
        ? `Port ${port} is busy: stop what uses it, or set ${setting} to a free port.`
        : `Cannot listen on ${HOST}:${port} (${code}): check HOST and ${setting}.`,
    ),
  );
  await once(probe.close(), "close");
}

await ensureDatabase(DATABASE_URL).catch(({ message, code }: NodeJS.ErrnoException) =>
  giveUp(
    `Cannot use PostgreSQL (${message || code}): start it, or set DATABASE_URL=postgres://user:password@host/lullakin_dev.`,
  ),
);

const mailbox = new DevMailbox();
const server = await launchServer(
  {
    settings: {
      databaseUrl: DATABASE_URL,
      migrationsFolder: path.join(root, "backend/migrations"),
      publicUrl: appUrl,
      host: HOST,
      port: Number(PORT),
      trustedProxyHops: 0,
      apiRateLimit: 600,
      redirectUris: [`${APP_SCHEME}://auth`, `${appUrl}/auth`],
      appOrigins: [appUrl],
    },
    mailer: mailbox,
    clock: { now: () => new Date() },
    logger: buildLogger("warn"),
  },
  devRoutes(mailbox),
);
const jobsController = new AbortController();
const jobsStopped = runJobs(server.context, jobsController.signal);
await addSampleFamily(server.context, serverUrl);

const reach = HOST === "localhost" || HOST === "127.0.0.1" ? "--localhost" : "--lan";
const expo = spawn(
  process.execPath,
  [createRequire(import.meta.url).resolve("expo/bin/cli"), "start", "--web", reach, "--port", APP_PORT],
  {
    cwd: path.join(root, "dev/app"),
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      EXPO_PUBLIC_DEV_SERVER_URL: serverUrl,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      BROWSER: "none",
    },
  },
);
process.once("exit", () => expo.kill());

console.log(`
Lullakin is starting; the first page takes about half a minute. Ctrl-C stops it.
  App      ${appUrl}
  Mailbox  ${serverUrl}/dev/mailbox
  API      ${serverUrl}/api
`);

// npm passes Ctrl-C on a second time, so the handlers stay in place.
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => expo.kill());
await once(expo, "exit");
jobsController.abort();
await jobsStopped;
await server.stop();
process.exit(expo.exitCode ?? 0);
