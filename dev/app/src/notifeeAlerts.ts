import type { PushMessage, PushTarget } from "@lullakin/mobile/src/notifications/PushService";
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from "@notifee/react-native";
import escapeHtml from "escape-html";
import { Platform } from "react-native";
import type { Alerts } from "./Alerts";

const CHANNEL = { id: "updates", name: "Updates", importance: AndroidImportance.HIGH };
/** Android keeps 50 triggers, and iOS 64. */
const MOST_TRIGGERS = 50;

let hearTap: ((target: PushTarget) => void) | undefined;
let unheardTap: PushTarget | undefined;

function reportTap(notification: Notification | undefined): void {
  const target = notification?.data as PushTarget | undefined;
  if (!target) return;
  if (hearTap) hearTap(target);
  else unheardTap = target;
}

function onEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) reportTap(detail.notification);
}

// Set as the module loads: iOS reports the tap that launched the app before anyone is signed in to hear it.
notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent((event) => Promise.resolve(onEvent(event)));

async function asNotification({ id, title, body, target }: PushMessage): Promise<Notification> {
  // On Android, notifee reads both texts as HTML.
  const literal = Platform.OS === "android" ? escapeHtml : String;
  return {
    id,
    title: literal(title),
    body: literal(body),
    data: target,
    android: { channelId: await notifee.createChannel(CHANNEL), pressAction: { id: "default" } },
  };
}

export const notifeeAlerts: Alerts = {
  async askPermission() {
    return (await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async show(message) {
    await notifee.displayNotification(await asNotification(message));
  },

  async schedule(reminders) {
    await notifee.cancelTriggerNotifications();
    for (const { at: timestamp, ...message } of reminders.slice(0, MOST_TRIGGERS)) {
      const notification = await asNotification(message);
      // notifee refuses a time that has passed.
      if (timestamp <= Date.now()) continue;
      await notifee.createTriggerNotification(notification, { type: TriggerType.TIMESTAMP, timestamp });
    }
  },

  clear: () => notifee.cancelAllNotifications(),

  onTap(listener) {
    hearTap = listener;
    if (unheardTap) listener(unheardTap);
    unheardTap = undefined;
    if (Platform.OS === "android") {
      void notifee.getInitialNotification().then((launch) => reportTap(launch?.notification));
    }
    return () => (hearTap = undefined);
  },
};
