import fc from 'fast-check';

import { createHttpFeedbackClient } from '@/services/feedback/feedbackClient';
import { loadFeedbackStore } from '@/stores/feedbackStore';
import { createFeedback, createFeedbackContext } from '@test/fakes/feedback';
import { createFakeNetworkMonitor } from '@test/fakes/networkMonitor';
import { startHttpServer } from '@test/httpServer';

import { startSmtpServer } from '../dev/mail/smtpServer';
import { createRelayApp } from './app';

let receivedMails, logLines, onMail, smtpServer, relay;

function startRelay(overrides = {}) {
  const config = {
    smtpUrl: smtpServer.url,
    sender: 'relay@fairtide.test',
    recipient: 'team@fairtide.test',
    trustedProxyCount: 0,
    ...overrides,
  };
  return startHttpServer(createRelayApp(config, (line) => logLines.push(line)));
}

async function restartRelay(overrides) {
  await relay.close();
  relay = await startRelay(overrides);
}

async function postBody(body, headers = {}) {
  const response = await fetch(`${relay.url}/feedback`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

/** The user's text follows the first blank line. SMTP may add a final line break. */
function getMessageText({ mail }) {
  return mail.text.slice(mail.text.indexOf('\n\n') + 2).replace(/\n$/, '');
}

beforeEach(async () => {
  receivedMails = [];
  logLines = [];
  onMail = (receivedMail) => void receivedMails.push(receivedMail);
  smtpServer = await startSmtpServer((receivedMail) => onMail(receivedMail));
  relay = await startRelay();
});

afterEach(async () => {
  await relay.close();
  await smtpServer.close();
});

describe('delivery', () => {
  it('mails the text that the client sent, with emoji and line breaks', async () => {
    const text = 'Slack was late 🌊⛵️\n\n.\n潮汐 = Hagåtña  \n<b>"end"</b>';
    await createHttpFeedbackClient(relay.url).sendFeedback(createFeedback({ text }));
    expect(receivedMails.map(getMessageText)).toEqual([text]);
  });

  it('mails any printable text unchanged', async () => {
    const texts = fc.string({ unit: 'grapheme', maxLength: 200 }).map((text) => `[${text}]`);
    await fc.assert(
      fc.asyncProperty(texts, async (text) => {
        await postBody(createFeedback({ text }));
        expect(getMessageText(receivedMails.at(-1))).toBe(text);
      }),
      { numRuns: 15 },
    );
  });

  it('lists the category, station, app and time above the text', async () => {
    const id = '3b241101-e2bb-4255-8caf-4136c566a962';
    await postBody(createFeedback({ id, category: 'wrongData', stationId: 'PUG1701' }));
    expect(receivedMails[0].mail.text).toContain(
      `Category: Wrong data\nStation: PUG1701\nApp: 1.2.3 on ios\nWritten: 2026-07-15T18:00:00.000Z\nId: ${id}\n\n`,
    );
  });

  it('sends markup as plain text', async () => {
    await postBody(createFeedback({ text: '<h1>Hello</h1>' }));
    expect(receivedMails[0].mail.headers.get('content-type').value).toBe('text/plain');
  });

  it('accepts 2,000 characters as escaped surrogate pairs', async () => {
    const body = JSON.stringify(createFeedback({ text: '🌊'.repeat(2000) }));
    await postBody(body.replaceAll('🌊', '\\ud83c\\udf0a'));
    expect(receivedMails.map(getMessageText)).toEqual(['🌊'.repeat(2000)]);
  });

  it('mails a crash that was stored before the app restarted', async () => {
    const context = createFeedbackContext({
      feedbackClient: createHttpFeedbackClient(relay.url),
      networkMonitor: createFakeNetworkMonitor(false),
    });
    (await loadFeedbackStore(context)).startDelivery();
    await context.errorUtils.throwUncaught(new RangeError('Invalid time value'));

    const networkMonitor = createFakeNetworkMonitor(true);
    await (await loadFeedbackStore({ ...context, networkMonitor })).sendPendingItems();

    expect(receivedMails.map(getMessageText)).toEqual([
      expect.stringMatching(/^RangeError: Invalid time value\n {2}at /),
    ]);
  });
});

describe('repeated ids', () => {
  it('confirms a repeated id without a second mail', async () => {
    const feedback = createFeedback();
    await postBody(feedback);
    expect(await postBody(feedback)).toEqual({ status: 200, body: { id: feedback.id } });
    expect(receivedMails).toHaveLength(1);
  });

  it('sends one mail for concurrent requests with one id', async () => {
    const feedback = createFeedback();
    await Promise.all([postBody(feedback), postBody(feedback), postBody(feedback)]);
    expect(receivedMails).toHaveLength(1);
  });
});

describe('SMTP failures', () => {
  it('answers 503 while the SMTP server is down and mails the retry after it recovers', async () => {
    const feedback = createFeedback();
    await smtpServer.close();
    expect((await postBody(feedback)).status).toBe(503);

    smtpServer = await startSmtpServer(onMail, smtpServer.port);
    expect((await postBody(feedback)).status).toBe(200);
    expect(receivedMails).toHaveLength(1);
  });

  it('answers 503 when the SMTP server refuses the mail', async () => {
    onMail = () => Promise.reject(new Error('Mailbox full'));
    expect((await postBody(createFeedback())).status).toBe(503);
  });

  it('sends nothing when SMTP_URL has credentials and the server offers no TLS', async () => {
    await restartRelay({ smtpUrl: smtpServer.url.replace('//', '//relay:secret@') });
    expect((await postBody(createFeedback())).status).toBe(503);
  });
});

describe('headers', () => {
  it('keeps header syntax in the text out of the headers', async () => {
    await postBody(createFeedback({ text: 'Hi\r\nBcc: other@fairtide.test\r\nSubject: other' }));
    expect(JSON.stringify(receivedMails[0].mail.headerLines)).not.toContain('other');
  });

  it('ignores a recipient in the request', async () => {
    await postBody(createFeedback({ to: 'other@fairtide.test', bcc: 'other@fairtide.test' }));
    expect(receivedMails[0].recipients).toEqual(['team@fairtide.test']);
  });

  it.each(['id', 'category', 'stationId', 'appVersion', 'platform', 'createdAt'])(
    'refuses a header appended to %s',
    async (field) => {
      const feedback = createFeedback({ stationId: '9447130' });
      feedback[field] += '\r\nBcc: other@fairtide.test';
      expect(await postBody(feedback)).toMatchObject({ status: 400, body: { field } });
    },
  );
});

describe('refusals', () => {
  it.each([
    ['malformed JSON', '{"text":', 'body'],
    ['an array', [], 'body'],
    ['a missing id', createFeedback({ id: undefined }), 'id'],
    ['an unknown category', createFeedback({ category: 'praise' }), 'category'],
    ['blank text', createFeedback({ text: ' \n' }), 'text'],
    ['2,001 characters', createFeedback({ text: 'a'.repeat(2001) }), 'text'],
  ])('answers 400 with the field for %s', async (_description, body, field) => {
    expect(await postBody(body)).toMatchObject({ status: 400, body: { field } });
  });

  it('answers 400 for another content type', async () => {
    const response = await postBody(createFeedback(), { 'Content-Type': 'text/plain' });
    expect(response).toMatchObject({ status: 400, body: { field: 'body' } });
  });

  it('answers 413 for a body above 32,768 bytes', async () => {
    expect((await postBody(createFeedback({ text: 'a'.repeat(32_768) }))).status).toBe(413);
  });
});

describe('rate limit', () => {
  async function exhaustRateLimit(headers) {
    const responses = await Promise.all(Array.from({ length: 30 }, () => postBody({}, headers)));
    return responses.map(({ status }) => status);
  }

  it('answers 429 from the 31st request', async () => {
    expect(await exhaustRateLimit({})).not.toContain(429);
    expect((await postBody(createFeedback())).status).toBe(429);
  });

  it('ignores X-Forwarded-For by default', async () => {
    await exhaustRateLimit({ 'X-Forwarded-For': '192.0.2.1' });
    expect((await postBody(createFeedback(), { 'X-Forwarded-For': '192.0.2.2' })).status).toBe(429);
  });

  it('counts each forwarded address separately behind a trusted proxy', async () => {
    await restartRelay({ trustedProxyCount: 1 });
    await exhaustRateLimit({ 'X-Forwarded-For': '192.0.2.1' });
    expect((await postBody(createFeedback(), { 'X-Forwarded-For': '192.0.2.2' })).status).toBe(200);
  });
});

describe('log', () => {
  const id = '3b241101-e2bb-4255-8caf-4136c566a962';

  it('holds only the id and category of an accepted mail', async () => {
    await postBody(createFeedback({ id }));
    expect(logLines).toEqual([`Mail accepted: id=${id} category=idea`]);
  });

  it('omits an SMTP reply that quotes the text', async () => {
    onMail = ({ mail }) => Promise.reject(new Error(`Refused: ${getMessageText({ mail })}`));
    await postBody(createFeedback({ id }));
    expect(logLines).toEqual([`Mail failed: id=${id} code=EMESSAGE responseCode=450`]);
  });
});
