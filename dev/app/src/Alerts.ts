import type { LocalReminder, PushMessage, PushTarget } from "@lullakin/mobile/src/notifications/PushService";

/** How the push stand-in reaches the person on one kind of device. */
export interface Alerts {
  askPermission(): Promise<boolean>;
  show(message: PushMessage): Promise<void> | void;
  /** Replaces what was scheduled. */
  schedule(reminders: LocalReminder[]): Promise<void> | void;
  clear(): Promise<void> | void;
  onTap(listener: (target: PushTarget) => void): () => void;
}
