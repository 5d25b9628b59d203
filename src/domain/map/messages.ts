import * as z from 'zod';

import { STATION_TYPES } from '../station';

const coordinatesSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number() });
const pointSchema = z.object({ x: z.number(), y: z.number() });
const tileAddressSchema = z.object({ z: z.int().min(0), x: z.int().min(0), y: z.int().min(0) });
const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

const mapColorsSchema = z.object({
  land: colorSchema,
  water: colorSchema,
  tide: colorSchema,
  current: colorSchema,
  surface: colorSchema,
  text: colorSchema,
  label: colorSchema,
});

const mapStationSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  type: z.enum(STATION_TYPES),
});

const mapLabelSchema = coordinatesSchema.extend({ name: z.string() });
const cameraSchema = z.object({ center: coordinatesSchema, zoom: z.number() });

/** `west` is less than `east`, so either can lie beyond ±180°. */
const boundsSchema = z.object({
  west: z.number(),
  south: z.number(),
  east: z.number(),
  north: z.number(),
});

const appMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('colors'), colors: mapColorsSchema }),
  z.object({ type: z.literal('camera'), camera: cameraSchema }),
  z.object({ type: z.literal('stations'), stations: z.array(mapStationSchema) }),
  z.object({ type: z.literal('visibleTypes'), stationTypes: z.array(z.enum(STATION_TYPES)) }),
  z.object({ type: z.literal('selection'), stations: z.array(mapStationSchema) }),
  z.object({ type: z.literal('labels'), labels: z.array(mapLabelSchema) }),
  z.object({ type: z.literal('searchResult'), label: mapLabelSchema.nullable() }),
  z.object({ type: z.literal('userPosition'), position: coordinatesSchema.nullable() }),
  z.object({
    type: z.literal('tile'),
    requestId: z.int(),
    /** Null when the read failed. */
    tile: z
      .object({
        address: tileAddressSchema,
        dataUri: z.string().startsWith('data:image/png;base64,'),
      })
      .nullable(),
  }),
]);

const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('tileRequest'), requestId: z.int(), address: tileAddressSchema }),
  z.object({ type: z.literal('viewportChange'), camera: cameraSchema, bounds: boundsSchema }),
  /** A gesture has started. */
  z.object({ type: z.literal('touchStart') }),
  /** `stationIds` is empty for a press on the basemap. */
  z.object({ type: z.literal('press'), stationIds: z.array(z.string()) }),
  /** The selection's position in the view. Null while the map moves or nothing is selected. */
  z.object({ type: z.literal('anchorChange'), anchor: pointSchema.nullable() }),
]);

export type MapColors = z.infer<typeof mapColorsSchema>;
export type MapStation = z.infer<typeof mapStationSchema>;
export type MapLabel = z.infer<typeof mapLabelSchema>;
export type MapCamera = z.infer<typeof cameraSchema>;
export type MapBounds = z.infer<typeof boundsSchema>;
/** Sent by the app to the map page. */
export type AppMessage = z.infer<typeof appMessageSchema>;
/** Sent by the map page to the app. */
export type PageMessage = z.infer<typeof pageMessageSchema>;

function parseMessage<Message>(text: string, schema: z.ZodType<Message>): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Returns null unless `text` is a valid message. */
export function parseAppMessage(text: string): AppMessage | null {
  return parseMessage(text, appMessageSchema);
}

/** Returns null unless `text` is a valid message. */
export function parsePageMessage(text: string): PageMessage | null {
  return parseMessage(text, pageMessageSchema);
}

/** Drops the fields of a catalog row that the page does not use. */
export function toMapStation({ id, name, type, lat, lon }: MapStation): MapStation {
  return { id, name, type, lat, lon };
}
