/** One row of a `currents_predictions` body. A row with no `Type` is a curve sample. */
export function createCurrentRow(Time, Velocity_Major, fields = {}) {
  return {
    meanFloodDir: 101,
    meanEbbDir: 281,
    Bin: '33',
    Depth: '5.5',
    Time,
    Velocity_Major,
    ...fields,
  };
}

export function createCurrentBody(rows, units = 'meters, cm/s') {
  return JSON.stringify({ current_predictions: { units, cp: rows } });
}

export function createTideBody(rows) {
  return JSON.stringify({ predictions: rows });
}
