import { once } from "node:events";
import path from "node:path";
import { config as loadDotenv } from "dotenv";
import { destination } from "pino";
import { readEnvironment } from "./config/environment";
import { buildLogger } from "./config/logger";
import { runJobs } from "./jobs/supervisor";
import { launchServer } from "./launch";
import { smtpMailer } from "./mail/smtpMailer";

function giveUp(problems: string[]): never {
  console.error(["Lullakin cannot start:", ...problems].join("\n  "));
  process.exit(1);
}

loadDotenv({ quiet: true });
const environment = readEnvironment(process.env);
if ("problems" in environment) giveUp(environment.problems);

const logger = buildLogger(environment.logLevel, destination({ sync: false }));
const server = await launchServer({
  settings: {
    ...environment.settings,
    migrationsFolder: path.join(import.meta.dirname, "../migrations"),
    webFolder: path.join(import.meta.dirname, "../../mobile/dist/web"),
  },
  mailer: smtpMailer(environment.smtpUrl, environment.mailFrom),
  clock: { now: () => new Date() },
  logger,
}).catch(({ syscall, message, code }: NodeJS.ErrnoException) =>
  giveUp([`Check ${syscall === "listen" ? "PORT" : "DATABASE_URL"}: ${message || code}`]),
);
const jobsController = new AbortController();
const jobsStopped = runJobs(server.context, jobsController.signal);
logger.info({ port: server.port }, "listening");

await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
jobsController.abort();
await jobsStopped;
await server.stop();
// After a database outage, the socket adapter's reconnect timer can keep the event loop alive.
process.exit();
