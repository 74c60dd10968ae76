import { APP_SCHEME, readInviteCode } from "@lullakin/contract";

const INVITE_LINK = new RegExp(`^(?:${APP_SCHEME}:/|https?://([^/:]+)(?::\\d+)?)/join/(\\w+)/?$`, "i");

/** The code in a scanned QR, but only if it is an invite to this app's own server. */
export function scannedCode(content: string, serverUrl: string): string | undefined {
  const ownHost = new URL(serverUrl).hostname;
  const [, host = ownHost, code = ""] = INVITE_LINK.exec(content) ?? [];
  return host.toLowerCase() === ownHost ? readInviteCode(code).code : undefined;
}
