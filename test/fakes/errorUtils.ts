/** React Native's ErrorUtils. `throwUncaught` resolves when `defaultHandler` has been called. */
export function createFakeErrorUtils() {
  let notifyHandled = () => {};
  const defaultHandler = jest.fn(() => notifyHandled());
  let globalHandler = defaultHandler;
  return {
    defaultHandler,
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => {
      globalHandler = handler;
    },
    throwUncaught: (error, isFatal = true) =>
      new Promise<void>((resolve) => {
        notifyHandled = resolve;
        globalHandler(error, isFatal);
      }),
  };
}
