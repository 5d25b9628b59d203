export const FRIDAY_HARBOR = { lat: 48.5385, lon: -123.0125 };

/** `promptResult` is the user's answer to the permission prompt. */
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
