import { DAY_MS, HOUR_MS } from "@lullakin/contract";

globalThis.__DEV__ = true;

const [DENIED, AUTHORIZED, PRESS] = [0, 1, 1];
const NEWS = { id: "entry-1", title: "Home", body: "<b>Mia</b> joined Home.", target: { entryId: "entry-1" } };

function reminder(id, dueIn) {
  return { id, at: Date.now() + dueIn, title: "Home", body: id, target: { groupId: "group-1", assignmentId: id } };
}

/** Loads the stand-in and notifee's real JavaScript, with its checks, over a native side that records. */
function deviceWith(OS, authorizationStatus = AUTHORIZED) {
  const device = { triggers: new Map(), shown: [], stored: new Map(), nativeListeners: {} };
  const NotifeeApiModule = {
    ANDROID_API_LEVEL: 35,
    requestPermission: async () => ({ authorizationStatus }),
    createChannel: async () => undefined,
    getInitialNotification: async () => null,
    displayNotification: async ({ body }) => device.shown.push(body),
    createTriggerNotification: async ({ id }, { timestamp }) => device.triggers.set(id, timestamp),
    cancelTriggerNotifications: async () => device.triggers.clear(),
    cancelAllNotifications: async () => (device.triggers.clear(), device.shown.splice(0)),
  };
  jest.resetModules();
  jest.doMock("react-native", () => ({
    Platform: { OS },
    NativeModules: { NotifeeApiModule },
    AppRegistry: { registerHeadlessTask() {} },
    AccessibilityInfo: { announceForAccessibility: (toast) => device.shown.push(toast) },
    NativeEventEmitter: class {
      addListener = (name, listener) => (device.nativeListeners[name] = listener);
    },
  }));
  jest.doMock("react-native/Libraries/vendor/emitter/EventEmitter", () => jest.requireActual("node:events"));
  jest.doMock("expo-crypto", () => ({ getRandomBytes: jest.requireActual("node:crypto").randomBytes }));
  jest.doMock("@react-native-async-storage/async-storage", () => ({
    getItem: async (key) => device.stored.get(key) ?? null,
    setItem: async (key, value) => device.stored.set(key, value),
    removeItem: async (key) => device.stored.delete(key),
  }));
  return { ...device, push: jest.requireActual("../src/localPush").localPush };
}

describe.each(["ios", "android"])("on %s", (OS) => {
  test("the token is kept on the device, and news is shown as plain text", async () => {
    const { push, shown } = deviceWith(OS);
    const token = await push.register();
    expect(token).toMatch(/^local-/);
    expect(await push.register()).toBe(token);
    await push.showLocal(NEWS);
    expect(shown).toEqual([OS === "android" ? "&lt;b&gt;Mia&lt;/b&gt; joined Home." : NEWS.body]);
  });

  test("denied permission gives no token, alert or reminder", async () => {
    const { push, shown, triggers } = deviceWith(OS, DENIED);
    expect(await push.register()).toBeNull();
    await Promise.all([push.showLocal(NEWS), push.scheduleLocal([reminder("a", HOUR_MS)])]);
    expect([...shown, ...triggers]).toEqual([]);
  });

  test("the last schedule stands, even when schedules overlap", async () => {
    const { push, triggers } = deviceWith(OS);
    await push.register();
    const moved = reminder("moved", 3 * HOUR_MS);
    await Promise.all([
      push.scheduleLocal(["moved", "released", "cancelled"].map((id) => reminder(id, HOUR_MS))),
      push.scheduleLocal([reminder("just passed", -1), moved]),
    ]);
    expect([...triggers]).toEqual([["moved", moved.at]]);
  });

  test("sign-out leaves no token, reminder or alert", async () => {
    const { push, shown, triggers, stored } = deviceWith(OS);
    await Promise.all([push.register(), push.showLocal(NEWS), push.scheduleLocal([reminder("a", HOUR_MS)])]);
    expect([...shown, ...triggers, ...stored]).toHaveLength(3);
    await push.unregister();
    expect([...shown, ...triggers, ...stored]).toEqual([]);
  });

  test("a tap from before anyone listened is reported once", () => {
    const { push, nativeListeners } = deviceWith(OS);
    nativeListeners["app.notifee.notification-event"]({ type: PRESS, detail: { notification: { data: NEWS.target } } });
    const listener = jest.fn();
    push.onReceive(listener)();
    push.onReceive(listener);
    expect(listener.mock.calls).toEqual([[{ target: NEWS.target, tapped: true }]]);
  });
});

test("in a browser, a timer fires only for what is still scheduled and due", async () => {
  const { push, shown } = deviceWith("web");
  jest.useFakeTimers();
  await push.register();
  await push.scheduleLocal([reminder("released", HOUR_MS), reminder("moved", HOUR_MS)]);
  await push.scheduleLocal([reminder("moved", 2 * HOUR_MS), reminder("next season", 90 * DAY_MS)]);
  jest.advanceTimersByTime(2 * HOUR_MS - 1);
  expect(shown).toEqual([]);
  jest.advanceTimersByTime(1);
  expect(shown).toEqual(["moved"]);
  jest.useRealTimers();
});
