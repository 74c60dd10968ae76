import type { ConfigContext, ExpoConfig } from "expo/config";
import { withAndroidManifest, withInfoPlist } from "expo/config-plugins";

function throwMissingServerUrl(): never {
  throw new Error("Set EXPO_PUBLIC_SERVER_URL in mobile/.env to the server's https:// origin");
}

/** Registers the invite links of EXPO_PUBLIC_SERVER_URL as universal links and app links. */
export default function withInviteLinks(context: ConfigContext): ExpoConfig {
  const config = context.config as ExpoConfig;
  const serverUrl = String(process.env.EXPO_PUBLIC_SERVER_URL);
  if (!serverUrl.startsWith("https://")) {
    // Mods run only in `expo prebuild`. The web export needs no server URL, and a phone app cannot start without one.
    return withAndroidManifest(withInfoPlist(config, throwMissingServerUrl), throwMissingServerUrl);
  }
  const host = new URL(serverUrl).hostname;
  const data = [{ scheme: "https", host, pathPrefix: "/join/" }];
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [{ action: "VIEW", autoVerify: true, category: ["BROWSABLE", "DEFAULT"], data }],
    },
  };
}
