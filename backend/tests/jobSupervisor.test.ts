import { EventEmitter, once } from "node:events";
import { runJobs } from "../src/jobs/supervisor";
import { eventually } from "./support/eventually";
import { withWorld } from "./support/world";

const mockRunnerEvents = new EventEmitter();
jest.mock("../src/jobs/runner", () => {
  const actual = jest.requireActual("../src/jobs/runner");
  return {
    ...actual,
    jobRunnerOptions: (...args) => ({ ...actual.jobRunnerOptions(...args), events: mockRunnerEvents }),
  };
});

const world = withWorld();

it("runs jobs after the worker pool has shut itself down", async () => {
  const controller = new AbortController();
  const jobsStopped = runJobs(world.context, controller.signal);
  const [{ workerPool }] = await once(mockRunnerEvents, "pool:listen:success");
  await workerPool.gracefulShutdown();

  await world.query("select graphile_worker.add_job('sweepSessions')");
  await eventually(async () => expect(await world.query("select from graphile_worker.jobs")).toHaveLength(0));
  controller.abort();
  await jobsStopped;
});
