import { addBreadcrumb, flush, getClient, setUser } from "@sentry/react-native";
import { Platform } from "react-native";
import { connectSentry } from "../src/crashes/sentry";

const BUNDLE = Platform.OS === "ios" ? "/var/containers/Lullakin.app/main.jsbundle" : "index.android.bundle";
const PRIVATE_TEXT = "Leo has asthma\nat Grandma (grandma.example:12:30)\nnora@example.org/K7MQ4X.js:1:2";
const posted = [];
let report, uncaught;

function phoneError(functionName: string) {
  const fault = new TypeError(PRIVATE_TEXT);
  fault.stack = `TypeError: ${PRIVATE_TEXT}\n    at ${functionName} (address at ${BUNDLE}:1:4711)`;
  return fault;
}

async function lastEnvelope() {
  await flush();
  const envelope = posted.pop();
  expect(envelope).not.toMatch(/Leo|asthma|grandma|nora|K7MQ4X/i);
  return JSON.parse(envelope.split("\n")[2]);
}

beforeAll(() => {
  globalThis.fetch = async (_address, { body }) => {
    posted.push(body);
    return { status: 200, headers: new Map() };
  };
  jest.spyOn(ErrorUtils, "getGlobalHandler").mockReturnValue(() => {});
  jest.spyOn(ErrorUtils, "setGlobalHandler").mockImplementation((handler) => (uncaught = handler));
  report = connectSentry("http://key@127.0.0.1/7");
});

describe("a phone's crash report", () => {
  it("holds the error's class and the app's own frames, whatever else Sentry was told", async () => {
    setUser({ email: "nora@example.org" });
    addBreadcrumb({ message: "Leo" });
    report(phoneError("ChildCard"), "render");
    const [exception] = (await lastEnvelope()).exception.values;
    expect(exception).toMatchObject({ type: "TypeError", mechanism: { type: "render", handled: false } });
    expect(exception.stacktrace.frames).toEqual([expect.objectContaining({ function: "ChildCard", lineno: 1 })]);
  });

  it("is sent for an error that nothing caught", async () => {
    await uncaught(phoneError("onTimer"), true);
    expect(await lastEnvelope()).toMatchObject({ level: "fatal", dist: Platform.OS });
  });

  it("does not take a name that is no error's class", async () => {
    report(Object.assign(phoneError("save"), { name: "Leo" }), "render");
    expect((await lastEnvelope()).exception.values[0].type).toBe("Error");
  });

  it("never comes from the native SDK", () => {
    expect(getClient().getOptions().enableNative).toBe(false);
  });
});
