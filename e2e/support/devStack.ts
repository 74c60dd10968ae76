import { makeScratchDatabase } from "../../backend/tests/support/scratchDatabase";
import { findFreePort, startProcess } from "./processes";

export const DEV_COMMAND = ["--import", "tsx", "dev/server/src/main.ts"];

/** What `npm run dev` starts, on a scratch database and free ports. Its first page needs a long timeout. */
export async function startDevStack() {
  const database = await makeScratchDatabase();
  const env = {
    DATABASE_URL: database.url,
    HOST: "localhost",
    PORT: String(await findFreePort()),
    APP_PORT: String(await findFreePort()),
    CI: "1",
  };
  const appUrl = `http://localhost:${env.APP_PORT}`;
  const start = () => startProcess(DEV_COMMAND, env, `${appUrl}/status`);
  let running = await start();
  return {
    env,
    appUrl,
    serverUrl: `http://localhost:${env.PORT}`,
    interrupt: () => running.stop("SIGINT"),
    async resume() {
      running = await start();
    },
    async stop() {
      await running.stop();
      await database.drop();
    },
  };
}
