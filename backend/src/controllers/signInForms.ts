import { OAUTH_CLIENT_ID, storableText } from "@lullakin/contract";
import { z } from "zod";

export interface Authorization {
  redirectUri: string;
  codeChallenge: string;
  state: string | null;
}

export function authorizationSchema(redirectUris: string[]): z.ZodType<Authorization> {
  return z
    .object({
      client_id: z.literal(OAUTH_CLIENT_ID),
      response_type: z.literal("code"),
      redirect_uri: z.enum(redirectUris),
      code_challenge: z.string().regex(/^[\w-]{43}$/),
      code_challenge_method: z.literal("S256"),
      state: storableText("state").max(512).optional(),
    })
    .transform((query) => ({
      redirectUri: query.redirect_uri,
      codeChallenge: query.code_challenge,
      state: query.state ?? null,
    }));
}

function withState(address: string, { state }: Authorization, query: Record<string, string>): string {
  return `${address}?${new URLSearchParams(state === null ? query : { ...query, state }).toString()}`;
}

export function authorizeUrl(authorization: Authorization): string {
  return withState("/api/auth/authorize", authorization, {
    client_id: OAUTH_CLIENT_ID,
    response_type: "code",
    redirect_uri: authorization.redirectUri,
    code_challenge: authorization.codeChallenge,
    code_challenge_method: "S256",
  });
}

export function returnUrl(authorization: Authorization, grant?: string): string {
  return withState(authorization.redirectUri, authorization, grant ? { code: grant } : { error: "access_denied" });
}

const formText = z.string().catch("");
export const typedFields = z
  .object({ email: formText, code: formText, ticket: formText })
  .catch({ email: "", code: "", ticket: "" });

/** Also reads what a contacts app puts on the clipboard: "Nora <nora@example.org>" or a mailto: link. */
export function readEmail(typed: string): string | undefined {
  const plain = typed
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim()
    .toLowerCase();
  const address = (/<([^<>]+)>$/.exec(plain)?.[1] ?? plain).replace(/^mailto:/, "");
  return z.email().max(254).safeParse(address).data;
}

export function readMailedCode(typed: string): string | undefined {
  return /(?<!\d)\d{6}(?!\d)/.exec(typed.normalize("NFKC").replace(/[\s\p{Pd}\p{Cf}]/gu, ""))?.[0];
}
