import { createFakeErrorUtils } from '@test/fakes/errorUtils';

import { installCrashHandler } from './crashHandler';

const error = new Error('Failed');

afterEach(() => jest.useRealTimers());

it.each([true, false])(
  'forwards an error with isFatal=%s to the default handler',
  async (isFatal) => {
    const errorUtils = createFakeErrorUtils();
    installCrashHandler(errorUtils, async () => {});
    await errorUtils.throwUncaught(error, isFatal);
    expect(errorUtils.defaultHandler.mock.calls).toEqual([[error, isFatal]]);
  },
);

it('forwards the error when storing the report fails', async () => {
  const errorUtils = createFakeErrorUtils();
  installCrashHandler(errorUtils, () => Promise.reject(new Error('Write failed.')));
  await errorUtils.throwUncaught(error);
  expect(errorUtils.defaultHandler).toHaveBeenCalledWith(error, true);
});

it('forwards the error after 2 s when storing the report never completes', async () => {
  jest.useFakeTimers();
  const errorUtils = createFakeErrorUtils();
  installCrashHandler(errorUtils, () => new Promise(() => {}));
  void errorUtils.throwUncaught(error);
  await jest.advanceTimersByTimeAsync(2000);
  expect(errorUtils.defaultHandler).toHaveBeenCalledWith(error, true);
});

it('restores the default handler on uninstall', () => {
  const errorUtils = createFakeErrorUtils();
  const uninstall = installCrashHandler(errorUtils, async () => {});
  uninstall();
  expect(errorUtils.getGlobalHandler()).toBe(errorUtils.defaultHandler);
});
