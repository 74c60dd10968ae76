import { getAppConfig } from "../api/account";
import { deviceKey, readStored, writeStored } from "../stores/storage";
import type { MechanismType, Reporter } from "./sentry";

const DSN_KEY = deviceKey("sentryDsn");

/** Falls back to the stored DSN if the request fails, and rejects if none is stored. */
async function findDsn(): Promise<string | null> {
  try {
    const { sentryDsn } = await getAppConfig();
    await writeStored(DSN_KEY, sentryDsn);
    return sentryDsn;
  } catch (error) {
    const storedDsn = await readStored<string>(DSN_KEY);
    if (!storedDsn) throw error;
    return storedDsn;
  }
}

async function createReporter(): Promise<Reporter | null> {
  const dsn = await findDsn();
  return dsn ? (await import("./sentry")).connectSentry(dsn) : null;
}

let reporterPromise: Promise<Reporter | null> | undefined;

/** Loads Sentry once. Resolves to null without a DSN, or if a request fails, which the next call retries. */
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
