import { createTransport } from "nodemailer";
import type { Mailer } from "./mailer";

export function smtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async send({ to, ...content }) {
      await transport.sendMail({ ...content, from, to: { name: "", address: to } });
    },
  };
}
