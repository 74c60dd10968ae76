import { randomUUID } from "node:crypto";
import { executeSql } from "../backend/tests/support/scratchDatabase";
import { startDatabaseProxy } from "./support/databaseProxy";
import { expect, test } from "./support/fixtures";
import { fetchStatus } from "./support/processes";
import { shown } from "./support/screen";
import { Stack } from "./support/stack";
import { postAssignment, postJson, runWriteLoad } from "./support/writeLoad";

test.describe.configure({ mode: "serial" });
let stack, proxy, servers, family;

const addProxiedServer = () => stack.addServer({ DATABASE_URL: proxy.url, API_RATE_LIMIT: "100000" });
const getHealthStatuses = () => Promise.all(servers.map(({ url }) => fetchStatus(`${url}/health`)));
const findBlockedQueries = () =>
  stack.query("select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))");
const readLogs = () => stack.servers.map(({ output }) => output).join("");
const countMailFailures = () => readLogs().split('"job":"mailUnread"').length - 1;

test.beforeAll(async () => {
  stack = new Stack();
  await stack.start();
  family = await stack.family();
  await stack.servers[0].stop();
  proxy = await startDatabaseProxy(stack.database.url);
  servers = await Promise.all([addProxiedServer(), addProxiedServer()]);
});
test.afterAll(async () => {
  await stack.stop();
  proxy.stop();
});

async function expectExactlyOnceWrites(injectFault) {
  const { storedIds, acknowledgedIds, retryCount } = await runWriteLoad(stack, servers, family, injectFault);
  expect(retryCount).toBeGreaterThan(0);
  expect(storedIds).toEqual(acknowledgedIds);
}

/** Drops every database connection, and returns the servers' health statuses during the outage. */
async function interruptDatabase() {
  proxy.disableConnections();
  const statuses = await getHealthStatuses();
  proxy.enableConnections();
  return statuses;
}

test("SIGKILL during writes loses and duplicates no acknowledged write", async () => {
  await expectExactlyOnceWrites(() => servers[0].stop("SIGKILL"));
  servers[0] = await addProxiedServer();
});

test("a database outage during writes loses and duplicates no acknowledged write", async () => {
  await expectExactlyOnceWrites(interruptDatabase);
});

test("/health returns 503 during a database outage and 200 after it", async () => {
  expect(await interruptDatabase()).toEqual([503, 503]);
  await expect.poll(getHealthStatuses).toEqual([200, 200]);
});

test("an open app receives the other server's changes after each database outage", async ({ phone }) => {
  const page = await phone(family.mia, "/family/children", { baseURL: servers[1].url });
  await shown(page, "Leo").waitFor();
  for (const name of ["Ada", "Bodil", "Cleo", "Dag"]) {
    await interruptDatabase();
    await postJson(servers[0], family.nora, `/groups/${family.group.id}/children`, { name });
    await expect(shown(page, new RegExp(`^${name}$`))).toBeVisible();
  }
});

test("a database outage during a job crashes no server", async () => {
  // The row lock keeps the job running until the outage.
  await stack.query("begin");
  await stack.query("select from groups for update");
  const payload = JSON.stringify({ id: randomUUID(), groupId: family.group.id });
  await executeSql(stack.database.url, `select graphile_worker.add_job('expireAssignment', '${payload}')`);
  await expect.poll(findBlockedQueries).not.toHaveLength(0);

  proxy.disableConnections();
  await expect.poll(readLogs).toContain("job runner failed and will be restarted");
  proxy.enableConnections();
  await stack.query("commit");

  await expect.poll(getHealthStatuses).toEqual([200, 200]);
});

test("a mail that failed during an SMTP outage is sent after it", async () => {
  await stack.mailbox.stop();
  const initialFailureCount = countMailFailures();
  // Taking an assignment that starts within the hour queues its reminder immediately.
  const { assignment } = await (await postAssignment(servers[0], family, "reminder", 30)).json();
  await postJson(servers[1], family.mia, `/assignments/${assignment.id}/take`);
  await expect.poll(countMailFailures).toBeGreaterThan(initialFailureCount);

  await stack.mailbox.start();
  const [reminder] = await stack.query("select id from notifications where kind = 'assignmentReminder'");
  const findReminderMails = () =>
    stack.mailbox.sentTo(family.mia.email).filter(({ text }) => text.includes(reminder.id));
  await expect.poll(findReminderMails, { timeout: 60_000 }).toHaveLength(1);
});

test("SIGTERM completes the in-flight request before the process exits", async () => {
  await stack.query("begin");
  await stack.query("select from groups for update");
  const blockedRequest = postAssignment(servers[0], family, "drain");
  await expect.poll(findBlockedQueries).not.toHaveLength(0);

  const exitCode = servers[0].stop("SIGTERM");
  await expect.poll(getHealthStatuses).toEqual([null, 200]);
  await stack.query("commit");
  expect((await blockedRequest).status).toBe(201);
  expect(await exitCode).toBe(0);
});

test("the logs of these faults contain no invite code, token, email or family text", () => {
  const logs = readLogs();
  expect(logs).toContain("unexpected fault");
  const secrets = [
    family.group.inviteCode,
    family.nora.token,
    "@example.org",
    "Maple Street",
    "Blanket fort",
    "Running late",
    "Peanuts",
    "Cleo",
  ];
  expect(secrets.filter((secret) => logs.includes(secret))).toEqual([]);
});
