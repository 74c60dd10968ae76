import type { LocalReminder, PushMessage } from "@lullakin/mobile/src/notifications/PushService";
import { toast } from "@lullakin/mobile/src/stores/prompts";
import type { Alerts } from "./Alerts";

/** A longer timeout would fire at once. */
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

let timers: ReturnType<typeof setTimeout>[] = [];

function show({ body }: PushMessage): void {
  toast(body);
}

function schedule(reminders: LocalReminder[]): void {
  for (const timer of timers) clearTimeout(timer);
  timers = reminders
    .filter(({ at }) => at - Date.now() <= LONGEST_TIMEOUT_MS)
    .map((reminder) => setTimeout(() => show(reminder), reminder.at - Date.now()));
}

/** notifee does nothing in a browser, so there an alert is a toast and a reminder is a timer in the open tab. */
export const timerAlerts: Alerts = {
  askPermission: () => Promise.resolve(true),
  show,
  schedule,
  clear: () => schedule([]),
  onTap: () => () => undefined,
};
