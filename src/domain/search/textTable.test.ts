import { createTextTable, createTextTableInBatches } from './textTable';

const items = Array.from({ length: 4500 }, (_, index) => ({ title: `St. ${index}`, state: 'WA' }));

describe('createTextTableInBatches', () => {
  it('builds the same table as a single pass', async () => {
    const table = await createTextTableInBatches(
      items,
      (item) => item,
      async () => {},
    );
    expect(table).toEqual(createTextTable(items));
  });

  it('yields the thread before every 2,000 items', async () => {
    const getFields = jest.fn((item) => item);
    const readCounts = [];
    await createTextTableInBatches(items, getFields, async () => {
      readCounts.push(getFields.mock.calls.length);
    });
    expect(readCounts).toEqual([0, 2000, 4000]);
  });
});
