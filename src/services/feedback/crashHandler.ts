import pTimeout from 'p-timeout';

type GlobalErrorHandler = (error: unknown, isFatal?: boolean) => void;

/** The subset of React Native's global ErrorUtils that the app uses. */
export interface GlobalErrorUtils {
  getGlobalHandler(): GlobalErrorHandler;
  setGlobalHandler(handler: GlobalErrorHandler): void;
}

const STORAGE_TIMEOUT_MS = 2000;

/**
 * Calls `storeReport` for each uncaught error, then the previous handler, which ends the process
 * on a fatal error. Returns the function that restores the previous handler.
 */
export function installCrashHandler(
  errorUtils: GlobalErrorUtils,
  storeReport: (error: unknown) => Promise<void>,
): () => void {
  const previousHandler = errorUtils.getGlobalHandler();
  errorUtils.setGlobalHandler((error, isFatal) => {
    const forwardError = () => previousHandler(error, isFatal);
    pTimeout(storeReport(error), { milliseconds: STORAGE_TIMEOUT_MS }).then(
      forwardError,
      forwardError,
    );
  });
  return () => errorUtils.setGlobalHandler(previousHandler);
}
