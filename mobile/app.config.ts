import type { ConfigContext } from "expo/config";

/** Claims the server's invite links for a phone build, which knows its server from EXPO_PUBLIC_SERVER_URL. */
export default function withInviteLinks({ config }: ConfigContext): ConfigContext["config"] {
  const serverUrl = String(process.env.EXPO_PUBLIC_SERVER_URL);
  if (!serverUrl.startsWith("https://")) return config;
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
