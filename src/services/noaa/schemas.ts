import { z } from 'zod';

/** "YYYY-MM-DD HH:MM" in GMT, as epoch milliseconds. */
const timeSchema = z
  .string()
  .transform((text) => `${text.replace(' ', 'T')}:00Z`)
  .pipe(z.iso.datetime())
  .transform((isoTime) => Date.parse(isoTime));

const heightSchema = z
  .string()
  .trim()
  .regex(/^-?\d{1,4}(\.\d+)?$/)
  .transform(Number);

// NOAA omits the direction at some stations, and a speed is useful without it.
const directionSchema = z.number().min(0).max(360).nullable().catch(null);

// 39 kn, which is more than twice the fastest tidal current.
const MAX_VELOCITY_CM_PER_S = 2000;

const tideSampleSchema = z.object({ t: timeSchema, v: heightSchema });

const tideEventSchema = tideSampleSchema.extend({ type: z.enum(['H', 'L']) });

const currentSampleSchema = z.object({
  Time: timeSchema,
  Bin: z.string(),
  Velocity_Major: z.number().min(-MAX_VELOCITY_CM_PER_S).max(MAX_VELOCITY_CM_PER_S),
});

const currentEventSchema = currentSampleSchema.extend({
  Type: z.enum(['slack', 'flood', 'ebb']),
  meanFloodDir: directionSchema,
  meanEbbDir: directionSchema,
});

const currentUnitsSchema = z.enum(['meters, cm/s', 'feet, knots']);

export type CurrentUnits = z.infer<typeof currentUnitsSchema>;

export const tideEventsBodySchema = z.object({ predictions: z.array(tideEventSchema) });

export const tideCurveBodySchema = z.object({ predictions: z.array(tideSampleSchema) });

export const currentEventsBodySchema = z.object({
  current_predictions: z.object({ units: currentUnitsSchema, cp: z.array(currentEventSchema) }),
});

export const currentCurveBodySchema = z.object({
  current_predictions: z.object({ units: currentUnitsSchema, cp: z.array(currentSampleSchema) }),
});

export const errorBodySchema = z.object({ error: z.object({ message: z.string().trim() }) });

export const weakAndVariableBodySchema = z.object({
  current_predictions: z.object({ cp: z.string().regex(/weak and variable/i) }),
});
