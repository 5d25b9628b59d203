import { z } from 'zod';

import type { ValueBounds } from '../intervals';

export const plannerQuerySchema = z.object({
  comparison: z.enum(['heightBelow', 'heightAbove', 'speedBelow']),
  /** Meters above the datum, or knots, so a change of display units leaves its meaning intact. */
  threshold: z.number(),
  daylightOnly: z.boolean(),
  weekendsOnly: z.boolean(),
});

export type PlannerQuery = z.infer<typeof plannerQuerySchema>;
export type Comparison = PlannerQuery['comparison'];

/** Today through today + 29. */
export const PLANNER_DAY_COUNT = 30;

export function getValueBounds({ comparison, threshold }: PlannerQuery): ValueBounds {
  switch (comparison) {
    case 'heightBelow':
      return { min: -Infinity, max: threshold };
    case 'heightAbove':
      return { min: threshold, max: Infinity };
    case 'speedBelow':
      return { min: -threshold, max: threshold };
  }
}
