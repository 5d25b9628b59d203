import fc from 'fast-check';

import { parseAppMessage, parsePageMessage } from './messages';

it('parses a press', () => {
  expect(parsePageMessage('{"type":"press","stationIds":["9449880"]}')).toEqual({
    type: 'press',
    stationIds: ['9449880'],
  });
});

it.each([
  ['text that is not JSON', 'ready'],
  ['an unknown type', '{"type":"openUrl"}'],
  ['a missing field', '{"type":"press"}'],
  ['a fractional tile', '{"type":"tileRequest","requestId":1,"address":{"z":1,"x":0.5,"y":0}}'],
])('rejects a page message with %s', (_name, text) => {
  expect(parsePageMessage(text)).toBeNull();
});

it('rejects a tile that is not an inline PNG', () => {
  const tile = { address: { z: 0, x: 0, y: 0 }, dataUri: 'tiles/0/0/0.png' };

  expect(parseAppMessage(JSON.stringify({ type: 'tile', requestId: 1, tile }))).toBeNull();
});

it('rejects arbitrary JSON without throwing', () => {
  fc.assert(fc.property(fc.json(), (text) => parsePageMessage(text) === null));
});

it('preserves any label text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      const message = { type: 'labels', labels: [{ name, lat: 0, lon: 0 }] };

      expect(parseAppMessage(JSON.stringify(message))).toEqual(message);
    }),
  );
});
