/** What the server tells every app, signed in or not. */
export interface AppConfig {
  /** Where crash reports go; null turns them off. */
  sentryDsn: string | null;
}
