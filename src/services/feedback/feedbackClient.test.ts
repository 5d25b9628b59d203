import { createFeedback } from '@test/fakes/feedback';
import { startHttpServer } from '@test/httpServer';

import { createHttpFeedbackClient } from './feedbackClient';

const feedback = createFeedback();
let server;

afterEach(() => server.close());

it.each([
  ['sent', 200, JSON.stringify({ id: feedback.id })],
  ['failed', 200, '<h1>Marina Wi-Fi login</h1>'],
  ['rejected', 400, '{}'],
  ['rejected', 413, '{}'],
  ['failed', 404, '{}'],
  ['failed', 429, '{}'],
  ['failed', 503, '{}'],
])('resolves to %s for status %d (case %#)', async (expected, status, body) => {
  server = await startHttpServer((_request, response) => response.writeHead(status).end(body));
  expect(await createHttpFeedbackClient(server.url).sendFeedback(feedback)).toBe(expected);
});

it('resolves to failed when the connection drops', async () => {
  server = await startHttpServer((request) => request.socket.destroy());
  expect(await createHttpFeedbackClient(server.url).sendFeedback(feedback)).toBe('failed');
});

it('appends /feedback to a base URL with a path and a trailing slash', async () => {
  const paths = [];
  server = await startHttpServer((request, response) => {
    paths.push(request.url);
    response.end();
  });
  await createHttpFeedbackClient(`${server.url}/relay/`).sendFeedback(feedback);
  expect(paths).toEqual(['/relay/feedback']);
});
