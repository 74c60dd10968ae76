export interface PushService {
  /** Asks for permission. Resolves to this device's token, or null if the person said no. */
  register(): Promise<string | null>;
}
