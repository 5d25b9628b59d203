import { once } from 'node:events';

import express from 'express';

import { computeCatalogDiff, EMPTY_CATALOG_DIFF } from '@/domain/catalog/catalogDiff';
import { BUNDLED_STATIONS } from '@/services/catalog/bundledStations';
import { createNoaaCatalogSource } from '@/services/catalog/noaaCatalogSource';

import { createMetadataRouter } from './metadata';

let server;

async function fetchRecordsFrom(handler) {
  server = express().use(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return createNoaaCatalogSource({ baseUrl }).fetchStationRecords();
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('the NOAA catalog source', () => {
  it('finds no difference between the fake lists and the bundle', async () => {
    const records = await fetchRecordsFrom(createMetadataRouter());
    expect(computeCatalogDiff(BUNDLED_STATIONS, records, EMPTY_CATALOG_DIFF)).toEqual({
      added: [],
      changed: [],
      dropped: [],
    });
  });

  it('rejects with a request error on status 503', async () => {
    const records = fetchRecordsFrom((_request, response) => response.sendStatus(503));
    await expect(records).rejects.toMatchObject({ name: 'CatalogError', kind: 'request' });
  });

  it.each([
    ['an HTML', '<html>Sign in to the marina Wi-Fi</html>'],
    ['a truncated', '{"count":3502,"stations":[{"id":"16'],
  ])('rejects %s body as invalid', async (_description, body) => {
    const records = fetchRecordsFrom((_request, response) => response.send(body));
    await expect(records).rejects.toMatchObject({ name: 'CatalogError', kind: 'invalidResponse' });
  });
});
