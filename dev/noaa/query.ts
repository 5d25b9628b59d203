import { z } from 'zod';

import { DAY_MS, type TimeRange } from '@/domain/time';

export interface Series {
  /** Includes its end. */
  range: TimeRange;
  /** Null requests events in place of a curve. */
  intervalMinutes: number | null;
}

const WRONG_DATE = 'Wrong Date: The requested begin/end date or range are not valid.';

const EVENT_INTERVALS = { predictions: 'hilo', currents_predictions: 'max_slack' };
const CURVE_INTERVALS = {
  predictions: ['1', '5', '6', '10', '15', '30', '60', 'h'],
  currents_predictions: ['1', '6', '10', '30', '60', 'h'],
};
const MAX_DAY_COUNTS = {
  predictions: { events: 3655, curve: 366 },
  currents_predictions: { events: 366, curve: 31 },
};

/** yyyyMMdd or yyyyMMdd HH:mm, as epoch milliseconds. */
function createDateSchema(defaultTime: string) {
  return z
    .string(WRONG_DATE)
    .regex(/^\d{8}( \d{2}:\d{2})?$/, WRONG_DATE)
    .transform((text) => {
      const [date = '', time = defaultTime] = text.split(' ');
      return Date.parse(`${date.slice(0, 4)}-${date.slice(4, 6)}-${date.slice(6)}T${time}Z`);
    })
    .pipe(z.number(WRONG_DATE));
}

const parametersSchema = z.object({
  product: z.enum(['predictions', 'currents_predictions'], 'Wrong Product: Product is not valid'),
  station: z.string('Wrong Station: Station cannot be null or empty'),
  datum: z.string().optional(),
  bin: z.string().optional(),
  interval: z.string().toLowerCase().default('6'),
  begin_date: createDateSchema('00:00'),
  end_date: createDateSchema('23:59'),
  time_zone: z.literal('gmt', 'The simulator supports only time_zone=gmt.'),
  units: z.literal('metric', 'The simulator supports only units=metric.'),
  format: z.literal('json', 'The simulator supports only format=json.'),
});

export function isCurveInterval(interval: unknown): boolean {
  return !Object.values(EVENT_INTERVALS).includes(String(interval).toLowerCase());
}

/** The message of the first issue is the message of NOAA's 400 response. */
export const querySchema = parametersSchema.transform((parameters, context) => {
  const { product, interval, begin_date: startMs, end_date: endMs } = parameters;
  const isEvents = interval === EVENT_INTERVALS[product];
  const maxDayCount = MAX_DAY_COUNTS[product][isEvents ? 'events' : 'curve'];

  if (!isEvents && !CURVE_INTERVALS[product].includes(interval)) {
    context.addIssue(`Wrong Interval: ${interval} is not valid`);
  }
  if (product === 'predictions' && !parameters.datum) {
    context.addIssue('Wrong Datum: Datum cannot be null or empty');
  }
  if (endMs < startMs) {
    context.addIssue(`${WRONG_DATE} The end date should be greater than the begin date`);
  }
  if (endMs - startMs > maxDayCount * DAY_MS) {
    context.addIssue(`${WRONG_DATE} Range Limit Exceeded: The limit is ${maxDayCount} days`);
  }

  const intervalMinutes = isEvents ? null : Number(interval === 'h' ? 60 : interval);
  const series: Series = { range: { startMs, endMs }, intervalMinutes };
  return { ...parameters, series };
});

export type DataQuery = z.infer<typeof querySchema>;
