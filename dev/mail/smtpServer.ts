import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  mail: ParsedMail;
  /** The envelope's recipients, which can differ from the To header. */
  recipients: string[];
}

/**
 * Starts an SMTP server on loopback that delivers nothing. It accepts a mail once `onMail` has
 * returned, and refuses it when `onMail` throws. Port 0 selects a free port.
 */
export async function startSmtpServer(
  onMail: (receivedMail: ReceivedMail) => void | Promise<void>,
  port = 0,
) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream)
        .then((mail) => onMail({ mail, recipients }))
        .then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const address = listener.address() as AddressInfo;
  return {
    port: address.port,
    url: `smtp://127.0.0.1:${address.port}`,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
