/** What a tap opens: an inbox entry, or the assignment that a local reminder is for. */
export type PushTarget = { entryId: string } | { groupId: string; assignmentId: string };

export interface PushMessage {
  /** A later message with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  target: PushTarget;
}

export interface LocalReminder extends PushMessage {
  /** In milliseconds since 1970. */
  at: number;
}

export interface PushEvent {
  target: PushTarget;
  /** False for a push that only arrived while the app was open. */
  tapped: boolean;
}

export interface PushService {
  /** Asks for permission. Resolves to this device's token, or null if the person said no. */
  register(): Promise<string | null>;
  /** Also reports the tap that launched the app. Returns a function that stops listening. */
  onReceive(listener: (event: PushEvent) => void): () => void;
  /** Replaces every reminder scheduled so far, by earlier launches too. */
  scheduleLocal(reminders: LocalReminder[]): Promise<void>;
  /** Only for a service that no server sends through: shows news that the open app has heard of. */
  showLocal?(message: PushMessage): Promise<void>;
  /** At sign-out: gives up the token and removes all that is scheduled or on show. */
  unregister(): Promise<void>;
}
