import { MINUTE_MS } from "@lullakin/contract";
import { Duration } from "luxon";
import type { Setback } from "../services/signIn/mailedCodes";
import { html, type Markup } from "../utils/html";
import { framePage } from "./frame";

interface FormPage {
  action: string;
  cancelUrl: string;
  email?: string;
  problem?: string;
}

interface CodePage extends FormPage {
  resendAction: string;
  restartUrl: string;
  typedCode?: string;
  resent?: boolean;
}

/** Goes first on the page: with large text, a notice under the field is off screen after the page loads. */
function problemNotice(problem: string | undefined): Markup {
  return problem ? html`<p id="problem" role="alert">${problem}</p>` : html`<span id="problem" hidden></span>`;
}

export function emailPage({ action, cancelUrl, email, problem }: FormPage): string {
  return framePage(
    "Sign in",
    html`${problemNotice(problem)}
      <p>We’ll email you a 6-digit code. New here? This also makes your account.</p>
      <form method="post" action="${action}" novalidate>
        <label for="email">Email</label>
        <input
          id="email"
          name="email"
          type="email"
          value="${email}"
          autocomplete="email"
          autocapitalize="none"
          required
          autofocus
          aria-invalid="${String(Boolean(problem))}"
          aria-describedby="problem"
        />
        <button class="primary">Email me a code</button>
      </form>
      <a href="${cancelUrl}">Cancel</a>`,
  );
}

export function codePage({
  action,
  resendAction,
  restartUrl,
  cancelUrl,
  email,
  typedCode,
  problem,
  resent,
}: CodePage): string {
  return framePage(
    "Check your email",
    html`${problemNotice(problem)}
      ${resent ? html`<p role="status">A new code is on its way. Use the newest one.</p>` : ""}
      <p>We sent a code to <strong>${email}</strong>. Read it there, then come back here.</p>
      <form method="post" action="${action}" novalidate>
        <label for="code">6-digit code</label>
        <input
          id="code"
          name="code"
          value="${typedCode}"
          inputmode="numeric"
          autocomplete="one-time-code"
          required
          autofocus
          aria-invalid="${String(Boolean(problem))}"
          aria-describedby="problem"
        />
        <button class="primary">Sign in</button>
      </form>
      <p>It works for 10 minutes. Not there? Look in your junk folder.</p>
      <form method="post" action="${resendAction}"><button>Send a new code</button></form>
      <a href="${restartUrl}">Use another email</a>
      <a href="${cancelUrl}">Cancel</a>`,
  );
}

export function deadEndPage(cause: string, homeUrl: string): string {
  return framePage(
    "Let’s start again",
    html`<p>${cause} Go back to Lullakin and press Sign in.</p>
      <a class="primary" href="${homeUrl}">Open Lullakin</a>`,
  );
}

function describeWait(until: Date, now: Date): string {
  const minutes = Math.ceil((until.getTime() - now.getTime()) / MINUTE_MS);
  return Duration.fromObject({ minutes }, { locale: "en" }).rescale().toHuman();
}

export function describeSetback(setback: Setback, now: Date): string {
  switch (setback.reason) {
    case "tooManySends":
      return `Too many codes have been asked for. You can ask for a new one in ${describeWait(setback.until, now)}.`;
    case "tooManyTries":
      return `Too many wrong codes. You can try again, with a new code, in ${describeWait(setback.until, now)}.`;
    case "wrongCode":
      return `That code is not right. ${setback.triesLeft === 1 ? "1 try" : `${setback.triesLeft} tries`} left.`;
    case "codeExpired":
      return "That code has expired. Press “Send a new code”.";
    case "mailFailed":
      return "We could not send the email. Check the address, and try again in a moment.";
  }
}
