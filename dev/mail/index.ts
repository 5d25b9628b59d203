import { once } from 'node:events';

import cors from 'cors';
import express from 'express';

import { createRelayApp } from '../../relay/app';
import { MAIL_RELAY_PORT, METRO_PORT } from '../ports';
import { startSmtpServer, type ReceivedMail } from './smtpServer';

const PREVIEW_ORIGINS = [`http://localhost:${METRO_PORT}`, `http://127.0.0.1:${METRO_PORT}`];

function printMail({ mail, recipients }: ReceivedMail): void {
  console.log(`\nTo: ${recipients.join(', ')}\nSubject: ${mail.subject}\n\n${mail.text}`);
}

/**
 * Starts the production relay on every interface, so that a phone on the LAN reaches it, with an
 * SMTP server that prints each mail. Only the browser preview needs CORS.
 */
export async function startDevMailRelay(): Promise<void> {
  const smtpServer = await startSmtpServer(printMail);
  const relayApp = createRelayApp(
    {
      smtpUrl: smtpServer.url,
      sender: 'relay@fairtide.test',
      recipient: 'team@fairtide.test',
      trustedProxyCount: 0,
    },
    console.log,
  );
  const httpServer = express()
    .use(cors({ origin: PREVIEW_ORIGINS }), relayApp)
    .listen(MAIL_RELAY_PORT);
  await once(httpServer, 'listening');
}
