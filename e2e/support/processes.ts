import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

export const ROOT = path.join(__dirname, "../..");

export async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Returns the HTTP status of `url`, or null if the connection fails. */
export function fetchStatus(url: string) {
  return fetch(url).then(
    ({ status }) => status,
    () => null,
  );
}

/** Runs Node with `args`, and resolves once `readyUrl` returns 200. */
export async function startProcess(args: string[], env: object, readyUrl: string) {
  const child = spawn(process.execPath, args, { cwd: ROOT, env: { ...process.env, ...env } });
  const exited = once(child, "exit");
  const running = { child, output: "", stop };
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (running.output += text));
  async function stop(signal: NodeJS.Signals = "SIGTERM") {
    child.kill(signal);
    await exited;
    return child.exitCode;
  }
  while ((await fetchStatus(readyUrl)) !== 200) {
    if (child.exitCode !== null)
      throw new Error(`${args.at(-1)} exited with code ${child.exitCode}: ${running.output}`);
    await sleep(100);
  }
  return running;
}

/** Starts a server on a free loopback port. PUBLIC_URL defaults to the server's own URL. */
export async function startServerProcess(env: object, entryPath = "backend/dist/server.js") {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const defaults = {
    MAIL_FROM: "Lullakin <hello@lullakin.example>",
    PUBLIC_URL: url,
    HOST: "127.0.0.1",
    PORT: String(port),
  };
  return Object.assign(await startProcess([entryPath], { ...defaults, ...env }, `${url}/health`), { url });
}
