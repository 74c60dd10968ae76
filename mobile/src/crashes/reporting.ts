import { getAppConfig } from "../api/account";
import { deviceKey, readStored, writeStored } from "../stores/storage";
import type { MechanismType, Reporter } from "./sentry";

const DSN_KEY = deviceKey("sentryDsn");

/** The server's answer or, when the app starts offline, its last one. */
async function findDsn(): Promise<string | null> {
  const config = await getAppConfig().catch(() => null);
  if (config) await writeStored(DSN_KEY, config.sentryDsn);
  return readStored<string>(DSN_KEY);
}

async function createReporter(): Promise<Reporter | null> {
  const dsn = await findDsn();
  return dsn ? (await import("./sentry")).connectSentry(dsn) : null;
}

let reporterPromise: Promise<Reporter | null> | undefined;

/** Loads Sentry once. Resolves to null without a DSN, or if the download fails, which the next call retries. */
export function loadReporter(): Promise<Reporter | null> {
  reporterPromise ??= createReporter().catch(() => {
    reporterPromise = undefined;
    return null;
  });
  return reporterPromise;
}

export function reportCrash(error: unknown, mechanismType: MechanismType): void {
  void loadReporter().then((report) => report?.(error, mechanismType));
}
