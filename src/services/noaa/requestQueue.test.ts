import { createRequestQueue } from './requestQueue';

const MINUTE_MS = 60_000;

/** Records each task's start. A task lasts `durationMs`. */
function createRecorder(durationMs = 100) {
  const enqueueTask = createRequestQueue();
  const recorder = { starts: [], runningCount: 0, maxRunningCount: 0, enqueueRequest, enqueueMany };

  function enqueueRequest(priority, signal?) {
    const task = async () => {
      recorder.starts.push({ priority, timeMs: Date.now() });
      recorder.maxRunningCount = Math.max(recorder.maxRunningCount, ++recorder.runningCount);
      await new Promise((resolve) => setTimeout(resolve, durationMs));
      recorder.runningCount -= 1;
    };
    return enqueueTask(task, { priority, signal });
  }

  function enqueueMany(count, priority, signal?) {
    return Promise.allSettled(
      Array.from({ length: count }, () => enqueueRequest(priority, signal)),
    );
  }

  return recorder;
}

function countStarts({ starts }, priority) {
  return starts.filter((start) => start.priority === priority).length;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('runs at most 4 tasks at once', async () => {
  const recorder = createRecorder();
  ['background', 'row', 'screen'].forEach((priority) => recorder.enqueueMany(20, priority));
  await jest.runAllTimersAsync();
  expect(recorder.maxRunningCount).toBe(4);
});

it('starts at most 100 tasks in any sliding minute', async () => {
  const recorder = createRecorder();
  recorder.enqueueRequest('screen');
  await jest.advanceTimersByTimeAsync(50_000);
  ['background', 'row', 'screen'].forEach((priority) => recorder.enqueueMany(120, priority));
  await jest.runAllTimersAsync();

  const timesMs = recorder.starts.map((start) => start.timeMs);
  const spansMs = timesMs.slice(100).map((timeMs, index) => timeMs - timesMs[index]);
  expect(timesMs).toHaveLength(361);
  expect(Math.min(...spansMs)).toBeGreaterThanOrEqual(MINUTE_MS);
});

it('starts waiting tasks in the order screen, row, background', async () => {
  const recorder = createRecorder();
  recorder.enqueueMany(4, 'screen');
  ['background', 'row', 'screen'].forEach((priority) => recorder.enqueueRequest(priority));
  await jest.runAllTimersAsync();
  const priorities = recorder.starts.slice(4).map((start) => start.priority);
  expect(priorities).toEqual(['screen', 'row', 'background']);
});

it('serves 20 stations in the minute in which 200 favorites refresh', async () => {
  const recorder = createRecorder();
  recorder.enqueueMany(400, 'background');
  await jest.advanceTimersByTimeAsync(30_000);
  recorder.enqueueMany(40, 'screen');
  await jest.advanceTimersByTimeAsync(2000);
  expect(countStarts(recorder, 'screen')).toBe(40);
});

it('serves 10 stations in a minute that rows and refreshes have exhausted', async () => {
  const recorder = createRecorder();
  recorder.enqueueMany(400, 'background');
  recorder.enqueueMany(200, 'row');
  await jest.advanceTimersByTimeAsync(30_000);
  recorder.enqueueMany(20, 'screen');
  await jest.advanceTimersByTimeAsync(2000);
  expect(countStarts(recorder, 'screen')).toBe(20);
});

it('starts a screen task while rows and refreshes are stalled', async () => {
  const recorder = createRecorder(15_000);
  recorder.enqueueMany(10, 'background');
  recorder.enqueueMany(10, 'row');
  await jest.advanceTimersByTimeAsync(1000);
  recorder.enqueueRequest('screen');
  expect(countStarts(recorder, 'screen')).toBe(1);
});

it('rejects a waiting task as soon as it is aborted', async () => {
  const recorder = createRecorder();
  const controller = new AbortController();
  recorder.enqueueMany(4, 'screen');
  const result = recorder.enqueueRequest('row', controller.signal);
  controller.abort();
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});

it('spends no capacity on tasks that were aborted while they waited', async () => {
  const recorder = createRecorder();
  const controller = new AbortController();
  recorder.enqueueMany(4, 'screen');
  recorder.enqueueMany(200, 'screen', controller.signal);
  controller.abort();
  recorder.enqueueMany(96, 'screen');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(recorder.starts).toHaveLength(100);
});

it('frees the capacity of a task that rejects', async () => {
  const enqueueTask = createRequestQueue();
  const fail = () => Promise.reject(new Error('Task failed.'));
  await Promise.allSettled([1, 2, 3, 4].map(() => enqueueTask(fail, { priority: 'row' })));
  await expect(enqueueTask(async () => 'result', { priority: 'row' })).resolves.toBe('result');
});

it('works without AbortSignal.throwIfAborted, as on React Native', async () => {
  jest.spyOn(AbortSignal.prototype, 'throwIfAborted').mockImplementation(() => {
    throw new TypeError('undefined is not a function');
  });
  const options = { priority: 'background', signal: new AbortController().signal };
  await expect(createRequestQueue()(async () => 'result', options)).resolves.toBe('result');
});

it('rejects with an Error when the signal has no reason, as on React Native', async () => {
  jest.spyOn(AbortSignal.prototype, 'reason', 'get').mockReturnValue(undefined);
  const result = createRecorder().enqueueRequest('row', AbortSignal.abort());
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});
