import { html } from "../utils/html";
import type { Mail } from "./mailer";

interface Link {
  label: string;
  url: string;
}

interface Letter {
  to: string;
  subject: string;
  lead: string;
  /** Shown large, for a code to be typed elsewhere. */
  highlight?: string;
  link?: Link;
  footnote: string;
  footLink?: Link;
}

function spelledOut(link: Link | undefined): string | undefined {
  return link && `${link.label}: ${link.url}`;
}

/** Lays one message out as both plain text and HTML. */
export function composeLetter({ to, subject, lead, highlight, link, footnote, footLink }: Letter): Mail {
  const page = html`<!doctype html>
    <html lang="en">
      <body style="margin:0;padding:24px;background:#F8F7FC;color:#17152B;font:17px/1.5 system-ui,sans-serif">
        <div style="max-width:480px;margin:auto;padding:24px;background:#FFFFFF;border-radius:16px">
          <p style="margin:0;color:#4B42D6;font-size:22px;font-weight:700">Lullakin</p>
          <p>${lead}</p>
          ${highlight && html`<p style="font-size:34px;font-weight:700;letter-spacing:6px">${highlight}</p>`}
          ${link && html`<p><a href="${link.url}" style="display:inline-block;padding:12px 24px;border-radius:12px;background:#4B42D6;color:#FFFFFF;font-weight:600;text-decoration:none">${link.label}</a></p>`}
          <p style="margin:0;color:#5D5B73;font-size:14px">${footnote}</p>
          ${footLink && html`<a href="${footLink.url}" style="color:#5D5B73;font-size:14px">${footLink.label}</a>`}
        </div>
      </body>
    </html>`;
  const text = [lead, highlight, spelledOut(link), footnote, spelledOut(footLink)].filter(Boolean).join("\n\n");
  return { to, subject, text, html: page.source };
}
