import { html } from "../utils/html";
import type { Mail } from "./mailer";

interface Letter {
  to: string;
  subject: string;
  lead: string;
  /** Shown large, for a code to be typed elsewhere. */
  highlight?: string;
  link?: { label: string; url: string };
  footnote: string;
}

/** Lays one message out as both plain text and HTML. */
export function composeLetter({ to, subject, lead, highlight, link, footnote }: Letter): Mail {
  const page = html`<!doctype html>
    <html lang="en">
      <body style="margin:0;padding:24px;background:#F8F7FC;color:#17152B;font:17px/1.5 system-ui,sans-serif">
        <div style="max-width:480px;margin:auto;padding:24px;background:#FFFFFF;border-radius:16px">
          <p style="margin:0;color:#4B42D6;font-size:22px;font-weight:700">Lullakin</p>
          <p>${lead}</p>
          ${highlight && html`<p style="font-size:34px;font-weight:700;letter-spacing:6px">${highlight}</p>`}
          ${link && html`<p><a href="${link.url}" style="display:inline-block;padding:12px 24px;border-radius:12px;background:#4B42D6;color:#FFFFFF;font-weight:600;text-decoration:none">${link.label}</a></p>`}
          <p style="margin:0;color:#5D5B73;font-size:14px">${footnote}</p>
        </div>
      </body>
    </html>`;
  const text = [lead, highlight, link && `${link.label}: ${link.url}`, footnote].filter(Boolean).join("\n\n");
  return { to, subject, text, html: page.source };
}
