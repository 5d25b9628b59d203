import express, { type ErrorRequestHandler, type Express } from 'express';
import { rateLimit } from 'express-rate-limit';
import { z } from 'zod';

import { feedbackSchema } from '@/domain/feedback';

import type { RelayConfig } from './config';
import { createMailer } from './mailer';

/** Fits 2,000 characters in JSON's longest form, a 12-byte escaped surrogate pair. */
const MAX_BODY_BYTES = 32_768;

/** Admits an app's full queue, 20 messages and 10 crash reports, at once. */
const MAX_REQUESTS_PER_WINDOW = 30;
const RATE_LIMIT_WINDOW_MS = 15 * 60_000;

const smtpErrorSchema = z.object({ code: z.string(), responseCode: z.number().optional() });

/** Omits the error's message, because an SMTP server's reply can quote the mail. */
function describeSmtpError(error: unknown): string {
  const { data } = smtpErrorSchema.safeParse(error);
  return `code=${data?.code ?? 'unknown'} responseCode=${data?.responseCode ?? 'none'}`;
}

/** Replaces Express's default handler, which logs a parse error with an excerpt of the body. */
const handleBodyError: ErrorRequestHandler = (
  error: { status?: number },
  _request,
  response,
  _next,
) => {
  if (error.status === 413) {
    response.status(413).json({ error: `The body exceeds ${MAX_BODY_BYTES} bytes.` });
  } else {
    response.status(400).json({ field: 'body', error: 'The body is not valid UTF-8 JSON.' });
  }
};

export function createRelayApp(config: RelayConfig, writeLog: (line: string) => void): Express {
  const mailFeedback = createMailer(config);
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', config.trustedProxyCount);

  app.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });

  app.post(
    '/feedback',
    rateLimit({
      windowMs: RATE_LIMIT_WINDOW_MS,
      limit: MAX_REQUESTS_PER_WINDOW,
      legacyHeaders: false,
      standardHeaders: true,
      message: { error: 'Too many requests from this address. Retry later.' },
    }),
    express.json({ limit: MAX_BODY_BYTES }),
    async (request, response) => {
      const { data: feedback, error } = feedbackSchema.safeParse(request.body);
      if (error) {
        const [issue] = error.issues;
        response.status(400).json({ field: issue?.path[0] ?? 'body', error: issue?.message });
        return;
      }
      try {
        await mailFeedback(feedback);
        writeLog(`Mail accepted: id=${feedback.id} category=${feedback.category}`);
        response.json({ id: feedback.id });
      } catch (smtpError) {
        writeLog(`Mail failed: id=${feedback.id} ${describeSmtpError(smtpError)}`);
        response.status(503).json({ error: 'The SMTP server did not accept the mail.' });
      }
    },
  );

  app.use(handleBodyError);
  return app;
}
