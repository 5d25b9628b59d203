import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import cors from 'cors';
import express, { Router, type RequestHandler } from 'express';

import { createDataGetter, createNoDataReply } from './dataGetter';
import { loadModelFactory } from './harmonics';
import { createMetadataRouter } from './metadata';
import { isCurveInterval } from './query';
import type { Scenario } from './scenarios';

const sendUnavailable: RequestHandler = (_request, response) => {
  response.status(503).send('<html><body><h1>503 Service Unavailable</h1></body></html>');
};

const FAILURE_HANDLERS: Record<Exclude<Scenario, 'normal'>, RequestHandler> = {
  unavailable: sendUnavailable,
  // The connection stays open until the client closes it.
  timeout: () => undefined,
  throttled: (_request, response) => {
    response.status(403).json({ message: 'Forbidden' });
  },
  'no-data': (request, response) => {
    response.json(createNoDataReply(request.query.product).body);
  },
  'curve-unavailable': (request, response, next) => {
    const isCurve = 'product' in request.query && isCurveInterval(request.query.interval);
    return isCurve ? sendUnavailable(request, response, next) : next();
  },
};

/** Without `host` it listens on every interface, for a phone on the LAN. Port 0 selects a free port. */
export async function startFakeNoaaServer(
  port: number,
  host?: string,
): Promise<{ port: number; close: () => Promise<void> }> {
  const api = Router()
    .get('/api/prod/datagetter', createDataGetter(await loadModelFactory()))
    .use(createMetadataRouter());

  const app = express().set('etag', false).use(cors(), api);
  for (const [scenario, handleFailure] of Object.entries(FAILURE_HANDLERS)) {
    app.use(`/${scenario}`, handleFailure, api);
  }

  const server = app.listen({ port, host });
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
