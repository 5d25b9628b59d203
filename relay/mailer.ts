import { createTransport } from 'nodemailer';

import { CATEGORY_LABELS, type Feedback } from '@/domain/feedback';

import type { MailConfig } from './config';

const SMTP_STEP_TIMEOUT_MS = 10_000;
const MAX_TRACKED_ID_COUNT = 100_000;

/** Uses a fixed label and a validated UUID, so no user text reaches a header. */
function formatSubject({ category, id }: Feedback): string {
  return `[Fairtide] ${CATEGORY_LABELS[category]} ${id.slice(0, 8)}`;
}

function formatBody(feedback: Feedback): string {
  return [
    `Category: ${CATEGORY_LABELS[feedback.category]}`,
    ...(feedback.stationId === null ? [] : [`Station: ${feedback.stationId}`]),
    `App: ${feedback.appVersion} on ${feedback.platform}`,
    `Written: ${feedback.createdAt}`,
    `Id: ${feedback.id}`,
    '',
    feedback.text,
  ].join('\n');
}

/**
 * Returns a function that resolves once the SMTP server has accepted the feedback's mail.
 * Calls with the same id share one delivery, unless that delivery has failed.
 */
export function createMailer({ smtpUrl, sender, recipient }: MailConfig) {
  const transport = createTransport({
    url: smtpUrl,
    // STARTTLS is otherwise optional, which could send the password in clear text.
    requireTLS: new URL(smtpUrl).username !== '',
    dnsTimeout: SMTP_STEP_TIMEOUT_MS,
    connectionTimeout: SMTP_STEP_TIMEOUT_MS,
    greetingTimeout: SMTP_STEP_TIMEOUT_MS,
    socketTimeout: SMTP_STEP_TIMEOUT_MS,
  });
  const deliveriesById = new Map<string, Promise<void>>();

  async function sendMail(feedback: Feedback): Promise<void> {
    await transport.sendMail({
      from: sender,
      to: recipient,
      subject: formatSubject(feedback),
      text: formatBody(feedback),
    });
  }

  function trackDelivery(id: string, delivery: Promise<void>): Promise<void> {
    deliveriesById.set(id, delivery);
    delivery.catch(() => deliveriesById.delete(id));
    const [oldestId = id] = deliveriesById.keys();
    if (deliveriesById.size > MAX_TRACKED_ID_COUNT) deliveriesById.delete(oldestId);
    return delivery;
  }

  return (feedback: Feedback): Promise<void> =>
    deliveriesById.get(feedback.id) ?? trackDelivery(feedback.id, sendMail(feedback));
}
