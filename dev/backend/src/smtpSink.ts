import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface SmtpSink {
  url: string;
  /** The newest sign-in code of each recipient, oldest recipient first. */
  codeByEmail: Map<string, string>;
  stopServer: () => Promise<void>;
}

/** Starts an SMTP server on loopback that delivers nothing and keeps the sign-in codes. */
export async function startSmtpSink(
  onCodeReceived?: (email: string, code: string) => void,
): Promise<SmtpSink> {
  const codeByEmail = new Map<string, string>();

  function recordCode(email: string, message: string): void {
    const code = /^Subject: (\d{6}) /m.exec(message)?.[1];
    if (!code) return;
    codeByEmail.delete(email);
    codeByEmail.set(email, code);
    onCodeReceived?.(email, code);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, acceptMessage) {
      readText(stream).then((message) => {
        for (const { address } of envelope.rcptTo) recordCode(address, message);
        acceptMessage();
      }, acceptMessage);
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    codeByEmail,
    stopServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
