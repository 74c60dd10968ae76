import { APP_SCHEME } from "@lullakin/contract";
import { z } from "zod";
import type { Settings } from "./settings";

function expecting(what: string): { error: (issue: { input?: unknown }) => string } {
  return { error: ({ input }) => `${input === undefined ? "is missing; set it to" : "must be"} ${what}` };
}

function wholeNumber(min: number, max: number, fallback: number): z.ZodType<number> {
  const rule = expecting(`a whole number from ${min} to ${max}`);
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule).default(fallback);
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string(expecting("an address like postgres://user:password@host/lullakin"))
    .regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...expecting("an address like smtps://user:password@host") }),
  MAIL_FROM: z.string(expecting("a sender like Lullakin <hello@example.org>")).includes("@"),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      abort: true,
      ...expecting("an address with no path, like https://lullakin.example.org"),
    })
    .refine((address) => new URL(address).pathname === "/", "must have no path")
    .transform((address) => new URL(address).origin),
  PORT: wholeNumber(0, 65_535, 4000),
  HOST: z.string().optional(),
  TRUST_PROXY: wholeNumber(0, 10, 0),
  API_RATE_LIMIT: wholeNumber(1, Number.MAX_SAFE_INTEGER, 600),
  LOG_LEVEL: z.enum(["info", "warn", "error", "silent"], "must be info, warn, error or silent").default("info"),
  // Every app is told this value, so the old form with a secret after the key is refused.
  SENTRY_DSN: z
    .url({ abort: true, ...expecting("a public DSN like https://key@o1.ingest.sentry.io/2") })
    .regex(/^https?:\/\/\w+@[\w.-]+(:\d+)?(\/[\w.-]+)*\/\d+$/)
    .optional(),
  APPLE_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, "must look like TEAMID1234.app.lullakin")
    .optional(),
  ANDROID_PACKAGE: z.string().default("app.lullakin"),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .refine(
      (list) => list.every((entry) => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(entry)),
      "must be SHA-256 fingerprints like AB:12:…, separated by commas",
    )
    .optional(),
});

export interface Environment {
  settings: Omit<Settings, "migrationsFolder" | "webFolder">;
  smtpUrl: string;
  mailFrom: string;
  logLevel: string;
}

/** Returns the settings, or a line for every one that is missing or wrong. */
export function readEnvironment(variables: NodeJS.ProcessEnv): Environment | { problems: string[] } {
  const filled = Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = environmentSchema.safeParse(filled);
  if (error) return { problems: error.issues.map(({ path, message }) => `${path.join()} ${message}`) };
  return {
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    logLevel: data.LOG_LEVEL,
    settings: {
      databaseUrl: data.DATABASE_URL,
      publicUrl: data.PUBLIC_URL,
      port: data.PORT,
      host: data.HOST,
      trustedProxyHops: data.TRUST_PROXY,
      apiRateLimit: data.API_RATE_LIMIT,
      redirectUris: [`${APP_SCHEME}://auth`, `${data.PUBLIC_URL}/auth`],
      appOrigins: [],
      sentryDsn: data.SENTRY_DSN,
      appleAppId: data.APPLE_APP_ID,
      androidApp: data.ANDROID_CERT_SHA256 && {
        packageName: data.ANDROID_PACKAGE,
        certificateFingerprints: data.ANDROID_CERT_SHA256,
      },
    },
  };
}
