/** The first path segment selects a scenario, so that clients share no state in the server. */
export const SCENARIOS = [
  'normal',
  'unavailable',
  'timeout',
  'throttled',
  'no-data',
  'curve-unavailable',
] as const;

export type Scenario = (typeof SCENARIOS)[number];

export function getScenarioBaseUrl(origin: string, scenario: Scenario): string {
  return scenario === 'normal' ? origin : `${origin}/${scenario}`;
}
