import { createFeedback } from '@test/fakes/feedback';

import { insertItem, isQueueFull } from './feedbackQueue';

function createItem(overrides) {
  return createFeedback({ sent: false, rejected: false, ...overrides });
}

function createItems(itemCount, overrides) {
  return Array.from({ length: itemCount }, (_, index) =>
    createItem({ text: `Item ${index}`, ...overrides }),
  );
}

describe('insertItem', () => {
  it('orders items newest first', () => {
    const newerItem = createItem({ createdAt: '2026-07-16T00:00:00.000Z' });
    const olderItem = createItem({ createdAt: '2026-07-14T00:00:00.000Z' });
    expect(insertItem([newerItem], olderItem)).toEqual([newerItem, olderItem]);
  });

  it('ignores a repeated crash report', () => {
    const report = createItem({ category: 'crash', sent: true });
    expect(insertItem([report], createItem({ category: 'crash' }))).toEqual([report]);
  });

  it('keeps the same crash from another app version', () => {
    const report = createItem({ category: 'crash', appVersion: '1.0.0' });
    expect(insertItem([report], createItem({ category: 'crash' }))).toHaveLength(2);
  });

  it('keeps a repeated message', () => {
    expect(insertItem([createItem({})], createItem({}))).toHaveLength(2);
  });

  it('keeps the newest 10 crash reports', () => {
    const reports = createItems(10, { category: 'crash' });
    const newReport = createItem({ category: 'crash' });
    expect(insertItem(reports, newReport)).toEqual([newReport, ...reports.slice(0, 9)]);
  });

  it('keeps the newest 20 sent messages', () => {
    const messages = createItems(21, { sent: true });
    const newMessage = createItem({});
    expect(insertItem(messages, newMessage)).toEqual([newMessage, ...messages.slice(0, 20)]);
  });

  it('evicts no unsent message', () => {
    expect(insertItem(createItems(25, {}), createItem({}))).toHaveLength(26);
  });
});

describe('isQueueFull', () => {
  it.each([
    [19, false],
    [20, true],
  ])('with %d unsent messages is %s', (itemCount, expected) => {
    expect(isQueueFull(createItems(itemCount, {}))).toBe(expected);
  });

  it('ignores sent messages and crash reports', () => {
    const items = [...createItems(20, { sent: true }), ...createItems(20, { category: 'crash' })];
    expect(isQueueFull(items)).toBe(false);
  });
});
