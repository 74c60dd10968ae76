import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, test } from "./support/fixtures";
import { ROOT } from "./support/processes";

function readAll(folders: string[]) {
  return folders
    .flatMap((folder) =>
      readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) => path.join(ROOT, folder, file)),
    )
    .filter((file) => /\.(js|tsx?|html)$/.test(file))
    .map((file) => readFileSync(file, "utf8"))
    .join("\n");
}

test("the server names every missing setting and exits", () => {
  const { status, stderr } = spawnSync(process.execPath, [path.join(ROOT, "backend/dist/server.js")], {
    cwd: tmpdir(),
    env: {},
    encoding: "utf8",
  });
  expect(status).toBe(1);
  expect(stderr.match(/\w+(?= is missing)/g)).toEqual(["DATABASE_URL", "SMTP_URL", "MAIL_FROM", "PUBLIC_URL"]);
});

test("no production bundle holds a stand-in, a test login or sample data", () => {
  const marks = [
    "/dev/sessions",
    "/dev/mailbox",
    "/dev/purchase",
    "Sandbox store",
    "Development sign-in",
    "lullakin_dev",
    "Peanuts",
  ];
  const [development, production] = [
    readAll(["dev/app/src", "dev/server/src"]),
    readAll(["backend/dist", "mobile/dist"]),
  ];
  expect(marks.filter((mark) => development.includes(mark))).toEqual(marks);
  expect(marks.filter((mark) => production.includes(mark))).toEqual([]);
});

test("of 50 parallel wrong guesses over two server processes, exactly 5 are judged", async ({ stack }) => {
  const second = await stack.addServer();
  const { token } = await stack.signUp("Guesser");
  const statuses = await Promise.all(
    Array.from({ length: 50 }, async (_, guess) => {
      const address = `${guess % 2 ? stack.url : second.url}/api/groups/join${guess % 3 ? "" : "/preview"}`;
      const body = JSON.stringify({ code: "ZZZZZZ", role: "babysitter" });
      return (await fetch(address, { method: "POST", headers: { Authorization: `Bearer ${token}` }, body })).status;
    }),
  );
  expect(statuses.toSorted()).toEqual([...Array(5).fill(404), ...Array(45).fill(429)]);
  expect(await second.stop()).toBe(0);
});
