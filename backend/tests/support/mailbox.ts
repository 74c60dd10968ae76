import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** An SMTP server on loopback that keeps what it receives. It comes back on the same port after a stop. */
export class Mailbox {
  received: { to: string; subject: string; text: string; html: string }[] = [];
  private port = 0;
  private server?: SMTPServer;

  get url() {
    return `smtp://127.0.0.1:${this.port}`;
  }

  sentTo(address: string) {
    return this.received.filter(({ to }) => to === address);
  }

  latestCode(address: string) {
    return this.sentTo(address)
      .findLast(({ subject }) => subject.includes("sign-in code"))
      ?.text.match(/\d{6}/)?.[0];
  }

  async start() {
    const server = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData: (stream, session, done) => {
        simpleParser(stream).then(({ subject = "", text = "", html }) => {
          for (const { address } of session.envelope.rcptTo)
            this.received.push({ to: address, subject, text, html: html || "" });
          done();
        }, done);
      },
    });
    // A sender that is killed mid-message resets its connection.
    server.on("error", () => undefined);
    await new Promise<void>((resolve) => server.listen(this.port, "127.0.0.1", resolve));
    this.port = (server.server.address() as AddressInfo).port;
    this.server = server;
  }

  async stop() {
    const { server } = this;
    if (server) await new Promise<void>((resolve) => server.close(resolve));
    this.server = undefined;
  }
}
