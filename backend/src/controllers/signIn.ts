import { sessionRequestSchema } from "@lullakin/contract";
import { FORM_SCRIPT } from "../pages/formScript";
import { codePage, deadEndPage, describeSetback, emailPage } from "../pages/signIn";
import { getRetryAfterSeconds } from "../services/attempts";
import { exchangeGrant } from "../services/signIn/exchange";
import {
  findSignInRequest,
  mailCode,
  redeemCode,
  type Setback,
  type SignInIntent,
} from "../services/signIn/mailedCodes";
import { networkOf } from "../utils/network";
import { readInput } from "../utils/refusal";
import { randomToken } from "../utils/secrets";
import type { OpenCall } from "./call";
import {
  authorizationSchema,
  authorizeUrl,
  readEmail,
  readMailedCode,
  returnUrl,
  typedFields,
  type Authorization,
} from "./signInForms";

interface PendingSignIn {
  ticket: string;
  intent: SignInIntent;
}

/** Sets the status that fits a setback and returns its sentence. */
function explain({ context, res }: OpenCall, setback: Setback): string {
  const now = context.clock.now();
  if ("until" in setback) {
    res.status(429).set("Retry-After", String(getRetryAfterSeconds(setback.until, now)));
  } else {
    res.status(setback.reason === "mailFailed" ? 503 : 400);
  }
  return describeSetback(setback, now);
}

function authorizationOrDeadEnd({ context: { settings }, req, res }: OpenCall): Authorization | undefined {
  const { data, error } = authorizationSchema(settings.redirectUris).safeParse(req.query);
  const cause = `This sign-in link has a missing or wrong ${error?.issues[0]?.path.join()}.`;
  if (error) res.status(400).send(deadEndPage(cause, settings.publicUrl));
  return data;
}

// The ticket travels in the address, so the page survives a reload and needs no cookie.
async function findPendingSignIn({ context, req }: OpenCall): Promise<PendingSignIn | undefined> {
  const { ticket } = typedFields.parse(req.query);
  const intent = await findSignInRequest(context.db, ticket);
  return intent && { ticket, intent };
}

function sendExpiredPage({ context, res }: OpenCall): void {
  res.status(400).send(deadEndPage("This sign-in is finished or has expired.", context.settings.publicUrl));
}

function sendEmailPage({ req, res }: OpenCall, authorization: Authorization, problem?: string): void {
  const { email } = typedFields.parse(req.body);
  res.send(emailPage({ action: authorizeUrl(authorization), cancelUrl: returnUrl(authorization), email, problem }));
}

function sendCodePage({ req, res }: OpenCall, { ticket, intent }: PendingSignIn, problem?: string): void {
  res.send(
    codePage({
      action: `/api/auth/code?ticket=${ticket}`,
      resendAction: `/api/auth/resend?ticket=${ticket}`,
      restartUrl: authorizeUrl(intent),
      cancelUrl: returnUrl(intent),
      email: intent.email,
      typedCode: typedFields.parse(req.body).code,
      resent: "resent" in req.query,
      problem,
    }),
  );
}

export function sendFormScript({ res }: OpenCall): void {
  res.type("js").send(FORM_SCRIPT);
}

export function askForEmail(call: OpenCall): void {
  const authorization = authorizationOrDeadEnd(call);
  if (authorization) sendEmailPage(call, authorization);
}

export async function takeEmail(call: OpenCall): Promise<void> {
  const { context, req, res } = call;
  const authorization = authorizationOrDeadEnd(call);
  if (!authorization) return;
  const email = readEmail(typedFields.parse(req.body).email);
  if (!email) {
    res.status(400);
    return sendEmailPage(call, authorization, "Type your whole email address, like name@example.org.");
  }
  const ticket = randomToken();
  const setback = await mailCode(context, ticket, { ...authorization, email }, networkOf(req));
  if (setback) return sendEmailPage(call, authorization, explain(call, setback));
  res.redirect(303, `/api/auth/code?ticket=${ticket}`);
}

export async function askForCode(call: OpenCall): Promise<void> {
  const signIn = await findPendingSignIn(call);
  if (signIn) return sendCodePage(call, signIn);
  // The browser's Back button leads here after a finished sign-in.
  call.res.redirect(303, call.context.settings.publicUrl);
}

export async function takeCode(call: OpenCall): Promise<void> {
  const { context, req, res } = call;
  const signIn = await findPendingSignIn(call);
  if (!signIn) return sendExpiredPage(call);
  const code = readMailedCode(typedFields.parse(req.body).code);
  if (!code) {
    res.status(400);
    return sendCodePage(call, signIn, "Type the 6 digits from the email we just sent. An invite code comes later.");
  }
  const outcome = await redeemCode(context, signIn.ticket, code);
  if ("reason" in outcome) return sendCodePage(call, signIn, explain(call, outcome));
  res.redirect(303, returnUrl(signIn.intent, outcome.grant));
}

export async function resendCode(call: OpenCall): Promise<void> {
  const signIn = await findPendingSignIn(call);
  if (!signIn) return sendExpiredPage(call);
  const setback = await mailCode(call.context, signIn.ticket, signIn.intent, networkOf(call.req));
  if (setback) return sendCodePage(call, signIn, explain(call, setback));
  call.res.redirect(303, `/api/auth/code?ticket=${signIn.ticket}&resent`);
}

export async function createSession({ context, req, res }: OpenCall): Promise<void> {
  res.json(await exchangeGrant(context, readInput(sessionRequestSchema, req.body)));
}
