import { readFileSync } from 'node:fs';

import type { Position } from 'geojson';
import { mesh } from 'topojson-client';
import type { GeometryCollection, GeometryObject, Topology } from 'topojson-specification';

/** ISO 3166-1 numeric code. */
const UNITED_STATES_ID = '840';

function readTopology<Name extends string>(moduleId: string) {
  const text = readFileSync(require.resolve(moduleId), 'utf8');
  return JSON.parse(text) as Topology<Record<Name, GeometryCollection>>;
}

function isInteriorBorder(first: GeometryObject, second: GeometryObject): boolean {
  return first !== second;
}

function isNationalBorder(first: GeometryObject, second: GeometryObject): boolean {
  return isInteriorBorder(first, second) && [first.id, second.id].includes(UNITED_STATES_ID);
}

/** The borders between states and the land borders of the U.S., rounded to about 100 m. */
export function listBorderLines(): Position[][] {
  const states = readTopology<'states'>('us-atlas/states-10m.json');
  const countries = readTopology<'countries'>('world-atlas/countries-50m.json');
  return [
    ...mesh(states, states.objects.states, isInteriorBorder).coordinates,
    ...mesh(countries, countries.objects.countries, isNationalBorder).coordinates,
  ].map((line) => line.map((position) => position.map((degrees) => Number(degrees.toFixed(3)))));
}
