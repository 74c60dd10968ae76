import type { Mail, Mailer } from "@lullakin/backend/src/mail/mailer";
import { framePage } from "@lullakin/backend/src/pages/frame";
import { Markup, html } from "@lullakin/backend/src/utils/html";

const KEPT_MAILS = 50;

/** Keeps mail for a page of its own instead of sending it. */
export class DevMailbox implements Mailer {
  private newestFirst: Mail[] = [];

  send(mail: Mail): Promise<void> {
    this.newestFirst = [mail, ...this.newestFirst].slice(0, KEPT_MAILS);
    return Promise.resolve();
  }

  page(): string {
    const mails = this.newestFirst.map(
      ({ to, subject, text }) =>
        html`<hr />
          <p><strong>${subject}</strong><br />To ${to}</p>
          <p style="white-space: pre-wrap">${text}</p>`.source,
    );
    return framePage(
      "Dev mailbox",
      html`<p>Mail lands here, newest first. Reload to see more.</p>
        ${new Markup(mails.join(""))}`,
    );
  }
}
