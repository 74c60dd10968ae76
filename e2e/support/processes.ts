import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import path from "node:path";
import { setTimeout as pause } from "node:timers/promises";

export const ROOT = path.join(__dirname, "../..");

export async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

/** Runs Node with these arguments, and resolves once the address answers. */
export async function startProcess(args: string[], env: object, readyUrl: string) {
  const child = spawn(process.execPath, args, { cwd: ROOT, env: { ...process.env, ...env } });
  const running = { child, output: "", exited: once(child, "exit"), stop };
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (running.output += text));
  async function stop(signal = "SIGTERM") {
    child.kill(signal);
    return (await running.exited)[0];
  }
  while (
    !(await fetch(readyUrl).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    if (child.exitCode !== null) throw new Error(`${args.at(-1)} stopped: ${running.output}`);
    await pause(100);
  }
  return running;
}
