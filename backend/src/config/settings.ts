export interface Settings {
  databaseUrl: string;
  migrationsFolder: string;
  /** The address that people reach this server at, without a trailing slash. */
  publicUrl: string;
  port: number;
  /** The interface to listen on; all of them if absent. */
  host?: string;
  trustedProxyHops: number;
  /** Requests a minute per account on this server. */
  apiRateLimit: number;
  /** Where sign-in may send a person back to. */
  redirectUris: string[];
  /** Origins, other than this server's own, that the web app is served from. */
  appOrigins: string[];
  /** The web export to serve, if this server serves one. */
  webFolder?: string;
  /** Turns on the apps' crash reports. */
  sentryDsn?: string;
  /** "TEAMID.bundle.id": turns on universal links. */
  appleAppId?: string;
  /** Turns on Android app links. */
  androidApp?: { packageName: string; certificateFingerprints: string[] };
}
