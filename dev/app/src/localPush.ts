import type { PushService } from "@lullakin/mobile/src/notifications/PushService";
import { deviceKey, readStored, writeStored } from "@lullakin/mobile/src/stores/storage";
import { randomId } from "@lullakin/mobile/src/utils/randomId";
import { Platform } from "react-native";
import { notifeeAlerts } from "./notifeeAlerts";
import { timerAlerts } from "./timerAlerts";

const TOKEN_KEY = deviceKey("localPushToken");

const alerts = Platform.OS === "web" ? timerAlerts : notifeeAlerts;

let lastStep: Promise<unknown> = Promise.resolve();

/** One step at a time, or a slow schedule could bring back a reminder that the next one had removed. */
function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
  const result = lastStep.then(step);
  lastStep = result.catch(() => undefined);
  return result;
}

/** Push without a vendor. Its token is made up, and it shows only what the running app hands it. */
export const localPush: PushService = {
  register: () =>
    inTurn(async () => {
      const granted = await alerts.askPermission();
      const token = granted ? ((await readStored<string>(TOKEN_KEY)) ?? `local-${randomId()}`) : null;
      await writeStored(TOKEN_KEY, token);
      return token;
    }),

  onReceive: (listener) => alerts.onTap((target) => listener({ target, tapped: true })),

  scheduleLocal: (reminders) => inTurn(async () => alerts.schedule((await readStored(TOKEN_KEY)) ? reminders : [])),

  showLocal: (message) =>
    inTurn(async () => {
      if (await readStored(TOKEN_KEY)) await alerts.show(message);
    }),

  unregister: () =>
    inTurn(async () => {
      await writeStored(TOKEN_KEY, null);
      await alerts.clear();
    }),
};
