import { createTransport } from "nodemailer";
import type { Mailer } from "./mailer";

// The library waits for minutes, which would hang a sign-in page and tie up the job queue.
const TIMEOUTS_MS = { dnsTimeout: 5000, connectionTimeout: 10_000, greetingTimeout: 15_000, socketTimeout: 30_000 };

export function smtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({ url: smtpUrl, ...TIMEOUTS_MS });
  return {
    async send({ to, ...content }) {
      await transport.sendMail({ ...content, from, to: { name: "", address: to } });
    },
  };
}
