export const FRIDAY_HARBOR = { lat: 48.5385, lon: -123.0125 };

/**
 * `promptResult` is the user's answer to the permission prompt. `permission` and `positionResult`
 * can be assigned later, and a pending promise as `positionResult` is a fix that has not arrived.
 */
export function createFakeLocationProvider({
  permission = 'denied',
  promptResult = permission,
  positionResult = { status: 'found', position: FRIDAY_HARBOR },
} = {}) {
  const provider = {
    permission,
    positionResult,
    getPermission: async () => provider.permission,
    requestPermission: jest.fn(async () => {
      provider.permission = promptResult;
      return promptResult;
    }),
    getPosition: async () => provider.positionResult,
    openSystemSettings: jest.fn(),
  };
  return provider;
}
