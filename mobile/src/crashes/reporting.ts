import { getAppConfig } from "../api/account";
import { deviceKey, readStored, writeStored } from "../stores/storage";
import type { Reporter } from "./sentry";

const DSN_KEY = deviceKey("sentryDsn");

/** The server's answer or, when the app starts offline, its last one. */
async function findDsn(): Promise<string | null> {
  const config = await getAppConfig().catch(() => null);
  if (config) await writeStored(DSN_KEY, config.sentryDsn);
  return readStored<string>(DSN_KEY);
}

/** Resolves to null without a DSN, and Sentry is then never loaded. */
export async function startCrashReports(): Promise<Reporter | null> {
  const dsn = await findDsn();
  return dsn ? (await import("./sentry")).connectSentry(dsn) : null;
}
