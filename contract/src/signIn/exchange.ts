import { z } from "zod";
import type { User } from "../account/user";
import { storableText } from "../text";

export const OAUTH_CLIENT_ID = "lullakin";
export const APP_SCHEME = "lullakin";

export const sessionRequestSchema = z.object({
  code: storableText("code"),
  codeVerifier: storableText("codeVerifier").regex(
    /^[\w.~-]{43,128}$/,
    "codeVerifier must be 43 to 128 URL-safe characters",
  ),
  redirectUri: storableText("redirectUri"),
});
export type SessionRequest = z.output<typeof sessionRequestSchema>;

export interface Session {
  token: string;
  user: User;
}
